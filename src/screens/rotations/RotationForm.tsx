import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { saveRotationCallable } from '@domain/callables/members';
import { copyForNextGroup } from '@domain/rotations/rotationCopies';
import {
  buildRotationRequest,
  rotationFormSchema,
  type RotationFormValues,
} from '@domain/rotations/rotationForm';
import type { Rotation } from '@domain/schemas/rotations';

import { Grid, Stack } from '@/components/Layout';
import { ErrorNotice } from '@/components/Notice';
import { useMember } from '@/contexts/MemberContext';
import { createId } from '@/device/createId';
import { useToday } from '@/hooks/useNow';
import { callFunction } from '@/services/functions';

import { SetupForm } from '../setup/SetupForm';
import { DetailFields } from './DetailFields';
import { DuplicateButton } from './DuplicateButton';
import { EvaluatorFields } from './EvaluatorFields';
import { ScheduleFields } from './ScheduleFields';
import { StudentFields } from './StudentFields';
import type { RotationSetup } from './useRotationSetup';

interface RotationFormProps {
  title: string;
  setup: RotationSetup;
  /** Undefined for a new rotation or a copy. */
  stored: Rotation | undefined;
  defaultValues: RotationFormValues;
}

export function RotationForm(props: RotationFormProps): ReactElement {
  const { title, setup, stored, defaultValues } = props;
  const noun = useMember().program.terms.rotation;
  const today = useToday();
  const form = useForm({ resolver: zodResolver(rotationFormSchema), defaultValues });
  const [name, scope] = useWatch({ control: form.control, name: ['name', 'scope'] });
  const hasErrors = Object.keys(form.formState.errors).length > 0;
  const nextGroupAction = {
    label: 'Save and add the next group',
    onSaved: (values: RotationFormValues) => form.reset(copyForNextGroup(values, createId())),
  };
  const archival = stored && {
    isArchived: stored.archived,
    effectText:
      stored.endDate < today
        ? 'It leaves your lists. Its hours and attendance stay in reports.'
        : 'Every student’s placement ends now. Their past hours and attendance stay in reports.',
    setArchived: (archived: boolean) => callFunction(saveRotationCallable, { ...stored, archived }),
  };

  return (
    <SetupForm
      {...{ title, noun, form, archival }}
      contentWidth="wide"
      savedMessage={`Saved ${name}`}
      actions={stored && <DuplicateButton rotationId={stored.id} />}
      onSave={(values) => callFunction(saveRotationCallable, buildRotationRequest(values))}
      saveAndContinue={!stored && scope === 'chosen' ? nextGroupAction : undefined}
    >
      <FormProvider {...form}>
        <Grid minColumnWidth={400}>
          <Stack>
            <DetailFields setup={setup} />
            <ScheduleFields stored={stored} />
          </Stack>
          <Stack>
            <EvaluatorFields setup={setup} />
            <StudentFields
              setup={setup}
              hasStarted={Boolean(stored && stored.startDate <= today)}
            />
          </Stack>
        </Grid>
      </FormProvider>
      {/* On a phone, the fields with errors have usually scrolled out of view. */}
      {hasErrors && <ErrorNotice text="Some details above need your attention." />}
    </SetupForm>
  );
}
