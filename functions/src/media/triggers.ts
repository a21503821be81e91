import { createCallable } from '../core/triggers';
import { deleteMediaHandler, downloadMediaHandler, uploadMediaHandler } from './handlers';

export const uploadMedia = createCallable(uploadMediaHandler);
/** A response holds up to 14 MB of base64 in several copies, so few can share an instance. */
export const downloadMedia = createCallable(downloadMediaHandler, {
  memory: '1GiB',
  concurrency: 10,
});
export const deleteMedia = createCallable(deleteMediaHandler);
