import { RefusalError } from '../refusals/refusal';
import { formatFileSize, hasSignature, MAX_MEDIA_BYTES, type MediaContentType } from './files';

export function requireAllowedSize(byteCount: number, contentType: MediaContentType): void {
  const maxByteCount = MAX_MEDIA_BYTES[contentType];
  if (byteCount <= maxByteCount) return;
  throw new RefusalError('file_too_large', `byteCount ${byteCount} exceeds ${maxByteCount}`, {
    limit: formatFileSize(maxByteCount),
  });
}

/** `contentBase64` is the file or its first chunk. A file's name and reported type prove nothing. */
export function requireSignature(contentBase64: string, contentType: MediaContentType): void {
  if (hasSignature(contentBase64, contentType)) return;
  throw new RefusalError('file_type_unsupported', `The content is not ${contentType}`);
}
