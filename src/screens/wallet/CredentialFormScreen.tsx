import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { formatDate } from '@domain/time/format';

import { Button } from '@/components/Button';
import { FallbackScreen } from '@/components/FallbackScreen';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useShowToast } from '@/components/ToastProvider';
import { useMember } from '@/contexts/MemberContext';
import { useAction } from '@/hooks/useAction';
import { useRouteParams } from '@/navigation/params';

import { FileFields, IdentityFields, ValidityFields } from './CredentialFields';
import {
  credentialFormSchema,
  type CredentialFormValues,
  getFormValues,
  renewalFormSchema,
} from './credentialForm';
import { useCredentials, type WalletCredential } from './useCredentials';
import { useSaveCredential } from './useSaveCredential';

const MODES = {
  add: { title: 'Add credential', saveLabel: 'Add to wallet', toast: 'Added to your wallet' },
  edit: { title: 'Edit credential', saveLabel: 'Save changes', toast: 'Changes saved' },
  renew: { title: 'Renew credential', saveLabel: 'Save renewal', toast: 'Credential renewed' },
};

interface CredentialFormProps {
  mode: keyof typeof MODES;
  previous?: WalletCredential;
  type?: string;
}

function CredentialForm({ mode, previous, type }: CredentialFormProps): ReactElement {
  const { credentialTypes } = useMember().program;
  const { title, saveLabel, toast } = MODES[mode];
  const isRenewal = mode === 'renew';
  const clearedFields = isRenewal ? { issuedOn: null, expiresOn: null, filePaths: [] } : {};
  const form = useForm<CredentialFormValues>({
    resolver: zodResolver(isRenewal ? renewalFormSchema : credentialFormSchema),
    defaultValues: getFormValues({ type, ...previous, ...clearedFields }, credentialTypes),
  });
  const { isDirty, errors } = form.formState;
  const { closeForm } = useDiscardGuard(isDirty);
  const showToast = useShowToast();
  const saveCredential = useSaveCredential(previous);
  const save = useAction(
    async (values: CredentialFormValues) => {
      await saveCredential(values);
      closeForm();
      showToast({ message: toast });
    },
    { worksOffline: true },
  );

  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorNotice text={save.errorText} />
          {Object.keys(errors).length > 0 && (
            <Text variant="secondary" color="danger" align="center">
              Check the fields marked in red.
            </Text>
          )}
          <Button
            label={saveLabel}
            isLoading={save.isPending}
            onPress={form.handleSubmit((values) => save.run(values))}
          />
        </>
      }
    >
      <ErrorNotice text={previous?.sync?.refusalText ?? null} />
      {isRenewal && previous?.expiresOn ? (
        <Notice
          icon="refresh"
          title={previous.type}
          message={`This replaces the dates and files of the card valid through ${formatDate(previous.expiresOn, 'full')}.`}
        />
      ) : (
        <IdentityFields form={form} />
      )}
      <ValidityFields form={form} isRenewal={isRenewal} />
      <FileFields form={form} />
    </Screen>
  );
}

export function CredentialFormScreen(): ReactElement {
  const [{ credentialId, type, mode: requestedMode }] = useRouteParams<'CredentialForm'>();
  const loadable = useCredentials(useMember().user.id);
  if (!credentialId) return <CredentialForm mode="add" type={type} />;
  const mode = requestedMode === 'renew' ? 'renew' : 'edit';
  const previous = loadable.data?.find(({ id }) => id === credentialId);
  if (previous) return <CredentialForm mode={mode} previous={previous} />;
  return <FallbackScreen title={MODES[mode].title} loadable={loadable} noun="credential" />;
}
