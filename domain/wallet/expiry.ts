import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatCount } from '../text';
import { countDaysBetween } from '../time/dates';
import { formatDate } from '../time/format';

export const EXPIRY_WARNING_DAYS = 30;

export type ExpiryStatus = 'current' | 'expiring' | 'expired';

/** A credential is valid through `expiresOn`. Null never expires. */
export function getExpiryStatus(expiresOn: string | null, today: string): ExpiryStatus {
  if (expiresOn === null) return 'current';
  const remainingDays = countDaysBetween(today, expiresOn);
  if (remainingDays < 0) return 'expired';
  return remainingDays <= EXPIRY_WARNING_DAYS ? 'expiring' : 'current';
}

/** A day that the final month lacks becomes its last day. */
export function getUsualExpiry(issuedOn: string, validityMonths: number): string {
  return format(addMonths(parseISO(issuedOn), validityMonths), 'yyyy-MM-dd');
}

/** "No expiry", "Valid to Oct 2027", "Expires in 20 days" or "Expired Feb 28". */
export function formatExpiry(expiresOn: string | null, today: string): string {
  if (expiresOn === null) return 'No expiry';
  const remainingDays = countDaysBetween(today, expiresOn);
  if (remainingDays > EXPIRY_WARNING_DAYS) return `Valid to ${formatDate(expiresOn, 'shortMonth')}`;
  if (remainingDays > 0) return `Expires in ${formatCount(remainingDays, 'day')}`;
  if (remainingDays === 0) return 'Expires today';
  return `Expired ${formatDate(expiresOn, remainingDays > -300 ? 'short' : 'shortMonth')}`;
}
