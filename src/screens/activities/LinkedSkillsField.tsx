import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import { toggleItem } from '@domain/data/lists';
import type { ActivityValues } from '@domain/records/forms';

import { Chip } from '@/components/Chip';
import { FieldFrame } from '@/components/form/FieldFrame';
import { PickerSheet } from '@/components/form/PickerSheet';
import { Inline } from '@/components/Layout';

import { listSkillOptions } from '../skills/skillOptions';
import { useSkillItems } from '../skills/useSkillItems';

export function LinkedSkillsField({ control }: { control: Control<ActivityValues> }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'skillIds' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const skillIds = field.value;
  const options = listSkillOptions(useSkillItems({ includesArchived: true }).data ?? [], skillIds);

  function toggleSkill(skillId: string): void {
    field.onChange(toggleItem(skillIds, skillId));
  }

  return (
    <FieldFrame
      fieldRef={field.ref}
      label="Linked skills"
      isOptional
      hint="A linked skill is evidence of practice. To complete a skill, log an attempt."
      errorText={fieldState.error?.message}
    >
      <Inline wrap gap="none" style={{ columnGap: 8, marginVertical: -4 }}>
        {options
          .filter(({ value }) => skillIds.includes(value))
          .map(({ value, label }) => (
            <Chip
              key={value}
              role="checkbox"
              icon="close"
              isSelected
              label={label}
              onPress={() => toggleSkill(value)}
            />
          ))}
        <Chip label="Link skills" icon="add" onPress={() => setIsPickerOpen(true)} />
      </Inline>
      {isPickerOpen && (
        <PickerSheet
          title="Link skills"
          options={options}
          selectedValues={skillIds}
          onPressOption={toggleSkill}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
