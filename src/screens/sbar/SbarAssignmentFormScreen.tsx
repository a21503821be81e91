import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { sortBy } from '@domain/data/lists';
import { sbarAssignmentFormSchema } from '@domain/records/forms';
import { TEXT_LIMITS } from '@domain/schemas/fields';
import type { Cohort } from '@domain/schemas/program';
import type { SbarAssignment } from '@domain/schemas/records';

import { ActionButton } from '@/components/ActionButton';
import { EmptyState } from '@/components/EmptyState';
import { SelectField } from '@/components/form/ChoiceFields';
import { DateTimeField } from '@/components/form/DateTimeField';
import { TextField } from '@/components/form/TextField';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { Stack } from '@/components/Layout';
import { Loaded, NotFound } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useShowToast } from '@/components/ToastProvider';
import { useMember } from '@/contexts/MemberContext';
import { createId } from '@/device/createId';
import { combineLoadables } from '@/hooks/loadable';
import { useAction } from '@/hooks/useAction';
import { useLiveDocument } from '@/hooks/useLiveData';
import { useCohorts } from '@/hooks/useProgramData';
import { useAppNavigation, useRouteParams } from '@/navigation/params';
import { saveSbarAssignment } from '@/services/sbarAssignments';

interface AssignmentFormProps {
  title: string;
  assignment: SbarAssignment | null;
  cohorts: Cohort[];
}

function AssignmentForm({ title, assignment, cohorts }: AssignmentFormProps): ReactElement {
  const { programId } = useMember().user;
  const showToast = useShowToast();
  const [id] = useState(() => assignment?.id ?? createId());
  const onlyCohortId = cohorts.length === 1 ? cohorts[0]?.id : undefined;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(sbarAssignmentFormSchema),
    defaultValues: {
      title: assignment?.title ?? '',
      instructions: assignment?.instructions ?? '',
      cohortId: assignment?.cohortId ?? onlyCohortId ?? '',
      dueDate: assignment?.dueDate ?? null,
    },
  });
  const { closeForm } = useDiscardGuard(formState.isDirty);
  const save = useAction(async (values: Omit<SbarAssignment, 'id' | 'programId' | 'archived'>) => {
    await saveSbarAssignment({ ...values, id, programId, archived: assignment?.archived ?? false });
    showToast({ message: 'Assignment saved' });
    closeForm();
  });

  return (
    <Screen
      title={title}
      footer={
        <ActionButton
          action={save}
          label="Save assignment"

          onPress={handleSubmit((values) => save.run(values))}
        />
      }
    >
      <Stack gap="lg">
        <TextField
          control={control}
          name="title"
          label="Title"
          placeholder="e.g. Post-op handoff"
        />
        <SelectField
          control={control}
          name="cohortId"
          label="Cohort"
          options={cohorts.map((cohort) => ({ value: cohort.id, label: cohort.name }))}
        />
        <DateTimeField
          control={control}
          name="dueDate"
          mode="date"
          label="Due date"
          hint="Students can still submit after this date. You’ll see it marked late."
          isOptional
        />
        <TextField
          control={control}
          name="instructions"
          label="Instructions"
          hint="Students see these above the form."
          isOptional
          multiline
          characterLimit={TEXT_LIMITS.notes}
        />
      </Stack>
    </Screen>
  );
}

export function SbarAssignmentFormScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [{ assignmentId }] = useRouteParams<'SbarAssignmentForm'>();
  const loadable = combineLoadables({
    assignment: useLiveDocument('sbarAssignments', assignmentId),
    allCohorts: useCohorts(),
  });
  const { assignment = null, allCohorts = [] } = loadable.data ?? {};
  const cohorts = allCohorts.filter(({ id, archived }) => !archived || id === assignment?.cohortId);
  const title = assignmentId ? 'Edit assignment' : 'New assignment';
  const isMissing = Boolean(assignmentId) && assignment === null;

  if (cohorts.length > 0 && !isMissing) {
    const sortedCohorts = sortBy(cohorts, ({ name }) => name);
    return <AssignmentForm title={title} assignment={assignment} cohorts={sortedCohorts} />;
  }
  return (
    <Screen title={title}>
      <Loaded loadable={loadable}>
        {() =>
          isMissing ? (
            <NotFound noun="assignment" />
          ) : (
            <EmptyState
              icon="people"
              title="Add a cohort first"
              message="An assignment goes to the students of one cohort."
              action={{ label: 'Add cohort', onPress: () => navigation.navigate('CohortForm') }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
