export const PROGRAM_REFUSALS = {
  already_in_program: 'You already belong to a program. Use another account to start a new one.',
  competency_archived: 'This competency is archived. Restore it first, or choose another.',
} as const;
