import { sumBy } from 'es-toolkit';

const MARKER_LENGTH = 2;
const APP0_MARKER = 0xffe0;
const APP2_MARKER = 0xffe2;
const START_OF_SCAN_MARKER = 0xffda;
const ICC_IDENTIFIER = 'ICC_PROFILE\0';
const IDENTIFIER_OFFSET = 4;

function readUint16(bytes: Uint8Array, offset: number): number {
  return (bytes[offset] << 8) | bytes[offset + 1];
}

/** Returns each header segment of `jpeg` after the start marker, then the scan data. */
function splitSegments(jpeg: Uint8Array): Uint8Array[] {
  const segments: Uint8Array[] = [];
  let offset = MARKER_LENGTH;
  while (offset < jpeg.length && readUint16(jpeg, offset) !== START_OF_SCAN_MARKER) {
    const endOffset = offset + MARKER_LENGTH + readUint16(jpeg, offset + MARKER_LENGTH);
    segments.push(jpeg.subarray(offset, endOffset));
    offset = endOffset;
  }
  return [...segments, jpeg.subarray(offset)];
}

function isIccSegment(segment: Uint8Array): boolean {
  const identifier = segment.subarray(IDENTIFIER_OFFSET, IDENTIFIER_OFFSET + ICC_IDENTIFIER.length);
  return (
    readUint16(segment, 0) === APP2_MARKER && String.fromCharCode(...identifier) === ICC_IDENTIFIER
  );
}

function concatenateBytes(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Returns `targetJpeg` with the ICC profile of `sourceJpeg` instead of its own. */
export function copyIccProfile(sourceJpeg: Uint8Array, targetJpeg: Uint8Array): Uint8Array {
  const segments = splitSegments(targetJpeg).filter((segment) => !isIccSegment(segment));
  // JFIF requires its APP0 segment to be first.
  const insertionIndex = readUint16(segments[0], 0) === APP0_MARKER ? 1 : 0;
  segments.splice(insertionIndex, 0, ...splitSegments(sourceJpeg).filter(isIccSegment));
  return concatenateBytes([targetJpeg.subarray(0, MARKER_LENGTH), ...segments]);
}
