import type { TargetType } from '@domain/schemas/evaluations';

import type { IconName } from '@/components/Icon';
import { RECORD_TYPE_STYLES } from '@/components/recordBadges';
import type { Tone } from '@/theme/colors';

export const TARGET_STYLES: Record<TargetType, { icon: IconName; tone: Tone }> = {
  ...RECORD_TYPE_STYLES,
  checkin: { icon: 'time', tone: 'success' },
  correction: { icon: 'hourglass', tone: 'warning' },
  general: { icon: 'chatbox-ellipses', tone: 'neutral' },
};
