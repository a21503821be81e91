import { useState } from 'react';

import { useDevice } from '@/contexts/DeviceContext';
import { useMember } from '@/contexts/MemberContext';
import { useSession } from '@/contexts/SessionContext';
import { createId } from '@/device/createId';
import { usePermission } from '@/hooks/usePermission';
import { stageAttachment } from '@/offline/attachments';
import { saveCredentialOperation } from '@/offline/operations/wallet';

import { type CredentialFormValues, getTypeName, listAttachments } from './credentialForm';
import { listKnownPaths, type WalletCredential } from './useCredentials';

export function useSaveCredential(
  previous: WalletCredential | undefined,
): (values: CredentialFormValues) => Promise<void> {
  const { user } = useMember();
  const { clock, media, notifications } = useDevice();
  const { syncQueue } = useSession();
  const { permission, requestPermission } = usePermission(notifications);
  const [id] = useState(() => previous?.id ?? createId());

  return async (values) => {
    const { issuer, number, issuedOn, expiresOn } = values;
    const type = getTypeName(values);
    const filePaths = await Promise.all(
      listAttachments(values).map((attachment) => stageAttachment(media, attachment)),
    );
    const identity = { id, programId: user.programId, studentId: user.id };
    const details = { type, issuer, number, issuedOn, expiresOn };
    await syncQueue.enqueue(
      saveCredentialOperation,
      {
        credential: { ...identity, ...details, filePaths, updatedAt: clock.now() },
        removedPaths: listKnownPaths(previous).filter((path) => !filePaths.includes(path)),
      },
      { subjectId: id, title: `Credential · ${type}` },
      { replacesRefused: true },
    );
    if (expiresOn !== null && permission !== 'granted') void requestPermission();
  };
}
