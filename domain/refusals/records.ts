export const RECORD_REFUSALS = {
  opt_in_skill_required: 'Your program requires this skill of everyone.',
  opt_in_skill_archived: 'Your program no longer uses this skill.',
  opt_in_locked: 'This choice is locked, because the skill has a verified attempt.',
} as const;
