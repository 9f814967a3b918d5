import { parse as parseMetadata } from 'exifr';

import type { PhotoExif } from '@/lib/services/photoPicker';

/** Returns the dates unparsed, as the phone's picker does. */
export async function readExif(bytes: Uint8Array): Promise<PhotoExif> {
  const tags = await parseMetadata(bytes, { reviveValues: false }).catch(() => null);
  return {
    dateTimeOriginal: tags?.DateTimeOriginal,
    dateTimeDigitized: tags?.CreateDate,
    dateTime: tags?.ModifyDate,
    focalLength: tags?.FocalLengthIn35mmFormat,
  };
}
