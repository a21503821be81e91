import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import { toggleItem } from '@domain/data/lists';
import type { SignOffValues } from '@domain/review/forms';
import type { User } from '@domain/schemas/members';
import { getCompetencyTitle, type SkillItem } from '@domain/skills/skillItems';
import { formatCount } from '@domain/text';

import { FieldFrame } from '@/components/form/FieldFrame';
import { PickerSheet } from '@/components/form/PickerSheet';
import { Row, RowGroup } from '@/components/Row';

type SignOffControl = Control<SignOffValues>;

interface SkillPickerProps {
  control: SignOffControl;
  items: readonly SkillItem[];
}

export function SkillPicker({ control, items }: SkillPickerProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'skillId' });
  const [isOpen, setIsOpen] = useState(false);
  const selected = items.find(({ skill }) => skill.id === field.value);
  return (
    <FieldFrame label="Skill" fieldRef={field.ref} errorText={fieldState.error?.message}>
      <RowGroup>
        <Row
          icon="ribbon"
          title={selected?.skill.title ?? 'Choose a skill'}
          subtitle={selected && getCompetencyTitle(selected.competency)}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <PickerSheet
          title="Skill"
          options={items.map(({ skill, competency }) => ({
            value: skill.id,
            label: skill.title,
            subtitle: getCompetencyTitle(competency),
          }))}
          onPressOption={(skillId) => {
            field.onChange(skillId);
            setIsOpen(false);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

interface StudentPickerProps {
  control: SignOffControl;
  students: readonly User[];
}

export function StudentPicker({ control, students }: StudentPickerProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'studentIds' });
  const [isOpen, setIsOpen] = useState(false);
  const selectedIds = field.value;
  const names = students.filter(({ id }) => selectedIds.includes(id)).map(({ name }) => name);
  const onlyName = names.length === 1 ? names[0] : undefined;
  const countText = names.length === 0 ? 'Choose students' : formatCount(names.length, 'student');

  function toggleStudent(studentId: string): void {
    field.onChange(toggleItem(selectedIds, studentId));
  }

  return (
    <FieldFrame label="Students" fieldRef={field.ref} errorText={fieldState.error?.message}>
      <RowGroup>
        <Row
          icon={onlyName ? undefined : 'people'}
          tone="info"
          avatarName={onlyName}
          title={onlyName ?? countText}
          subtitle={onlyName ? 'Add anyone else you watched' : names.join(', ')}
          subtitleLineCount={2}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <PickerSheet
          title="Students"
          options={students.map(({ id, name }) => ({ value: id, label: name, avatarName: name }))}
          selectedValues={selectedIds}
          onPressOption={toggleStudent}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
