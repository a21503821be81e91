import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createFileSharer } from './createFileSharer';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

const FILE = { fileName: 'report.pdf', contentType: 'application/pdf', contentBase64: 'JVBERg==' };

const cachedFile = new File(Paths.cache, 'exports', 'report.pdf');

test('shareFile writes the decoded bytes to the cache and shares that file', async () => {
  await createFileSharer().shareFile(FILE);
  expect(await cachedFile.text()).toBe('%PDF');
  expect(shareAsync).toHaveBeenCalledWith(cachedFile.uri, {
    mimeType: 'application/pdf',
    dialogTitle: 'report.pdf',
  });
});

test('printPdf opens the cached file', async () => {
  await createFileSharer().printPdf(FILE);
  expect(printAsync).toHaveBeenCalledWith({ uri: cachedFile.uri });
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

test('clearFiles deletes the exports and keeps other cached files', async () => {
  const otherFile = new File(Paths.cache, 'other');
  otherFile.create();
  await createFileSharer().shareFile(FILE);
  await createFileSharer().clearFiles();
  expect([cachedFile.exists, otherFile.exists]).toEqual([false, true]);
});
