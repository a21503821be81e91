import { groupBy } from '@domain/data/lists';
import { summarizeWallet } from '@domain/wallet/summary';

import type { BadgeProps } from '@/components/Badge';
import { useMember } from '@/contexts/MemberContext';
import { useLiveQueries } from '@/hooks/useLiveData';
import { useToday } from '@/hooks/useNow';
import { buildStudentListQueries } from '@/services/queries';

/** The first status that any required credential has names the badge. */
const PROBLEM_TONES = [
  ['expired', 'danger'],
  ['missing', 'neutral'],
  ['expiring', 'warning'],
] as const;

interface CredentialBadge extends BadgeProps {
  /** 0 is the most urgent. */
  rank: number;
}

/**
 * Today's state of each student's required credentials, which no report filter changes.
 * A student has no badge while it loads, or when the program requires no credential.
 */
export function useCredentialBadges(studentIds: readonly string[]): Map<string, CredentialBadge> {
  const { user, program } = useMember();
  const today = useToday();
  const requiredTypes = program.credentialTypes.filter(({ required }) => required);
  const { data } = useLiveQueries(
    requiredTypes.length > 0 ? buildStudentListQueries(user, 'credentials', studentIds) : null,
  );
  if (!data) return new Map();
  const credentialsByStudentId = groupBy(data, ({ studentId }) => studentId);

  function getBadge(studentId: string): CredentialBadge {
    const credentials = credentialsByStudentId.get(studentId) ?? [];
    const { counts } = summarizeWallet(requiredTypes, credentials, today);
    for (const [rank, [status, tone]] of PROBLEM_TONES.entries()) {
      if (counts[status] > 0) return { label: `${counts[status]} ${status}`, tone, rank };
    }
    return { label: 'Current', tone: 'success', rank: PROBLEM_TONES.length };
  }

  return new Map(studentIds.map((studentId) => [studentId, getBadge(studentId)]));
}
