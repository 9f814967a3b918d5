import { randomUUID } from 'node:crypto';
import { extname } from 'node:path';

import sharp from 'sharp';

import type { FileStore } from '@/lib/services/fileStore';
import type { PhotoPicker, PickedPhoto } from '@/lib/services/photoPicker';

import { readExif } from './readExif';

export interface PhotoFile {
  fileName: string;
  bytes: Uint8Array;
}

export interface NodePhotoPicker extends PhotoPicker {
  /** The files that the user selects. An empty list cancels the picker. */
  selection: PhotoFile[];
}

export function createNodePhotoPicker(files: FileStore): NodePhotoPicker {
  async function copyToCache({ fileName, bytes }: PhotoFile): Promise<PickedPhoto> {
    const uri = files.getCacheUri(`ImagePicker/${randomUUID()}${extname(fileName)}`);
    await files.writeBytes(uri, bytes);
    const { width, height } = await readSize(bytes);
    return { uri, width, height, fileName, exif: await readExif(bytes) };
  }

  const picker: NodePhotoPicker = {
    selection: [],
    pickPhotos: () => Promise.all(picker.selection.map(copyToCache)),
  };
  return picker;
}

async function readSize(bytes: Uint8Array): Promise<{ width: number; height: number }> {
  try {
    return (await sharp(bytes).metadata()).autoOrient;
  } catch {
    return { width: 0, height: 0 };
  }
}
