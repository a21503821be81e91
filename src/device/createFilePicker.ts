import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { getReducedSize, JPEG_CONTENT_TYPE } from '@domain/media/files';

import { UserFacingError } from '@/services/errors';

import {
  CameraPermissionError,
  type FilePicker,
  type ImageSource,
  type PickedFile,
} from './FilePicker';
import { getByteCount, readBase64 } from './localFiles';

const JPEG_QUALITY = 0.8;

/** Re-encoding converts HEIC and drops every EXIF tag, the location included. */
async function encodeJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The picker can report a size of 0, or the size before rotation, so the decoded image is measured.
  const original = await context.renderAsync();
  const reducedSize = getReducedSize(original.width, original.height);
  const image = reducedSize ? await context.resize(reducedSize).renderAsync() : original;
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  new Set([context, original, image]).forEach((nativeObject) => nativeObject.release());
  return uri;
}

/** The system's photo picker needs no permission. */
async function launchPicker(source: ImageSource): Promise<ImagePickerResult> {
  if (source === 'library') return launchImageLibraryAsync({ mediaTypes: ['images'] });
  if (!(await requestCameraPermissionsAsync()).granted) throw new CameraPermissionError();
  return launchCameraAsync({ mediaTypes: ['images'] });
}

async function pickImage(source: ImageSource): Promise<PickedFile | null> {
  try {
    const asset = (await launchPicker(source)).assets?.[0];
    if (!asset) return null;
    const uri = await encodeJpeg(asset.uri);
    const byteCount = await getByteCount(uri);
    return { uri, name: 'Photo.jpg', contentType: JPEG_CONTENT_TYPE, byteCount };
  } catch (error) {
    if (error instanceof CameraPermissionError) throw error;
    throw new UserFacingError('This couldn’t be added as a photo. Choose a different one.', {
      cause: error,
    });
  }
}

async function pickDocument(contentTypes: string[]): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ type: contentTypes, base64: false })).assets?.[0];
  if (!asset) return null;
  return {
    uri: asset.uri,
    name: asset.name,
    contentType: asset.mimeType || 'application/octet-stream',
    byteCount: asset.size ?? (await getByteCount(asset.uri)),
  };
}

export function createFilePicker(): FilePicker {
  return { pickImage, pickDocument, readBase64 };
}
