import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
  ageGroupsFormSchema,
  DEFAULT_AGE_GROUP_LABELS,
  getAgeGroupRows,
} from '@domain/program/settingsForms';

import { Card } from '@/components/Card';
import { SwitchField } from '@/components/form/Switch';
import { Grid } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { useMember } from '@/contexts/MemberContext';

import { ListInput } from './ListInput';
import { SettingsForm } from './SettingsForm';

export function AgeGroupsSettings(): ReactElement {
  const { program } = useMember();
  const form = useForm({
    resolver: zodResolver(ageGroupsFormSchema),
    defaultValues: { rows: getAgeGroupRows(program) },
  });
  const rows = useWatch({ control: form.control, name: 'rows' });
  return (
    <SettingsForm
      section="ages"
      description={`Students record an age group in place of any ${program.terms.patient} details. Choose which to offer, and what to call them.`}
      form={form}
    >
      <Grid minColumnWidth={300} maxColumnCount={2}>
        {rows.map(({ value, isOffered }, index) => (
          <Card key={value} style={{ gap: 4, paddingTop: 6, paddingBottom: isOffered ? 14 : 6 }}>
            <SwitchField
              control={form.control}
              name={`rows.${index}.isOffered`}
              label={DEFAULT_AGE_GROUP_LABELS[value]}
            />
            {isOffered && (
              <ListInput
                control={form.control}
                name={`rows.${index}.label`}
                label={`Label for ${DEFAULT_AGE_GROUP_LABELS[value]}`}
              />
            )}
          </Card>
        ))}
      </Grid>
      {rows.every(({ isOffered }) => !isOffered) && (
        <Notice tone="danger" title="Offer at least one age group" />
      )}
    </SettingsForm>
  );
}
