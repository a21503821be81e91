import { serverTimestamp } from 'firebase/firestore';

import type { CollectionName } from '@domain/data/collections';
import { TIME_ZONES } from '@domain/program/timeZones';

import { createTestProgram, saveDocuments, type TestProgram } from '../support/testProgram';
import { buildSampleDocuments, type SampleDocuments } from '../support/sampleDocuments';
import {
  commitAs,
  database,
  deleteAs,
  expectAllowed,
  expectPermissionDenied,
  readAs,
  writeAs,
} from './support';

let testProgram: TestProgram;
let otherProgram: TestProgram;
let samples: SampleDocuments;

beforeAll(async () => {
  otherProgram = await createTestProgram(database);
});

beforeEach(async () => {
  testProgram = await createTestProgram(database);
  samples = buildSampleDocuments(testProgram);
});

const createText = (length: number) => 'a'.repeat(length);

const AGE_GROUP = { value: 'none', label: createText(100) };
const CREDENTIAL_TYPE = { name: 'Hepatitis A', required: true, validityMonths: 240 };

type Case = [collection: CollectionName, field: string, validValue: unknown, invalidValue: unknown];

const STUDENT_CASES: Case[] = [
  ['users', 'name', createText(100), createText(101)],
  ['users', 'name', '😀'.repeat(100), '😀'.repeat(101)],
  ['users', 'name', 'é'.repeat(100), 'é'.repeat(101)],
  ['users', 'role', 'student', 'coordinator'],
  ['users', 'studentIds', [], ['someone']],
  ['activities', 'notes', createText(2000), createText(2001)],
  ['activities', 'notes', '😀\n'.repeat(1000), '😀'.repeat(2001)],
  ['activities', 'skillIds', Array(20).fill('id'), Array(21).fill('id')],
  ['activities', 'ageGroup', 'child', 'toddler'],
  ['activities', 'status', 'submitted', 'verified'],
  ['attempts', 'status', 'submitted', 'verified'],
  ['attempts', 'setting', 'lab', 'home'],
  ['attempts', 'date', '2027-03-09', '03/09/2027'],
  ['attempts', 'date', '2028-02-29', '2027-02-29'],
  ['attempts', 'date', '2027-05-31', '2027-04-31'],
  ['sbar', 'assessment', 'Stable', ' '],
  ['sbar', 'situation', createText(2000), createText(2001)],
  ['sbar', 'status', 'submitted', 'reviewed'],
  ['credentials', 'issuer', createText(100), createText(101)],
  ['credentials', 'filePaths', ['front', 'back'], ['front', 'back', 'third']],
  ['reminders', 'weekdays', [0, 6], [7]],
  ['reminders', 'leadMin', 1440, 1441],
];

const COORDINATOR_CASES: Case[] = [
  ['programs', 'lateThresholdMin', 240, 241],
  ['programs', 'discipline', 'nursing', 'dental'],
  ['programs', 'holidays', ['2027-03-15'], ['spring break']],
  ['programs', 'activityTypes', Array(50).fill('a'), Array(51).fill('a')],
  ['programs', 'activityTypes', ['😀'.repeat(100)], [createText(101)]],
  ['programs', 'holidays', Array(500).fill('2027-12-31'), Array(501).fill('2027-12-31')],
  ['programs', 'timeZone', 'Asia/Tokyo', 'America/Atlantis'],
  ['programs', 'ageGroups', Array(7).fill(AGE_GROUP), Array(8).fill(AGE_GROUP)],
  ['programs', 'ageGroups', [], [...Array(6).fill(AGE_GROUP), { ...AGE_GROUP, label: 7 }]],
  ['programs', 'ageGroups', [AGE_GROUP], [{ ...AGE_GROUP, value: 'toddler' }]],
  ['programs', 'credentialTypes', [CREDENTIAL_TYPE], [{ ...CREDENTIAL_TYPE, name: ' ' }]],
  ['programs', 'credentialTypes', [], [{ ...CREDENTIAL_TYPE, validityMonths: 241 }]],
  ['programs', 'credentialTypes', [CREDENTIAL_TYPE], [CREDENTIAL_TYPE, 'Flu shot']],
  ['sites', 'timeZone', 'Asia/Tokyo', 'America/Atlantis'],
  ['sites', 'radiusM', 50, 49],
  ['sites', 'radiusM', 500, 501],
  ['sites', 'lat', 90, 91],
  ['cohorts', 'endDate', '2027-01-01', '2026-12-31'],
  ['competencies', 'code', createText(30), createText(31)],
  ['lectures', 'title', createText(120), createText(121)],
  ['sbarAssignments', 'instructions', createText(2000), createText(2001)],
];

describe.each([
  ['student', STUDENT_CASES],
  ['coordinator', COORDINATOR_CASES],
] as const)('a %s', (role, cases) => {
  test.each(cases)(
    'can write only a valid %s.%s',
    async (name, field, validValue, invalidValue) => {
      const caller = testProgram[role];
      await expectPermissionDenied(
        writeAs(caller, name, { ...samples[name], [field]: invalidValue }),
      );
      await expectAllowed(writeAs(caller, name, { ...samples[name], [field]: validValue }));
    },
  );

  const names = [...new Set(cases.map(([name]) => name))];

  test.each(names)('cannot add an unknown field to %s', async (name) => {
    await expectPermissionDenied(
      writeAs(testProgram[role], name, { ...samples[name], isPaid: true }),
    );
  });

  test.each(names)('cannot write %s with another programId', async (name) => {
    const document = { ...samples[name], programId: otherProgram.program.id };
    await expectPermissionDenied(writeAs(testProgram[role], name, document));
  });
});

describe.each(['activities', 'sbar'] as const)('a draft in %s', (name) => {
  beforeEach(() => saveDocuments(database, name, { ...samples[name], status: 'draft' }));

  test('can be submitted by its student', () =>
    expectAllowed(writeAs(testProgram.student, name, samples[name])));
  test('can be deleted by its student', () =>
    expectAllowed(deleteAs(testProgram.student, name, samples[name])));
  test('is hidden from the evaluator', () =>
    expectPermissionDenied(readAs(testProgram.evaluator, name, samples[name])));
  test('is hidden from the coordinator', () =>
    expectPermissionDenied(readAs(testProgram.coordinator, name, samples[name])));
});

describe.each([
  ['activities', 'verified'],
  ['attempts', 'verified'],
  ['sbar', 'reviewed'],
] as const)('a decided form in %s', (name, lockedStatus) => {
  test('can be resubmitted when returned', async () => {
    await saveDocuments(database, name, { ...samples[name], status: 'returned' });
    await expectAllowed(writeAs(testProgram.student, name, samples[name]));
  });

  test(`cannot be resubmitted when ${lockedStatus}`, async () => {
    await saveDocuments(database, name, { ...samples[name], status: lockedStatus } as never);
    await expectPermissionDenied(writeAs(testProgram.student, name, samples[name]));
  });
});

test('a coordinator can change one of 50 credential types', async () => {
  const types = Array.from({ length: 50 }, (_, index) => ({
    ...CREDENTIAL_TYPE,
    name: `${index}`,
  }));
  await saveDocuments(database, 'programs', { ...samples.programs, credentialTypes: types });
  const program = { ...samples.programs, credentialTypes: [CREDENTIAL_TYPE, ...types.slice(1)] };
  await expectAllowed(writeAs(testProgram.coordinator, 'programs', program));
});

test('a change to every list of a program fits the expression limit', () =>
  expectAllowed(
    writeAs(testProgram.coordinator, 'programs', {
      ...samples.programs,
      timeZone: 'Asia/Tokyo',
      activityTypes: Array(50).fill(createText(100)),
      ageGroups: Array(7).fill(AGE_GROUP),
      credentialTypes: [CREDENTIAL_TYPE],
      holidays: Array(500).fill('2027-12-31'),
    }),
  ));

test('a site can have every time zone that the app offers', () => {
  const sites = TIME_ZONES.map(({ id }) => ({
    ...samples.sites,
    id: database.createId(),
    timeZone: id,
  }));
  return expectAllowed(commitAs(testProgram.coordinator, 'sites', sites));
});

test('a program keeps a stored time zone that the app does not offer', async () => {
  const program = { ...samples.programs, timeZone: 'US/Central' };
  await saveDocuments(database, 'programs', program);
  await expectAllowed(writeAs(testProgram.coordinator, 'programs', { ...program, name: 'New' }));
});

describe.each([
  ['attempts', (path: string) => ({ evidencePath: path })],
  ['credentials', (path: string) => ({ filePaths: ['front', path] })],
  ['messages', (path: string) => ({ imagePath: path, sentAt: serverTimestamp() })],
] as const)('a document in %s', (name, buildFields) => {
  async function attachFile(uploader: { id: string }) {
    await saveDocuments(database, 'threads', samples.threads);
    await saveDocuments(database, 'media', { ...samples.media, uploaderId: uploader.id });
    const document = { ...samples[name], ...buildFields(samples.media.id) };
    return writeAs(testProgram.student, name, document);
  }

  test('can attach a file of its writer', () => expectAllowed(attachFile(testProgram.student)));
  test('cannot attach a file of another member', () =>
    expectPermissionDenied(attachFile(testProgram.otherStudent)));
});

test('an attempt cannot name a skill of another program', async () => {
  const attempt = { ...samples.attempts, skillId: otherProgram.skill.id };
  await expectPermissionDenied(writeAs(testProgram.student, 'attempts', attempt));
});

test('an attempt cannot have evidence when the program turns photos off', async () => {
  await saveDocuments(database, 'programs', {
    ...testProgram.program,
    allowsEvidencePhotos: false,
  });
  const attempt = { ...samples.attempts, evidencePath: 'photo' };
  await expectPermissionDenied(writeAs(testProgram.student, 'attempts', attempt));
});

describe('an evaluation', () => {
  const readAt = Date.parse('2027-01-05T12:00:00Z');
  beforeEach(() => saveDocuments(database, 'evaluations', samples.evaluations));

  test('can be marked read by its student', () =>
    expectAllowed(writeAs(testProgram.student, 'evaluations', { ...samples.evaluations, readAt })));
  test('cannot be marked read by its evaluator', () =>
    expectPermissionDenied(
      writeAs(testProgram.evaluator, 'evaluations', { ...samples.evaluations, readAt }),
    ));
  test('cannot have its rating changed by its student', () =>
    expectPermissionDenied(
      writeAs(testProgram.student, 'evaluations', { ...samples.evaluations, readAt, rating: 4 }),
    ));
});

describe('a lecture that has started', () => {
  const times = {
    startsAt: Date.parse('2020-01-06T14:00:00Z'),
    endsAt: Date.parse('2020-01-06T15:00:00Z'),
  };
  const updateLecture = (changes: object) =>
    writeAs(testProgram.coordinator, 'lectures', { ...samples.lectures, ...times, ...changes });
  beforeEach(() => saveDocuments(database, 'lectures', { ...samples.lectures, ...times }));

  test('can be renamed', () => expectAllowed(updateLecture({ title: 'Review' })));
  test('can be cancelled', () => expectAllowed(updateLecture({ cancelled: true })));
  test('cannot be moved', () =>
    expectPermissionDenied(updateLecture({ endsAt: times.endsAt + 60_000 })));
});

describe('chat', () => {
  const sendMessage = (changes: object) =>
    writeAs(testProgram.student, 'messages', {
      ...samples.messages,
      sentAt: serverTimestamp(),
      ...changes,
    });
  beforeEach(() => saveDocuments(database, 'threads', samples.threads));

  test('accepts a message of 2,000 characters', () =>
    expectAllowed(sendMessage({ text: createText(2000) })));
  test('refuses a message of 2,001 characters', () =>
    expectPermissionDenied(sendMessage({ text: createText(2001) })));
  test('refuses a message sent as the other participant', () =>
    expectPermissionDenied(sendMessage({ senderId: testProgram.evaluator.id })));
  test('refuses a backdated message', () => expectPermissionDenied(sendMessage({ sentAt: 0 })));

  test('refuses a thread between people who share no rotation', async () => {
    const { student, unassignedEvaluator } = testProgram;
    const thread = {
      ...samples.threads,
      id: `${student.id}_${unassignedEvaluator.id}`,
      evaluatorId: unassignedEvaluator.id,
      lastMessageAt: serverTimestamp(),
    };
    await expectPermissionDenied(writeAs(student, 'threads', thread));
  });
});
