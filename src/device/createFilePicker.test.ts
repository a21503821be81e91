import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { createFilePicker } from './createFilePicker';
import { CameraPermissionError } from './FilePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const CANCELLED = { canceled: true, assets: null } as const;
const picker = createFilePicker();

function writeCacheFile(name: string) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write('12345');
  return file.uri;
}

/** The picker reports a size of 0, as it documents for some providers. The saved name has the size. */
function mockLibraryPhoto(decodedSize: { width: number; height: number }) {
  const assets = [{ uri: 'file:///photo.heic', width: 0, height: 0 }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  const createContext = ({ width, height }: typeof decodedSize): object => ({
    release: jest.fn(),
    resize: createContext,
    renderAsync: async () => ({
      width,
      height,
      release: jest.fn(),
      saveAsync: async ({ format }: { format: string }) => ({
        uri: writeCacheFile(`${width}x${height}.${format}`),
      }),
    }),
  });
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(createContext(decodedSize) as never);
}

test('reduces the longer side of a large photo to 1600 px', async () => {
  mockLibraryPhoto({ width: 3024, height: 4032 });
  expect(await picker.pickImage('library')).toEqual({
    uri: 'file:///mock/cache/1200x1600.jpeg',
    name: 'Photo.jpg',
    contentType: 'image/jpeg',
    byteCount: 5,
  });
});

test('re-encodes a small photo without enlarging it', async () => {
  mockLibraryPhoto({ width: 800, height: 600 });
  expect((await picker.pickImage('library'))?.uri).toBe('file:///mock/cache/800x600.jpeg');
});

test('explains a photo that cannot be decoded', async () => {
  mockLibraryPhoto({ width: 1, height: 1 });
  const context = { renderAsync: () => Promise.reject(new Error('ERR_IMAGE_NOT_FOUND')) };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  await expect(picker.pickImage('library')).rejects.toThrow('couldn’t be added as a photo');
});

test('returns null when the camera is cancelled', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: true } as never);
  jest.mocked(launchCameraAsync).mockResolvedValue(CANCELLED);
  expect(await picker.pickImage('camera')).toBeNull();
});

test('rejects with CameraPermissionError when the camera is denied', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false } as never);
  await expect(picker.pickImage('camera')).rejects.toBeInstanceOf(CameraPermissionError);
});

test('measures a document whose size and mimeType are missing', async () => {
  const assets = [{ uri: writeCacheFile('scan'), name: 'scan', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  expect(await picker.pickDocument(['application/pdf'])).toMatchObject({
    contentType: 'application/octet-stream',
    byteCount: 5,
  });
});

test('returns null when the document picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue(CANCELLED);
  expect(await picker.pickDocument(['application/pdf'])).toBeNull();
});

test('reads a file as base64', async () => {
  expect(await picker.readBase64(writeCacheFile('roster.csv'))).toBe('MTIzNDU=');
});
