import type { ReactElement } from 'react';

import type { StudentDay } from '@domain/attendance/studentDays';
import type { Site } from '@domain/schemas/program';
import { formatTimeRange } from '@domain/time/format';

import { Row } from '@/components/Row';
import { SITE_TYPE_STYLES } from '@/components/siteTypeStyles';

import { DAY_BADGES } from './dayBadges';

interface StudentDayRowProps {
  day: StudentDay;
  site?: Site;
  onPress?: () => unknown;
}

export function StudentDayRow({ day, site, onPress }: StudentDayRowProps): ReactElement {
  const { session, status } = day;
  const defaultType = session.kind === 'lecture' ? 'classroom' : 'clinical';
  const { icon, tone } = SITE_TYPE_STYLES[site?.type ?? defaultType];
  const timeRange = formatTimeRange(session.startsAt, session.endsAt, session.timeZone);
  return (
    <Row
      icon={icon}
      tone={status === 'cancelled' || status === 'holiday' ? 'neutral' : tone}
      title={session.name}
      subtitle={site ? `${timeRange}\n${site.name}` : timeRange}
      badge={status === 'upcoming' ? undefined : DAY_BADGES[status]}
      onPress={onPress}
    />
  );
}
