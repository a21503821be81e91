import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { createProgramCallable } from '@domain/callables/program';

import { Button } from '@/components/Button';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { Inline, Stack } from '@/components/Layout';
import { ErrorNotice } from '@/components/Notice';
import { ProgressBar } from '@/components/Progress';
import { Screen } from '@/components/Screen';
import { createId } from '@/device/createId';
import { SYSTEM_TIME_ZONE } from '@/device/systemTimeZone';
import { useAction } from '@/hooks/useAction';
import { createProgram } from '@/services/programSetup';

import { DetailsStep } from './DetailsStep';
import { DisciplineStep } from './DisciplineStep';
import { TemplateStep } from './TemplateStep';

const STEP_COUNT = 3;

function StepIndicator({ stepIndex }: { stepIndex: number }): ReactElement {
  return (
    <Inline
      accessible
      role="img"
      aria-label={`Step ${stepIndex + 1} of ${STEP_COUNT}`}
      style={{ gap: 6 }}
    >
      {Array.from({ length: STEP_COUNT }, (_, index) => (
        <Stack key={index} grow>
          <ProgressBar ratio={index <= stepIndex ? 1 : 0} height={4} />
        </Stack>
      ))}
    </Inline>
  );
}

/** The app replaces this screen with Home when the user's document appears. */
export function CreateProgramScreen(): ReactElement {
  const [requestId] = useState(createId);
  const [stepIndex, setStepIndex] = useState(0);
  const [isCreated, setIsCreated] = useState(false);
  const create = useAction(createProgram);
  const form = useForm({
    resolver: zodResolver(createProgramCallable.request),
    defaultValues: {
      displayName: '',
      name: '',
      timeZone: SYSTEM_TIME_ZONE,
      discipline: 'nursing',
      programTrack: null,
      shouldApplyTemplate: true,
    },
  });
  const isLastStep = stepIndex === STEP_COUNT - 1;

  useDiscardGuard(form.formState.isDirty && stepIndex === 0);
  // The header's Back, a swipe and Android Back all return to the previous step.
  usePreventRemove(stepIndex > 0, () => setStepIndex(stepIndex - 1));

  const submitStep = form.handleSubmit(async (request) => {
    if (isLastStep) setIsCreated(await create.run({ ...request, requestId }));
    else setStepIndex(stepIndex + 1);
  });

  return (
    // The key returns each step to the top of its content.
    <Screen
      key={stepIndex}
      title="Create program"
      footer={
        <>
          {isLastStep && <ErrorNotice text={create.errorText} />}
          <Button
            label={isLastStep ? 'Create program' : 'Continue'}
            isLoading={create.isPending || isCreated}
            onPress={submitStep}
          />
        </>
      }
    >
      <StepIndicator stepIndex={stepIndex} />
      {stepIndex === 0 && <DetailsStep form={form} onContinue={submitStep} />}
      {stepIndex === 1 && <DisciplineStep form={form} onContinue={submitStep} />}
      {isLastStep && <TemplateStep form={form} />}
    </Screen>
  );
}
