export const ATTENDANCE_REFUSALS = {} as const;
