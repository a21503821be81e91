import { z } from 'zod';

import { documentSchema, idSchema, instantSchema } from './fields';

/** `id` is the path that `MediaStore.put` returns. */
export const mediaSchema = documentSchema.extend({
  uploaderId: idSchema,
  /** Set on a chat image, which only the thread's participants read. */
  threadId: idSchema.nullable(),
  contentType: z.enum(['image/jpeg', 'application/pdf']),
  byteCount: z.number().int(),
  chunkCount: z.number().int(),
  createdAt: instantSchema,
  /** When an incomplete upload is deleted. Null on a file that is kept. */
  expiresAt: instantSchema.nullable().default(null),
});
export type Media = z.infer<typeof mediaSchema>;

/** `id` is `{mediaId}_{index}`. */
export const mediaChunkSchema = documentSchema.extend({ contentBase64: z.string() });
