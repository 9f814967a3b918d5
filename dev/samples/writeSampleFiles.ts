import { copyEntry } from '@dev/stand-ins/files/fileDatabase';
import { range } from 'es-toolkit/math';

import type { Services } from '@/lib/services/types';
import type { Quadrilateral } from '@/shared/types/geometry';

import { encodeJpeg } from './encodeJpeg';
import { loadSampleBitmap, renderSamplePhoto } from './renderSamplePhoto';
import { SAMPLE_DRAWINGS, type SampleDrawing } from './sampleDrawings';

const THUMBNAIL_SCALE = 0.32;
const PATH_FIELDS = ['originalPath', 'imagePath', 'thumbPath'] as const;

type FilePaths = Record<'id' | (typeof PATH_FIELDS)[number], string>;

interface FileFields extends FilePaths {
  originalWidth: number;
  originalHeight: number;
  imageWidth: number;
  imageHeight: number;
  corners: Quadrilateral;
}

/** Writes the files of `drawingCount` drawings. Each sample is rendered once and then copied. */
export async function writeSampleFiles(
  services: Services,
  drawingCount: number,
): Promise<FileFields[]> {
  const rendered = await Promise.all(
    SAMPLE_DRAWINGS.slice(0, drawingCount).map((sample) => renderFiles(services, sample)),
  );
  const copies = range(rendered.length, drawingCount).map((index) => ({
    ...rendered[index % rendered.length],
    ...createPaths(services.createId()),
  }));
  for (const [sampleIndex, source] of rendered.entries()) {
    const destinations = copies.filter((_, index) => index % rendered.length === sampleIndex);
    await copyFiles(services, source, destinations);
  }
  return [...rendered, ...copies];
}

function createPaths(id: string): FilePaths {
  return {
    id,
    originalPath: `originals/${id}.jpg`,
    imagePath: `pages/${id}.jpg`,
    thumbPath: `thumbnails/${id}.jpg`,
  };
}

async function renderFiles(
  { files, createId }: Services,
  sample: SampleDrawing,
): Promise<FileFields> {
  const paper = await loadSampleBitmap(sample);
  const photo = renderSamplePhoto(paper);
  const thumbnail = new OffscreenCanvas(
    paper.width * THUMBNAIL_SCALE,
    paper.height * THUMBNAIL_SCALE,
  );
  const context = thumbnail.getContext('2d')!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(paper, 0, 0, thumbnail.width, thumbnail.height);

  const paths = createPaths(createId());
  const contents = {
    originalPath: await encodeJpeg(photo.canvas),
    imagePath: await (await fetch(sample.uri)).bytes(),
    thumbPath: await encodeJpeg(thumbnail),
  };
  for (const field of PATH_FIELDS) {
    await files.writeBytes(files.getDocumentUri(paths[field]), contents[field]);
  }

  return {
    ...paths,
    originalWidth: photo.canvas.width,
    originalHeight: photo.canvas.height,
    imageWidth: paper.width,
    imageHeight: paper.height,
    corners: photo.corners,
  };
}

/** `files.copyFile` would take one storage transaction for each of thousands of copies. */
async function copyFiles(
  { files }: Services,
  source: FilePaths,
  destinations: FilePaths[],
): Promise<void> {
  for (const field of PATH_FIELDS) {
    const destinationUris = destinations.map((paths) => files.getDocumentUri(paths[field]));
    await copyEntry(files.getDocumentUri(source[field]), ...destinationUris);
  }
}
