import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { RefusalError } from '@domain/refusals/refusal';
import { idSchema } from '@domain/schemas/fields';

import { pickedFileSchema } from '@/device/FilePicker';
import type { MediaStore } from '@/device/MediaStore';

/** A form's file: the media path of a saved one, or one that has just been picked. */
export const attachmentSchema = z.union([idSchema, pickedFileSchema]);
export type Attachment = z.infer<typeof attachmentSchema>;

/** Call before `enqueue`. Returns the path to store in the document. It needs no network. */
export async function stageAttachment(media: MediaStore, attachment: Attachment): Promise<string> {
  if (typeof attachment === 'string') return attachment;
  return media.stage(attachment.uri, attachment.contentType);
}

/** Call in `send`, before writing the document. A retry skips the files that are stored. */
export async function uploadAttachments(
  media: MediaStore,
  paths: readonly string[],
): Promise<void> {
  for (const path of paths) await media.upload(path);
}

/** Call in `send`, after writing the document, with the paths that it no longer has. */
export async function removeAttachments(
  media: MediaStore,
  paths: readonly string[],
): Promise<void> {
  for (const path of paths) {
    await media.remove(path).catch((error: unknown) => {
      // The document is already saved, so a file that must stay does not fail the entry.
      if (!(error instanceof RefusalError)) throw error;
    });
  }
}

/**
 * For sign-out. A staged file stays only while a stored entry names its path, because unsent
 * entries wait for their user. The others belong to entries that were discarded.
 */
export async function clearLocalMedia(media: MediaStore): Promise<void> {
  await media.clearCache();
  const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await media.pruneStagedFiles((path) => storedItems.some(([, value]) => value?.includes(path)));
}
