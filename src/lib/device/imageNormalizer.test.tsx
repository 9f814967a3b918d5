import { createNativeError, installNativeModule } from '@dev/testing/nativeModules';
import { Paths } from 'expo-file-system';

import { UnreadableImageError } from '@/lib/services/imageNormalizer';
import { StorageFullError } from '@/shared/errors';

const SOURCE_SIZE = { width: 8064, height: 6048 };
const OPTIONS = { sourceSize: SOURCE_SIZE, maxDimension: 4032 };

// The shapes are those of expo-image-manipulator's ImageManipulatorModule.swift.
const saveAsync = jest.fn(async function () {
  return {
    uri: 'file:///Caches/ImageManipulator/1.jpg',
    width: this.width,
    height: this.height,
    base64: null,
  };
});
const renderAsync = jest.fn(async ({ width, height }) => ({
  width,
  height,
  saveAsync,
  release() {},
}));
const releaseContext = jest.fn();

installNativeModule('ExpoImageManipulator', {
  manipulate() {
    let size = SOURCE_SIZE;
    return {
      resize: (newSize) => (size = newSize),
      rotate: () => (size = { width: size.height, height: size.width }),
      renderAsync: () => renderAsync(size),
      release: releaseContext,
    };
  },
});
const { createJpeg } = jest.requireActual('./imageNormalizer').createImageNormalizer();

function failNextRender() {
  renderAsync.mockRejectedValueOnce(
    createNativeError(
      'renderAsync',
      'ERR_FILE_SYSTEM_READ_PERMISSION',
      "File 'file:///a.heic' is not readable",
    ),
  );
}

beforeEach(() => jest.clearAllMocks());

test('renders no full-size bitmap when it has sourceSize', async () => {
  await createJpeg('file:///a.heic', OPTIONS);

  expect(renderAsync.mock.calls).toEqual([[{ width: 4032, height: 3024 }]]);
});

test('limits the size without sourceSize', async () => {
  expect(await createJpeg('file:///a.heic', { maxDimension: 512 })).toEqual({
    uri: 'file:///Caches/ImageManipulator/1.jpg',
    width: 512,
    height: 384,
  });
});

test('rotates after the resize', async () => {
  const jpeg = await createJpeg('file:///a.heic', { ...OPTIONS, rotation: 90 });

  expect(jpeg).toMatchObject({ width: 3024, height: 4032 });
});

test('encodes a JPEG of quality 0.9 by default', async () => {
  await createJpeg('file:///a.heic', OPTIONS);

  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.9 });
});

test('a failed decode is an UnreadableImageError', async () => {
  failNextRender();

  await expect(createJpeg('file:///a.heic', OPTIONS)).rejects.toThrow(UnreadableImageError);
});

test('releases the context after a failure', async () => {
  failNextRender();

  await Promise.allSettled([createJpeg('file:///a.heic', OPTIONS)]);

  expect(releaseContext).toHaveBeenCalledTimes(1);
});

test('a failed write on a full disk is a StorageFullError', async () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(1_000_000);
  saveAsync.mockRejectedValueOnce(
    createNativeError(
      'saveAsync',
      'ERR_IMAGE_WRITE_FAILED',
      'Writing image data to the file has failed',
    ),
  );

  await expect(createJpeg('file:///a.heic', OPTIONS)).rejects.toThrow(StorageFullError);
});
