import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import type { SbarValues } from '@domain/records/forms';
import { GENERAL_SBAR_TITLE, SBAR_SECTIONS } from '@domain/records/labels';
import { TEXT_LIMITS } from '@domain/schemas/fields';
import type { SbarAssignment } from '@domain/schemas/records';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import type { Option } from '@/components/Chip';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Select } from '@/components/form/Select';
import { TextField } from '@/components/form/TextField';
import { Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useToday } from '@/hooks/useNow';

import { PrivacyHint } from '../logbook/PrivacyHint';
import { getDueBadge } from './dueBadge';

/** The option value for a null `assignmentId`. No id starts with an underscore. */
const GENERAL_VALUE = '_general';

interface SbarFieldsProps {
  control: Control<SbarValues>;
  assignments: SbarAssignment[];
  assignmentOptions: Option[];
}

function AssignmentField({
  control,
  assignments,
  assignmentOptions,
}: SbarFieldsProps): ReactElement {
  const today = useToday();
  const { field } = useController({ control, name: 'assignmentId' });
  const assignment = assignments.find(({ id }) => id === field.value);
  const isListed = assignmentOptions.some(({ value }) => value === field.value);
  return (
    <Stack gap="sm">
      <FieldFrame label="Assignment">
        <Select
          label="Assignment"
          options={[{ value: GENERAL_VALUE, label: GENERAL_SBAR_TITLE }, ...assignmentOptions]}
          value={isListed ? field.value : GENERAL_VALUE}
          onChange={(value) => field.onChange(value === GENERAL_VALUE ? null : value)}
        />
      </FieldFrame>
      {assignment && (
        <Card>
          {assignment.instructions ? <Text>{assignment.instructions}</Text> : null}
          <Badge {...getDueBadge(assignment, today)} />
        </Card>
      )}
    </Stack>
  );
}

export function SbarFields(props: SbarFieldsProps): ReactElement {
  return (
    <Stack gap="lg">
      <AssignmentField {...props} />
      <PrivacyHint />
      {SBAR_SECTIONS.map(({ name, label, prompt }) => (
        <TextField
          key={name}
          control={props.control}
          name={name}
          label={label}
          placeholder={prompt}
          multiline
          characterLimit={TEXT_LIMITS.notes}
        />
      ))}
    </Stack>
  );
}
