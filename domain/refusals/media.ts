export const MEDIA_REFUSALS = {} as const;
