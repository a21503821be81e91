import type { ReactElement } from 'react';

import type { AgendaItem } from '@domain/checkIn/agenda';

import { Row, RowGroup } from '@/components/Row';
import { SectionHeader } from '@/components/SectionHeader';
import { SITE_TYPE_STYLES } from '@/components/siteTypeStyles';
import { useMember } from '@/contexts/MemberContext';
import { useAppNavigation } from '@/navigation/params';

import { getCheckInParams } from '../checkIn/getCheckInParams';
import { describeUpcomingSession } from '../checkIn/sessionText';
import type { CheckInSchedule } from '../checkIn/useCheckInSchedule';
import { NextReminderRow } from '../reminders/NextReminderRow';

const MAX_ROW_COUNT = 2;

interface UpcomingSessionsProps {
  schedule: CheckInSchedule;
  /** The session on the hero card, which is not repeated. */
  featuredSessionId: string | undefined;
}

/** The next sessions, and always the next lecture, however many shifts come before it. */
function listNextItems({ schedule, featuredSessionId }: UpcomingSessionsProps): AgendaItem[] {
  const items = schedule.upcoming.filter(({ session }) => session.id !== featuredSessionId);
  const nextLecture = items.find(({ session }) => session.kind === 'lecture');
  return items.filter((item, index) => index < MAX_ROW_COUNT || item === nextLecture);
}

export function UpcomingSessions(props: UpcomingSessionsProps): ReactElement {
  const { terms } = useMember().program;
  const navigation = useAppNavigation();
  const { available, hasRotation, today, now } = props.schedule;
  const openSchedule = (): void => navigation.navigate('Schedule');

  function openItem({ session }: AgendaItem): void {
    const isAvailable = available.some((item) => item.session.id === session.id);
    if (!isAvailable && session.kind === 'rotation') return openSchedule();
    navigation.navigate('CheckIn', getCheckInParams(session));
  }

  return (
    <>
      <SectionHeader title="Coming up" link={{ label: 'Schedule', onPress: openSchedule }} />
      <RowGroup>
        {listNextItems(props).map((item) => (
          <Row
            key={item.session.id}
            {...SITE_TYPE_STYLES[item.rotation ? item.site.type : 'classroom']}
            title={item.session.name}
            subtitle={describeUpcomingSession(item.session, today, now)}
            onPress={() => openItem(item)}
          />
        ))}
        {hasRotation ? (
          <NextReminderRow />
        ) : (
          <Row
            icon="calendar"
            tone="neutral"
            title={`No ${terms.rotation} assigned yet`}
            subtitle="It will appear here when your coordinator adds it."
          />
        )}
      </RowGroup>
    </>
  );
}
