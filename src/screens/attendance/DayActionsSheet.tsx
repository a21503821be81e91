import type { ReactElement } from 'react';

import { getExcusedAbsenceId } from '@domain/attendance/excuses';
import { canRecordAttendance, getSessionKey } from '@domain/attendance/sessionTimes';
import type { StudentDay } from '@domain/attendance/studentDays';
import { removeExcuseCallable } from '@domain/callables/attendance';

import { ErrorNotice, Hint, Notice } from '@/components/Notice';
import { Row, RowGroup } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useShowToast } from '@/components/ToastProvider';
import { useAction } from '@/hooks/useAction';
import { useLiveDocument } from '@/hooks/useLiveData';
import { useNow } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/params';
import { callFunction } from '@/services/functions';

import { StudentSessionHeading, type StudentSessionProps } from './SessionFormSheet';
import { useCanManageSession } from './useCanManageSession';

interface DayActionsSheetProps
  extends StudentSessionProps, Pick<StudentDay, 'status' | 'checkInId'> {
  hasStudentLink: boolean;
  onChoose: (form: 'excuse' | 'record') => void;
}

export function DayActionsSheet(props: DayActionsSheetProps): ReactElement {
  const { student, session, status, checkInId, hasStudentLink, onChoose, onClose } = props;
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const now = useNow();
  const canManage = useCanManageSession(session);
  const absenceId = status === 'excused' ? getExcusedAbsenceId(student.id, session.id) : null;
  const absence = useLiveDocument('excusedAbsences', absenceId).data;

  const removeExcuse = useAction(async () => {
    const request = { studentId: student.id, session: getSessionKey(session) };
    await callFunction(removeExcuseCallable, request);
    showToast({ message: 'Excuse removed' });
    onClose();
  });

  function closeAndNavigate(navigate: () => void): void {
    onClose();
    navigate();
  }

  const rows = [
    canManage && canRecordAttendance(session, now) && (
      <Row
        key="record"
        icon="person-add"
        title="Record attendance"
        subtitle="They were there, but didn’t check in"
        onPress={() => onChoose('record')}
      />
    ),
    canManage && session.state === 'scheduled' && status !== 'excused' && (
      <Row
        key="excuse"
        icon="document-text"
        tone="info"
        title="Excuse absence"
        subtitle="Leave this out of their attendance rate"
        onPress={() => onChoose('excuse')}
      />
    ),
    canManage && status === 'excused' && (
      <Row
        key="removeExcuse"
        icon="arrow-undo"
        tone="warning"
        title={removeExcuse.isPending ? 'Removing…' : 'Remove excuse'}
        subtitle="Count this in their attendance rate again"
        onPress={removeExcuse.run}
      />
    ),
    checkInId && (
      <Row
        key="checkIn"
        icon="time"
        tone="neutral"
        title="View check-in"
        onPress={() => closeAndNavigate(() => navigation.navigate('CheckInDetail', { checkInId }))}
      />
    ),
    hasStudentLink && (
      <Row
        key="student"
        icon="person"
        tone="neutral"
        title="View student"
        onPress={() =>
          closeAndNavigate(() => navigation.navigate('StudentDetail', { studentId: student.id }))
        }
      />
    ),
  ].filter(Boolean);

  return (
    <Sheet title="Attendance" onClose={onClose}>
      <StudentSessionHeading student={student} session={session} />
      {absence && (
        <Notice
          tone="neutral"
          icon="document-text"
          title={`Excused by ${absence.excusedBy.name}`}
          message={absence.reason}
        />
      )}
      {rows.length > 0 && <RowGroup>{rows}</RowGroup>}
      {!canManage && (
        <Hint icon="lock-closed" text="A coordinator can change the attendance for this day." />
      )}
      <ErrorNotice text={removeExcuse.errorText} />
    </Sheet>
  );
}
