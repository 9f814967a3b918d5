import { createNativeError, installNativeModule } from '@dev/testing/nativeModules';
import { Paths } from 'expo-file-system';

import { PhotoLoadError } from '@/lib/services/photoPicker';
import { StorageFullError } from '@/shared/errors';

// The shapes are those of expo-image-picker's MediaHandler.swift and ImageUtils.swift.
const ASSET = {
  uri: 'file:///Caches/ImagePicker/1.heic',
  width: 3024,
  height: 4032,
  fileName: null,
  exif: null,
};
const LOAD_ERROR = createNativeError(
  'launchImageLibraryAsync',
  'ERR_FAILED_TO_READ_IMAGE',
  'Failed to read picked image',
);

const { launchImageLibraryAsync } = installNativeModule('ExponentImagePicker', {
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
});
const { pickPhotos } = jest.requireActual('./photoPicker').createPhotoPicker();

async function pickAsset(asset) {
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets: [asset] });
  const [photo] = await pickPhotos({ allowsMultiple: true });
  return photo;
}

test('requests unconverted files in selection order', async () => {
  await pickPhotos({ allowsMultiple: true });

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    quality: 1,
    exif: true,
  });
});

test('a cancelled picker gives no photos', async () => {
  expect(await pickPhotos({ allowsMultiple: true })).toEqual([]);
});

test('reads the EXIF values by Image I/O’s keys', async () => {
  const exif = {
    DateTimeOriginal: '2021:06:07 10:00:00',
    DateTimeDigitized: '2021:06:08 10:00:00',
    DateTime: '2021:06:09 10:00:00',
    FocalLength: 6.86,
    FocalLenIn35mmFilm: 48,
  };

  expect((await pickAsset({ ...ASSET, exif })).exif).toEqual({
    dateTimeOriginal: '2021:06:07 10:00:00',
    dateTimeDigitized: '2021:06:08 10:00:00',
    dateTime: '2021:06:09 10:00:00',
    focalLength: 48,
  });
});

test('accepts a file with no name and no metadata', async () => {
  expect(await pickAsset(ASSET)).toEqual({ ...ASSET, exif: {} });
});

test('a photo that cannot be downloaded is a PhotoLoadError', async () => {
  launchImageLibraryAsync.mockRejectedValueOnce(LOAD_ERROR);

  await expect(pickPhotos({ allowsMultiple: true })).rejects.toThrow(PhotoLoadError);
});

test('a failure on a full disk is a StorageFullError', async () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(1_000_000);
  launchImageLibraryAsync.mockRejectedValueOnce(LOAD_ERROR);

  await expect(pickPhotos({ allowsMultiple: true })).rejects.toThrow(StorageFullError);
});
