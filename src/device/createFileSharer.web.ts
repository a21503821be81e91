import type { ExportedFile, FileSharer } from './FileSharer';

/** A browser reads an object URL after the click returns, so the URL must outlive the call. */
const OBJECT_URL_LIFETIME_MS = 60_000;

async function downloadFile({ fileName, contentType, contentBase64 }: ExportedFile): Promise<void> {
  const bytes = Uint8Array.from(atob(contentBase64), (character) => character.charCodeAt(0));
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: contentType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

/** The browser's own PDF viewer previews and prints a download. The app keeps no copy. */
export function createFileSharer(): FileSharer {
  return { shareFile: downloadFile, printPdf: downloadFile, clearFiles: async () => undefined };
}
