import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';

import { PhotoLoadError, type PhotoPicker, type PickedPhoto } from '@/lib/services/photoPicker';

import { convertWriteError } from './convertWriteError';

/** The system picker runs in its own process and needs no permission. */
export function createPhotoPicker(): PhotoPicker {
  return {
    async pickPhotos({ allowsMultiple }) {
      try {
        const { assets } = await launchImageLibraryAsync({
          mediaTypes: ['images'],
          allowsMultipleSelection: allowsMultiple,
          orderedSelection: allowsMultiple,
          // At full quality the picker copies each file instead of decoding it.
          quality: 1,
          exif: true,
        });
        return assets?.map(convertAsset) ?? [];
      } catch (error) {
        throw convertWriteError(new PhotoLoadError(error));
      }
    },
  };
}

function convertAsset({ uri, width, height, fileName, exif }: ImagePickerAsset): PickedPhoto {
  return {
    uri,
    width,
    height,
    fileName: fileName ?? null,
    exif: {
      dateTimeOriginal: exif?.DateTimeOriginal,
      dateTimeDigitized: exif?.DateTimeDigitized,
      dateTime: exif?.DateTime,
      // Image I/O's spelling of FocalLengthIn35mmFilm.
      focalLength: exif?.FocalLenIn35mmFilm,
    },
  };
}
