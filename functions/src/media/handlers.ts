export { deleteMediaHandler } from './deleteMedia';
export { downloadMediaHandler } from './downloadMedia';
export { uploadMediaHandler } from './uploadMedia';
