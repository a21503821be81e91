import fc from 'fast-check';

import { countBase64Bytes, countChunkBytes, splitBase64 } from './chunks';
import { formatFileSize, getReducedSize, hasSignature } from './files';

test('splits base64 into chunks of the lengths that the server expects', () => {
  const byteCounts = fc.oneof(fc.integer({ min: 1, max: 1e6 }), fc.constantFrom(300_000, 300_001));
  const property = fc.property(byteCounts, (byteCount) => {
    const contentBase64 = Buffer.alloc(byteCount, 'abc').toString('base64');
    const chunks = splitBase64(contentBase64);
    expect(chunks.join('') === contentBase64).toBe(true);
    expect(chunks.map(countBase64Bytes)).toEqual(
      chunks.map((_, index) => countChunkBytes(byteCount, index)),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 40 });
});

test.each([
  [4032, 3024, { width: 1600, height: 1200 }],
  [3024, 4032, { width: 1200, height: 1600 }],
  [8000, 1, { width: 1600, height: 1 }],
  [1600, 900, null],
])('reduces %i × %i px to %j', (width, height, expected) => {
  expect(getReducedSize(width, height)).toEqual(expected);
});

test('finds no signature in an empty file', () => {
  expect(hasSignature('', 'application/pdf')).toBe(false);
});

test.each([
  [10, '1 KB'],
  [245_760, '240 KB'],
  [10_485_760, '10 MB'],
])('formats %i bytes as %s', (byteCount, expected) => {
  expect(formatFileSize(byteCount)).toBe(expected);
});
