export const PROGRAM_REFUSALS = {} as const;
