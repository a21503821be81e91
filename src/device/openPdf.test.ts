import { startActivityAsync } from 'expo-intent-launcher';
import { printAsync } from 'expo-print';
import { Platform } from 'react-native';

import { openPdf } from './openPdf';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ contentUri: 'content://card' })) }));

const FILE_URL = 'file:///document/card.pdf';

if (Platform.OS === 'android') {
  test('hands a readable content URI to a viewer app', async () => {
    jest.mocked(startActivityAsync).mockResolvedValue({ resultCode: 0 });
    await openPdf(FILE_URL);
    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
      data: 'content://card',
      type: 'application/pdf',
      flags: 1,
    });
  });

  test('explains that no viewer app is installed', async () => {
    jest.mocked(startActivityAsync).mockRejectedValue(new Error('No Activity found'));
    await expect(openPdf(FILE_URL)).rejects.toThrow('Install a PDF viewer to open this file.');
  });
} else {
  test('resolves when the preview is closed without printing', async () => {
    jest.mocked(printAsync).mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });
    await expect(openPdf(FILE_URL)).resolves.toBeUndefined();
  });

  test('rejects when the preview cannot read the file', async () => {
    jest.mocked(printAsync).mockRejectedValue({ code: 'ERR_INVALID_URL' });
    await expect(openPdf(FILE_URL)).rejects.toEqual({ code: 'ERR_INVALID_URL' });
  });
}
