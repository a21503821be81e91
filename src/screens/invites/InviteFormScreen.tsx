import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import type { z } from 'zod';

import type { IssuedInvite } from '@domain/callables/members';
import { inviteFormSchema } from '@domain/members/inviteForms';
import { findOnlyActive } from '@domain/program/choices';
import type { Invite } from '@domain/schemas/members';
import type { Cohort } from '@domain/schemas/program';

import { ActionButton } from '@/components/ActionButton';
import { Card } from '@/components/Card';
import { FallbackScreen } from '@/components/FallbackScreen';
import { TextField } from '@/components/form/TextField';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { Row, RowGroup } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { combineLoadables } from '@/hooks/loadable';
import { useAction } from '@/hooks/useAction';
import { useLiveDocument } from '@/hooks/useLiveData';
import { useCohorts } from '@/hooks/useProgramData';
import { useAppNavigation, useRouteParams } from '@/navigation/params';
import { UserFacingError } from '@/services/errors';
import { createInvites } from '@/services/members';
import { SPACING } from '@/theme/metrics';

import { InviteResult } from './InviteResult';
import { RoleFields } from './RoleFields';

const TITLE = 'Invite people';

interface InviteFormProps {
  cohorts: Cohort[];
  /** A revoked invite whose details fill the form. */
  source: Invite | null;
}

function InviteForm({ cohorts, source }: InviteFormProps): ReactElement {
  const navigation = useAppNavigation();
  const [result, setResult] = useState<(IssuedInvite & { name: string }) | null>(null);
  const form = useForm({
    resolver: zodResolver(inviteFormSchema),
    defaultValues: {
      role: source?.role ?? 'student',
      cohortId: source?.cohortId ?? findOnlyActive(cohorts)?.id ?? null,
      name: source?.name ?? '',
      email: source?.email ?? '',
    },
  });
  const { dirtyFields } = form.formState;
  useDiscardGuard(Boolean(dirtyFields.name || dirtyFields.email));

  const invite = useAction(async ({ name, email, ...role }: z.output<typeof inviteFormSchema>) => {
    const [created] = await createInvites(role, [{ name, email }]);
    if (!created) {
      const advice = email ? '' : ' If this is someone else, add their email.';
      throw new UserFacingError(`${name} is already a member of your program.${advice}`);
    }
    form.reset({ ...role, name: '', email: '' });
    setResult({ ...created, name });
  });
  const submitForm = form.handleSubmit((values) => invite.run(values));

  if (result) return <InviteResult {...result} onInviteAnother={() => setResult(null)} />;
  return (
    <Screen
      title={TITLE}
      footer={<ActionButton action={invite} label="Create invite" onPress={submitForm} />}
    >
      <RowGroup>
        <Row
          icon="cloud-upload"
          tone="accent"
          title="Import a roster"
          subtitle="Invite a whole class from a file or a pasted list"
          onPress={() => navigation.replace('RosterImport')}
        />
      </RowGroup>
      <SectionHeader title="Invite one person" />
      <Card style={{ gap: SPACING.lg }}>
        <FormProvider {...form}>
          <RoleFields cohorts={cohorts} onAddCohort={() => navigation.navigate('CohortForm')} />
        </FormProvider>
        <TextField
          control={form.control}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoComplete="off"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('email')}
        />
        <TextField
          isOptional
          control={form.control}
          name="email"
          label="Email"
          hint="It tells people with the same name apart. No email is sent."
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          onSubmitEditing={() => void submitForm()}
        />
      </Card>
    </Screen>
  );
}

export function InviteFormScreen(): ReactElement {
  const [{ code }] = useRouteParams<'InviteForm'>();
  const loadable = combineLoadables({
    cohorts: useCohorts(),
    source: useLiveDocument('invites', code),
  });
  if (loadable.data) return <InviteForm {...loadable.data} />;
  return <FallbackScreen title={TITLE} loadable={loadable} />;
}
