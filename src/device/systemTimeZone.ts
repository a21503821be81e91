/** Read before the DateTimeFormat polyfill loads, because the polyfill reports UTC. */
export const SYSTEM_TIME_ZONE: string = new Intl.DateTimeFormat().resolvedOptions().timeZone;
