import type { Credential } from '@domain/schemas/wallet';

import { useMember } from '@/contexts/MemberContext';
import type { Loadable } from '@/hooks/loadable';
import { useLiveQuery } from '@/hooks/useLiveData';
import { useQueuedDocuments } from '@/hooks/useQueuedDocuments';
import {
  deleteCredentialOperation,
  saveCredentialOperation,
  type SaveCredentialPayload,
} from '@/offline/operations/wallet';
import type { QueuedChanges, WithSync } from '@/offline/queuedDocuments';
import { buildStudentQuery } from '@/services/queries';

export type WalletCredential = WithSync<Credential, SaveCredentialPayload>;

const CREDENTIAL_CHANGES: QueuedChanges<Credential, SaveCredentialPayload> = {
  save: saveCredentialOperation,
  getDocument: (payload) => payload.credential,
  remove: deleteCredentialOperation,
};

/** A student's own wallet opens offline and includes their unsent changes. */
export function useCredentials(studentId: string): Loadable<WalletCredential[]> {
  const { user } = useMember();
  const live = useLiveQuery(buildStudentQuery(user, 'credentials', studentId), {
    isAvailableOffline: user.id === studentId,
  });
  return useQueuedDocuments(live, CREDENTIAL_CHANGES);
}

/** Every file that the server may hold for the credential, including those of a refused save. */
export function listKnownPaths(credential: WalletCredential | undefined): string[] {
  if (!credential) return [];
  return [...credential.filePaths, ...(credential.sync?.unsentPayload?.removedPaths ?? [])];
}
