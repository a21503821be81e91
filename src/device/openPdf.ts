import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { printAsync } from 'expo-print';
import { Platform } from 'react-native';

import { PDF_CONTENT_TYPE } from '@domain/media/files';

import { UserFacingError } from '@/services/errors';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

async function openInViewerApp(url: string): Promise<void> {
  await startActivityAsync('android.intent.action.VIEW', {
    data: new File(url).contentUri,
    type: PDF_CONTENT_TYPE,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  }).catch((cause: unknown) => {
    throw new UserFacingError('Install a PDF viewer to open this file.', { cause });
  });
}

/** The print preview shows every page at once and offline, which the share sheet does not. */
async function openInPrintPreview(url: string): Promise<void> {
  await printAsync({ uri: url }).catch((error: { code?: string }) => {
    // Closing the preview without printing rejects with this code.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

/** Shows a local PDF through the system. Resolves when the user returns to the app. */
export function openPdf(url: string): Promise<void> {
  return Platform.OS === 'android' ? openInViewerApp(url) : openInPrintPreview(url);
}
