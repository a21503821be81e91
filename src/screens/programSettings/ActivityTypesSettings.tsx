import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';

import { activityTypesFormSchema } from '@domain/program/settingsForms';
import { MAX_TYPE_COUNT } from '@domain/schemas/program';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Stack } from '@/components/Layout';
import { useMember } from '@/contexts/MemberContext';

import { ListInput } from './ListInput';
import { SettingsForm } from './SettingsForm';

export function ActivityTypesSettings(): ReactElement {
  const { activityTypes } = useMember().program;
  const form = useForm({
    resolver: zodResolver(activityTypesFormSchema),
    defaultValues: {
      rows: (activityTypes.length ? activityTypes : ['']).map((name) => ({ name })),
    },
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'rows' });
  return (
    <SettingsForm
      section="activities"
      description="Students choose one when they log an activity. Past activities keep the name that they were logged with."
      form={form}
    >
      <Stack gap="sm">
        {fields.map((row, index) => (
          <ListInput
            key={row.id}
            control={form.control}
            name={`rows.${index}.name`}
            label={`Activity type ${index + 1}`}
            trailing={
              <IconButton
                icon="trash-outline"
                label={`Remove activity type ${index + 1}`}
                size={18}
                color="secondary"
                disabled={fields.length === 1}
                onPress={() => remove(index)}
              />
            }
          />
        ))}
      </Stack>
      {fields.length < MAX_TYPE_COUNT && (
        <Button
          label="Add an activity type"
          icon="add"
          variant="tinted"
          size="small"
          onPress={() => append({ name: '' })}
        />
      )}
    </SettingsForm>
  );
}
