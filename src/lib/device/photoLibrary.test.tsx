import {
  createNativeError,
  createPermissionResponse,
  installNativeModule,
} from '@dev/testing/nativeModules';
import { Paths } from 'expo-file-system';

import { StorageFullError } from '@/shared/errors';

const IMAGE_URI = 'file:///Caches/Mia%20001.jpg';

// The shapes are those of expo-media-library's MediaLibraryNextModule.swift.
const CREATION_ERROR = createNativeError(
  'create',
  'ERR_UNEXPECTED',
  'The operation couldn’t be completed. (PHPhotosErrorDomain error 3305.)',
);

const nativeModule = installNativeModule('ExpoMediaLibraryNext', {
  Album: class {},
  Query: class {},
  Asset: class {
    static create = jest.fn();
  },
  requestPermissionsAsync: jest.fn(async () => createPermissionResponse('granted')),
});
const { createPhotoLibrary } = jest.requireActual('./photoLibrary');

function setFreeByteCount(byteCount) {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(byteCount);
}

test('requests add-only access', async () => {
  await createPhotoLibrary().requestPermission();

  expect(nativeModule.requestPermissionsAsync).toHaveBeenLastCalledWith(true);
});

test.each([
  ['granted', true],
  ['denied', false],
])('a %s permission resolves to %s', async (status, expected) => {
  nativeModule.requestPermissionsAsync.mockResolvedValueOnce(createPermissionResponse(status));

  expect(await createPhotoLibrary().requestPermission()).toBe(expected);
});

test('saves to no album, because an album needs full access', async () => {
  await createPhotoLibrary().saveImage(IMAGE_URI);

  expect(nativeModule.Asset.create).toHaveBeenLastCalledWith(IMAGE_URI);
});

test('a failure on a full disk is a StorageFullError', async () => {
  setFreeByteCount(1_000_000);
  nativeModule.Asset.create.mockRejectedValueOnce(CREATION_ERROR);

  await expect(createPhotoLibrary().saveImage(IMAGE_URI)).rejects.toThrow(StorageFullError);
});

test('a failure with free space keeps the native error', async () => {
  setFreeByteCount(8_000_000_000);
  nativeModule.Asset.create.mockRejectedValueOnce(CREATION_ERROR);

  await expect(createPhotoLibrary().saveImage(IMAGE_URI)).rejects.toBe(CREATION_ERROR);
});
