import { onSchedule } from 'firebase-functions/scheduler';

import { createCallable, getDatabase } from '../core/triggers';
import { deleteExpiredUploads as deleteExpired } from './deleteExpiredUploads';
import { deleteMediaHandler, downloadMediaHandler, uploadMediaHandler } from './handlers';

export const uploadMedia = createCallable(uploadMediaHandler);
/** A response holds up to 14 MB of base64 in several copies, so few can share an instance. */
export const downloadMedia = createCallable(downloadMediaHandler, {
  memory: '1GiB',
  concurrency: 10,
});
export const deleteMedia = createCallable(deleteMediaHandler);

export const deleteExpiredUploads = onSchedule(
  { schedule: 'every 24 hours', timeoutSeconds: 540 },
  () => deleteExpired(getDatabase(), Date.now()),
);
