import { formatExpiry, getExpiryStatus } from '@domain/wallet/expiry';
import type { RequirementStatus } from '@domain/wallet/summary';

import type { BadgeProps } from '@/components/Badge';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme/colors';

interface IconStyle {
  icon: IconName;
  tone: Tone;
}

export const STATUS_BADGES: Record<RequirementStatus, Required<BadgeProps>> = {
  current: { label: 'Current', tone: 'success', icon: 'checkmark-circle' },
  expiring: { label: 'Expiring', tone: 'warning', icon: 'time' },
  expired: { label: 'Expired', tone: 'danger', icon: 'alert-circle' },
  missing: { label: 'Missing', tone: 'neutral', icon: 'ellipse-outline' },
};

/** Programs name their own types, so the icon comes from words in the name. */
const TYPE_STYLES: [RegExp, IconStyle][] = [
  [/\b(bls|cpr|acls|pals|nrp)\b/i, { icon: 'heart', tone: 'danger' }],
  [/radiation|\bmri\b/i, { icon: 'scan', tone: 'accent' }],
  [/\btb\b|screen|test/i, { icon: 'flask', tone: 'info' }],
  [/\bflu|influenza/i, { icon: 'thermometer', tone: 'warning' }],
  [/immunity|titer/i, { icon: 'shield-checkmark', tone: 'accent' }],
  [/vaccin|immuni|tdap|mmr|varicella|hepatitis/i, { icon: 'medkit', tone: 'success' }],
  [/badge|licen[cs]e|\bid\b/i, { icon: 'id-card', tone: 'primary' }],
  [/background/i, { icon: 'finger-print', tone: 'accent' }],
  [/insurance/i, { icon: 'umbrella', tone: 'info' }],
  [/privacy|hipaa/i, { icon: 'lock-closed', tone: 'accent' }],
];

export function getTypeStyle(type: string): IconStyle {
  const style = TYPE_STYLES.find(([pattern]) => pattern.test(type))?.[1];
  return style ?? { icon: 'ribbon', tone: 'primary' };
}

export function getExpiryBadge(expiresOn: string | null, today: string): BadgeProps {
  const label = formatExpiry(expiresOn, today);
  if (expiresOn === null) return { label };
  return { ...STATUS_BADGES[getExpiryStatus(expiresOn, today)], label };
}
