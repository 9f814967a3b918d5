import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { PhotoLibrary } from '@/lib/services/photoLibrary';

import { convertWriteError } from './convertWriteError';

export function createPhotoLibrary(): PhotoLibrary {
  return {
    async requestPermission() {
      const isWriteOnly = true;
      return (await requestPermissionsAsync(isWriteOnly)).granted;
    },
    async saveImage(uri) {
      try {
        await Asset.create(uri);
      } catch (error) {
        throw convertWriteError(error);
      }
    },
  };
}
