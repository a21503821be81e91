import type { z } from 'zod';

import { uploadMediaCallable } from '@domain/callables/media';
import { countBase64Bytes, countChunkBytes, countChunks } from '@domain/media/chunks';
import { getPathContentType, isPdfPath } from '@domain/media/files';
import { requireAllowedSize, requireSignature } from '@domain/media/validation';
import { RefusalError } from '@domain/refusals/refusal';
import type { Media } from '@domain/schemas/media';
import { ALL_ROLES, type User } from '@domain/schemas/members';
import { DAY_MS, MINUTE_MS } from '@domain/time/dates';

import { findProgramDocument } from '../core/authorization';
import type { Reader, Transaction } from '../core/database';
import { defineHandler, type MemberContext } from '../core/handler';
import { consumeRateLimit } from '../core/rateLimit';
import { getChunkId } from './mediaDocuments';
import { requireImageDimensions } from './requireImageDimensions';

type Upload = z.output<typeof uploadMediaCallable.request>;

/** Counts new files, so a retry and a file's later chunks are free. */
const UPLOAD_RATE_LIMIT = { operation: 'uploadMedia', maxCount: 40, windowMs: 10 * MINUTE_MS };
/** A device that resumes later sends the whole file again. */
const INCOMPLETE_UPLOAD_LIFETIME_MS = 7 * DAY_MS;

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
  if (chunkIndex > 0) return;
  requireSignature(contentBase64, contentType);
  if (!isPdfPath(path)) requireImageDimensions(contentBase64);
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

function buildMedia({ caller, now }: MemberContext, { path, threadId, byteCount }: Upload): Media {
  const chunkCount = countChunks(byteCount);
  return {
    id: path,
    programId: caller.programId,
    uploaderId: caller.id,
    threadId: threadId ?? null,
    contentType: getPathContentType(path),
    byteCount,
    chunkCount,
    createdAt: now,
    expiresAt: chunkCount === 1 ? null : now + INCOMPLETE_UPLOAD_LIFETIME_MS,
  };
}

/** Refuses a gap, so that a file is complete once it has its last chunk. */
async function storeChunk(
  transaction: Transaction,
  context: MemberContext,
  upload: Upload,
): Promise<void> {
  const { path, chunkIndex, contentBase64 } = upload;
  const chunk = { id: getChunkId(path, chunkIndex), programId: context.caller.programId };
  const media = await findStartedUpload(transaction, context.caller, upload);
  // A stored chunk never changes, so evidence stays what the evaluator saw.
  if (media && (await transaction.get('mediaChunks', chunk.id))) return;
  if (chunkIndex > 0 && !(await transaction.get('mediaChunks', getChunkId(path, chunkIndex - 1)))) {
    throw new RefusalError('file_unavailable', `media/${path} lacks chunk ${chunkIndex - 1}`);
  }
  transaction.set('mediaChunks', { ...chunk, contentBase64 });
  if (!media) transaction.set('media', buildMedia(context, upload));
  else if (chunkIndex === media.chunkCount - 1) {
    transaction.update('media', path, { expiresAt: null });
  }
}

export const uploadMediaHandler = defineHandler(
  uploadMediaCallable,
  ALL_ROLES,
  async (context, upload) => {
    const { database, caller } = context;
    requireValidChunk(upload);
    if (upload.threadId) requireChatImage(caller, upload.path, upload.threadId);
    if (!(await findStartedUpload(database, caller, upload))) {
      await consumeRateLimit(context, UPLOAD_RATE_LIMIT);
    }
    await database.runTransaction((transaction) => storeChunk(transaction, context, upload));
    return {};
  },
);
