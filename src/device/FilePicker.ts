import { z } from 'zod';

import { UserFacingError } from '@/services/errors';

export const pickedFileSchema = z.object({
  uri: z.string(),
  name: z.string(),
  contentType: z.string(),
  byteCount: z.number(),
});

/** `uri` is in a cache that the system can purge. `MediaStore.stage` makes a durable copy. */
export type PickedFile = z.infer<typeof pickedFileSchema>;

export type ImageSource = 'camera' | 'library';

export class CameraPermissionError extends UserFacingError {
  constructor() {
    super('Camera access is off. Allow it in Settings, or choose a photo from your library.');
  }
}

/** Each picker resolves to null when the user cancels. */
export interface FilePicker {
  /** Returns a JPEG of at most 1600 px without location tags. */
  pickImage(source: ImageSource): Promise<PickedFile | null>;
  /** `contentTypes` filters the system's list. Some file providers ignore it. */
  pickDocument(contentTypes: string[]): Promise<PickedFile | null>;
  readBase64(uri: string): Promise<string>;
}
