import { indexById, removeDuplicates } from '../data/lists';
import { isActiveEducator } from '../members/access';
import { getInviteeName } from '../members/invites';
import { RefusalError } from '../refusals/refusal';
import type { Invite, User } from '../schemas/members';
import type { Placement, Rotation } from '../schemas/rotations';
import {
  clipPlacement,
  createFullPlacement,
  endPlacement,
  listPlacements,
} from './placementChanges';
import type { RotationRequest } from './rotationRequest';

interface SaveContext {
  programId: string;
  stored: Rotation | null;
  /** Every member of the program. */
  users: readonly User[];
  /** The invites that `inviteCodes` names. */
  invites: readonly Invite[];
  today: string;
  /** The last day that a removed student keeps. */
  getLastDate: (studentId: string) => string;
}

function requireUser(usersById: Map<string, User>, id: string): User {
  const user = usersById.get(id);
  if (!user) throw new RefusalError('not_found', `users/${id} is not in the caller's program`);
  return user;
}

function throwNotInCohort(id: string, name: string): never {
  throw new RefusalError('student_not_in_cohort', `${id} is not a student of cohortId`, { name });
}

/** The members who redeemed an invite of `inviteCodes` after the form opened. */
function listRedeemers({ invites, users }: SaveContext): User[] {
  const userIds = new Set(invites.map((invite) => invite.usedBy));
  return users.filter((user) => userIds.has(user.id) && user.status === 'active');
}

function buildEvaluatorIds(request: RotationRequest, context: SaveContext): string[] {
  const usersById = indexById(context.users);
  for (const id of request.evaluatorIds) {
    const user = requireUser(usersById, id);
    if (!isActiveEducator(user)) {
      const message = `users/${id} has role ${user.role} and status ${user.status}`;
      throw new RefusalError('not_an_evaluator', message, { name: user.name });
    }
  }
  const redeemerIds = listRedeemers(context)
    .filter(isActiveEducator)
    .map((user) => user.id);
  return removeDuplicates([...request.evaluatorIds, ...redeemerIds]);
}

function buildRequestedPlacements(
  request: RotationRequest,
  previous: readonly Placement[],
  context: SaveContext,
): Placement[] {
  const usersById = indexById(context.users);
  const previousIds = new Set(previous.map(({ studentId }) => studentId));
  const requested = request.placements ?? [];
  const redeemed = listRedeemers(context)
    .filter(
      ({ id, role }) => role === 'student' && !requested.some(({ studentId }) => studentId === id),
    )
    .map(({ id }) => createFullPlacement(id, request));

  return [...requested, ...redeemed].flatMap((placement) => {
    const { id, name, role, cohortId } = requireUser(usersById, placement.studentId);
    const clipped = clipPlacement(placement, request);
    if (previousIds.has(id)) return clipped;
    if (role !== 'student' || cohortId !== request.cohortId) throwNotInCohort(id, name);
    if (clipped.length === 0) {
      const message = `The placement of ${id} does not overlap startDate to endDate`;
      throw new RefusalError('placement_outside_rotation', message, { name });
    }
    return clipped;
  });
}

/** Adds the past days of each student who is no longer in `current`. */
function addEndedPlacements(
  current: readonly Placement[],
  previous: readonly Placement[],
  request: RotationRequest,
  { getLastDate }: SaveContext,
): Placement[] {
  const currentIds = new Set(current.map(({ studentId }) => studentId));
  const ended = previous
    .filter(({ studentId }) => !currentIds.has(studentId))
    .flatMap((placement) => endPlacement(placement, getLastDate(placement.studentId)))
    .flatMap((placement) => clipPlacement(placement, request));
  return [...current, ...ended];
}

/** The rotation to store. `studentIds` is left for `computeAccess`. */
export function buildSavedRotation(request: RotationRequest, context: SaveContext): Rotation {
  const { stored, users, invites, today } = context;
  const { inviteCodes: _inviteCodes, archived = stored?.archived ?? false, ...fields } = request;
  for (const invite of invites) {
    const isPendingStudent = invite.status === 'pending' && invite.role === 'student';
    if (isPendingStudent && invite.cohortId !== request.cohortId) {
      throwNotInCohort('An invitee', getInviteeName(invite));
    }
  }

  const previous = stored?.cohortId === request.cohortId ? listPlacements(stored, users) : [];
  const requested = request.placements && buildRequestedPlacements(request, previous, context);
  // Archiving before the end removes every student, so that no later day is expected of them.
  const current = archived && request.endDate >= today ? [] : requested;
  return {
    ...fields,
    programId: context.programId,
    weekdays: removeDuplicates(request.weekdays).sort(),
    evaluatorIds: buildEvaluatorIds(request, context),
    placements: current && addEndedPlacements(current, previous, request, context),
    studentIds: stored?.studentIds ?? [],
    cancelledDates: stored?.cancelledDates ?? [],
    archived,
  };
}
