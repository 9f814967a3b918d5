import { createSwitches } from '@dev/control-panel/createSwitches';
import { presentDialog } from '@dev/stand-ins/system/presentDialog';

import type { FileStore } from '@/lib/services/fileStore';
import { PhotoLoadError, type PhotoPicker, type PickedPhoto } from '@/lib/services/photoPicker';
import type { Size } from '@/shared/types/geometry';

import { PhotoGrid, type PickerItem } from './PhotoGrid';
import { readExif } from './readExif';
import { type LibraryPhoto, loadSampleLibrary } from './sampleLibrary';

export const LARGE_LIBRARY_PHOTO_COUNT = 200;

export const photoPickerSwitches = createSwitches('photo-picker', {
  hasLargeLibrary: false,
  failsToLoad: false,
});

export function createBrowserPhotoPicker(files: FileStore): PhotoPicker {
  return {
    async pickPhotos({ allowsMultiple }) {
      const photos = await listLibraryPhotos();
      const selection = await presentDialog<PickerItem[]>('sheet', 'Photos', (close) => (
        <PhotoGrid photos={photos} allowsMultiple={allowsMultiple} onFinish={close} />
      ));

      const pickedPhotos: PickedPhoto[] = [];
      for (const item of selection) {
        if (photoPickerSwitches.getState().failsToLoad) throw new PhotoLoadError();
        pickedPhotos.push(
          await (item instanceof File ? copyFile(files, item) : copyLibraryPhoto(files, item)),
        );
      }
      return pickedPhotos;
    },
  };
}

async function listLibraryPhotos(): Promise<LibraryPhoto[]> {
  const photos = await loadSampleLibrary();
  if (!photoPickerSwitches.getState().hasLargeLibrary) return photos;
  return Array.from(
    { length: LARGE_LIBRARY_PHOTO_COUNT },
    (_, index) => photos[index % photos.length],
  );
}

async function copyLibraryPhoto(files: FileStore, photo: LibraryPhoto): Promise<PickedPhoto> {
  const file = new File([(await photo.loadJpeg()) as BlobPart], `${photo.label}.jpg`);
  return { ...(await copyFile(files, file)), exif: { dateTimeOriginal: photo.dateTimeOriginal } };
}

async function copyFile(files: FileStore, file: File): Promise<PickedPhoto> {
  const extension = file.name.split('.').at(-1);
  const uri = files.getCacheUri(`ImagePicker/${crypto.randomUUID()}.${extension}`);
  const bytes = await file.bytes();
  await files.writeBytes(uri, bytes);
  return {
    ...(await readSize(file)),
    uri,
    fileName: file.name,
    exif: await readExif(bytes),
  };
}

/** An image element reads only the header until it is drawn, and reports 0 × 0 for invalid data. */
async function readSize(file: File): Promise<Size> {
  const image = new Image();
  await new Promise((resolve) => {
    image.onload = image.onerror = resolve;
    image.src = URL.createObjectURL(file);
  });
  URL.revokeObjectURL(image.src);
  return { width: image.naturalWidth, height: image.naturalHeight };
}
