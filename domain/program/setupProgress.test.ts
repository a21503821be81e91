import { findBlockingStep } from './setupProgress';

const NEW_PROGRAM = {
  skills: false,
  sites: false,
  cohorts: false,
  invites: false,
  rotations: false,
  lectures: false,
};
const STAFFED_PROGRAM = { ...NEW_PROGRAM, sites: true, cohorts: true, invites: true };

test.each([
  ['sites', NEW_PROGRAM],
  ['cohorts', { ...NEW_PROGRAM, sites: true, invites: true }],
  ['invites', { ...STAFFED_PROGRAM, invites: false, rotations: true }],
  ['rotations', STAFFED_PROGRAM],
])('returns %s when it is the first missing step', (expectedStep, progress) => {
  expect(findBlockingStep(progress)).toBe(expectedStep);
});

test.each(['rotations', 'lectures'])('returns null when only %s are scheduled', (step) => {
  expect(findBlockingStep({ ...STAFFED_PROGRAM, [step]: true })).toBeNull();
});
