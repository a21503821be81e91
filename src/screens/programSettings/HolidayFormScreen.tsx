import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { addHolidays, createHolidayFormSchema } from '@domain/program/holidays';

import { DateTimeField } from '@/components/form/DateTimeField';
import { Text } from '@/components/Text';
import { useMember } from '@/contexts/MemberContext';
import { updateProgramSettings } from '@/services/programSetup';

import { SetupForm } from '../setup/SetupForm';

export function HolidayFormScreen(): ReactElement {
  const { id, holidays } = useMember().program;
  const form = useForm({
    resolver: zodResolver(createHolidayFormSchema(holidays)),
    defaultValues: { startDate: '', endDate: null },
  });
  return (
    <SetupForm
      title="New holiday"
      noun="holiday"
      savedMessage="Holiday saved"
      form={form}
      onSave={(range) => updateProgramSettings(id, { holidays: addHolidays(holidays, range) })}
    >
      <Text color="secondary">
        No shift or lecture is expected on these days, so no one is marked absent.
      </Text>
      <DateTimeField control={form.control} name="startDate" label="First day" mode="date" />
      <DateTimeField
        control={form.control}
        name="endDate"
        label="Last day"
        mode="date"
        isOptional
        hint="For a break of several days."
      />
    </SetupForm>
  );
}
