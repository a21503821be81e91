import type { Media } from '../schemas/media';

export type MediaContentType = Media['contentType'];

export const JPEG_CONTENT_TYPE = 'image/jpeg';
export const PDF_CONTENT_TYPE = 'application/pdf';

export const MAX_IMAGE_SIDE_PX = 1600;

const MEGABYTE = 1024 * 1024;
export const MAX_MEDIA_BYTES: Record<MediaContentType, number> = {
  [JPEG_CONTENT_TYPE]: 5 * MEGABYTE,
  [PDF_CONTENT_TYPE]: 10 * MEGABYTE,
};

/** The bytes that start every file of the type. */
const SIGNATURES: Record<MediaContentType, string> = {
  [JPEG_CONTENT_TYPE]: '\xff\xd8\xff',
  [PDF_CONTENT_TYPE]: '%PDF-',
};

/** The suffix tells a screen how to show a file without downloading it. */
export function buildMediaPath(id: string, contentType: MediaContentType): string {
  return `${id}-${contentType === PDF_CONTENT_TYPE ? 'pdf' : 'jpg'}`;
}

export function isPdfPath(path: string): boolean {
  return path.endsWith('-pdf');
}

export function getPathContentType(path: string): MediaContentType {
  return isPdfPath(path) ? PDF_CONTENT_TYPE : JPEG_CONTENT_TYPE;
}

export function isMediaContentType(contentType: string): contentType is MediaContentType {
  return contentType === JPEG_CONTENT_TYPE || contentType === PDF_CONTENT_TYPE;
}

export function hasSignature(contentBase64: string, contentType: MediaContentType): boolean {
  return atob(contentBase64.slice(0, 8)).startsWith(SIGNATURES[contentType]);
}

/** The size that fits the longer side in 1600 px, or null when the image already fits. */
export function getReducedSize(
  width: number,
  height: number,
): { width: number; height: number } | null {
  const scale = MAX_IMAGE_SIDE_PX / Math.max(width, height);
  if (scale >= 1) return null;
  const reduceSide = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: reduceSide(width), height: reduceSide(height) };
}

/** "240 KB" or "2.4 MB". */
export function formatFileSize(byteCount: number): string {
  if (byteCount < MEGABYTE) return `${Math.max(1, Math.round(byteCount / 1024))} KB`;
  return `${Math.round((byteCount / MEGABYTE) * 10) / 10} MB`;
}
