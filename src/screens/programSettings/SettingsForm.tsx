import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import type { ProgramSettings } from '@domain/program/settingsForms';

import { Text } from '@/components/Text';
import { useMember } from '@/contexts/MemberContext';
import { updateProgramSettings } from '@/services/programSetup';

import { SetupForm } from '../setup/SetupForm';
import { SETTINGS_SECTIONS, type SettingsSection } from './settingsSections';

interface SettingsFormProps<Values extends FieldValues, Output> {
  section: SettingsSection;
  description?: string;
  form: UseFormReturn<Values, unknown, Output>;
  children: ReactNode;
}

/** Saves only its own fields, so that two coordinators can edit different sections at once. */
export function SettingsForm<Values extends FieldValues, Output extends Partial<ProgramSettings>>({
  section,
  description,
  form,
  children,
}: SettingsFormProps<Values, Output>): ReactElement {
  const { program } = useMember();
  return (
    <SetupForm
      title={SETTINGS_SECTIONS[section].title}
      noun="changes"
      savedMessage="Settings saved"
      form={form}
      onSave={(settings) => updateProgramSettings(program.id, settings)}
    >
      {description ? <Text color="secondary">{description}</Text> : null}
      {children}
    </SetupForm>
  );
}
