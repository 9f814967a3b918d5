// A full disk or a power failure can truncate a file. Both formats that the app stores show where
// they must end, so the content reveals that without a second copy to compare with.
import type { FileStore } from '@/lib/services/fileStore';

const JPEG_START_MARKER = 0xd8;
const JPEG_END_MARKER = 0xd9;
/** An encoder may pad a file after its end marker. */
const JPEG_TAIL_BYTE_COUNT = 4096;

/** An MP4 file is a sequence of boxes. Each starts with a 4-byte size and a 4-letter type. */
const BOX_HEADER_SIZE = 8;
/** The audio samples and their index. The recorder writes the index when it stops. */
const REQUIRED_BOX_TYPES = ['mdat', 'moov'];

/** Returns false if the file at `uri` is missing, empty, or a truncated JPEG or MP4 file. */
export async function isCompleteFile(files: FileStore, uri: string): Promise<boolean> {
  if (!(await files.getFileSize(uri))) return false;
  const bytes = await files.readBytes(uri);
  return !isTruncatedJpeg(bytes) && !isTruncatedMp4(bytes);
}

/** Like `isCompleteFile`, for `path` in the documents directory. */
export function hasCompleteDocument(files: FileStore, path: string): Promise<boolean> {
  return isCompleteFile(files, files.getDocumentUri(path));
}

/**
 * Files never change, so a document that is shorter than `byteCount` has been truncated. If
 * `byteCount` is null, only the content can show that.
 */
export async function hasCompleteCopy(
  files: FileStore,
  path: string,
  byteCount: number | null,
): Promise<boolean> {
  if (byteCount === null) return hasCompleteDocument(files, path);
  const fileSize = await files.getFileSize(files.getDocumentUri(path));
  return fileSize !== null && fileSize >= byteCount;
}

function isTruncatedJpeg(bytes: Uint8Array): boolean {
  return (
    hasMarker(bytes.subarray(0, 2), JPEG_START_MARKER) &&
    !hasMarker(bytes.subarray(-JPEG_TAIL_BYTE_COUNT), JPEG_END_MARKER)
  );
}

function hasMarker(bytes: Uint8Array, marker: number): boolean {
  return bytes.some((byte, index) => byte === 0xff && bytes[index + 1] === marker);
}

function isTruncatedMp4(bytes: Uint8Array): boolean {
  if (readBoxType(bytes) !== 'ftyp') return false;
  const completeTypes = listCompleteBoxTypes(bytes);
  return !REQUIRED_BOX_TYPES.every((type) => completeTypes.includes(type));
}

function listCompleteBoxTypes(bytes: Uint8Array): string[] {
  const types: string[] = [];
  let remainingBytes = bytes;
  while (remainingBytes.length >= 2 * BOX_HEADER_SIZE) {
    const size = readBoxSize(remainingBytes);
    if (size < BOX_HEADER_SIZE || size > remainingBytes.length) break;
    types.push(readBoxType(remainingBytes));
    remainingBytes = remainingBytes.subarray(size);
  }
  return types;
}

function readBoxType(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes.subarray(4, BOX_HEADER_SIZE));
}

/** A size of 0 means the rest of the file, and 1 means that a 64-bit size follows the header. */
function readBoxSize(bytes: Uint8Array): number {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const size = view.getUint32(0);
  if (size === 0) return bytes.length;
  return size === 1 ? Number(view.getBigUint64(BOX_HEADER_SIZE)) : size;
}
