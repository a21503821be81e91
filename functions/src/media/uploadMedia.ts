import type { z } from 'zod';

import { uploadMediaCallable } from '@domain/callables/media';
import { countBase64Bytes, countChunkBytes, countChunks } from '@domain/media/chunks';
import { getPathContentType, isPdfPath } from '@domain/media/files';
import { requireAllowedSize, requireSignature } from '@domain/media/validation';
import { RefusalError } from '@domain/refusals/refusal';
import type { Media } from '@domain/schemas/media';
import { ALL_ROLES, type User } from '@domain/schemas/members';
import { MINUTE_MS } from '@domain/time/dates';

import { findProgramDocument } from '../core/authorization';
import type { Reader } from '../core/database';
import { defineHandler } from '../core/handler';
import { consumeRateLimit } from '../core/rateLimit';
import { getChunkId } from './mediaDocuments';

type Upload = z.output<typeof uploadMediaCallable.request>;

/** Counts new files, so a retry and a file's later chunks are free. */
const UPLOAD_RATE_LIMIT = { operation: 'uploadMedia', maxCount: 40, windowMs: 10 * MINUTE_MS };

/** The first message creates the thread document, so the caller's own lists are the evidence. */
function requireChatImage(caller: User, path: string, threadId: string): void {
  const threadIds = [
    ...caller.evaluatorIds.map((evaluatorId) => `${caller.id}_${evaluatorId}`),
    ...caller.studentIds.map((studentId) => `${studentId}_${caller.id}`),
  ];
  if (!threadIds.includes(threadId)) {
    throw new RefusalError('not_a_participant', `${caller.id} cannot send to ${threadId}`);
  }
  if (isPdfPath(path)) throw new RefusalError('file_type_unsupported', 'A thread holds no PDF');
}

function requireValidChunk({ path, byteCount, chunkIndex, contentBase64 }: Upload): void {
  const contentType = getPathContentType(path);
  requireAllowedSize(byteCount, contentType);
  if (countBase64Bytes(contentBase64) !== countChunkBytes(byteCount, chunkIndex)) {
    const message = `Chunk ${chunkIndex} has the wrong length for byteCount ${byteCount}`;
    throw new RefusalError('invalid_input', message);
  }
  if (chunkIndex === 0) requireSignature(contentBase64, contentType);
}

/** Returns null when the upload starts a new file. */
async function findStartedUpload(
  reader: Reader,
  caller: User,
  { path, byteCount, chunkIndex }: Upload,
): Promise<Media | null> {
  const media = await findProgramDocument(reader, caller, 'media', path);
  if (!media && chunkIndex === 0) return null;
  if (media?.uploaderId === caller.id && media.byteCount === byteCount) return media;
  throw new RefusalError('file_unavailable', `${caller.id} has no upload at media/${path}`);
}

export const uploadMediaHandler = defineHandler(
  uploadMediaCallable,
  ALL_ROLES,
  async (context, input) => {
    const { database, caller, now } = context;
    const { path, threadId, byteCount, chunkIndex, contentBase64 } = input;
    const { programId } = caller;
    requireValidChunk(input);
    if (threadId) requireChatImage(caller, path, threadId);
    if (!(await findStartedUpload(database, caller, input))) {
      await consumeRateLimit(context, UPLOAD_RATE_LIMIT);
    }

    await database.runTransaction(async (transaction) => {
      const chunkId = getChunkId(path, chunkIndex);
      const media = await findStartedUpload(transaction, caller, input);
      // A stored chunk never changes, so evidence stays what the evaluator saw.
      if (media && (await transaction.get('mediaChunks', chunkId))) return;
      transaction.set('mediaChunks', { id: chunkId, programId, contentBase64 });
      if (media) return;
      transaction.set('media', {
        id: path,
        programId,
        uploaderId: caller.id,
        threadId: threadId ?? null,
        contentType: getPathContentType(path),
        byteCount,
        chunkCount: countChunks(byteCount),
        createdAt: now,
      });
    });
    return {};
  },
);
