import { indexById, removeDuplicates, sortBy } from '@domain/data/lists';
import { getInviteeName } from '@domain/members/invites';
import { getRotationPhase, type RotationPhase } from '@domain/rotations/describeRotation';
import { listPlacedInvitees } from '@domain/rotations/doubleBooking';
import { listPlacements } from '@domain/rotations/placementChanges';
import type { ProgramTerms, Site } from '@domain/schemas/program';
import type { Rotation } from '@domain/schemas/rotations';

import type { RotationSetup } from './useRotationSetup';

export const PHASE_ORDER: RotationPhase[] = ['current', 'upcoming', 'ended', 'archived'];

export interface RotationItem extends Rotation {
  phase: RotationPhase;
  site: Site | undefined;
  cohortName: string;
  /** Includes pending invitees, and leaves out students who were removed. */
  studentCount: number;
  evaluatorText: string;
}

export function listRotationItems(
  setup: RotationSetup,
  today: string,
  terms: ProgramTerms,
): RotationItem[] {
  const { users, pendingInvites } = setup;
  const [sitesById, cohortsById] = [indexById(setup.sites), indexById(setup.cohorts)];
  const usersById = indexById(users);
  const items = setup.rotations.map((rotation) => {
    const lastDate = today < rotation.endDate ? today : rotation.endDate;
    const placements = listPlacements(rotation, users).filter(({ endDate }) => endDate >= lastDate);
    const evaluatorNames = [
      ...rotation.evaluatorIds.map((id) => usersById.get(id)?.name),
      ...pendingInvites
        .filter(({ role, rotationIds }) => role !== 'student' && rotationIds.includes(rotation.id))
        .map((invite) => `${getInviteeName(invite)} (invited)`),
    ];
    return {
      ...rotation,
      phase: getRotationPhase(rotation, today),
      site: sitesById.get(rotation.siteId),
      cohortName: cohortsById.get(rotation.cohortId)?.name ?? '',
      studentCount:
        removeDuplicates(placements.map(({ studentId }) => studentId)).length +
        listPlacedInvitees(rotation, pendingInvites).length,
      evaluatorText: evaluatorNames.join(', ') || `No ${terms.evaluator} yet`,
    };
  });
  const itemsByName = sortBy(items, ({ name }) => name);
  return sortBy(itemsByName, ({ phase }) => PHASE_ORDER.indexOf(phase));
}
