import { SETTING_LABELS } from '@domain/records/labels';
import { type Rating, RATING_LABELS } from '@domain/schemas/evaluations';
import type { Activity, Sbar, Setting } from '@domain/schemas/records';

import type { Tone } from '@/theme/colors';

import type { BadgeProps } from './Badge';
import type { IconName } from './Icon';
import { SITE_TYPE_STYLES } from './siteTypeStyles';

export const RECORD_STATUS_BADGES: Record<Activity['status'] | Sbar['status'], BadgeProps> = {
  draft: { label: 'Draft', tone: 'neutral' },
  submitted: { label: 'Submitted', tone: 'info' },
  verified: { label: 'Verified', tone: 'success' },
  reviewed: { label: 'Reviewed', tone: 'success' },
  returned: { label: 'Returned', tone: 'warning' },
};

export const RECORD_TYPE_STYLES = {
  activity: { icon: 'create', tone: 'info' },
  attempt: { icon: 'ribbon', tone: 'primary' },
  sbar: { icon: 'document-text', tone: 'accent' },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;

export const RATING_TONES: Record<Rating, Tone> = {
  1: 'danger',
  2: 'warning',
  3: 'primary',
  4: 'success',
};

export function getRatingBadge(rating: Rating): BadgeProps {
  return { label: `${rating} · ${RATING_LABELS[rating]}`, tone: RATING_TONES[rating] };
}

export function getSettingBadge(setting: Setting): BadgeProps {
  return { label: SETTING_LABELS[setting], icon: SITE_TYPE_STYLES[setting].icon };
}
