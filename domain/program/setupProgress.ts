export const SETUP_STEPS = [
  'skills',
  'sites',
  'cohorts',
  'invites',
  'rotations',
  'lectures',
] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];
export type BlockingStep = Exclude<SetupStep, 'skills' | 'lectures'>;

/** Whether the program has at least one of each. */
export type SetupProgress = Record<SetupStep, boolean>;

export function listRemainingSteps(progress: SetupProgress): SetupStep[] {
  return SETUP_STEPS.filter((step) => !progress[step]);
}

/**
 * The first missing step that a check-in depends on, or null when there is none.
 * It needs no skills, and either a rotation or a lecture is enough.
 */
export function findBlockingStep(progress: SetupProgress): BlockingStep | null {
  const step = (['sites', 'cohorts', 'invites'] as const).find((name) => !progress[name]);
  return step ?? (progress.rotations || progress.lectures ? null : 'rotations');
}
