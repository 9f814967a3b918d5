import { arrayAsString, mergeUint8Arrays } from '@cantoo/pdf-lib';

const APP2_MARKER = 0xffe2;
const START_OF_SCAN_MARKER = 0xffda;
const SIGNATURE = 'ICC_PROFILE\0';

/** Returns the color profile of `jpeg`, or null if it has none. */
export function readIccProfile(jpeg: Uint8Array): Uint8Array | null {
  const view = new DataView(jpeg.buffer, jpeg.byteOffset, jpeg.byteLength);
  const chunks: Uint8Array[] = [];
  // After the start marker, each segment has a 2-byte marker and a length that counts itself.
  let offset = 2;
  while (view.getUint16(offset) !== START_OF_SCAN_MARKER) {
    const endOffset = offset + 2 + view.getUint16(offset + 2);
    const payload = jpeg.subarray(offset + 4, endOffset);
    const hasSignature = arrayAsString(payload.subarray(0, SIGNATURE.length)) === SIGNATURE;
    if (view.getUint16(offset) === APP2_MARKER && hasSignature) {
      // The chunk's number and the chunk count follow the signature.
      chunks.push(payload.subarray(SIGNATURE.length + 2));
    }
    offset = endOffset;
  }
  return chunks.length > 0 ? mergeUint8Arrays(chunks) : null;
}
