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
}
