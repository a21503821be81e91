import type { z } from 'zod';

import { createActivityFormSchema, createAttemptFieldsSchema, sbarFormSchema } from './forms';

function listErrorFields(schema: z.ZodType, values: object) {
  return schema.safeParse(values).error?.issues.map(({ path }) => path[0]) ?? [];
}

describe('activity form', () => {
  const schema = createActivityFormSchema('2027-03-09');
  const draft = {
    date: '2027-03-09',
    siteId: null,
    type: '',
    ageGroup: null,
    notes: '',
    skillIds: [],
    isSubmission: false,
  };

  test('accepts an empty draft', () => {
    expect(listErrorFields(schema, draft)).toEqual([]);
  });

  test('requires siteId, type and ageGroup in a submission', () => {
    const values = { ...draft, isSubmission: true };
    expect(listErrorFields(schema, values)).toEqual(['siteId', 'type', 'ageGroup']);
  });

  test.each([
    [2000, []],
    [2001, ['notes']],
  ])('with notes of %i characters has errors in %j', (length, expected) => {
    expect(listErrorFields(schema, { ...draft, notes: 'a'.repeat(length) })).toEqual(expected);
  });

  test('rejects a date after latestDate', () => {
    expect(listErrorFields(schema, { ...draft, date: '2027-03-10' })).toEqual(['date']);
  });
});

test('an attempt requires skillId and setting', () => {
  const values = { date: '2027-03-09', notes: '', skillId: '', setting: null };
  const schema = createAttemptFieldsSchema('2027-03-09');
  expect(listErrorFields(schema, values)).toEqual(['skillId', 'setting']);
});

test.each([
  [true, ['assessment']],
  [false, []],
])(
  'an SBAR with a blank section and isSubmission %s has errors in %j',
  (isSubmission, expected) => {
    const sections = { situation: 'S', background: 'B', assessment: ' \n', recommendation: 'R' };
    const values = { ...sections, assignmentId: null, isSubmission };
    expect(listErrorFields(sbarFormSchema, values)).toEqual(expected);
  },
);
