// The structure of the two stored formats, around content that cannot be decoded.
import type { Services } from '@/lib/services/types';

export const MINIMAL_JPEG = Uint8Array.of(0xff, 0xd8, 1, 2, 0xff, 0xd9);

const BOX_SIZE = 24;

/** Returns an MP4 file with one 24-byte box for each of `boxTypes`. */
export function createMinimalMp4(boxTypes = ['ftyp', 'mdat', 'moov']): Buffer {
  const bytes = Buffer.alloc(boxTypes.length * BOX_SIZE);
  for (const [index, type] of boxTypes.entries()) {
    bytes.writeUInt32BE(BOX_SIZE, index * BOX_SIZE);
    bytes.write(type, index * BOX_SIZE + 4);
  }
  return bytes;
}

/** Removes the second half of the file at `path` in the documents directory. */
export async function truncateDocument({ files }: Services, path: string): Promise<void> {
  const uri = files.getDocumentUri(path);
  const bytes = await files.readBytes(uri);
  await files.writeBytes(uri, bytes.slice(0, bytes.length / 2));
}
