import { z } from 'zod';

import { setSkillOptInCallable } from '@domain/callables/records';
import { idSchema, instantSchema } from '@domain/schemas/fields';
import {
  type Activity,
  activitySchema,
  type Attempt,
  attemptSchema,
  type Sbar,
  sbarSchema,
} from '@domain/schemas/records';

import { markEvaluationsRead } from '@/services/feedback';
import { deleteDocumentOnce, setDocumentOnce } from '@/services/firestoreWrites';
import { callFunction } from '@/services/functions';

import { removeAttachments, uploadAttachments } from '../attachments';
import type { QueuedChanges } from '../queuedDocuments';
import { defineSyncOperation, type SyncOperation } from '../syncEntry';

const deletePayloadSchema = z.object({ id: idSchema });
const attemptPayloadSchema = z.object({
  attempt: attemptSchema.omit({ mutationId: true }),
  /** Photos of earlier versions, to delete once this version is stored. */
  replacedPaths: z.array(idSchema),
});

export type DeletePayload = z.infer<typeof deletePayloadSchema>;
type ActivityPayload = Omit<Activity, 'mutationId'>;
type AttemptPayload = z.infer<typeof attemptPayloadSchema>;
type SbarPayload = Omit<Sbar, 'mutationId'>;

const saveActivityOperation = defineSyncOperation({
  kind: 'saveActivity',
  payloadSchema: activitySchema.omit({ mutationId: true }),
  send: (activity, { entryId }) =>
    setDocumentOnce('activities', { ...activity, mutationId: entryId }),
});

export const deleteActivityOperation = defineSyncOperation({
  kind: 'deleteActivity',
  payloadSchema: deletePayloadSchema,
  send: ({ id }) => deleteDocumentOnce('activities', id),
});

const saveAttemptOperation = defineSyncOperation({
  kind: 'saveAttempt',
  payloadSchema: attemptPayloadSchema,
  async send({ attempt, replacedPaths }, { entryId, device }) {
    await uploadAttachments(device.media, attempt.evidencePath ? [attempt.evidencePath] : []);
    await setDocumentOnce('attempts', { ...attempt, mutationId: entryId });
    await removeAttachments(device.media, replacedPaths);
  },
});

const saveSbarOperation = defineSyncOperation({
  kind: 'saveSbar',
  payloadSchema: sbarSchema.omit({ mutationId: true }),
  send: (sbar, { entryId }) => setDocumentOnce('sbar', { ...sbar, mutationId: entryId }),
});

export const deleteSbarOperation = defineSyncOperation({
  kind: 'deleteSbar',
  payloadSchema: deletePayloadSchema,
  send: ({ id }) => deleteDocumentOnce('sbar', id),
});

export const setSkillOptInOperation = defineSyncOperation({
  kind: 'setSkillOptIn',
  payloadSchema: setSkillOptInCallable.request,
  send: (request) => callFunction(setSkillOptInCallable, request),
});

export const markFeedbackReadOperation = defineSyncOperation({
  kind: 'markFeedbackRead',
  payloadSchema: z.object({ evaluationIds: z.array(idSchema), readAt: instantSchema }),
  send: ({ evaluationIds, readAt }) => markEvaluationsRead(evaluationIds, readAt),
});

export const ACTIVITY_CHANGES: QueuedChanges<Activity, ActivityPayload> = {
  save: saveActivityOperation,
  remove: deleteActivityOperation,
  getDocument: (activity) => activity,
};

export const ATTEMPT_CHANGES: QueuedChanges<Attempt, AttemptPayload> = {
  save: saveAttemptOperation,
  getDocument: ({ attempt }) => attempt,
};

export const SBAR_CHANGES: QueuedChanges<Sbar, SbarPayload> = {
  save: saveSbarOperation,
  remove: deleteSbarOperation,
  getDocument: (sbar) => sbar,
};

export const RECORD_OPERATIONS: SyncOperation[] = [
  saveActivityOperation,
  deleteActivityOperation,
  saveAttemptOperation,
  saveSbarOperation,
  deleteSbarOperation,
  setSkillOptInOperation,
  markFeedbackReadOperation,
];
