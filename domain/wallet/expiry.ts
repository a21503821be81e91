import { countDaysBetween } from '../time/dates';

export const EXPIRY_WARNING_DAYS = 30;

export type ExpiryStatus = 'current' | 'expiring' | 'expired';

/** A credential is valid through `expiresOn`. Null never expires. */
export function getExpiryStatus(expiresOn: string | null, today: string): ExpiryStatus {
  if (expiresOn === null) return 'current';
  const remainingDays = countDaysBetween(today, expiresOn);
  if (remainingDays < 0) return 'expired';
  return remainingDays <= EXPIRY_WARNING_DAYS ? 'expiring' : 'current';
}
