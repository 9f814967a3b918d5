import { sumBy } from 'es-toolkit/math';
import { escape } from 'es-toolkit/string';

import { formatDrawnAge, formatDrawnCalendarDate } from '@/features/drawings';
import { albumStrings } from '@/shared/strings/export';
import { type CalendarDate } from '@/shared/utils/calendarDate';

import { renderCover } from './renderCover';
import { renderStyleSheet } from './renderStyleSheet';
import type { AlbumDrawing, Volume } from './types';

/** An average for Latin text. A caption still fits when full-width glyphs double its lines. */
const NOTE_LINE_LENGTH = 70;
const MAX_CAPTION_LINE_COUNT = 6;

export function renderVolumeHtml(volume: Volume): string {
  const { artist, drawings, paperFormat } = volume;
  return `<!doctype html>
    <html>
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${escape(albumStrings.formatCoverTitle(artist.name))}</title>
        <style>${renderStyleSheet(paperFormat)}</style>
      </head>
      <body>
        ${renderCover(volume)}
        ${drawings.map((drawing) => renderDrawingPages(drawing, artist.birthday)).join('')}
      </body>
    </html>`;
}

/** Returns the drawing's page, followed by a page for its note if that is too long for a caption. */
function renderDrawingPages(drawing: AlbumDrawing, birthday: CalendarDate | null): string {
  const { title, imageWidth, imageHeight, imageDataUri, drawingNumber } = drawing;
  const age = formatDrawnAge(drawing, birthday);
  // A run of empty lines could fill a page.
  const note = drawing.note.trim().replace(/\n\s*\n/g, '\n\n');
  const hasNotePage = estimateLineCount(note) > MAX_CAPTION_LINE_COUNT;

  const imageAreaStyle = `aspect-ratio: ${imageWidth / imageHeight}; max-height: ${imageHeight}px`;
  const titleHtml = title.trim() ? `<h2 dir="auto">${escape(title)}</h2>` : '';
  const ageHtml = age ? `<strong>${age}</strong> · ` : '';
  const noteHtml = note ? `<p class="note" dir="auto">${escape(note)}</p>` : '';

  const drawingPage = `
    <section class="page">
      <div class="content">
        <div class="image-area" style="${imageAreaStyle}">
          <img src="${imageDataUri}">
        </div>
        <div class="caption">
          ${titleHtml}
          <p class="details">${ageHtml}${formatDrawnCalendarDate(drawing, birthday) ?? ''}</p>
          ${hasNotePage ? '' : noteHtml}
        </div>
      </div>
      <footer class="details">${drawingNumber}</footer>
    </section>`;
  if (!hasNotePage) return drawingPage;

  return `${drawingPage}
    <section class="note-page">
      ${titleHtml}
      <p class="details">${albumStrings.formatNoteHeading(drawingNumber)}</p>
      <hr>
      ${noteHtml}
    </section>`;
}

function estimateLineCount(text: string): number {
  return sumBy(text.split('\n'), (line) => Math.max(1, Math.ceil(line.length / NOTE_LINE_LENGTH)));
}
