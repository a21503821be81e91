import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { MAX_RADIUS_M, MIN_RADIUS_M } from '@domain/schemas/program';

import { ChipGroup } from '@/components/Chip';
import { NumberField } from '@/components/form/TextField';
import { GeofenceDiagram } from '@/components/GeofenceDiagram';
import { Grid, Stack } from '@/components/Layout';

import type { SiteFieldsProps } from './SiteLocationFields';

const RADIUS_OPTIONS = [50, 100, 250, 500].map((radiusM) => ({
  value: String(radiusM),
  label: `${radiusM} m`,
}));

export function SiteRadiusFields({ form }: SiteFieldsProps): ReactElement {
  const radiusM = useWatch({ control: form.control, name: 'radiusM' });
  const drawnRadiusM = Math.min(MAX_RADIUS_M, Math.max(MIN_RADIUS_M, radiusM || 0));
  return (
    <Grid minColumnWidth={290}>
      <GeofenceDiagram site={{ lat: 0, lng: 0, radiusM: drawnRadiusM }} height={180} />
      <Stack>
        <NumberField
          control={form.control}
          name="radiusM"
          label="Radius in meters"
          inputMode="numeric"
          hint="Cover every entrance. A check-in from farther away needs a reason."
        />
        <ChipGroup
          wrap
          label="Common sizes"
          options={RADIUS_OPTIONS}
          value={String(radiusM)}
          onChange={(value) =>
            form.setValue('radiusM', Number(value), { shouldDirty: true, shouldValidate: true })
          }
        />
      </Stack>
    </Grid>
  );
}
