import {
  deleteMediaCallable,
  downloadMediaCallable,
  uploadMediaCallable,
} from '@domain/callables/media';
import { countBase64Bytes, splitBase64 } from '@domain/media/chunks';
import { RefusalError } from '@domain/refusals/refusal';

import { callFunction } from './functions';

/* Long enough on a weak mobile connection: an upload sends one chunk, a download up to 10 MB. */
const UPLOAD_TIMEOUT_MS = 60_000;
const DOWNLOAD_TIMEOUT_MS = 120_000;

interface UploadRequest {
  path: string;
  contentBase64: string;
  threadId?: string;
  /** Receives the stored share of the file, from 0 to 1. */
  onProgress: (ratio: number) => void;
}

/** Where MediaStore keeps files for other devices. Every method is idempotent. */
export interface MediaServer {
  upload(request: UploadRequest): Promise<void>;
  /** Returns the content as base64. */
  download(path: string): Promise<string>;
  remove(path: string): Promise<void>;
}

async function uploadChunks(upload: UploadRequest): Promise<void> {
  const { path, contentBase64, threadId, onProgress } = upload;
  const byteCount = countBase64Bytes(contentBase64);
  const chunks = splitBase64(contentBase64);
  for (const [chunkIndex, chunk] of chunks.entries()) {
    const request = { path, threadId, byteCount, chunkIndex, contentBase64: chunk };
    await callFunction(uploadMediaCallable, request, UPLOAD_TIMEOUT_MS);
    onProgress((chunkIndex + 1) / chunks.length);
  }
}

export const callableMediaServer: MediaServer = {
  async upload(request) {
    await uploadChunks(request).catch((error: unknown) => {
      if (!(error instanceof RefusalError) || error.reason !== 'file_unavailable') throw error;
      // The server deletes an expired upload, also between two chunks of a suspended app.
      return uploadChunks(request);
    });
  },
  async download(path) {
    return (await callFunction(downloadMediaCallable, { path }, DOWNLOAD_TIMEOUT_MS)).contentBase64;
  },
  async remove(path) {
    await callFunction(deleteMediaCallable, { path });
  },
};
