import { deleteMediaCallable } from '@domain/callables/media';
import { RefusalError } from '@domain/refusals/refusal';
import { ALL_ROLES } from '@domain/schemas/members';

import { findProgramDocument } from '../core/authorization';
import { defineHandler } from '../core/handler';
import { deleteMediaDocuments } from './mediaDocuments';

/** Succeeds for a missing file, so that the sync queue can repeat the request. */
export const deleteMediaHandler = defineHandler(
  deleteMediaCallable,
  ALL_ROLES,
  async ({ database, caller }, { path }) => {
    await database.runTransaction(async (transaction) => {
      const media = await findProgramDocument(transaction, caller, 'media', path);
      if (!media) return;
      if (media.uploaderId !== caller.id) {
        throw new RefusalError('permission_denied', `${caller.id} did not upload media/${path}`);
      }
      const attempts = await transaction.list({
        collection: 'attempts',
        where: [
          ['studentId', '==', caller.id],
          ['evidencePath', '==', path],
        ],
      });
      if (attempts.some((attempt) => attempt.status !== 'returned')) {
        throw new RefusalError('evidence_locked', `media/${path} belongs to a locked attempt`);
      }
      deleteMediaDocuments(transaction, [media]);
    });
    return {};
  },
);
