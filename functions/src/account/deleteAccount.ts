import { deleteAccountCallable } from '@domain/callables/account';
import { RefusalError } from '@domain/refusals/refusal';
import type { User } from '@domain/schemas/members';
import { MINUTE_MS } from '@domain/time/dates';

import type { Database } from '../core/database';
import { defineAccountHandler, type MemberContext } from '../core/handler';
import { deleteMediaDocuments } from '../media/mediaDocuments';
import { applyMemberChange } from '../members/applyMemberChange';

const MAX_AUTHENTICATION_AGE_MS = 5 * MINUTE_MS;

/** The last coordinator can leave only when nobody else remains. The invites then end too. */
async function endMembership(context: MemberContext): Promise<void> {
  const { database, caller } = context;
  const programFilter = ['programId', '==', caller.programId] as const;
  const activeMembers = await database.list({
    collection: 'users',
    where: [programFilter, ['status', '==', 'active']],
    limit: 2,
  });
  if (activeMembers.some(({ id }) => id !== caller.id)) {
    return applyMemberChange(context, caller.id, { status: 'deleted' });
  }
  const invites = await database.list({
    collection: 'invites',
    where: [programFilter, ['status', '==', 'pending']],
  });
  await database.runBatch((writer) => {
    invites.forEach(({ id }) => writer.update('invites', id, { status: 'revoked' }));
    writer.update('users', caller.id, { status: 'deleted' });
  });
}

/** Deletes the email address, wallet, reminders and every uploaded file that is not an attempt's evidence. */
async function deletePersonalData(database: Database, { id }: User): Promise<void> {
  const [credentials, reminders, threadReads, invites, files, attempts] = await Promise.all([
    database.list({ collection: 'credentials', where: [['studentId', '==', id]] }),
    database.list({ collection: 'reminders', where: [['userId', '==', id]] }),
    database.list({ collection: 'threadReads', where: [['userId', '==', id]] }),
    database.list({ collection: 'invites', where: [['usedBy', '==', id]] }),
    database.list({ collection: 'media', where: [['uploaderId', '==', id]] }),
    database.list({ collection: 'attempts', where: [['studentId', '==', id]] }),
  ]);
  const evidencePaths = new Set(attempts.map(({ evidencePath }) => evidencePath));
  for (const file of files) {
    if (!evidencePaths.has(file.id)) await deleteMediaDocuments(database, file);
  }
  await database.runBatch((writer) => {
    credentials.forEach((credential) => writer.delete('credentials', credential.id));
    reminders.forEach((reminder) => writer.delete('reminders', reminder.id));
    threadReads.forEach((threadRead) => writer.delete('threadReads', threadRead.id));
    invites.forEach((invite) => writer.update('invites', invite.id, { email: null }));
    writer.update('users', id, { email: '' });
  });
}

/** The login goes last, so that the user can repeat a request that was interrupted. */
export const deleteAccountHandler = defineAccountHandler(deleteAccountCallable, async (context) => {
  const { database, account, now } = context;
  if (now - account.authenticatedAt > MAX_AUTHENTICATION_AGE_MS) {
    throw new RefusalError(
      'password_confirmation_needed',
      `auth_time is over ${MAX_AUTHENTICATION_AGE_MS} ms old`,
    );
  }
  const caller = await database.get('users', account.id);
  if (caller) {
    if (caller.status !== 'deleted') await endMembership({ ...context, caller });
    await deletePersonalData(database, caller);
  }
  await context.deleteLogin(account.id);
  return {};
});
