import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { ExportedFile, FileSharer } from './FileSharer';

/** iOS rejects with this code when the user closes the print preview without printing. */
const PRINT_DISMISSED_CODE = 'ERR_PRINT_INCOMPLETE';

function writeCacheFile({ fileName, contentBase64 }: ExportedFile): string {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(contentBase64, { encoding: 'base64' });
  return file.uri;
}

export function createFileSharer(): FileSharer {
  return {
    async shareFile(file) {
      const options = { mimeType: file.contentType, dialogTitle: file.fileName };
      await shareAsync(writeCacheFile(file), options);
    },
    async printPdf(file) {
      await printAsync({ uri: writeCacheFile(file) }).catch((error: { code?: string }) => {
        if (error.code !== PRINT_DISMISSED_CODE) throw error;
      });
    },
  };
}
