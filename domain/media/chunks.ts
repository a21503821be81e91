/** A multiple of 3, so that base64 text splits and joins at chunk boundaries without decoding. */
const CHUNK_BYTES = 300_000;
export const CHUNK_BASE64_LENGTH = (CHUNK_BYTES / 3) * 4;

export function countBase64Bytes(contentBase64: string): number {
  const paddingLength = contentBase64.slice(-2).replace(/[^=]/g, '').length;
  return (contentBase64.length / 4) * 3 - paddingLength;
}

export function countChunks(byteCount: number): number {
  return Math.ceil(byteCount / CHUNK_BYTES);
}

/** Zero or less for an index past the end of the file. */
export function countChunkBytes(byteCount: number, chunkIndex: number): number {
  return Math.min(CHUNK_BYTES, byteCount - chunkIndex * CHUNK_BYTES);
}

export function splitBase64(contentBase64: string): string[] {
  return Array.from({ length: countChunks(countBase64Bytes(contentBase64)) }, (_, index) =>
    contentBase64.slice(index * CHUNK_BASE64_LENGTH, (index + 1) * CHUNK_BASE64_LENGTH),
  );
}
