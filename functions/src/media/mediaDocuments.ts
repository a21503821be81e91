import { splitIntoChunks } from '@domain/data/query';
import type { Media } from '@domain/schemas/media';

import type { Database, Reader } from '../core/database';

/** A commit holds 10 MiB, which counts the documents that it deletes. 20 chunks are 8 MB. */
const MAX_CHUNKS_PER_COMMIT = 20;

export function getChunkId(path: string, chunkIndex: number): string {
  return `${path}_${chunkIndex}`;
}

export function listChunkIds({ id, chunkCount }: Media): string[] {
  return Array.from({ length: chunkCount }, (_, index) => getChunkId(id, index));
}

/**
 * Deletes from the last chunk, so that an interruption leaves what an incomplete upload would.
 * `isDeletable` runs in each transaction.
 */
export async function deleteMediaDocuments(
  database: Database,
  media: Media,
  isDeletable: (reader: Reader) => Promise<boolean> = async () => true,
): Promise<boolean> {
  const batches = splitIntoChunks(listChunkIds(media), MAX_CHUNKS_PER_COMMIT);
  for (const chunkIds of [...batches].reverse()) {
    const isDeleted = await database.runTransaction(async (transaction) => {
      if (!(await isDeletable(transaction))) return false;
      chunkIds.forEach((chunkId) => transaction.delete('mediaChunks', chunkId));
      if (chunkIds === batches[0]) transaction.delete('media', media.id);
      return true;
    });
    if (!isDeleted) return false;
  }
  return true;
}
