import { sortBy } from 'es-toolkit/array';

import type { Drawing } from '@/lib/database/schema/records';

import type { Album, AlbumLayout, PageLayout } from '../types';
import { getTrimSize, PAGE_MARGIN } from '../utils/formats';
import { getAlbumTitle, layOutCover } from './cover';
import { layOutDrawingPages } from './drawingPages';
import { normalizeWhitespace, TEXT_STYLES } from './text';
import { layOutTextPages } from './textPages';

export const BLANK_PAGE: PageLayout = { images: [], texts: [] };

/** Positions everything in `album`. The preview and the PDF only draw the result. */
export function layOutAlbum(album: Album): AlbumLayout {
  const trimSize = getTrimSize(album.shape, album.paperFormat);
  const area = {
    left: PAGE_MARGIN,
    top: PAGE_MARGIN,
    width: trimSize.width - 2 * PAGE_MARGIN,
    height: trimSize.height - 2 * PAGE_MARGIN,
  };
  const dedication = { text: normalizeWhitespace(album.dedication), style: TEXT_STYLES.dedication };
  const pages = [
    ...layOutTextPages(dedication, area),
    ...layOutDrawingPages(sortDrawings(album), album.artist.birthday, area),
  ];
  if (album.purpose === 'printShop' && pages.length % 2 === 1) pages.push(BLANK_PAGE);

  return { title: getAlbumTitle(album), trimSize, cover: layOutCover(album, trimSize), pages };
}

/** Drawings of one day keep their page order, or its reverse for `newestFirst`. */
function sortDrawings({ drawings, order }: Album): Drawing[] {
  if (order === 'sketchbook') return drawings;
  const oldestFirst = sortBy(drawings, ['drawnAt']);
  return order === 'oldestFirst' ? oldestFirst : oldestFirst.reverse();
}
