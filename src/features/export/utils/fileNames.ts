import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** File systems allow 255 bytes. The remainder is for a suffix that a receiving app can add. */
const MAX_NAME_BYTE_COUNT = 240;

/** Reserved in Windows and exFAT names, control characters, lone surrogates and bidi controls. */
const UNSAFE_CHARACTERS = /[/\\:*?"<>|\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;

/** Returns a portable file name. `text` is sanitized and truncated, and `suffix` is kept as is. */
export function createFileName(text: string, suffix: string): string {
  const safeText = text
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  return truncateText(safeText, MAX_NAME_BYTE_COUNT - countBytes(suffix)).trimEnd() + suffix;
}

/** Pads `value` to the length of `maxValue`, so that alphabetical order is numerical order. */
export function padNumber(value: number, maxValue: number): string {
  return String(value).padStart(String(maxValue).length, '0');
}

function truncateText(text: string, maxByteCount: number): string {
  if (countBytes(text) <= maxByteCount) return text;

  let prefix = '';
  for (const grapheme of splitGraphemes(text)) {
    if (countBytes(prefix + grapheme) > maxByteCount) break;
    prefix += grapheme;
  }
  return prefix;
}

/** Foundation decomposes a path before it reaches the file system, which can triple its length. */
function countBytes(text: string): number {
  return new TextEncoder().encode(text.normalize('NFD')).length;
}
