export const REVIEW_REFUSALS = {} as const;
