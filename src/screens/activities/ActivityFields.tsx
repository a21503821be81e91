import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { removeDuplicates } from '@domain/data/lists';
import type { ActivityValues } from '@domain/records/forms';
import { getAgeGroupLabel } from '@domain/records/labels';
import { TEXT_LIMITS } from '@domain/schemas/fields';
import { capitalizeFirst } from '@domain/text';

import type { Option } from '@/components/Chip';
import { ChipField, SelectField } from '@/components/form/ChoiceFields';
import { DateTimeField } from '@/components/form/DateTimeField';
import { TextField } from '@/components/form/TextField';
import { Stack } from '@/components/Layout';
import { useMember } from '@/contexts/MemberContext';

import { PrivacyHint } from '../logbook/PrivacyHint';
import { LinkedSkillsField } from './LinkedSkillsField';

interface ActivityFieldsProps {
  control: Control<ActivityValues>;
  siteOptions: Option[];
  checkInSiteId: string | undefined;
}

export function ActivityFields({
  control,
  siteOptions,
  checkInSiteId,
}: ActivityFieldsProps): ReactElement {
  const { program } = useMember();
  const [siteId, type, ageGroup] = useWatch({ control, name: ['siteId', 'type', 'ageGroup'] });
  // A saved activity can have a type or an age group that the program has since removed.
  const types = removeDuplicates(program.activityTypes.concat(type || []));
  const ageGroups = removeDuplicates(
    program.ageGroups.map(({ value }) => value).concat(ageGroup ?? []),
  );

  function getSiteHint(): string | undefined {
    if (siteOptions.length === 0) return 'No site is available yet. You can save a draft now.';
    return siteId === checkInSiteId ? 'Filled in from your check-in' : undefined;
  }

  return (
    <Stack gap="lg">
      <DateTimeField control={control} name="date" mode="date" label="Date" />
      <SelectField
        control={control}
        name="siteId"
        label="Site"
        options={siteOptions}
        hint={getSiteHint()}
      />
      {program.activityTypes.length > 0 ? (
        <SelectField
          control={control}
          name="type"
          label="Activity type"
          options={types.map((value) => ({ value, label: value }))}
        />
      ) : (
        <TextField control={control} name="type" label="Activity type" />
      )}
      <ChipField
        control={control}
        name="ageGroup"
        label={`${capitalizeFirst(program.terms.patient)} age group`}
        options={ageGroups.map((value) => ({ value, label: getAgeGroupLabel(program, value) }))}
      />
      <Stack gap="sm">
        <TextField
          control={control}
          name="notes"
          label="Notes"
          placeholder="What did you do, and what did you learn?"
          isOptional
          multiline
          characterLimit={TEXT_LIMITS.notes}
        />
        <PrivacyHint />
      </Stack>
      <LinkedSkillsField control={control} />
    </Stack>
  );
}
