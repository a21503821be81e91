/** The start of a baseline JPEG up to its frame header, padded with zeros to `byteCount`. */
export function createJpeg({ width = 1600, height = 1200, byteCount = 21 } = {}) {
  const content = Buffer.alloc(byteCount);
  content.write('ffd8ffc0001108', 'hex');
  content.writeUInt16BE(height, 7);
  content.writeUInt16BE(width, 9);
  return content.toString('base64');
}
