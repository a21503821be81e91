import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { limitsFormSchema } from '@domain/program/settingsForms';

import { NumberField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { useMember } from '@/contexts/MemberContext';

import { SettingsForm } from './SettingsForm';

export function LimitsSettings(): ReactElement {
  const { program } = useMember();
  const form = useForm({ resolver: zodResolver(limitsFormSchema), defaultValues: program });
  return (
    <SettingsForm section="limits" form={form}>
      <NumberField
        control={form.control}
        name="targetHours"
        label="Hour target"
        isOptional
        hint="The starting value for a new cohort. Existing cohorts keep theirs."
      />
      <NumberField
        control={form.control}
        name="lateThresholdMin"
        label="Late after, in minutes"
        inputMode="numeric"
        hint="A check-in later than this after the start is marked late."
      />
      <NumberField
        control={form.control}
        name="simulationLimitPercent"
        label="Simulation limit, in percent"
        isOptional
        hint="The share of a cohort’s target hours that can be simulation. With no target, the share of the hours so far."
      />
      <NumberField
        control={form.control}
        name="dailyHourLimit"
        label="Daily limit, in hours"
        isOptional
        hint="The most that a student should log in one day."
      />
      <Notice
        title="A limit only warns"
        message="It never blocks a check-in or changes a record."
      />
    </SettingsForm>
  );
}
