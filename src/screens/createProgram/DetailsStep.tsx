import type { ReactElement } from 'react';

import { TextField } from '@/components/form/TextField';
import { Stack } from '@/components/Layout';
import { PageHeading } from '@/components/SectionHeader';

import { TimeZoneField } from '../setup/TimeZoneField';
import type { CreateProgramForm } from './createProgramForm';

interface DetailsStepProps {
  form: CreateProgramForm;
  onContinue: () => unknown;
}

export function DetailsStep({ form, onContinue }: DetailsStepProps): ReactElement {
  return (
    <Stack gap="lg">
      <PageHeading
        title="Name your program"
        description="You’ll be its coordinator, and can invite others."
      />
      <TextField
        control={form.control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('name')}
      />
      <TextField
        control={form.control}
        name="name"
        label="Program name"
        placeholder="e.g. Lakeview BSN"
        hint="Students see this name, and it heads your reports."
        autoCapitalize="words"
        onSubmitEditing={() => void onContinue()}
      />
      <TimeZoneField
        control={form.control}
        name="timeZone"
        label="Time zone"
        hint="A site in another zone can have its own."
      />
    </Stack>
  );
}
