import probeImageSize from 'probe-image-size/sync';

import { MAX_IMAGE_SIDE_PX } from '@domain/media/files';
import { RefusalError } from '@domain/refusals/refusal';

/** The app's JPEGs have no large metadata, so their frame header is in the first chunk. */
export function requireImageDimensions(firstChunkBase64: string): void {
  const image = probeImageSize(Buffer.from(firstChunkBase64, 'base64'));
  if (!image) throw new RefusalError('file_type_unsupported', 'Chunk 0 has no JPEG frame header');
  if (Math.max(image.width, image.height) <= MAX_IMAGE_SIDE_PX) return;
  const message = `${image.width} × ${image.height} px exceeds ${MAX_IMAGE_SIDE_PX} px`;
  throw new RefusalError('file_too_large', message, { limit: `${MAX_IMAGE_SIDE_PX} pixels` });
}
