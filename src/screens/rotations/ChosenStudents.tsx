import { type ReactElement, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import type { Assignee, RotationFormValues } from '@domain/rotations/rotationForm';
import type { DateRange } from '@domain/time/dates';
import { formatDate, formatDateRange } from '@domain/time/format';

import { Button } from '@/components/Button';
import { Row, RowGroup } from '@/components/Row';
import { useToday } from '@/hooks/useNow';

import { AssigneeRow, PENDING_TEXT } from './AssigneeRow';
import { PlacementDatesSheet } from './PlacementDatesSheet';
import { StudentPicker } from './StudentPicker';
import type { StudentCandidates } from './useStudentCandidates';

const INITIAL_ROW_COUNT = 12;
const PAGE_SIZE = 50;

interface ChosenStudentsProps extends StudentCandidates {
  students: Assignee[];
  onChange: (students: Assignee[]) => void;
}

function describePlacement({ isPending, dates }: Assignee, today: string): string {
  if (isPending) return PENDING_TEXT;
  if (!dates) return 'Full dates';
  return dates.endDate < today
    ? `Ended ${formatDate(dates.endDate, 'full')}`
    : formatDateRange(dates);
}

export function ChosenStudents(props: ChosenStudentsProps): ReactElement {
  const { students, onChange, candidates, findOtherGroup, findDoubleBooking } = props;
  const today = useToday();
  const { control } = useFormContext<RotationFormValues>();
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });
  const [isPicking, setIsPicking] = useState(false);
  const [editedIndex, setEditedIndex] = useState(-1);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const editedStudent = students[editedIndex];
  const selectedIds = new Set(students.map(({ id }) => id));
  const unplacedCount = candidates.filter(
    (candidate) => !selectedIds.has(candidate.id) && !findOtherGroup(candidate),
  ).length;

  function applyDates(dates: DateRange | null): void {
    onChange(
      students.map((student, index) => (index === editedIndex ? { ...student, dates } : student)),
    );
    setEditedIndex(-1);
  }

  function renderStudent(student: Assignee, index: number): ReactElement {
    const doubleBooking = findDoubleBooking(student);
    const bookingText = doubleBooking ? `\nAlso in ${doubleBooking}` : '';
    const canEditDates = !student.isPending && startDate && endDate;
    return (
      <AssigneeRow
        key={index}
        assignee={student}
        subtitle={describePlacement(student, today) + bookingText}
        onPress={canEditDates ? () => setEditedIndex(index) : undefined}
        onRemove={() => onChange(students.filter((other) => other !== student))}
      />
    );
  }

  return (
    <>
      <RowGroup>
        <Row
          icon="person-add"
          title="Choose students"
          subtitle={`${students.length} chosen · ${unplacedCount === 0 ? 'everyone is placed' : `${unplacedCount} not placed yet`}`}
          onPress={() => setIsPicking(true)}
        />
        {students.slice(0, rowCount).map(renderStudent)}
        {students.length > rowCount && (
          <Button
            variant="plain"
            size="small"
            label={`Show more (${students.length - rowCount} left)`}
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
      </RowGroup>
      {isPicking && <StudentPicker {...props} onClose={() => setIsPicking(false)} />}
      {editedStudent && (
        <PlacementDatesSheet
          student={editedStudent}
          rotationDates={{ startDate, endDate }}
          onApply={applyDates}
          onClose={() => setEditedIndex(-1)}
        />
      )}
    </>
  );
}
