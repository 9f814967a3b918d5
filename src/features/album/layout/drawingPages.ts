import { compact } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { formatDrawnAge, formatDrawnCalendarDate, getImageSize } from '@/features/drawings';
import type { Drawing } from '@/lib/database/schema/records';
import type { Size } from '@/shared/types/geometry';
import type { CalendarDate } from '@/shared/utils/calendarDate';
import { formatStory } from '@/shared/utils/formatStory';
import { fitSize } from '@/shared/utils/imageSize';

import type { Frame, PageLayout, StyledText } from '../types';
import { estimateLines } from './estimateLines';
import { joinLines, measureTexts, normalizeWhitespace, stackTexts, TEXT_STYLES } from './text';
import { layOutTextPages } from './textPages';

const FIGURE_GAP = 20;
const CAPTION_GAP = 12;

/** A longer story follows its drawing on a page of its own. */
const MAX_CAPTION_STORY_LINE_COUNT = 6;

/** Two drawings share a page only if each covers this fraction of the area inside the margins. */
const MIN_SHARED_COVERAGE = 0.18;

interface Figure {
  drawing: Drawing;
  caption: StyledText[];
}

interface MeasuredRow {
  figures: (Figure & { imageSize: Size })[];
  columnWidth: number;
  imageHeight: number;
  height: number;
}

/** Lays `drawings` out in their order, inside `area` of each page. */
export function layOutDrawingPages(
  drawings: Drawing[],
  birthday: CalendarDate | null,
  area: Frame,
): PageLayout[] {
  const figures = drawings.map((drawing) => createFigure(drawing, birthday));
  const pages: PageLayout[] = [];
  let index = 0;
  while (index < figures.length) {
    const sharedPage = findSharedPage(figures.slice(index, index + 2), area);
    pages.push(...(sharedPage ? [sharedPage] : layOutSingleFigure(figures[index], area)));
    index += sharedPage ? 2 : 1;
  }
  return pages;
}

function createFigure(drawing: Drawing, birthday: CalendarDate | null): Figure {
  const details = [formatDrawnAge(drawing, birthday), formatDrawnCalendarDate(drawing, birthday)];
  const caption = [
    { text: joinLines(drawing.title), style: TEXT_STYLES.title },
    { text: compact(details).join(' · '), style: TEXT_STYLES.details },
  ];
  return { drawing, caption };
}

/** Returns `pair` side by side or one above the other, unless that makes a drawing too small. */
function findSharedPage(pair: Figure[], area: Frame): PageLayout | undefined {
  const needsOwnPage = ({ drawing }: Figure): boolean =>
    drawing.favorite || drawing.note.trim() !== '';
  if (pair.length < 2 || pair.some(needsOwnPage)) return undefined;

  const minImageArea = MIN_SHARED_COVERAGE * area.width * area.height;
  const getSmallestArea = ({ images }: PageLayout): number =>
    Math.min(...images.map(({ frame }) => frame.width * frame.height));
  const rowPage = layOutRows([pair], area);
  const columnPage = layOutRows([[pair[0]], [pair[1]]], area);
  const page = getSmallestArea(rowPage) > getSmallestArea(columnPage) ? rowPage : columnPage;
  return getSmallestArea(page) >= minImageArea ? page : undefined;
}

function layOutSingleFigure(figure: Figure, area: Frame): PageLayout[] {
  const text = formatStory(normalizeWhitespace(figure.drawing.note)) ?? '';
  const story = { text, style: TEXT_STYLES.story };
  if (estimateLines(story, area.width).length <= MAX_CAPTION_STORY_LINE_COUNT) {
    return [layOutRows([[{ ...figure, caption: [...figure.caption, story] }]], area)];
  }
  const storyPages = layOutTextPages({ text, style: TEXT_STYLES.longStory }, area);
  return [layOutRows([[figure]], area), ...storyPages];
}

/** Centers `rows` in `area`. The images of a row end at one height, so their captions align. */
function layOutRows(rows: Figure[][], area: Frame): PageLayout {
  const gapsHeight = FIGURE_GAP * (rows.length - 1);
  const rowBounds = { width: area.width, height: (area.height - gapsHeight) / rows.length };
  const measuredRows = rows.map((figures) => measureRow(figures, rowBounds));
  const contentHeight = sumBy(measuredRows, (row) => row.height) + gapsHeight;

  const page: PageLayout = { images: [], texts: [] };
  let rowTop = area.top + (area.height - contentHeight) / 2;
  for (const { figures, columnWidth, imageHeight, height } of measuredRows) {
    const imageBottom = rowTop + imageHeight;
    for (const [columnIndex, { drawing, caption, imageSize }] of figures.entries()) {
      const left = area.left + columnIndex * (columnWidth + FIGURE_GAP);
      const imageLeft = left + (columnWidth - imageSize.width) / 2;
      const frame = { ...imageSize, left: imageLeft, top: imageBottom - imageSize.height };
      page.images.push({ drawing, frame });
      page.texts.push(
        ...stackTexts(caption, { left, top: imageBottom + CAPTION_GAP, width: columnWidth }),
      );
    }
    rowTop += height + FIGURE_GAP;
  }
  return page;
}

function measureRow(row: Figure[], bounds: Size): MeasuredRow {
  const columnWidth = (bounds.width - FIGURE_GAP * (row.length - 1)) / row.length;
  const captionHeight =
    CAPTION_GAP + Math.max(...row.map(({ caption }) => measureTexts(caption, columnWidth)));
  const imageBounds = { width: columnWidth, height: bounds.height - captionHeight };
  const figures = row.map((figure) => ({
    ...figure,
    imageSize: fitSize(getImageSize(figure.drawing), imageBounds),
  }));
  const imageHeight = Math.max(...figures.map(({ imageSize }) => imageSize.height));
  return { figures, columnWidth, imageHeight, height: imageHeight + captionHeight };
}
