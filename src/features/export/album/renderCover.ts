import { compact, uniq } from 'es-toolkit/array';
import { escape } from 'es-toolkit/string';

import { createExactDate, formatDrawnAge } from '@/features/drawings';
import { albumStrings } from '@/shared/strings/export';
import { lightColors } from '@/shared/theme/tokens';

import { layOutCoverImages } from './coverLayout';
import type { Volume } from './types';

const MAX_FULL_SIZE_TITLE_LENGTH = 22;

const SUN_SVG = `
  <svg class="sun" viewBox="0 0 100 100" color="${lightColors.highlight}">
    <path d="M52 0 A48 48 0 0 0 100 48 V0 Z" fill="currentColor" />
    <path d="M41 8 L15 11 M46 26 L27 36 M57 42 L38 61 M74 54 L65 73 M91 59 L88 85"
      stroke="currentColor" stroke-width="3.5" stroke-linecap="round" />
  </svg>`;

export function renderCover({
  artist,
  scope,
  drawings,
  volumeNumber,
  volumeCount,
}: Volume): string {
  const sortedDates = drawings.map((drawing) => drawing.drawnAt).sort();
  const dateRange = [sortedDates[0], sortedDates[sortedDates.length - 1]];
  const yearRange = uniq(dateRange.map((date) => date.slice(0, 4))).join('–');
  const [firstAge, lastAge] = dateRange.map((date) =>
    formatDrawnAge(createExactDate(date), artist.birthday),
  );

  const title = albumStrings.formatCoverTitle(artist.name);
  const titleClass = title.length > MAX_FULL_SIZE_TITLE_LENGTH ? 'long-title' : '';
  const subtitleParts = compact([
    scope === 'favorites' && albumStrings.formatScope(scope),
    yearRange,
  ]);
  const ageRange = firstAge && lastAge ? albumStrings.formatAgeRange(firstAge, lastAge) : '';
  const footerParts = compact([
    volumeCount > 1 && albumStrings.formatVolume(String(volumeNumber), volumeCount),
    albumStrings.formatDrawingCount(drawings.length),
  ]);
  const images = layOutCoverImages(drawings, 100).map(({ drawing, frame, angle }) => {
    const declarations = Object.entries(frame).map(([name, percent]) => `${name}: ${percent}%`);
    const style = [...declarations, `transform: rotate(${angle}deg)`].join('; ');
    return `<img style="${style}" src="${drawing.imageDataUri}">`;
  });

  return `
    <section class="page cover">
      ${SUN_SVG}
      <div class="content">
        <div class="image-area" style="aspect-ratio: 1">
          <div class="collage">${images.join('')}</div>
        </div>
        <div class="caption">
          <h1 class="${titleClass}">${escape(title)}</h1>
          <p class="subtitle">${subtitleParts.join(' · ')}</p>
          <p class="details">${ageRange}</p>
        </div>
      </div>
      <footer class="details">${footerParts.join(' · ')}</footer>
    </section>`;
}
