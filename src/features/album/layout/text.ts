import { sumBy } from 'es-toolkit/math';

import { lightColors } from '@/shared/theme/tokens';

import type { Frame, StyledText, TextBox, TextStyle } from '../types';
import { estimateLines } from './estimateLines';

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
