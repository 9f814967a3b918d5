// A JPEG is a start marker, header segments and compressed data. Each segment is a 2-byte marker,
// a 2-byte length that counts itself, and a payload.

import { partition, sumBy } from 'es-toolkit';

const MARKER_LENGTH = 2;
const PAYLOAD_OFFSET = 4;

const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
/** JFIF, which must be the first segment. */
const APP0 = 0xffe0;
/** EXIF and XMP. */
const APP1 = 0xffe1;
/** The color profile, among other uses. */
const APP2 = 0xffe2;
/** IPTC. */
const APP13 = 0xffed;

const ICC_IDENTIFIER = 'ICC_PROFILE\0';
/** The chunk's number and the chunk count follow the identifier. */
const ICC_CHUNK_OFFSET = PAYLOAD_OFFSET + ICC_IDENTIFIER.length + 2;

/** Returns the color profile of `jpeg`, or null if it has none. */
export function readIccProfile(jpeg: Uint8Array): Uint8Array | null {
  const chunks = listSegments(jpeg)
    .filter(isIccSegment)
    .map((segment) => segment.subarray(ICC_CHUNK_OFFSET));
  return chunks.length > 0 ? concatenateBytes(chunks) : null;
}

/** Returns `targetJpeg` with the color profile of `sourceJpeg` instead of its own. */
export function copyIccProfile(sourceJpeg: Uint8Array, targetJpeg: Uint8Array): Uint8Array {
  return replaceSegments(targetJpeg, isIccSegment, listSegments(sourceJpeg).filter(isIccSegment));
}

/** Returns `jpeg` with one APP1 segment per payload instead of its EXIF, XMP and IPTC. */
export function replaceMetadataSegments(jpeg: Uint8Array, payloads: Uint8Array[]): Uint8Array {
  return replaceSegments(jpeg, isMetadataSegment, payloads.map(createApp1Segment));
}

/** Copies the other segments and the compressed data. A file that is not a JPEG is unchanged. */
function replaceSegments(
  jpeg: Uint8Array,
  isReplaced: (segment: Uint8Array) => boolean,
  newSegments: Uint8Array[],
): Uint8Array {
  if (readUint16(jpeg, 0) !== START_OF_IMAGE) return jpeg;

  const segments = listSegments(jpeg);
  const scanOffset = MARKER_LENGTH + sumBy(segments, (segment) => segment.length);
  const [jfifSegments, otherSegments] = partition(
    segments.filter((segment) => !isReplaced(segment)),
    (segment) => readUint16(segment, 0) === APP0,
  );
  return concatenateBytes([
    jpeg.subarray(0, MARKER_LENGTH),
    ...jfifSegments,
    ...newSegments,
    ...otherSegments,
    jpeg.subarray(scanOffset),
  ]);
}

function listSegments(jpeg: Uint8Array): Uint8Array[] {
  const segments: Uint8Array[] = [];
  let offset = MARKER_LENGTH;
  while (jpeg[offset] === 0xff && readUint16(jpeg, offset) !== START_OF_SCAN) {
    const endOffset = offset + MARKER_LENGTH + readUint16(jpeg, offset + MARKER_LENGTH);
    segments.push(jpeg.subarray(offset, endOffset));
    offset = endOffset;
  }
  return segments;
}

function isIccSegment(segment: Uint8Array): boolean {
  const identifier = segment.subarray(PAYLOAD_OFFSET, PAYLOAD_OFFSET + ICC_IDENTIFIER.length);
  return readUint16(segment, 0) === APP2 && String.fromCharCode(...identifier) === ICC_IDENTIFIER;
}

function isMetadataSegment(segment: Uint8Array): boolean {
  return [APP1, APP13].includes(readUint16(segment, 0));
}

/** `payload` must have at most 65,533 bytes. */
function createApp1Segment(payload: Uint8Array): Uint8Array {
  return concatenateBytes([encodeUint16(APP1), encodeUint16(payload.length + 2), payload]);
}

function readUint16(bytes: Uint8Array, offset: number): number {
  return (bytes[offset] << 8) | bytes[offset + 1];
}

function encodeUint16(value: number): Uint8Array {
  return Uint8Array.of(value >> 8, value & 0xff);
}

function concatenateBytes(parts: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(parts, (part) => part.length));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
