import { z } from 'zod';

import {
  createTextSchema,
  documentSchema,
  idSchema,
  instantSchema,
  studentDocumentSchema,
  TEXT_LIMITS,
} from './fields';

/** `id` is `{studentId}_{evaluatorId}`. */
export const threadSchema = studentDocumentSchema.extend({
  evaluatorId: idSchema,
  lastMessageAt: instantSchema,
  lastMessagePreview: z.string().max(TEXT_LIMITS.title),
  lastSenderId: idSchema,
});
export type Thread = z.infer<typeof threadSchema>;

/** Stored at `threads/{threadId}/messages/{id}`. */
export const messageSchema = documentSchema.extend({
  threadId: idSchema,
  senderId: idSchema,
  text: createTextSchema(TEXT_LIMITS.notes),
  imagePath: idSchema.nullable(),
  sentAt: instantSchema,
});
export type Message = z.infer<typeof messageSchema>;

/** `id` is `{userId}_{threadId}`. */
export const threadReadSchema = documentSchema.extend({
  userId: idSchema,
  threadId: idSchema,
  readAt: instantSchema,
});
