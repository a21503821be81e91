import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

import { PDF_CONTENT_TYPE } from '@domain/media/files';

import { UserFacingError } from '@/services/errors';

import { openPrintPreview } from './printPreview';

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

/** Shows a local PDF through the system. Resolves when the user returns to the app. */
export function openPdf(url: string): Promise<void> {
  // The print preview shows every page at once and offline, which the iOS share sheet does not.
  return Platform.OS === 'android' ? openInViewerApp(url) : openPrintPreview(url);
}
