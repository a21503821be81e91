import type { Media } from '@domain/schemas/media';

import type { Writer } from '../core/database';

export function getChunkId(path: string, chunkIndex: number): string {
  return `${path}_${chunkIndex}`;
}

export function listChunkIds({ id, chunkCount }: Media): string[] {
  return Array.from({ length: chunkCount }, (_, index) => getChunkId(id, index));
}

/** Chunks go first, so that a batch that is interrupted leaves none without its `media` document. */
export function deleteMediaDocuments(writer: Writer, files: readonly Media[]): void {
  for (const media of files) {
    listChunkIds(media).forEach((chunkId) => writer.delete('mediaChunks', chunkId));
    writer.delete('media', media.id);
  }
}
