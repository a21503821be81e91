import { deleteMediaCallable } from '@domain/callables/media';
import { RefusalError } from '@domain/refusals/refusal';
import { ALL_ROLES } from '@domain/schemas/members';

import { findProgramDocument } from '../core/authorization';
import { defineHandler } from '../core/handler';
import { deleteMediaDocuments } from './mediaDocuments';
import { listEvidenceAttempts } from './mediaReferences';

/** Succeeds for a missing file, so that the sync queue can repeat the request. */
export const deleteMediaHandler = defineHandler(
  deleteMediaCallable,
  ALL_ROLES,
  async ({ database, caller }, { path }) => {
    const media = await findProgramDocument(database, caller, 'media', path);
    if (!media) return {};
    if (media.uploaderId !== caller.id) {
      throw new RefusalError('permission_denied', `${caller.id} did not upload media/${path}`);
    }
    const isDeleted = await deleteMediaDocuments(database, media, async (reader) =>
      (await listEvidenceAttempts(reader, media)).every(({ status }) => status === 'returned'),
    );
    if (isDeleted) return {};
    throw new RefusalError('evidence_locked', `media/${path} belongs to a locked attempt`);
  },
);
