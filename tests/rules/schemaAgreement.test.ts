import { serverTimestamp } from 'firebase/firestore';

import { COLLECTION_SCHEMAS, type CollectionName } from '@domain/data/collections';
import type { Role } from '@domain/schemas/members';

import { buildSampleDocuments } from '../support/sampleDocuments';
import { createTestProgram, saveDocuments } from '../support/testProgram';
import { COLLECTION_NAMES, EXPECTED_ACCESS } from './expectedAccess';
import { commitAs, database, expectAllowed, isAllowed } from './support';

/* A stored document that its schema refuses would fail every server read that includes it. */

/** The role that can write the collection, if a client can. */
function findWriter(name: CollectionName) {
  // The matrix omits the one change that a student can make to an evaluation.
  if (name === 'evaluations') return 'student';
  const { create, update } = EXPECTED_ACCESS[name];
  return (create ?? update)?.[0] as Role | undefined;
}

const YEAR_2200 = Date.parse('2200-01-01');
const STRINGS = ['\u00a0', 'a/b/c', 'a'.repeat(2001), '2027-02-30', '24:00'];
const NUMBERS = [-1, 1.5, 1e9, NaN];
const LISTS = [[1.5], [1], [''], ['a,b'], ['a\nb'], ['2027-02-30'], [{}]];

/** Values of every type, and more of the type that the field has. */
function listTestValues(field: string, sampleValue: unknown): unknown[] {
  // A message's `threadId` is part of its path, which holds 1,500 bytes.
  if (field === 'threadId') return [null, 7, 'a/b/c'];
  const wrongTypes = [null, 'text', 7, {}];
  if (field.endsWith('At')) return [null, 'text', -1, YEAR_2200];
  if (Array.isArray(sampleValue)) return [...wrongTypes, ...LISTS];
  if (typeof sampleValue === 'string') return [...wrongTypes, ...STRINGS];
  if (typeof sampleValue === 'number') return [...wrongTypes, ...NUMBERS];
  return sampleValue === null ? [...wrongTypes, ...STRINGS, ...NUMBERS] : wrongTypes;
}

async function arrangeCollection(name: CollectionName) {
  const testProgram = await createTestProgram(database);
  const samples = buildSampleDocuments(testProgram);
  await saveDocuments(database, 'evaluations', samples.evaluations);
  await saveDocuments(database, 'threads', samples.threads);
  const requiredChanges: Partial<Record<CollectionName, object>> = {
    evaluations: { readAt: 0 },
    messages: { sentAt: serverTimestamp() },
    threads: { lastMessageAt: serverTimestamp() },
  };
  const writeChanges = (changes: object) =>
    commitAs(testProgram[findWriter(name) as Role], name, [
      { ...samples[name], ...requiredChanges[name], ...changes },
    ]);
  return { sample: samples[name], writeChanges };
}

test.each(COLLECTION_NAMES.filter(findWriter))(
  'the rules of %s deny each field value that the schema refuses',
  async (name) => {
    const { sample, writeChanges } = await arrangeCollection(name);
    const { id: _id, ...fields } = sample;
    const invalidChanges = Object.entries(fields)
      .flatMap(([field, sampleValue]) =>
        listTestValues(field, sampleValue).map((value) => ({ [field]: value })),
      )
      .filter((changes) => !COLLECTION_SCHEMAS[name].safeParse({ ...sample, ...changes }).success);

    const results = await Promise.all(
      invalidChanges.map((changes) => isAllowed(writeChanges(changes))),
    );

    expect(invalidChanges.filter((_, index) => results[index])).toEqual([]);
    await expectAllowed(writeChanges({}));
  },
);
