import { saveRotationCallable } from '@domain/callables/members';
import { indexById } from '@domain/data/lists';
import { RefusalError } from '@domain/refusals/refusal';
import { buildSavedRotation } from '@domain/rotations/savedRotation';
import { getSiteTimeZone } from '@domain/schedule/sessions';
import type { Invite } from '@domain/schemas/members';
import type { Rotation } from '@domain/schemas/rotations';
import { addDays } from '@domain/time/dates';
import { getLocalDate } from '@domain/time/zonedTime';

import {
  findProgramDocument,
  requireProgramDocument,
  requireProgramDocuments,
} from '../core/authorization';
import type { Reader } from '../core/database';
import { defineHandler } from '../core/handler';
import { changeAccess } from './changeAccess';

async function requireNoCheckIns(reader: Reader, rotationId: string): Promise<void> {
  const where = [['rotationId', '==', rotationId]] as const;
  const checkIns = await reader.list({ collection: 'checkins', where, limit: 1 });
  if (checkIns.length > 0) {
    throw new RefusalError('rotation_cohort_locked', `rotations/${rotationId} has check-ins`);
  }
}

async function listCheckedInStudentIds(
  reader: Reader,
  rotationId: string,
  date: string,
): Promise<string[]> {
  const checkIns = await reader.list({
    collection: 'checkins',
    where: [
      ['rotationId', '==', rotationId],
      ['date', '==', date],
    ],
  });
  return checkIns.map((checkIn) => checkIn.studentId);
}

function listPlacedInvites(reader: Reader, rotationId: string): Promise<Invite[]> {
  return reader.list({
    collection: 'invites',
    where: [
      ['rotationIds', 'array-contains', rotationId],
      ['status', '==', 'pending'],
    ],
  });
}

/** The invites whose `rotationIds` must change. A whole-cohort rotation lists no students. */
function listChangedInvites(rotation: Rotation, placed: Invite[], chosen: Invite[]): Invite[] {
  const placeable = chosen.filter(
    ({ status, role }) =>
      status === 'pending' && !rotation.archived && (role !== 'student' || rotation.placements),
  );
  const placeableById = indexById(placeable);
  const added = placeable
    .filter(({ rotationIds }) => !rotationIds.includes(rotation.id))
    .map((invite) => ({ ...invite, rotationIds: [...invite.rotationIds, rotation.id] }));
  const removed = placed
    .filter(({ id }) => !placeableById.has(id))
    .map((invite) => ({
      ...invite,
      rotationIds: invite.rotationIds.filter((id) => id !== rotation.id),
    }));
  return [...removed, ...added];
}

export const saveRotationHandler = defineHandler(
  saveRotationCallable,
  ['coordinator'],
  async ({ database, caller, now }, request) => {
    const [site] = await Promise.all([
      requireProgramDocument(database, caller, 'sites', request.siteId),
      requireProgramDocument(database, caller, 'cohorts', request.cohortId),
    ]);

    await changeAccess(database, caller.programId, async (_transaction, { program, users }) => {
      const stored = await findProgramDocument(database, caller, 'rotations', request.id);
      const today = getLocalDate(now, getSiteTimeZone(site, program));
      if (stored && stored.cohortId !== request.cohortId) {
        await requireNoCheckIns(database, stored.id);
      }
      const checkedInStudentIds = stored
        ? await listCheckedInStudentIds(database, stored.id, today)
        : [];
      const placedInvites = stored ? await listPlacedInvites(database, stored.id) : [];
      const invites = request.inviteCodes
        ? await requireProgramDocuments(database, caller, 'invites', request.inviteCodes)
        : placedInvites;

      const rotation = buildSavedRotation(request, {
        programId: caller.programId,
        stored,
        users,
        invites,
        today,
        getLastDate: (studentId) =>
          checkedInStudentIds.includes(studentId) ? today : addDays(today, -1),
      });
      return {
        rotations: [rotation],
        invites: listChangedInvites(rotation, placedInvites, invites),
      };
    });
    return {};
  },
);
