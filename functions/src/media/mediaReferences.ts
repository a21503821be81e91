import type { Media } from '@domain/schemas/media';
import type { Attempt } from '@domain/schemas/records';

import type { Reader } from '../core/database';

export function listEvidenceAttempts(reader: Reader, media: Media): Promise<Attempt[]> {
  return reader.list({
    collection: 'attempts',
    where: [
      ['studentId', '==', media.uploaderId],
      ['evidencePath', '==', media.id],
    ],
  });
}

/** Whether an attempt, a credential or a message has the file's path. */
export async function isMediaReferenced(reader: Reader, media: Media): Promise<boolean> {
  const { id, threadId } = media;
  const references = await Promise.all([
    listEvidenceAttempts(reader, media),
    reader.list({ collection: 'credentials', where: [['filePaths', 'array-contains', id]] }),
    threadId
      ? reader.list({ collection: 'messages', threadId, where: [['imagePath', '==', id]] })
      : [],
  ]);
  return references.flat().length > 0;
}
