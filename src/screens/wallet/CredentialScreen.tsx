import type { ReactElement } from 'react';

import { getPlural } from '@domain/text';
import { getExpiryStatus } from '@domain/wallet/expiry';

import { Button } from '@/components/Button';
import { useConfirm } from '@/components/ConfirmProvider';
import { IconButton } from '@/components/IconButton';
import { Inline } from '@/components/Layout';
import { Loaded, NotFound } from '@/components/Loaded';
import { ErrorNotice, Hint, Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useShowToast } from '@/components/ToastProvider';
import { useMember } from '@/contexts/MemberContext';
import { useSession } from '@/contexts/SessionContext';
import { useAction } from '@/hooks/useAction';
import { useLiveDocument } from '@/hooks/useLiveData';
import { useToday } from '@/hooks/useNow';
import { useAppNavigation, useRouteParams } from '@/navigation/params';
import { deleteCredentialOperation } from '@/offline/operations/wallet';

import { CredentialDetails } from './CredentialDetails';
import { listKnownPaths, useCredentials, type WalletCredential } from './useCredentials';

function RefusalNotice({ credential }: { credential: WalletCredential }): ReactElement | null {
  const { syncQueue } = useSession();
  const refusalText = credential.sync?.refusalText;
  if (!refusalText) return null;
  async function retryEntry(): Promise<void> {
    const entry = syncQueue
      .getEntries()
      .find(({ subjectId, status }) => subjectId === credential.id && status === 'refused');
    if (entry) await syncQueue.retry(entry.id);
  }
  return (
    <Notice
      tone="danger"
      title="Not saved"
      message={refusalText}
      link={{ label: 'Try again', onPress: retryEntry }}
    />
  );
}

function OwnCredential({ credential }: { credential: WalletCredential }): ReactElement {
  const { id, type, expiresOn } = credential;
  const { terms } = useMember().program;
  const { syncQueue } = useSession();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const isCurrent = getExpiryStatus(expiresOn, useToday()) === 'current';

  const remove = useAction(
    async () => {
      const isConfirmed = await confirm({
        title: `Delete ${type}?`,
        message: 'The card and its files are removed from your wallet, for your program too.',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await syncQueue.enqueue(
        deleteCredentialOperation,
        { id, removedPaths: listKnownPaths(credential) },
        { subjectId: id, title: `Delete credential · ${type}` },
        { replacesRefused: true },
      );
      navigation.goBack();
      showToast({ message: 'Credential deleted' });
    },
    { worksOffline: true },
  );

  return (
    <Screen
      title="Credential"
      actions={
        <IconButton icon="trash-outline" label="Delete credential" size={22} onPress={remove.run} />
      }
      footer={
        <Inline wrap gap="md" align="stretch">
          <Button
            grow
            label="Edit"
            icon="create-outline"
            variant="secondary"
            onPress={() => navigation.navigate('CredentialForm', { credentialId: id })}
          />
          {expiresOn !== null && (
            <Button
              grow
              label="Renew"
              icon="refresh"
              variant={isCurrent ? 'secondary' : 'primary'}
              onPress={() =>
                navigation.navigate('CredentialForm', { credentialId: id, mode: 'renew' })
              }
            />
          )}
        </Inline>
      }
    >
      <ErrorNotice text={remove.errorText} />
      <RefusalNotice credential={credential} />
      <CredentialDetails credential={credential} />
      <Hint
        icon="lock-closed"
        text={`Visible only to you, your ${getPlural(terms.evaluator)} and coordinators.`}
      />
    </Screen>
  );
}

export function CredentialScreen(): ReactElement {
  const { user } = useMember();
  const [{ studentId, credentialId }] = useRouteParams<'Credential'>();
  const loadable = useCredentials(studentId);
  const student = useLiveDocument('users', studentId === user.id ? null : studentId).data;
  const credential = loadable.data?.find(({ id }) => id === credentialId);
  if (credential?.studentId === user.id) return <OwnCredential credential={credential} />;
  return (
    <Screen title="Credential" subtitle={student?.name}>
      <Loaded loadable={loadable}>
        {() =>
          credential ? (
            <CredentialDetails credential={credential} />
          ) : (
            <NotFound noun="credential" />
          )
        }
      </Loaded>
    </Screen>
  );
}
