import {
  activityTypesFormSchema,
  ageGroupsFormSchema,
  limitsFormSchema,
  upsertCredentialType,
} from './settingsForms';

const LIMITS = {
  targetHours: null,
  lateThresholdMin: 10,
  simulationLimitPercent: null,
  dailyHourLimit: null,
};

function parseActivityTypes(...names: string[]) {
  return activityTypesFormSchema.safeParse({ rows: names.map((name) => ({ name })) });
}

test.each([
  [{ lateThresholdMin: null }, 'Enter a whole number from 0 to 240'],
  [{ lateThresholdMin: 2.5 }, 'Enter a whole number from 0 to 240'],
  [{ targetHours: NaN }, 'Enter a number from 0 to 10,000'],
  [{ simulationLimitPercent: 101 }, 'Enter a number from 0 to 100'],
  [{ dailyHourLimit: 0 }, 'Enter a number from 1 to 24'],
])('states the allowed range for %p', (fields, expectedMessage) => {
  const { error } = limitsFormSchema.safeParse({ ...LIMITS, ...fields });
  expect(error?.issues[0]?.message).toBe(expectedMessage);
});

test('trims activity types and drops blank rows', () => {
  expect(parseActivityTypes(' Pediatric ', '', 'Community').data).toEqual({
    activityTypes: ['Pediatric', 'Community'],
  });
});

test('reports a duplicate activity type on its second row', () => {
  expect(parseActivityTypes('Pediatric', 'pediatric').error?.issues).toMatchObject([
    { path: ['rows', 1, 'name'], message: 'Already in the list' },
  ]);
});

test('rejects an empty list of activity types', () => {
  expect(parseActivityTypes('').error?.issues[0]?.message).toBe('Keep at least one activity type');
});

test('keeps only the offered age groups', () => {
  const rows = [
    { value: 'child', label: '', isOffered: false },
    { value: 'adult', label: '18 to 64', isOffered: true },
  ];
  expect(ageGroupsFormSchema.parse({ rows })).toEqual({
    ageGroups: [{ value: 'adult', label: '18 to 64' }],
  });
});

describe('upsertCredentialType', () => {
  const bls = { name: 'BLS', required: true, validityMonths: 24 };
  const acls = { name: 'ACLS', required: false, validityMonths: 24 };

  test('keeps the index of a renamed type', () => {
    const renamed = { ...bls, name: 'CPR' };
    expect(upsertCredentialType([bls, acls], renamed, 'BLS')).toEqual([renamed, acls]);
  });

  test('adds no duplicate when a save is repeated', () => {
    expect(upsertCredentialType([bls, acls], acls, undefined)).toEqual([bls, acls]);
  });
});
