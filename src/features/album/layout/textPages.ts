import { chunk } from 'es-toolkit/array';

import type { Frame, PageLayout, StyledText } from '../types';
import { estimateLines } from './estimateLines';

/** Longer lines are hard to read. */
const MAX_COLUMN_WIDTH = 490;

/** Centers `styledText` in `area`, on as many pages as it needs. Empty text needs none. */
export function layOutTextPages(styledText: StyledText, area: Frame): PageLayout[] {
  const { style } = styledText;
  const width = Math.min(area.width, MAX_COLUMN_WIDTH);
  const left = area.left + (area.width - width) / 2;
  const linesPerPage = Math.floor(area.height / style.lineHeight);
  const lines = estimateLines(styledText, width);
  if (lines.length === 0) return [];

  // Equal parts, so that the last page does not hold only a few words.
  const pageCount = Math.ceil(lines.length / linesPerPage);
  return chunk(lines, Math.ceil(lines.length / pageCount)).map((pageLines) => {
    const height = pageLines.length * style.lineHeight;
    const frame = { left, top: area.top + (area.height - height) / 2, width, height };
    return { images: [], texts: [{ text: pageLines.join('').trim(), style, frame }] };
  });
}
