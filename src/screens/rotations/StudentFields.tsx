import { type ReactElement, useEffect } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { removeDuplicates } from '@domain/data/lists';
import type { Assignee, RotationFormValues } from '@domain/rotations/rotationForm';
import { formatCount } from '@domain/text';

import { ErrorNotice, Hint, Notice } from '@/components/Notice';
import { Row, RowGroup } from '@/components/Row';
import { SectionHeader } from '@/components/SectionHeader';
import { SegmentedControl } from '@/components/SegmentedControl';

import { ChosenStudents } from './ChosenStudents';
import type { RotationSetup } from './useRotationSetup';
import { type StudentCandidates, useStudentCandidates } from './useStudentCandidates';

const SCOPE_OPTIONS = [
  { value: 'cohort', label: 'Whole cohort' },
  { value: 'chosen', label: 'Chosen students' },
] as const;
const MAX_NAMED_STUDENTS = 3;

interface DoubleBookingNoticeProps extends Pick<StudentCandidates, 'findDoubleBooking'> {
  students: Assignee[];
}

function DoubleBookingNotice(props: DoubleBookingNoticeProps): ReactElement | null {
  const { students, findDoubleBooking } = props;
  const bookedStudents = students.filter(findDoubleBooking);
  if (bookedStudents.length === 0) return null;
  const names = bookedStudents.slice(0, MAX_NAMED_STUDENTS).map(({ name }) => name);
  const otherCount = bookedStudents.length - names.length;
  const nameText = names.join(', ') + (otherCount > 0 ? ` and ${otherCount} more` : '');
  const rotationText = removeDuplicates(bookedStudents.map(findDoubleBooking)).join(', ');
  return (
    <Notice
      tone="warning"
      title={`${formatCount(bookedStudents.length, 'student')} double-booked`}
      message={`Shifts overlap with ${rotationText} for ${nameText}. You can still save.`}
    />
  );
}

interface StudentFieldsProps {
  setup: RotationSetup;
  hasStarted: boolean;
}

export function StudentFields({ setup, hasStarted }: StudentFieldsProps): ReactElement {
  const { control, subscribe, setValue } = useFormContext<RotationFormValues>();
  const scope = useController({ control, name: 'scope' }).field;
  const { field, fieldState } = useController({ control, name: 'students' });
  const studentCandidates = useStudentCandidates(setup);
  const { candidates, findDoubleBooking } = studentCandidates;
  const isWholeCohort = scope.value === 'cohort';

  // Students belong to one cohort, so choosing another cohort empties the list.
  useEffect(
    () =>
      subscribe({
        name: 'cohortId',
        formState: { values: true },
        callback: ({ name }) => name === 'cohortId' && setValue('students', []),
      }),
    [subscribe, setValue],
  );

  return (
    <>
      <SectionHeader title="Students" />
      <SegmentedControl options={SCOPE_OPTIONS} value={scope.value} onChange={scope.onChange} />
      <DoubleBookingNotice
        students={isWholeCohort ? candidates : field.value}
        findDoubleBooking={findDoubleBooking}
      />
      {isWholeCohort ? (
        <RowGroup>
          <Row
            icon="people"
            tone="info"
            title={formatCount(candidates.length, 'student')}
            subtitle="Everyone in the cohort, including those who join later"
          />
        </RowGroup>
      ) : (
        <ChosenStudents {...studentCandidates} students={field.value} onChange={field.onChange} />
      )}
      <ErrorNotice text={fieldState.error?.message ?? null} />
      {hasStarted && !isWholeCohort && (
        <Hint
          icon="time-outline"
          text="Removing a student ends their placement. Their past days and hours are kept."
        />
      )}
    </>
  );
}
