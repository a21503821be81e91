export const MEMBER_REFUSALS = {} as const;
