import type { ReactElement } from 'react';

import { formatTimeRange } from '@domain/time/format';

import { Row } from '@/components/Row';
import { useNow } from '@/hooks/useNow';

import { getLectureBadge } from './lectureBadges';
import type { LectureSession } from './useLectureSessions';

interface LectureRowProps {
  session: LectureSession;
  cohortName?: string;
  isSelected?: boolean;
  onPress: () => unknown;
}

export function LectureRow({ session, cohortName, ...rowProps }: LectureRowProps): ReactElement {
  const badge = getLectureBadge(session, useNow());
  const timeRange = formatTimeRange(session.startsAt, session.endsAt, session.timeZone);
  return (
    <Row
      {...rowProps}
      icon="school"
      tone={session.state === 'scheduled' ? 'accent' : 'neutral'}
      title={session.name}
      subtitle={[timeRange, session.siteName, cohortName].filter(Boolean).join(' · ')}
      badge={badge?.tone === 'success' ? { ...badge, label: 'Live' } : (badge ?? undefined)}
    />
  );
}
