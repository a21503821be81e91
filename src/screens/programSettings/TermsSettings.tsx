import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { termsFormSchema } from '@domain/program/settingsForms';

import { Card } from '@/components/Card';
import { TextField } from '@/components/form/TextField';
import { Text } from '@/components/Text';
import { useMember } from '@/contexts/MemberContext';

import { SettingsForm } from './SettingsForm';

const TERM_FIELDS = [
  {
    name: 'evaluator',
    label: 'Who evaluates students',
    hint: 'Such as preceptor or clinical instructor',
  },
  { name: 'rotation', label: 'A placement at a site', hint: 'Such as rotation or externship' },
  { name: 'patient', label: 'Who students care for', hint: 'Such as patient or client' },
] as const;

export function TermsSettings(): ReactElement {
  const { program } = useMember();
  const form = useForm({ resolver: zodResolver(termsFormSchema), defaultValues: program });
  const { evaluator, rotation, patient } = useWatch({ control: form.control, name: 'terms' });
  return (
    <SettingsForm
      section="terms"
      description="Every screen uses your field’s words. Enter each in the singular, in lower case."
      form={form}
    >
      {TERM_FIELDS.map(({ name, ...labels }) => (
        <TextField
          key={name}
          {...labels}
          control={form.control}
          name={`terms.${name}`}
          autoCapitalize="none"
        />
      ))}
      <Card style={{ gap: 4 }}>
        <Text variant="overline">Example</Text>
        <Text>
          Your <Text weight="semibold">{evaluator}</Text> verifies each shift of your{' '}
          <Text weight="semibold">{rotation}</Text>. Leave out{' '}
          <Text weight="semibold">{patient}</Text> names.
        </Text>
      </Card>
    </SettingsForm>
  );
}
