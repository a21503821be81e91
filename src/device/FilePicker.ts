export interface PickedFile {
  uri: string;
  name: string;
  contentType: string;
  byteCount: number;
}

/** Each picker resolves to null when the user cancels. */
export interface FilePicker {
  /** Returns a JPEG of at most 1600 px without location tags. */
  pickImage(source: 'camera' | 'library'): Promise<PickedFile | null>;
  pickDocument(contentTypes: string[]): Promise<PickedFile | null>;
  readBase64(uri: string): Promise<string>;
}
