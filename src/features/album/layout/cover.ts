import { compact } from 'es-toolkit/array';

import {
  calculateAgeInYears,
  getDrawnPeriod,
  getImageSize,
  getSavedDate,
} from '@/features/drawings';
import type { Drawing } from '@/lib/database/schema/records';
import { albumStrings } from '@/shared/strings/album';
import { drawingStrings } from '@/shared/strings/drawings';
import type { Size } from '@/shared/types/geometry';
import { type CalendarDate, getCalendarYear } from '@/shared/utils/calendarDate';
import { fitSize } from '@/shared/utils/imageSize';

import type { Album, PageLayout, StyledText } from '../types';
import { PAGE_MARGIN } from '../utils/formats';
import { estimateLines } from './estimateLines';
import { joinLines, measureTexts, stackTexts, TEXT_STYLES } from './text';

const TITLE_GAP = 32;
const SUN_SIZE = 96;

/** The drawing lies on the banner, clear of the sun, and the title is below the banner. */
export function layOutCover(album: Album, { width, height }: Size): PageLayout {
  const details = { text: formatCoverDetails(album), style: TEXT_STYLES.coverDetails };
  const textWidth = width - 2 * PAGE_MARGIN;
  const texts = [styleTitle(album, textWidth), details];
  const textTop = height - PAGE_MARGIN - measureTexts(texts, textWidth);
  const bannerHeight = textTop - TITLE_GAP;

  const drawing = getCoverDrawing(album);
  const imageBounds = { width: width - 2 * SUN_SIZE, height: bannerHeight - 2 * PAGE_MARGIN };
  const size = fitSize(getImageSize(drawing), imageBounds);
  const frame = { ...size, left: (width - size.width) / 2, top: (bannerHeight - size.height) / 2 };

  return {
    banner: { height: bannerHeight, sunSize: SUN_SIZE },
    images: [{ drawing, frame }],
    texts: stackTexts(texts, { left: PAGE_MARGIN, top: textTop, width: textWidth }),
  };
}

export function getAlbumTitle({ title, artist }: Album): string {
  return joinLines(title) || albumStrings.formatDefaultTitle(artist.name);
}

function styleTitle(album: Album, width: number): StyledText {
  const text = getAlbumTitle(album);
  const { coverTitle, longCoverTitle } = TEXT_STYLES;
  const lineCount = estimateLines({ text, style: coverTitle }, width).length;
  const style = lineCount === 1 ? coverTitle : longCoverTitle;
  const isDefaultTitle = album.title.trim() === '';
  return { text, style: { ...style, direction: isDefaultTitle ? 'ltr' : 'auto' } };
}

/** The default is the last favorite that has an image and a trusted crop. */
export function getCoverDrawing({ drawings, coverId }: Album): Drawing {
  const candidates = drawings.filter(({ needsReview, imagePath }) => !needsReview && imagePath);
  return (
    drawings.find(({ id }) => id === coverId) ??
    candidates.findLast(({ favorite }) => favorite) ??
    candidates.at(-1) ??
    drawings[0]
  );
}

/** Returns text such as "2026 · Age 5 to 6". */
function formatCoverDetails(album: Album): string {
  const years = findRange(album, getCalendarYear);
  const ages = findRange(album, (date) => calculateAgeInYears(album.artist.birthday, date));
  return compact([
    years && drawingStrings.formatYearRange(...years),
    ages && formatAgeRange(...ages),
  ]).join(' · ');
}

function formatAgeRange(firstAge: number, lastAge: number): string {
  return firstAge === lastAge
    ? drawingStrings.formatWholeAge(firstAge)
    : albumStrings.formatAgeRange(firstAge, lastAge);
}

/** Returns the extremes of `getValue` over every day on which a drawing can have been made. */
function findRange(
  { drawings, artist }: Album,
  getValue: (date: CalendarDate) => number | null,
): [number, number] | null {
  const values = drawings
    .flatMap((drawing) => {
      const { start, end } = getDrawnPeriod(drawing, artist.birthday);
      // A period such as the current age can end after the day on which the drawing was saved.
      const savedDate = getSavedDate(drawing);
      return [start, start <= savedDate && savedDate < end ? savedDate : end];
    })
    .map(getValue)
    .filter((value) => value !== null);
  return values.length > 0 ? [Math.min(...values), Math.max(...values)] : null;
}
