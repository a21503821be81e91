import type { ReactElement } from 'react';

import { getExcusedAbsenceId } from '@domain/attendance/excuses';
import type { StudentDay } from '@domain/attendance/studentDays';
import { formatDate, formatTimeRange } from '@domain/time/format';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { PageHeading } from '@/components/SectionHeader';
import { Sheet } from '@/components/Sheet';
import { useMember } from '@/contexts/MemberContext';
import { useLiveDocument } from '@/hooks/useLiveData';
import { useAppNavigation } from '@/navigation/params';

interface MissedDaySheetProps {
  day: StudentDay;
  onClose: () => void;
}

/** A student has no manual check-in, so this names the educator who can change the day. */
export function MissedDaySheet({ day, onClose }: MissedDaySheetProps): ReactElement {
  const { session, status } = day;
  const { user, program } = useMember();
  const navigation = useAppNavigation();
  const isExcused = status === 'excused';
  const absenceId = isExcused ? getExcusedAbsenceId(user.id, session.id) : null;
  const absence = useLiveDocument('excusedAbsences', absenceId).data;
  const isShift = session.kind === 'rotation';
  const educator = isShift ? program.terms.evaluator : 'coordinator';
  const canMessage = isShift && !isExcused && user.evaluatorIds.length > 0;

  function openChat(): void {
    onClose();
    navigation.navigate('Threads');
  }

  return (
    <Sheet
      title="No check-in"
      onClose={onClose}
      footer={
        canMessage && (
          <Button icon="chatbubble" label={`Message your ${educator}`} onPress={openChat} />
        )
      }
    >
      <PageHeading
        title={session.name}
        description={`${formatDate(session.date)} · ${formatTimeRange(session.startsAt, session.endsAt, session.timeZone)}`}
      />
      {isExcused ? (
        <Notice
          tone="neutral"
          icon="document-text"
          title={absence ? `Excused by ${absence.excusedBy.name}` : 'Excused'}
          message={absence?.reason}
        />
      ) : (
        <Notice
          title="Were you there?"
          message={`Your ${educator} can record your hours for this day, or excuse the absence.`}
        />
      )}
    </Sheet>
  );
}
