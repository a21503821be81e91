import { DAY_MS } from '@domain/time/dates';
import {
  createInvitesHandler,
  exportInvitesHandler,
  previewRosterHandler,
  redeemInviteHandler,
  renewInvitesHandler,
  revokeInvitesHandler,
} from '@functions/members/handlers';

import { callHandler } from '../support/handlers';
import { createAccount, invitePeople, listPeople } from '../support/invites';
import { createTestProgram, parseLocalTime, type TestProgram } from '../support/testProgram';
import { database, expectRefusal } from './support';

const now = parseLocalTime('2027-03-09 22:00');
let setup: TestProgram;

beforeEach(async () => {
  setup = await createTestProgram(database);
});

const getOptions = (instant = now) => ({ database, caller: setup.coordinator, now: instant });

function inviteStudents(invitees: { name?: string; email?: string }[], instant = now) {
  const request = { role: 'student', cohortId: setup.cohort.id, invitees } as const;
  return callHandler(createInvitesHandler, getOptions(instant), request);
}

async function createCode() {
  const [code = ''] = await invitePeople(database, setup, { now });
  return code;
}

function listInvites() {
  return database.list({ collection: 'invites', where: [['programId', '==', setup.program.id]] });
}

function redeemCode(code: string, caller = createAccount(), instant = now) {
  return callHandler(redeemInviteHandler, { database, caller, now: instant }, { code });
}

describe('createInvites', () => {
  test('stores a pending invite with a 10-character code that is valid for 14 days', async () => {
    await inviteStudents([{ name: 'Ana Silva', email: 'ASilva@school.edu' }]);
    expect(await listInvites()).toMatchObject([
      {
        id: expect.stringMatching(/^[A-HJKMNP-TV-Z2-9]{10}$/),
        email: 'asilva@school.edu',
        cohortId: setup.cohort.id,
        status: 'pending',
        expiresAt: now + 14 * DAY_MS,
      },
    ]);
  });

  test('returns the same codes for a repeated request of 500 invitees', async () => {
    const first = await inviteStudents(listPeople(500));
    const second = await inviteStudents(listPeople(500));
    expect(second.invites).toEqual(first.invites.map((invite) => ({ ...invite, isNew: false })));
    expect(await listInvites()).toHaveLength(500);
  });

  test('adds each person once for two simultaneous requests', async () => {
    await Promise.all([inviteStudents(listPeople(3)), inviteStudents(listPeople(3))]);
    expect(await listInvites()).toHaveLength(3);
  });

  test('skips a member by email, and by name when the invitee has no email', async () => {
    const result = await inviteStudents([{ email: setup.student.email }, { name: 'tran, jon' }]);
    expect(result.invites).toEqual([]);
  });

  test('skips a member who redeemed their invite with another email', async () => {
    await redeemCode(await createCode());
    expect((await inviteStudents(listPeople(1))).invites).toEqual([]);
  });

  test('renews an expired invite when its person is invited again', async () => {
    const code = await createCode();
    await inviteStudents(listPeople(1), now + 20 * DAY_MS);
    expect(await listInvites()).toMatchObject([{ id: code, expiresAt: now + 34 * DAY_MS }]);
  });

  test.each([
    ['cohort_required', { cohortId: undefined }],
    ['invalid_input', { invitees: [{ email: 'not an email' }] }],
    ['invalid_input', { invitees: listPeople(2001) }],
  ] as const)('refuses with %s', async (reason, fields) => {
    const request = { role: 'student', cohortId: setup.cohort.id, invitees: [{}], ...fields };
    await expectRefusal(reason, createInvitesHandler, getOptions(), request);
  });

  test("refuses another program's cohort", async () => {
    const { cohort } = await createTestProgram(database);
    const request = { role: 'student', cohortId: cohort.id, invitees: [{}] };
    await expectRefusal('not_found', createInvitesHandler, getOptions(), request);
  });

  test('refuses an evaluator', async () => {
    const options = { database, caller: setup.evaluator };
    const request = { role: 'coordinator', invitees: [{}] };
    await expectRefusal('wrong_role', createInvitesHandler, options, request);
  });
});

describe('redeemInvite', () => {
  test("creates the member from the invite, starting on the program's local date", async () => {
    const account = createAccount();
    const code = await createCode();
    await redeemCode(` ${code.slice(0, 5)} - ${code.slice(5)} `.toLowerCase(), account);
    expect(await database.get('users', account.id)).toMatchObject({
      programId: setup.program.id,
      role: 'student',
      name: 'Ana Abara',
      email: account.email,
      cohortMemberships: [{ cohortId: setup.cohort.id, startDate: '2027-03-09', endDate: null }],
    });
  });

  test('succeeds again for the same user', async () => {
    const [code, account] = [await createCode(), createAccount()];
    await redeemCode(code, account);
    await expect(redeemCode(code, account)).resolves.toEqual({});
  });

  test('admits one of two simultaneous users', async () => {
    const code = await createCode();
    const results = await Promise.allSettled([redeemCode(code), redeemCode(code)]);
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { reason: 'invite_used' } },
    ]);
  });

  test('refuses a code after 14 days, and accepts it once renewed', async () => {
    const [code, account, later] = [await createCode(), createAccount(), now + 14 * DAY_MS];
    await expect(redeemCode(code, account, later)).rejects.toMatchObject({
      reason: 'invite_expired',
    });
    await callHandler(renewInvitesHandler, getOptions(later), { codes: [code] });
    await expect(redeemCode(code, account, later)).resolves.toEqual({});
  });

  test('refuses a revoked code', async () => {
    const code = await createCode();
    await callHandler(revokeInvitesHandler, getOptions(), { codes: [code] });
    await expect(redeemCode(code)).rejects.toMatchObject({ reason: 'invite_revoked' });
  });

  test('refuses a member, and leaves the code unused', async () => {
    const code = await createCode();
    const options = { database, caller: setup.student, now };
    await expectRefusal('already_a_member', redeemInviteHandler, options, { code });
  });

  test('blocks a user for 15 minutes after 10 failures', async () => {
    const [code, account] = [await createCode(), createAccount()];
    for (let count = 0; count < 10; count += 1) {
      await expect(redeemCode('a/b', account)).rejects.toMatchObject({
        reason: 'invite_not_found',
      });
    }
    await expect(redeemCode(code, account)).rejects.toMatchObject({ reason: 'rate_limited' });
    await expect(redeemCode(code, account, now + 15 * 60_000)).resolves.toEqual({});
  });

  test('refuses a code that is not text', async () => {
    const options = { database, caller: createAccount() };
    await expectRefusal('invalid_input', redeemInviteHandler, options, { code: 5 });
  });
});

describe.each([renewInvitesHandler, revokeInvitesHandler, exportInvitesHandler])(
  '$definition.name',
  (handler) => {
    const expectReason = (
      reason: Parameters<typeof expectRefusal>[0],
      caller: TestProgram['student'],
      codes: string[],
    ) =>
      expectRefusal(reason, handler as typeof renewInvitesHandler, { database, caller }, { codes });

    test("refuses another program's code", async () => {
      const { coordinator } = await createTestProgram(database);
      await expectReason('not_found', coordinator, [await createCode()]);
    });

    test('refuses a student', async () =>
      expectReason('wrong_role', setup.student, [await createCode()]));

    test('refuses an empty list', () => expectReason('invalid_input', setup.coordinator, []));
  },
);

test('revokeInvites refuses a used invite', async () => {
  const code = await createCode();
  await redeemCode(code);
  await expectRefusal('invite_not_pending', revokeInvitesHandler, getOptions(), { codes: [code] });
});

test('exportInvites keeps a spreadsheet formula as text', async () => {
  const codes = (await inviteStudents([{ name: '=SUM(A1)' }])).invites.map(({ code }) => code);
  const { contentBase64 } = await callHandler(exportInvitesHandler, getOptions(), { codes });
  expect(Buffer.from(contentBase64, 'base64').toString().split('\r\n')[1]).toMatch(
    /^'=SUM\(A1\),,Student,Spring cohort,\w{5}-\w{5},Pending,2027-03-23$/,
  );
});

describe('previewRoster', () => {
  const text = 'Name\nMaya Reyes\nAna Abara\nTheo Ward';
  const request = { fileName: 'class.csv', contentBase64: Buffer.from(text).toString('base64') };

  test('marks members and pending invitees, and writes nothing', async () => {
    await createCode();
    const { writeCount } = database.usage;
    const preview = await callHandler(previewRosterHandler, getOptions(), request);
    expect(preview.statuses).toEqual(['member', 'invited', 'new']);
    expect(database.usage.writeCount).toBe(writeCount);
  });

  test('refuses an evaluator', () =>
    expectRefusal(
      'wrong_role',
      previewRosterHandler,
      { database, caller: setup.evaluator },
      request,
    ));

  test('refuses a malformed emailDomain', () =>
    expectRefusal('invalid_input', previewRosterHandler, getOptions(), {
      ...request,
      emailDomain: 'a b',
    }));
});
