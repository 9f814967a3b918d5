import { parse as parseMetadata } from 'exifr';

/** Returns the unparsed EXIF value, as the phone's picker does. */
export async function readDateTimeOriginal(bytes: Uint8Array): Promise<string | null> {
  const options = { pick: ['DateTimeOriginal'], reviveValues: false };
  const exif = await parseMetadata(bytes, options).catch(() => null);
  return exif?.DateTimeOriginal ?? null;
}
