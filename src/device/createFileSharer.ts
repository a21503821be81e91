import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ExportedFile, FileSharer } from './FileSharer';
import { openPrintPreview } from './printPreview';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** The file outlives the share sheet, because the receiving app can read it later. */
function writeCacheFile({ fileName, contentBase64 }: ExportedFile): string {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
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
      await openPrintPreview(writeCacheFile(file));
    },
    async clearFiles() {
      const directory = getExportDirectory();
      if (directory.exists) directory.delete();
    },
  };
}
