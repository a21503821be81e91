import type { Media } from '@domain/schemas/media';

import type { Database, Reader } from '../core/database';
import { deleteMediaDocuments } from './mediaDocuments';
import { isMediaReferenced } from './mediaReferences';

const PAGE_SIZE = 100;

async function deleteExpiredUpload(database: Database, media: Media): Promise<void> {
  if (await isMediaReferenced(database, media)) {
    return database.runBatch((writer) => writer.update('media', media.id, { expiresAt: null }));
  }
  // The last chunk may have arrived since the query.
  const isStillIncomplete = async (reader: Reader): Promise<boolean> =>
    (await reader.get('media', media.id))?.expiresAt === media.expiresAt;
  await deleteMediaDocuments(database, media, isStillIncomplete);
}

/** Deletes every program's incomplete uploads whose `expiresAt` has passed. */
export async function deleteExpiredUploads(database: Database, now: number): Promise<void> {
  let page: Media[];
  do {
    page = await database.list({
      collection: 'media',
      where: [['expiresAt', '<=', now]],
      limit: PAGE_SIZE,
    });
    for (const media of page) await deleteExpiredUpload(database, media);
  } while (page.length === PAGE_SIZE);
}
