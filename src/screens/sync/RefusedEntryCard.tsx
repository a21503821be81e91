import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/Button';
import { Card } from '@/components/Card';
import { useConfirm } from '@/components/ConfirmProvider';
import { Inline, Stack } from '@/components/Layout';
import { ErrorNotice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { SYNC_BADGES } from '@/components/syncBadges';
import { Text } from '@/components/Text';
import { useMember } from '@/contexts/MemberContext';
import { useSession } from '@/contexts/SessionContext';
import { useAction } from '@/hooks/useAction';
import { type AppNavigation, useAppNavigation } from '@/navigation/params';
import { requestCorrectionOperation } from '@/offline/operations/attendance';
import type { SyncEntry } from '@/offline/syncEntry';

import { RECORD_EDITORS } from '../logbook/recordEditors';
import { findTapOperation, formatOriginalTime } from './entryText';

const EDIT_BUTTON = { label: 'Edit', icon: 'create' } as const;

/** By sync entry kind. */
const EDITORS: typeof RECORD_EDITORS = {
  ...RECORD_EDITORS,
  saveCredential: (navigation, credentialId) =>
    navigation.navigate('CredentialForm', { credentialId }),
  saveReminder: (navigation, reminderId) => navigation.navigate('ReminderForm', { reminderId }),
};

/** A tap cannot be edited, so its times go to an evaluator as a correction request. */
function getRecoveryButton(entry: SyncEntry, navigation: AppNavigation): ButtonProps | null {
  const { kind, subjectId } = entry;
  if (findTapOperation(kind)) {
    return {
      label: 'Send as a correction',
      icon: 'paper-plane',
      onPress: () => navigation.navigate('CorrectionForm', { refusedSubjectId: subjectId }),
    };
  }
  if (kind === requestCorrectionOperation.kind) {
    const { target } = requestCorrectionOperation.payloadSchema.parse(entry.payload);
    const params = 'checkInId' in target ? target : { refusedSubjectId: subjectId };
    return { ...EDIT_BUTTON, onPress: () => navigation.navigate('CorrectionForm', params) };
  }
  const openEditor = EDITORS[kind];
  if (!openEditor) return null;
  return { ...EDIT_BUTTON, onPress: () => openEditor(navigation, subjectId) };
}

export function RefusedEntryCard({ entry }: { entry: SyncEntry }): ReactElement {
  const { timeZone } = useMember().program;
  const { syncQueue } = useSession();
  const confirm = useConfirm();
  const recoveryButton = getRecoveryButton(entry, useAppNavigation());
  const retry = useAction(() => syncQueue.retry(entry.id), { worksOffline: true });
  const discard = useAction(
    async () => {
      const isConfirmed = await confirm({
        title: 'Discard this entry?',
        message: `“${entry.title}” is only on this phone. Discarding removes it for good, along with anything waiting on it.`,
        confirmLabel: 'Discard entry',
        isDestructive: true,
      });
      if (isConfirmed) await syncQueue.discardRefused(entry.subjectId);
    },
    { worksOffline: true },
  );

  return (
    <Card flush>
      <Row
        title={entry.title}
        subtitle={formatOriginalTime(entry, timeZone)}
        badge={SYNC_BADGES.refused}
      />
      <Stack style={{ padding: 14, paddingTop: 0 }}>
        <Text>{entry.refusal?.text}</Text>
        <ErrorNotice text={retry.errorText ?? discard.errorText} />
        <Stack gap="sm">
          {recoveryButton && <Button size="small" {...recoveryButton} />}
          <Inline wrap>
            <Button grow size="small" variant="secondary" label="Try again" onPress={retry.run} />
            <Button grow size="small" variant="dangerPlain" label="Discard" onPress={discard.run} />
          </Inline>
        </Stack>
      </Stack>
    </Card>
  );
}
