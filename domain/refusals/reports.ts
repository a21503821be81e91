export const REPORT_REFUSALS = {} as const;
