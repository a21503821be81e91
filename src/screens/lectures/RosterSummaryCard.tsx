import type { ReactElement } from 'react';

import { isPresent } from '@domain/attendance/roster';
import { getOpensAt } from '@domain/checkIn/sessionRules';
import type { Session } from '@domain/schedule/sessions';
import { formatCount } from '@domain/text';
import { formatRelativeDate, formatTime, formatTimeRange } from '@domain/time/format';

import { Badge, type BadgeProps } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Inline, Stack } from '@/components/Layout';
import { ProgressRing } from '@/components/Progress';
import { Text } from '@/components/Text';
import { useNow, useToday } from '@/hooks/useNow';

import { getLectureBadge } from './lectureBadges';
import type { LectureRosterData } from './useLectureRoster';

function getWindowBadge(session: Session, now: number): BadgeProps {
  if (now >= session.endsAt) return { label: 'Ended', tone: 'neutral', icon: 'checkmark-done' };
  const label = `Check-in opens ${formatTime(getOpensAt(session), session.timeZone)}`;
  return { label, tone: 'primary', icon: 'time' };
}

export function RosterSummaryCard({ roster }: { roster: LectureRosterData }): ReactElement {
  const { session, siteName, entries } = roster;
  const now = useNow();
  const today = useToday();
  const presentCount = entries.filter(isPresent).length;
  const hasOpened = getOpensAt(session) <= now;

  function getHeadline(): string {
    if (session.state !== 'scheduled' && presentCount === 0) return 'Nobody is expected';
    if (!hasOpened) return `${formatCount(entries.length, 'student')} expected`;
    return `${presentCount} of ${entries.length} present`;
  }

  const times = formatTimeRange(session.startsAt, session.endsAt, session.timeZone);
  const details = `${formatRelativeDate(session.date, today)} · ${siteName}\n${times}`;
  return (
    <Card>
      <Inline gap="lg">
        <ProgressRing size={80} ratio={presentCount / entries.length} label={`${presentCount}`} />
        <Stack grow gap="xs">
          <Badge {...(getLectureBadge(session, now) ?? getWindowBadge(session, now))} />
          <Text variant="section" aria-live="polite">
            {getHeadline()}
          </Text>
          <Text variant="secondary">{details}</Text>
        </Stack>
      </Inline>
    </Card>
  );
}
