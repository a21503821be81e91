export const PROGRAM_REFUSALS = {
  already_in_program: 'You already belong to a program. Use another account to start a new one.',
} as const;
