import { encodeJpeg } from '@dev/samples/encodeJpeg';
import { drawTable, loadSampleBitmap, renderSamplePhoto } from '@dev/samples/renderSamplePhoto';
import { SAMPLE_DRAWINGS } from '@dev/samples/sampleDrawings';
import { lightFormat } from 'date-fns/lightFormat';
import { subMonths } from 'date-fns/subMonths';
import { once } from 'es-toolkit/function';

/** The samples from this index on were taken on earlier days. */
const FIRST_OLDER_INDEX = 8;
const MONTHS_BETWEEN_OLDER_PHOTOS = 5;
const THUMBNAIL_WIDTH = 360;

export interface LibraryPhoto {
  label: string;
  /** Only an older photo has one. */
  dateTimeOriginal?: string;
  /** The month in which an older photo was taken. */
  caption: string | null;
  thumbnailUrl: string;
  loadJpeg: () => Promise<Uint8Array>;
}

/** Returns each sample drawing on a table, then one photo with no paper. */
export const loadSampleLibrary = once(() =>
  Promise.all([
    ...SAMPLE_DRAWINGS.map((sample, index) =>
      createLibraryPhoto(
        sample.title,
        Math.max(0, index + 1 - FIRST_OLDER_INDEX) * MONTHS_BETWEEN_OLDER_PHOTOS,
        async () => renderSamplePhoto(await loadSampleBitmap(sample)).canvas,
      ),
    ),
    createLibraryPhoto('Clay caterpillar', 0, async () => renderClayModel()),
  ]),
);

async function createLibraryPhoto(
  label: string,
  ageInMonths: number,
  renderPhoto: () => Promise<OffscreenCanvas>,
): Promise<LibraryPhoto> {
  const takenAt = subMonths(Date.now(), ageInMonths);
  const month = takenAt.toLocaleDateString(undefined, { month: 'short', year: 'numeric' });
  return {
    label,
    dateTimeOriginal: ageInMonths > 0 ? lightFormat(takenAt, 'yyyy:MM:dd HH:mm:ss') : undefined,
    caption: ageInMonths > 0 ? month : null,
    thumbnailUrl: createThumbnailUrl(await renderPhoto()),
    loadJpeg: once(async () => encodeJpeg(await renderPhoto())),
  };
}

function createThumbnailUrl(photo: OffscreenCanvas): string {
  const canvas = document.createElement('canvas');
  canvas.width = THUMBNAIL_WIDTH;
  canvas.height = (THUMBNAIL_WIDTH * photo.height) / photo.width;
  canvas.getContext('2d')!.drawImage(photo, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg');
}

function renderClayModel(): OffscreenCanvas {
  const context = new OffscreenCanvas(1600, 1200).getContext('2d')!;
  drawTable(context);

  function drawSphere(x: number, y: number, radius: number, color: string): void {
    const gradient = context.createRadialGradient(x - radius / 3, y - radius / 3, 0, x, y, radius);
    gradient.addColorStop(0, `color-mix(in srgb, ${color}, white 35%)`);
    gradient.addColorStop(1, color);
    context.fillStyle = gradient;
    context.beginPath();
    context.arc(x, y, radius, 0, 2 * Math.PI);
    context.fill();
  }

  Object.assign(context, { shadowColor: '#00000066', shadowBlur: 24, shadowOffsetY: 10 });
  ['#7a4fb5', '#2a7fc4', '#2f9e55', '#e9b424', '#e5762a'].forEach((color, index) =>
    drawSphere(400 + index * 150, 680 - 70 * Math.sin(index * 1.4), 105, color),
  );
  drawSphere(1150, 570, 140, '#d5382f');
  for (const eyeX of [1110, 1205]) {
    drawSphere(eyeX, 535, 36, '#f2f2f2');
    drawSphere(eyeX + 6, 540, 15, '#111111');
  }
  return context.canvas;
}
