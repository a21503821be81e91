import { type ReactElement, useState } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { type createAttemptFieldsSchema } from '@domain/records/forms';
import { TEXT_LIMITS } from '@domain/schemas/fields';
import { countsTowardSkill } from '@domain/skills/progress';
import type { SkillItem } from '@domain/skills/skillItems';

import { ChipField } from '@/components/form/ChoiceFields';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FieldFrame, useInputStyles } from '@/components/form/FieldFrame';
import { PickerSheet } from '@/components/form/PickerSheet';
import { TextField } from '@/components/form/TextField';
import { Icon } from '@/components/Icon';
import { Stack } from '@/components/Layout';
import { PhotoField } from '@/components/media/PhotoField';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useMember } from '@/contexts/MemberContext';
import type { Attachment } from '@/offline/attachments';
import { SPACING } from '@/theme/metrics';

import { PrivacyHint } from '../logbook/PrivacyHint';
import { listSkillOptions, SETTING_OPTIONS } from './skillOptions';

type FieldsSchema = ReturnType<typeof createAttemptFieldsSchema>;
export type AttemptInput = z.input<FieldsSchema> & { photo: Attachment | null };
export type AttemptValues = z.output<FieldsSchema> & { photo: Attachment | null };

interface AttemptFieldsProps {
  control: Control<AttemptInput, unknown, AttemptValues>;
  skillItems: SkillItem[];
}

function SkillField({ control, skillItems }: AttemptFieldsProps): ReactElement {
  const inputStyles = useInputStyles();
  const { field, fieldState } = useController({ control, name: 'skillId' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const item = skillItems.find(({ skill }) => skill.id === field.value);
  const text = item?.skill.title ?? 'Choose';
  const progressText =
    item?.status === 'complete'
      ? 'Already complete'
      : item && `${item.verifiedCount} of ${item.skill.minAttempts} verified so far`;
  return (
    <FieldFrame
      label="Skill"
      hint={progressText}
      fieldRef={field.ref}
      errorText={fieldState.error?.message}
    >
      <Touchable
        label={`Skill: ${text}`}
        onPress={() => setIsPickerOpen(true)}
        style={[inputStyles.box, fieldState.invalid && inputStyles.invalid]}
      >
        <Text
          variant="input"
          color={item ? 'text' : 'secondary'}
          style={{ flexGrow: 1, paddingVertical: SPACING.md }}
        >
          {text}
        </Text>
        <Icon name="chevron-down" size={16} color="secondary" />
      </Touchable>
      {isPickerOpen && (
        <PickerSheet
          title="Choose a skill"
          options={listSkillOptions(skillItems, [field.value])}
          onPressOption={(skillId) => {
            field.onChange(skillId);
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

export function AttemptFields({ control, skillItems }: AttemptFieldsProps): ReactElement {
  const { program } = useMember();
  const [skillId, setting] = useWatch({ control, name: ['skillId', 'setting'] });
  const skill = skillItems.find((item) => item.skill.id === skillId)?.skill;
  const isPracticeOnly = skill && !countsTowardSkill(skill, setting);
  return (
    <Stack gap="lg">
      <SkillField control={control} skillItems={skillItems} />
      <DateTimeField control={control} name="date" mode="date" label="Date" />
      <ChipField
        control={control}
        name="setting"
        label="Setting"
        options={SETTING_OPTIONS}
        hint={isPracticeOnly ? 'Only clinical attempts count toward this skill.' : undefined}
      />
      <TextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="How did it go?"
        isOptional
        multiline
        characterLimit={TEXT_LIMITS.notes}
      />
      {program.allowsEvidencePhotos && (
        <PhotoField control={control} name="photo" label="Evidence photo" isOptional />
      )}
      <PrivacyHint />
    </Stack>
  );
}
