import { type ReactElement, useState } from 'react';

import { indexById } from '@domain/data/lists';
import { type Assignee, toggleAssignee } from '@domain/rotations/rotationForm';

import { Chip } from '@/components/Chip';
import { type PickerOption, PickerSheet } from '@/components/form/PickerSheet';
import { Inline, Stack } from '@/components/Layout';

import { PENDING_TEXT } from './AssigneeRow';
import type { StudentCandidates } from './useStudentCandidates';

/** The usual sizes of a clinical group. */
const GROUP_SIZES = [6, 8, 10];

interface StudentPickerProps extends StudentCandidates {
  students: Assignee[];
  onChange: (students: Assignee[]) => void;
  onClose: () => void;
}

export function StudentPicker(props: StudentPickerProps): ReactElement {
  const { candidates, findOtherGroup, findDoubleBooking, students, onChange, onClose } = props;
  const selectedIds = new Set(students.map(({ id }) => id));
  const candidatesById = indexById(candidates);
  const unplaced = candidates.filter((candidate) => !findOtherGroup(candidate));
  const [showsOnlyUnplaced, setShowsOnlyUnplaced] = useState(
    unplaced.length > 0 && unplaced.length < candidates.length,
  );
  const shownCandidates = candidates.filter(
    (candidate) =>
      !showsOnlyUnplaced || selectedIds.has(candidate.id) || !findOtherGroup(candidate),
  );

  function createOption(student: Assignee): PickerOption {
    const doubleBooking = findDoubleBooking(student);
    const otherName = doubleBooking ?? findOtherGroup(student);
    const pendingText = student.isPending ? PENDING_TEXT : undefined;
    return {
      value: student.id,
      label: student.name,
      avatarName: student.name,
      subtitle: otherName ? `In ${otherName}` : pendingText,
      badge: doubleBooking ? { label: 'Busy', tone: 'warning' } : undefined,
    };
  }

  function renderToolbar(options: PickerOption[]): ReactElement {
    const available = options.flatMap(({ value }) =>
      selectedIds.has(value) ? [] : (candidatesById.get(value) ?? []),
    );
    const addStudents = (count: number): void =>
      onChange([...students, ...available.slice(0, count)]);
    return (
      <Stack gap="none">
        <Inline wrap gap="xs">
          <Chip
            role="checkbox"
            icon="funnel"
            label={`Unplaced (${unplaced.filter(({ id }) => !selectedIds.has(id)).length})`}
            isSelected={showsOnlyUnplaced}
            onPress={() => setShowsOnlyUnplaced(!showsOnlyUnplaced)}
          />
          <Chip label="Select all shown" onPress={() => addStudents(available.length)} />
        </Inline>
        <Inline wrap gap="xs">
          {GROUP_SIZES.filter((size) => size < options.length).map((size) => (
            <Chip key={size} label={`Add ${size}`} onPress={() => addStudents(size)} />
          ))}
          <Chip label="Clear" onPress={() => onChange([])} />
        </Inline>
      </Stack>
    );
  }

  return (
    <PickerSheet
      title="Choose students"
      options={shownCandidates.map(createOption)}
      selectedValues={[...selectedIds]}
      renderToolbar={renderToolbar}
      onPressOption={(id) => {
        const candidate = candidatesById.get(id);
        if (candidate) onChange(toggleAssignee(students, candidate));
      }}
      onClose={onClose}
    />
  );
}
