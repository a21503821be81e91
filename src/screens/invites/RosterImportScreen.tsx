import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { previewRosterCallable, type RosterPreview } from '@domain/callables/members';
import { rosterFormSchema } from '@domain/members/inviteForms';
import { findOnlyActive } from '@domain/program/choices';
import type { Cohort } from '@domain/schemas/program';

import { FallbackScreen } from '@/components/FallbackScreen';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { useMember } from '@/contexts/MemberContext';
import { useCohorts } from '@/hooks/useProgramData';
import { callFunction } from '@/services/functions';
import { createInvites } from '@/services/members';

import { describeRoleAndCohort } from './inviteText';
import { RosterDoneStep } from './RosterDoneStep';
import { RosterPreviewStep } from './RosterPreviewStep';
import type { RosterSource } from './rosterSource';
import { RosterSourceStep } from './RosterSourceStep';

type Step =
  | { name: 'source' }
  | { name: 'preview'; source: RosterSource; preview: RosterPreview }
  | { name: 'done'; codes: string[] };

function RosterImport({ cohorts }: { cohorts: Cohort[] }): ReactElement {
  const { terms } = useMember().program;
  const [step, setStep] = useState<Step>({ name: 'source' });
  const form = useForm({
    resolver: zodResolver(rosterFormSchema),
    defaultValues: {
      role: 'student' as const,
      cohortId: findOnlyActive(cohorts)?.id ?? null,
      pastedText: '',
    },
  });
  const hasPastedText = Boolean(form.formState.dirtyFields.pastedText);
  useDiscardGuard(step.name === 'source' && hasPastedText);
  // A swipe and Android Back return to the previous step, as the header's Back does.
  usePreventRemove(step.name === 'preview', () => setStep({ name: 'source' }));

  async function loadPreview(source: RosterSource, emailDomain?: string): Promise<void> {
    const request = { ...source, emailDomain, role: form.getValues('role') };
    setStep({
      name: 'preview',
      source,
      preview: await callFunction(previewRosterCallable, request),
    });
  }

  async function confirmImport({ invitees }: RosterPreview): Promise<void> {
    const invites = await createInvites(form.getValues(), invitees);
    setStep({ name: 'done', codes: invites.map(({ code }) => code) });
  }

  if (step.name === 'done') return <RosterDoneStep codes={step.codes} />;
  if (step.name === 'source') {
    return (
      <FormProvider {...form}>
        <RosterSourceStep cohorts={cohorts} loadPreview={loadPreview} />
      </FormProvider>
    );
  }
  const { role, cohortId } = form.getValues();
  return (
    <RosterPreviewStep
      fileName={step.source.fileName}
      description={describeRoleAndCohort({ role, cohortId }, cohorts, terms)}
      preview={step.preview}
      applyDomain={(emailDomain) => loadPreview(step.source, emailDomain)}
      confirmImport={() => confirmImport(step.preview)}
      onBack={() => setStep({ name: 'source' })}
    />
  );
}

export function RosterImportScreen(): ReactElement {
  const cohorts = useCohorts();
  if (cohorts.data) return <RosterImport cohorts={cohorts.data} />;
  return <FallbackScreen title="Import a roster" loadable={cohorts} />;
}
