import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { generalFormSchema } from '@domain/program/settingsForms';
import { capitalizeFirst } from '@domain/text';

import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { useMember } from '@/contexts/MemberContext';

import { TimeZoneField } from '../setup/TimeZoneField';
import { SettingsForm } from './SettingsForm';

export function GeneralSettings(): ReactElement {
  const { program } = useMember();
  const form = useForm({ resolver: zodResolver(generalFormSchema), defaultValues: program });
  const timeZone = useWatch({ control: form.control, name: 'timeZone' });
  return (
    <SettingsForm section="general" form={form}>
      <TextField control={form.control} name="name" label="Program name" autoCapitalize="words" />
      <TimeZoneField
        control={form.control}
        name="timeZone"
        label="Time zone"
        hint="It applies to every site that has no zone of its own."
      />
      {timeZone !== program.timeZone && (
        <Notice
          tone="warning"
          title="Check your schedule afterward"
          message={`${capitalizeFirst(program.terms.rotation)} shifts keep their clock times in the new zone. Lectures and past check-ins don’t move, so they will show different times.`}
        />
      )}
    </SettingsForm>
  );
}
