import type { ReactElement } from 'react';

import { canRecordAttendance } from '@domain/attendance/sessionTimes';
import type { StudentDay } from '@domain/attendance/studentDays';
import { isPlacedOn } from '@domain/schedule/placements';
import { getRotationSession } from '@domain/schedule/sessions';
import type { User } from '@domain/schemas/members';
import { formatDate } from '@domain/time/format';

import { Stack } from '@/components/Layout';
import { Row, RowGroup } from '@/components/Row';
import { SectionHeader } from '@/components/SectionHeader';
import { useMember } from '@/contexts/MemberContext';
import { useNow } from '@/hooks/useNow';
import { useSitesById } from '@/hooks/useProgramData';
import { useRecentRotations } from '@/hooks/useRecentRotations';

import { StudentDayRow } from './StudentDayRow';
import { useDayActions } from './useDayActions';

interface SelectedDayProps {
  student: User;
  date: string;
  /** The sessions on `date`. */
  days: StudentDay[];
}

/** The calendar's chosen date: its sessions, and recording a day that was not scheduled. */
export function SelectedDay({ student, date, days }: SelectedDayProps): ReactElement {
  const { program } = useMember();
  const now = useNow();
  const actions = useDayActions({ hasStudentLink: false });
  const unscheduledRotations = (useRecentRotations([date]).data ?? []).filter(
    (rotation) =>
      isPlacedOn(rotation, student, date) &&
      !days.some(({ session }) => session.rotationId === rotation.id),
  );
  const siteReferences = [...unscheduledRotations, ...days.map(({ session }) => session)];
  const sites = useSitesById(siteReferences.map(({ siteId }) => siteId)).data ?? [];
  const findSite = (siteId: string): (typeof sites)[number] | undefined =>
    sites.find(({ id }) => id === siteId);
  const recordableSessions = unscheduledRotations
    .filter(({ siteId }) => findSite(siteId))
    .map((rotation) => getRotationSession(rotation, date, findSite(rotation.siteId), program))
    .filter((session) => canRecordAttendance(session, now));

  return (
    <Stack>
      <SectionHeader title={formatDate(date, 'long')} />
      <RowGroup>
        {days.length === 0 && (
          <Row icon="calendar-clear" tone="neutral" title="Nothing scheduled" />
        )}
        {days.map((day) => (
          <StudentDayRow
            key={day.session.id}
            day={day}
            site={findSite(day.session.siteId)}
            onPress={() => actions.openDay({ ...day, student })}
          />
        ))}
        {recordableSessions.map((session) => (
          <Row
            key={session.id}
            icon="person-add"
            title="Record an extra day"
            subtitle={session.name}
            onPress={() =>
              actions.openForm('record', { student, session, status: 'extra', checkInId: null })
            }
          />
        ))}
      </RowGroup>
      {actions.sheet}
    </Stack>
  );
}
