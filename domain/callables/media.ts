import { z } from 'zod';

import { CHUNK_BASE64_LENGTH } from '../media/chunks';
import { idSchema } from '../schemas/fields';
import { defineCallable, emptyResponseSchema } from './definition';

/** Shorter than an id, because a chunk's id adds its index. */
const pathSchema = idSchema.max(100);

/** Stores one chunk. Chunks come in order, and chunk 0 creates the file. Repeating a chunk does nothing. */
export const uploadMediaCallable = defineCallable(
  'uploadMedia',
  z.object({
    path: pathSchema,
    threadId: idSchema.optional(),
    /** The size of the whole file. */
    byteCount: z.number().int().min(1),
    chunkIndex: z.number().int().min(0),
    contentBase64: z.base64().min(1).max(CHUNK_BASE64_LENGTH),
  }),
  emptyResponseSchema,
);

export const downloadMediaCallable = defineCallable(
  'downloadMedia',
  z.object({ path: pathSchema }),
  z.object({ contentBase64: z.string() }),
);

export const deleteMediaCallable = defineCallable(
  'deleteMedia',
  z.object({ path: pathSchema }),
  emptyResponseSchema,
);
