import { createRandomId } from '@dev/seed/factories';
import { createProgramHandler } from '@functions/program/handlers';

import { callHandler } from '../support/handlers';
import { createTestProgram } from '../support/testProgram';
import { database, expectRefusal } from './support';

const REQUEST = {
  name: 'Lakeview BSN',
  discipline: 'nursing',
  timeZone: 'America/Chicago',
  displayName: 'Rosa Lind',
} as const;

function createOptions() {
  const id = createRandomId();
  return { database, caller: { id, email: `${id}@lakeview.example` } };
}

function listDocuments<C extends 'competencies' | 'skills'>(collection: C, programId: string) {
  return database.list<C>({ collection, where: [['programId', '==', programId]] });
}

test('makes the caller the coordinator of the new program', async () => {
  const options = createOptions();
  const { programId } = await callHandler(createProgramHandler, options, REQUEST);
  expect(await database.get('users', options.caller.id)).toMatchObject({
    programId,
    role: 'coordinator',
    status: 'active',
    name: 'Rosa Lind',
    email: options.caller.email,
  });
});

test.each([
  ['nursing', 'rn', 9, 54, 500, 'preceptor'],
  ['nursing', 'pn', 9, 50, 400, 'preceptor'],
  ['dental', 'hygiene', 8, 45, 600, 'clinical instructor'],
  ['dental', 'assisting', 7, 43, 300, 'clinical instructor'],
  ['respiratory', 'rt', 8, 49, 800, 'preceptor'],
  ['imaging', 'radiography', 10, 80, 1800, 'clinical preceptor'],
  ['pt', 'pt', 7, 49, 960, 'clinical instructor'],
  ['pt', 'pta', 7, 41, 520, 'clinical instructor'],
  ['ot', 'ot', 7, 45, 960, 'fieldwork educator'],
  ['ot', 'ota', 7, 41, 640, 'fieldwork educator'],
] as const)(
  'applies the %s template for track %s',
  async (discipline, programTrack, competencyCount, skillCount, targetHours, evaluator) => {
    const request = { ...REQUEST, discipline, programTrack };
    const { programId } = await callHandler(createProgramHandler, createOptions(), request);
    const competencies = await listDocuments('competencies', programId);
    const skills = await listDocuments('skills', programId);
    expect(await database.get('programs', programId)).toMatchObject({
      discipline,
      programTrack,
      targetHours,
      terms: { evaluator },
    });
    expect([competencies.length, skills.length]).toEqual([competencyCount, skillCount]);
    expect(new Set(skills.map(({ competencyId }) => competencyId))).toEqual(
      new Set(competencies.map(({ id }) => id)),
    );
  },
);

test('keeps the terms and lists, and writes no skills, when shouldApplyTemplate is false', async () => {
  const request = { ...REQUEST, discipline: 'imaging', shouldApplyTemplate: false } as const;
  const { programId } = await callHandler(createProgramHandler, createOptions(), request);
  expect(await listDocuments('skills', programId)).toEqual([]);
  expect(await database.get('programs', programId)).toMatchObject({
    terms: { evaluator: 'clinical preceptor' },
    activityTypes: expect.arrayContaining(['Fluoroscopy']),
    minElectiveSkills: 0,
  });
});

test('creates one program for concurrent requests with the same requestId', async () => {
  const options = createOptions();
  const request = { ...REQUEST, requestId: createRandomId() };
  const [first, second] = await Promise.all([
    callHandler(createProgramHandler, options, request),
    callHandler(createProgramHandler, options, request),
  ]);
  expect(second).toEqual(first);
  expect(await listDocuments('skills', first.programId)).toHaveLength(54);
});

test('creates separate programs for two accounts with the same requestId', async () => {
  const request = { ...REQUEST, requestId: createRandomId() };
  const first = await callHandler(createProgramHandler, createOptions(), request);
  const second = await callHandler(createProgramHandler, createOptions(), request);
  expect(second.programId).not.toBe(first.programId);
});

test.each(['student', 'coordinator'] as const)('refuses an existing %s', async (role) => {
  const options = { database, caller: (await createTestProgram(database))[role] };
  await expectRefusal('already_in_program', createProgramHandler, options, REQUEST);
});

test('refuses a signed-out client', async () => {
  await expectRefusal('unauthenticated', createProgramHandler, { database, caller: null }, REQUEST);
});

test.each([
  { name: ' ' },
  { name: 'x'.repeat(101) },
  { displayName: '' },
  { discipline: 'law' },
  { timeZone: 'Mars/Olympus' },
  { programTrack: 'pta' },
  { requestId: 'a/b' },
])('refuses malformed input %j', async (fields) => {
  const request = { ...REQUEST, ...fields };
  await expectRefusal('invalid_input', createProgramHandler, createOptions(), request);
});
