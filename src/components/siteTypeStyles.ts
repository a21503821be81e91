import type { SiteType } from '@domain/schemas/program';

import type { Tone } from '@/theme/colors';

import type { IconName } from './Icon';

export const SITE_TYPE_STYLES: Record<SiteType, { icon: IconName; tone: Tone }> = {
  clinical: { icon: 'business', tone: 'primary' },
  lab: { icon: 'flask', tone: 'info' },
  simulation: { icon: 'pulse', tone: 'success' },
  classroom: { icon: 'school', tone: 'accent' },
};
