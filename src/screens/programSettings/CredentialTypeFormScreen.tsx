import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
  createCredentialTypeFormSchema,
  upsertCredentialType,
} from '@domain/program/settingsForms';
import type { CredentialType } from '@domain/schemas/program';

import { Card } from '@/components/Card';
import { SwitchField } from '@/components/form/Switch';
import { NumberField, TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { useMember } from '@/contexts/MemberContext';
import { useRouteParams } from '@/navigation/params';
import { updateProgramSettings } from '@/services/programSetup';

import { SetupForm } from '../setup/SetupForm';

export function CredentialTypeFormScreen(): ReactElement {
  const { id, credentialTypes } = useMember().program;
  const [{ typeName }] = useRouteParams<'CredentialTypeForm'>();
  // A save changes the live list before the form closes, so the form reads it only once.
  const [initialTypes] = useState(credentialTypes);
  const stored = initialTypes.find(({ name }) => name === typeName);
  const takenNames = initialTypes.filter((type) => type !== stored).map(({ name }) => name);
  const form = useForm({
    resolver: zodResolver(createCredentialTypeFormSchema(takenNames)),
    defaultValues: stored ?? { name: '', required: true, validityMonths: null },
  });
  const name = useWatch({ control: form.control, name: 'name' });

  function saveType(type: CredentialType): Promise<void> {
    const newTypes = upsertCredentialType(credentialTypes, type, stored?.name);
    return updateProgramSettings(id, { credentialTypes: newTypes });
  }

  return (
    <SetupForm
      title={stored ? 'Edit credential type' : 'New credential type'}
      noun="credential type"
      savedMessage="Credential type saved"
      form={form}
      onSave={saveType}
    >
      <TextField control={form.control} name="name" label="Name" />
      {stored && name.trim() !== stored.name && (
        <Notice
          tone="warning"
          title="Existing cards keep the old name"
          message={`A card added as “${stored.name}” won’t count as this type until its student edits it.`}
        />
      )}
      <NumberField
        control={form.control}
        name="validityMonths"
        label="Valid for, in months"
        inputMode="numeric"
        isOptional
        hint="Suggests an expiry date when a student adds one."
      />
      <Card>
        <SwitchField
          control={form.control}
          name="required"
          label="Required"
          hint="A student without one shows as missing it."
        />
      </Card>
    </SetupForm>
  );
}
