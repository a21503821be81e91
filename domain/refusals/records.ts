export const RECORD_REFUSALS = {} as const;
