export interface ExportedFile {
  fileName: string;
  contentType: string;
  contentBase64: string;
}

export interface FileSharer {
  /** Opens the phone's share sheet, or downloads on the website. */
  shareFile(file: ExportedFile): Promise<void>;
  /** Opens the print preview of a PDF. */
  printPdf(file: ExportedFile): Promise<void>;
  /** Deletes the app's copies of every file that it has shared or printed. */
  clearFiles(): Promise<void>;
}
