import { partition } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const START_OF_SCAN = 0xda;
/** JFIF, which must be the first segment. */
const APP0 = 0xe0;
/** EXIF and XMP. */
const APP1 = 0xe1;
/** IPTC. */
const APP13 = 0xed;

/**
 * Returns `jpeg` with one APP1 segment per payload in place of its EXIF, XMP and IPTC. The color
 * profile and the compressed data are copied as they are. A file that is not a JPEG is unchanged.
 */
export function replaceMetadataSegments(jpeg: Uint8Array, payloads: Uint8Array[]): Uint8Array {
  if (jpeg[0] !== MARKER_PREFIX || jpeg[1] !== START_OF_IMAGE) return jpeg;

  const keptSegments: Uint8Array[] = [];
  let offset = 2;
  while (jpeg[offset] === MARKER_PREFIX && jpeg[offset + 1] !== START_OF_SCAN) {
    const marker = jpeg[offset + 1];
    const endOffset = offset + 2 + ((jpeg[offset + 2] << 8) | jpeg[offset + 3]);
    if (marker !== APP1 && marker !== APP13) keptSegments.push(jpeg.subarray(offset, endOffset));
    offset = endOffset;
  }

  const [jfifSegments, otherSegments] = partition(keptSegments, (segment) => segment[1] === APP0);
  return concatenateBytes([
    jpeg.subarray(0, 2),
    ...jfifSegments,
    ...payloads.map(createApp1Segment),
    ...otherSegments,
    jpeg.subarray(offset),
  ]);
}

/** `payload` must have at most 65,533 bytes. */
function createApp1Segment(payload: Uint8Array): Uint8Array {
  const length = payload.length + 2;
  return concatenateBytes([
    Uint8Array.of(MARKER_PREFIX, APP1, length >> 8, length & 0xff),
    payload,
  ]);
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
