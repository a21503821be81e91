import type { z } from 'zod';

import type { User } from '@domain/schemas/members';
import { DAY_MS, HOUR_MS } from '@domain/time/dates';
import type { Database } from '@functions/core/database';
import type { Handler } from '@functions/core/handler';
import {
  createInvitesHandler,
  exportInvitesHandler,
  requestCorrectionHandler,
} from '@functions/handlers';

import { type DemoSetup, getDemoEmail } from './demoSetup';
import demoText from './demoText.json';
import { createRandomId } from './factories';

/* These go through the server's handlers, which also write their audit events. */

type Demo = DemoSetup & { coordinator: User };

export function runHandler<Request extends z.ZodType, Response extends z.ZodType>(
  handler: Handler<Request, Response>,
  {
    database,
    caller,
    now,
  }: { database: Database; caller: Pick<User, 'id' | 'email'>; now: number },
  input: z.input<Request>,
): ReturnType<typeof handler.run> {
  const account = { id: caller.id, email: caller.email, authenticatedAt: now };
  return handler.run({ database, account, now, deleteLogin: async () => undefined }, input);
}

/** Pending invites for transfer students, and an expired one for an evaluator. */
async function invitePeople(database: Database, demo: Demo, now: number): Promise<void> {
  const listInvitees = (names: string[]): { name: string; email: string }[] =>
    names.map((name) => ({ name, email: getDemoEmail(name, '') }));
  const options = { database, caller: demo.coordinator, now: now - 2 * DAY_MS };
  await runHandler(
    createInvitesHandler,
    { ...options, now: now - 20 * DAY_MS },
    { role: 'evaluator', invitees: listInvitees(demoText.invitees.evaluator) },
  );
  const { invites } = await runHandler(createInvitesHandler, options, {
    role: 'student',
    cohortId: demo.cohort.id,
    invitees: listInvitees(demoText.invitees.student),
  });
  await runHandler(exportInvitesHandler, options, { codes: invites.map(({ code }) => code) });
}

async function requestCorrections(database: Database, demo: Demo, now: number): Promise<void> {
  const checkIns = await database.list({
    collection: 'checkins',
    where: [
      ['programId', '==', demo.cohort.programId],
      ['status', '==', 'auto_closed'],
    ],
  });
  for (const caller of demo.groups.flatMap(({ students }) => students)) {
    const checkIn = checkIns.find(({ studentId }) => studentId === caller.id);
    if (!checkIn) continue;
    await runHandler(
      requestCorrectionHandler,
      { database, caller, now: now - 6 * HOUR_MS },
      {
        correctionId: createRandomId(),
        target: { checkInId: checkIn.id },
        proposedInAt: checkIn.inAt,
        proposedOutAt: checkIn.scheduledEndAt,
        reason: 'My phone ran out of battery before the end of the shift.',
      },
    );
  }
}

export async function runDemoRequests(database: Database, demo: Demo, now: number): Promise<void> {
  await invitePeople(database, demo, now);
  await requestCorrections(database, demo, now);
}
