import { buildAttempt, buildCredential, buildProgram, buildUser } from '@dev/seed/factories';
import { deleteAccountHandler } from '@functions/account/handlers';

import { buildSampleDocuments } from '../support/sampleDocuments';
import { callHandler } from '../support/handlers';
import { createTestProgram, saveDocuments, type TestProgram } from '../support/testProgram';
import { database, expectRefusal } from './support';

let testProgram: TestProgram;

beforeEach(async () => {
  testProgram = await createTestProgram(database);
});

function deleteStudentAccount(deleteLogin?: () => Promise<void>) {
  return callHandler(
    deleteAccountHandler,
    { database, caller: testProgram.student, deleteLogin },
    {},
  );
}

test('deletes the login', async () => {
  const deleteLogin = jest.fn();
  await deleteStudentAccount(deleteLogin);
  expect(deleteLogin).toHaveBeenCalledWith(testProgram.student.id);
});

test('keeps the name and removes the email of the member', async () => {
  await deleteStudentAccount();
  expect(await database.get('users', testProgram.student.id)).toMatchObject({
    status: 'deleted',
    name: 'Maya Reyes',
    email: '',
  });
});

test('removes the email from the invite that the member used', async () => {
  const { id, email } = testProgram.student;
  const { invites } = buildSampleDocuments(testProgram);
  await saveDocuments(database, 'invites', { ...invites, email, status: 'used', usedBy: id });
  await deleteStudentAccount();
  expect(await database.get('invites', invites.id)).toMatchObject({ email: null });
});

test('deletes the wallet', async () => {
  const credential = buildCredential(testProgram.student);
  await saveDocuments(database, 'credentials', credential);
  await deleteStudentAccount();
  expect(await database.get('credentials', credential.id)).toBeNull();
});

test('deletes reminders', async () => {
  const { reminders } = buildSampleDocuments(testProgram);
  await saveDocuments(database, 'reminders', reminders);
  await deleteStudentAccount();
  expect(await database.get('reminders', reminders.id)).toBeNull();
});

test('deletes chat images', async () => {
  const { media, threads } = buildSampleDocuments(testProgram);
  await saveDocuments(database, 'media', { ...media, threadId: threads.id });
  await deleteStudentAccount();
  expect(await database.get('media', media.id)).toBeNull();
});

test("keeps an attempt's evidence", async () => {
  const { media } = buildSampleDocuments(testProgram);
  await saveDocuments(database, 'media', media);
  await saveDocuments(
    database,
    'attempts',
    buildAttempt(testProgram.student, { skillId: testProgram.skill.id, evidencePath: media.id }),
  );
  await deleteStudentAccount();
  expect(await database.get('media', media.id)).not.toBeNull();
});

test('succeeds when repeated', async () => {
  await deleteStudentAccount();
  await expect(deleteStudentAccount()).resolves.toEqual({});
});

test('refuses the last coordinator of a program that has other members', () =>
  expectRefusal(
    'last_coordinator',
    deleteAccountHandler,
    { database, caller: testProgram.coordinator },
    {},
  ));

test('deletes the only member of a program', async () => {
  const program = buildProgram();
  const caller = buildUser({ programId: program.id, role: 'coordinator', name: 'Rosa Lind' });
  await saveDocuments(database, 'programs', program);
  await saveDocuments(database, 'users', caller);
  await callHandler(deleteAccountHandler, { database, caller }, {});
  expect(await database.get('users', caller.id)).toMatchObject({ status: 'deleted' });
});

test('refuses a sign-in older than 5 minutes', async () => {
  const account = { ...testProgram.student, authenticatedAt: 0 };
  const request = deleteAccountHandler.run(
    { database, account, now: 300_001, deleteLogin: jest.fn() },
    {},
  );
  await expect(request).rejects.toMatchObject({ reason: 'password_confirmation_needed' });
});
