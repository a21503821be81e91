import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { listCohortOptions, listSiteOptions } from '@domain/program/choices';
import type { RotationFormValues } from '@domain/rotations/rotationForm';

import { SelectField } from '@/components/form/ChoiceFields';
import { TextField } from '@/components/form/TextField';
import { Grid } from '@/components/Layout';

import { FieldGroup } from './FieldGroup';
import type { RotationSetup } from './useRotationSetup';

export function DetailFields({ setup }: { setup: RotationSetup }): ReactElement {
  const { control } = useFormContext<RotationFormValues>();
  const [cohortId, siteId] = useWatch({ control, name: ['cohortId', 'siteId'] });

  return (
    <FieldGroup title="Details">
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="e.g. Medical-Surgical, Group 1"
        autoCapitalize="words"
      />
      <Grid minColumnWidth={220}>
        <SelectField
          control={control}
          name="cohortId"
          label="Cohort"
          options={listCohortOptions(setup.cohorts, cohortId)}
        />
        <SelectField
          control={control}
          name="siteId"
          label="Site"
          options={listSiteOptions(setup.sites, siteId)}
        />
      </Grid>
    </FieldGroup>
  );
}
