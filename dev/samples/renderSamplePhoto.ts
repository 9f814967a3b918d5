import type { Quadrilateral } from '@/shared/types/geometry';

import { applyLampLight } from './lampLight';
import type { SampleDrawing } from './sampleDrawings';

/** The photo's size as a multiple of the paper's. */
const PHOTO_SCALE = 1.3;
const PAPER_ANGLE_DEGREES = 4;
const GRAIN_LINE_COUNT = 500;

export interface SamplePhoto {
  canvas: OffscreenCanvas;
  corners: Quadrilateral;
}

export async function loadSampleBitmap({ uri }: SampleDrawing): Promise<ImageBitmap> {
  const response = await fetch(uri);
  return createImageBitmap(await response.blob());
}

/** Draws `paper` lying at a slight angle on a wooden table, under a lamp. */
export function renderSamplePhoto(paper: ImageBitmap): SamplePhoto {
  const canvas = new OffscreenCanvas(paper.width * PHOTO_SCALE, paper.height * PHOTO_SCALE);
  const context = canvas.getContext('2d')!;
  drawTable(context);

  const transform = new DOMMatrix()
    .translate(canvas.width / 2, canvas.height / 2)
    .rotate(PAPER_ANGLE_DEGREES)
    .translate(-paper.width / 2, -paper.height / 2);
  context.setTransform(transform);
  context.drawImage(paper, 0, 0);
  applyLampLight(context);

  const { p1, p2, p3, p4 } = DOMQuad.fromRect(paper);
  const corners = [p1, p2, p3, p4]
    .map((corner) => corner.matrixTransform(transform))
    .map(({ x, y }) => ({ x: x / canvas.width, y: y / canvas.height })) as Quadrilateral;
  return { canvas, corners };
}

/** Fills the canvas of `context` with wood grain that is the same on every call. */
export function drawTable(context: OffscreenCanvasRenderingContext2D): void {
  const { width, height } = context.canvas;
  context.fillStyle = '#a3744a';
  context.fillRect(0, 0, width, height);

  for (let index = 0; index < GRAIN_LINE_COUNT; index++) {
    const x = (((index * Math.SQRT2) % 1) * 1.5 - 0.5) * width;
    const y = ((index * index * Math.LN2) % 1) * height;
    context.fillStyle = index % 3 === 0 ? '#d9a87222' : '#4d2d1220';
    context.fillRect(x, y, width / 2, (height / 700) * (1 + (index % 4)));
  }
}
