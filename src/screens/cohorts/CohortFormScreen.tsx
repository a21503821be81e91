import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { createCohortFormSchema, getDefaultEndDate } from '@domain/program/cohorts';
import type { Cohort } from '@domain/schemas/program';
import { getPlural } from '@domain/text';

import { DateTimeField } from '@/components/form/DateTimeField';
import { NumberField, TextField } from '@/components/form/TextField';
import { Grid } from '@/components/Layout';
import { Hint } from '@/components/Notice';
import { useMember } from '@/contexts/MemberContext';
import { useToday } from '@/hooks/useNow';
import { useCohorts } from '@/hooks/useProgramData';
import { useRouteParams } from '@/navigation/params';
import { saveCohort } from '@/services/programSetup';

import { EditorGate, type EditorProps } from '../setup/EditorGate';
import { SetupForm } from '../setup/SetupForm';
import { WeeklyHoursHint } from './WeeklyHoursHint';

function CohortForm({ id, stored, others }: EditorProps<Cohort>): ReactElement {
  const { program } = useMember();
  const today = useToday();
  const takenNames = others.filter(({ archived }) => !archived).map(({ name }) => name);
  const form = useForm({
    resolver: zodResolver(createCohortFormSchema(takenNames)),
    defaultValues: stored ?? {
      name: '',
      startDate: today,
      endDate: getDefaultEndDate(today, program.targetHours),
      targetHours: program.targetHours,
    },
  });
  const { control } = form;
  const [startDate, endDate, targetHours] = useWatch({
    control,
    name: ['startDate', 'endDate', 'targetHours'],
  });

  return (
    <SetupForm
      title={stored ? 'Edit cohort' : 'New cohort'}
      noun="cohort"
      savedMessage="Cohort saved"
      form={form}
      onSave={(fields) =>
        saveCohort({ archived: false, ...stored, ...fields, id, programId: program.id })
      }
      archival={
        stored && {
          isArchived: stored.archived,
          effectText: `New invites, ${getPlural(program.terms.rotation)} and lectures can’t use it. Its students and reports stay.`,
          setArchived: (archived) => saveCohort({ ...stored, archived }),
        }
      }
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder={`e.g. Class of ${Number(today.slice(0, 4)) + 2}`}
        autoCapitalize="words"
      />
      <Grid minColumnWidth={160}>
        <DateTimeField control={control} name="startDate" label="Start date" mode="date" />
        <DateTimeField control={control} name="endDate" label="End date" mode="date" />
      </Grid>
      <NumberField
        control={control}
        name="targetHours"
        label="Target hours"
        isOptional
        hint="Verified clinical, lab and simulation hours for each student between these dates."
      />
      <WeeklyHoursHint startDate={startDate} endDate={endDate} targetHours={targetHours} />
      <Hint
        icon="information-circle-outline"
        text="Students see these dates as “this term”, and their hours against this target."
      />
    </SetupForm>
  );
}

export function CohortFormScreen(): ReactElement {
  const [{ cohortId }] = useRouteParams<'CohortForm'>();
  return (
    <EditorGate title="Cohort" noun="cohort" items={useCohorts()} editedId={cohortId}>
      {(props) => <CohortForm key={props.id} {...props} />}
    </EditorGate>
  );
}
