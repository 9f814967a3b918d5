import { memoize } from 'es-toolkit/function';
import { sumBy } from 'es-toolkit/math';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { StyledText } from '../types';

/** Upper bounds in em, for Lora and the system's fallback fonts. The first match applies. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[\p{Mn}\p{Cf}]/u, 0],
  [/[ .,:;!'’·]/, 0.27],
  [/[ijl()]/, 0.32],
  [/[ftI1"“”]/, 0.41],
  [/[rs?-]/, 0.49],
  [/[acevxyz]/, 0.55],
  [/[mwæœжтфшщыюљњ]/, 0.92],
  [/[a-z0-9]/, 0.63],
  // Other lowercase letters, Hebrew and Arabic.
  [/[\p{Ll}\u0590-\u06ff]/u, 0.75],
  [/[A-LN-VX-Z]/, 0.8],
  // Symbols and emoji.
  [/[\u2190-\u2bff\u{10000}-\u{10ffff}]/u, 1.4],
];
const DEFAULT_CHARACTER_WIDTH = 1.1;

/** Skin tones and joined emoji, which change the preceding emoji and add no width. */
const EMOJI_CONTINUATIONS = /\p{Emoji_Modifier}|\u200d\p{Extended_Pictographic}/gu;

/**
 * Splits `text` into at least as many lines as a renderer needs for `maxWidth`. The lines keep
 * their white space, so they concatenate to `text`.
 */
export function estimateLines({ text, style }: StyledText, maxWidth: number): string[] {
  const maxEmWidth = maxWidth / style.fontSize;
  const words = text.match(/\S+ ?\n?|\s/g) ?? [];
  const segments = words.flatMap((word) =>
    estimateEmWidth(word) > maxEmWidth ? splitWord(word, maxEmWidth) : word,
  );
  return fillLines(segments, maxEmWidth);
}

function splitWord(word: string, maxEmWidth: number): string[] {
  return fillLines([...splitGraphemes(word)], maxEmWidth);
}

function fillLines(segments: string[], maxEmWidth: number): string[] {
  const lines: string[] = [];
  let remainingWidth = -Infinity;
  for (const segment of segments) {
    if (estimateEmWidth(segment.trimEnd()) > remainingWidth) {
      lines.push('');
      remainingWidth = maxEmWidth;
    }
    lines[lines.length - 1] += segment;
    remainingWidth -= segment.endsWith('\n') ? Infinity : estimateEmWidth(segment);
  }
  return lines;
}

function estimateEmWidth(text: string): number {
  return sumBy([...text.replace(EMOJI_CONTINUATIONS, '')], getCharacterWidth);
}

const getCharacterWidth = memoize((character: string): number => {
  const entry = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
  return entry?.[1] ?? DEFAULT_CHARACTER_WIDTH;
});
