import { downloadMediaCallable } from '@domain/callables/media';
import { RefusalError } from '@domain/refusals/refusal';
import type { Media } from '@domain/schemas/media';
import { ALL_ROLES, type User } from '@domain/schemas/members';
import { MINUTE_MS } from '@domain/time/dates';

import { requireProgramDocument, requireStudentAccess } from '../core/authorization';
import type { Reader } from '../core/database';
import { defineHandler } from '../core/handler';
import { consumeRateLimit } from '../core/rateLimit';
import { listChunkIds } from './mediaDocuments';

/** Smaller files are not counted: a screen loads many at once, which would contend for the counter. */
const LARGE_FILE_BYTES = 1_000_000;
const DOWNLOAD_RATE_LIMIT = { operation: 'downloadMedia', maxCount: 60, windowMs: 10 * MINUTE_MS };

async function requireReadAccess(reader: Reader, caller: User, media: Media): Promise<void> {
  if (media.uploaderId === caller.id) return;
  if (media.threadId === null) return requireStudentAccess(caller, media.uploaderId);
  const thread = await reader.get('threads', media.threadId);
  if (thread?.studentId === caller.id || thread?.evaluatorId === caller.id) return;
  throw new RefusalError('not_a_participant', `${caller.id} is not in ${media.threadId}`);
}

export const downloadMediaHandler = defineHandler(
  downloadMediaCallable,
  ALL_ROLES,
  async (context, { path }) => {
    const { database, caller } = context;
    const media = await requireProgramDocument(database, caller, 'media', path);
    await requireReadAccess(database, caller, media);
    if (media.byteCount > LARGE_FILE_BYTES) await consumeRateLimit(context, DOWNLOAD_RATE_LIMIT);

    const chunks = await database.getAll('mediaChunks', listChunkIds(media));
    if (chunks.length < media.chunkCount) {
      const message = `media/${path} has ${chunks.length} of ${media.chunkCount} chunks`;
      throw new RefusalError('file_unavailable', message);
    }
    return { contentBase64: chunks.map((chunk) => chunk.contentBase64).join('') };
  },
);
