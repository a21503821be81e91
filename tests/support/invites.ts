import { createRandomId } from '@dev/seed/factories';
import type { Rotation } from '@domain/schemas/rotations';
import type { Database } from '@functions/core/database';
import { createInvitesHandler } from '@functions/members/createInvites';

import { callHandler } from './handlers';
import type { TestProgram } from './testProgram';

const FIRST_NAMES = 'Ana Ben Chloé Dev Eva Femi Grace Hiro Inés Jamal Kira Luis'.split(' ');
const LAST_NAMES = 'Abara Bell Costa Dang Ellis Farah Gill Haddad Ito Jensen'.split(' ');

/** Distinct people. Past 120, a number keeps the names apart. */
export function listPeople(count: number) {
  return Array.from({ length: count }, (_, index) => {
    const round = Math.floor(index / 120);
    const fullName = `${FIRST_NAMES[index % 12]} ${LAST_NAMES[Math.floor(index / 12) % 10]}`;
    const name = round === 0 ? fullName : `${fullName} ${round + 1}`;
    return { name, email: `student${index + 1}@lakeview.example` };
  });
}

export function createAccount() {
  const id = createRandomId();
  return { id, email: `${id}@mail.example` };
}

/** Invites `count` people to the test program, and returns their codes. */
export async function invitePeople(
  database: Database,
  { coordinator, cohort }: Pick<TestProgram, 'coordinator' | 'cohort'>,
  { count = 1, role = 'student' as 'student' | 'evaluator', now = Date.now() } = {},
) {
  const invitees =
    role === 'student' ? listPeople(count) : [{ name: 'Nora Quinn', email: 'nquinn@mail.example' }];
  const { invites } = await callHandler(
    createInvitesHandler,
    { database, caller: coordinator, now },
    { role, cohortId: cohort.id, invitees },
  );
  return invites.map(({ code }) => code);
}

/** The request that saves `rotation` unchanged. */
export function getRotationRequest(rotation: Rotation) {
  const {
    programId: _programId,
    studentIds: _ids,
    cancelledDates: _dates,
    archived: _archived,
    ...request
  } = rotation;
  return request;
}
