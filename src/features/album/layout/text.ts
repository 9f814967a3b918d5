import { memoize } from 'es-toolkit/function';
import { sumBy } from 'es-toolkit/math';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { lightColors } from '@/shared/theme/tokens';

import type { Frame, StyledText, TextBox, TextStyle } from '../types';

const BASE_STYLE = { color: lightColors.textPrimary, isCentered: true, direction: 'auto' } as const;
const TITLE_STYLE = { ...BASE_STYLE, typeface: 'title' } as const;
const STORY_STYLE = { ...BASE_STYLE, typeface: 'story' } as const;
const DETAILS_STYLE = {
  ...STORY_STYLE,
  color: lightColors.textSecondary,
  direction: 'ltr',
} as const;

export const TEXT_STYLES = {
  coverTitle: { ...TITLE_STYLE, fontSize: 32, lineHeight: 42 },
  longCoverTitle: { ...TITLE_STYLE, fontSize: 22, lineHeight: 30 },
  coverDetails: { ...DETAILS_STYLE, fontSize: 16, lineHeight: 22 },
  dedication: { ...STORY_STYLE, fontSize: 18, lineHeight: 28 },
  title: { ...TITLE_STYLE, fontSize: 16, lineHeight: 21 },
  details: { ...DETAILS_STYLE, fontSize: 11, lineHeight: 15 },
  story: { ...STORY_STYLE, fontSize: 14, lineHeight: 20 },
  longStory: { ...STORY_STYLE, fontSize: 12, lineHeight: 17, isCentered: false },
} satisfies Record<string, TextStyle>;

const TEXT_GAP = 4;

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

/** Removes the white space that would print as empty lines or that renderers treat differently. */
export function normalizeWhitespace(text: string): string {
  return text
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

export function joinLines(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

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

/** Positions the nonempty `texts` one below another. */
export function stackTexts(
  texts: StyledText[],
  { left, top, width }: Omit<Frame, 'height'>,
): TextBox[] {
  const boxes: TextBox[] = [];
  let nextTop = top;
  for (const styledText of texts.filter(({ text }) => text !== '')) {
    const height = estimateLines(styledText, width).length * styledText.style.lineHeight;
    boxes.push({ ...styledText, frame: { left, top: nextTop, width, height } });
    nextTop += height + TEXT_GAP;
  }
  return boxes;
}

/** Returns the height that `stackTexts` uses, with a gap after the last text. */
export function measureTexts(texts: StyledText[], width: number): number {
  const boxes = stackTexts(texts, { left: 0, top: 0, width });
  return sumBy(boxes, ({ frame }) => frame.height + TEXT_GAP);
}
