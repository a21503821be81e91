import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createFileSharer } from './createFileSharer';

const mockWrite = jest.fn();

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory: string, name: string) => ({
    uri: `${directory}/${name}`,
    create: jest.fn(),
    write: mockWrite,
  })),
}));

const FILE = { fileName: 'report.pdf', contentType: 'application/pdf', contentBase64: 'JVBERg==' };

test('shareFile writes the decoded bytes to the cache and shares that file', async () => {
  await createFileSharer().shareFile(FILE);
  expect(mockWrite).toHaveBeenCalledWith('JVBERg==', { encoding: 'base64' });
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/report.pdf', {
    mimeType: 'application/pdf',
    dialogTitle: 'report.pdf',
  });
});

test('printPdf opens the cached file', async () => {
  await createFileSharer().printPdf(FILE);
  expect(printAsync).toHaveBeenCalledWith({ uri: 'file:///cache/report.pdf' });
});

test('printPdf resolves when the user dismisses the iOS preview', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(createFileSharer().printPdf(FILE)).resolves.toBeUndefined();
});

test('printPdf rejects when the print job fails', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });
  await expect(createFileSharer().printPdf(FILE)).rejects.toEqual({
    code: 'ERR_PRINTING_JOB_FAILED',
  });
});
