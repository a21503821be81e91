import { sortAssignments } from '@domain/records/assignments';
import type { SbarAssignment } from '@domain/schemas/records';

import { useMember } from '@/contexts/MemberContext';
import { useLiveQuery } from '@/hooks/useLiveData';
import { buildOpenAssignmentsQuery } from '@/services/sbarAssignments';

/** The student's cohort's assignments by due date. Empty until they have loaded. */
export function useOpenAssignments(): SbarAssignment[] {
  const query = buildOpenAssignmentsQuery(useMember().user);
  return sortAssignments(useLiveQuery(query, { isAvailableOffline: true }).data ?? []);
}
