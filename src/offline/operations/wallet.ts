import { z } from 'zod';

import { idSchema } from '@domain/schemas/fields';
import { credentialSchema, reminderSchema } from '@domain/schemas/wallet';

import { deleteDocumentOnce, setDocumentOnce } from '@/services/firestoreWrites';

import { removeAttachments, uploadAttachments } from '../attachments';
import { defineSyncOperation, type SyncOperation } from '../syncEntry';

const saveCredentialSchema = z.object({
  credential: credentialSchema.omit({ mutationId: true }),
  /** The files that the previous version had and this one does not. */
  removedPaths: z.array(idSchema),
});
export type SaveCredentialPayload = z.infer<typeof saveCredentialSchema>;

export const saveCredentialOperation = defineSyncOperation({
  kind: 'saveCredential',
  payloadSchema: saveCredentialSchema,
  async send({ credential, removedPaths }, { entryId, device }) {
    await uploadAttachments(device.media, credential.filePaths);
    await setDocumentOnce('credentials', { ...credential, mutationId: entryId });
    await removeAttachments(device.media, removedPaths);
  },
});

export const deleteCredentialOperation = defineSyncOperation({
  kind: 'deleteCredential',
  payloadSchema: z.object({ id: idSchema, removedPaths: z.array(idSchema) }),
  async send({ id, removedPaths }, { device }) {
    await deleteDocumentOnce('credentials', id);
    await removeAttachments(device.media, removedPaths);
  },
});

const saveReminderSchema = reminderSchema.omit({ mutationId: true });
export type SaveReminderPayload = z.infer<typeof saveReminderSchema>;

export const saveReminderOperation = defineSyncOperation({
  kind: 'saveReminder',
  payloadSchema: saveReminderSchema,
  send: (reminder, { entryId }) =>
    setDocumentOnce('reminders', { ...reminder, mutationId: entryId }),
});

export const deleteReminderOperation = defineSyncOperation({
  kind: 'deleteReminder',
  payloadSchema: z.object({ id: idSchema }),
  send: ({ id }) => deleteDocumentOnce('reminders', id),
});

export const WALLET_OPERATIONS: SyncOperation[] = [
  saveCredentialOperation,
  deleteCredentialOperation,
  saveReminderOperation,
  deleteReminderOperation,
];
