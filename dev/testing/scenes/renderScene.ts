import sharp from 'sharp';

import { loadWasmModule } from '@dev/stand-ins/opencv/nodeImageJobs';
import type { Point, Quadrilateral, Size } from '@/shared/types/geometry';

/** The side length of the square tabletop, in millimeters. */
export const TABLE_LENGTH = 800;
const PIXELS_PER_MILLIMETER = 2;
/** In image diagonals: a 26 mm equivalent lens. */
const FOCAL_LENGTH = 0.6;

export interface SceneOptions {
  /** SVG elements from bottom to top, in millimeters from the center of the paper. */
  layers: string[];
  /** In millimeters. */
  paperSize: Size;
  photoSize?: Size;
  /** The point on the table at the center of the photo. It defaults to the paper's center. */
  target?: Point;
  /** The distance from the camera to `target`, in millimeters. */
  distance?: number;
  /** The camera's angle from vertical. */
  tiltDegrees?: number;
  /** The paper's clockwise angle in the photo. */
  rotationDegrees?: number;
}

export interface Scene {
  jpeg: Buffer;
  size: Size;
  /** The exact normalized corners of the paper. */
  corners: Quadrilateral;
}

/** Projects a point on the table to photo pixels with a pinhole camera. */
function projectPoint(point: Point, photoSize: Size, options: SceneOptions): Point {
  const { target = { x: 0, y: 0 }, distance = 330, tiltDegrees = 0, rotationDegrees = 4 } = options;
  const [tilt, rotation] = [tiltDegrees, rotationDegrees].map((angle) => (angle * Math.PI) / 180);
  const [offsetX, offsetY] = [point.x - target.x, point.y - target.y];
  const x = offsetX * Math.cos(rotation) - offsetY * Math.sin(rotation);
  const y = offsetX * Math.sin(rotation) + offsetY * Math.cos(rotation);
  const depth = distance - y * Math.sin(tilt);
  const scale = (FOCAL_LENGTH * Math.hypot(photoSize.width, photoSize.height)) / depth;
  return {
    x: photoSize.width / 2 + x * scale,
    y: photoSize.height / 2 + y * Math.cos(tilt) * scale,
  };
}

function rasterizeTable(layers: string[], pixelLength: number): Promise<Buffer> {
  const viewBox = [-TABLE_LENGTH / 2, -TABLE_LENGTH / 2, TABLE_LENGTH, TABLE_LENGTH].join(' ');
  const svg = `<svg width="${pixelLength}" height="${pixelLength}" viewBox="${viewBox}">${layers.join('')}</svg>`;
  return sharp(Buffer.from(svg)).ensureAlpha().raw().toBuffer();
}

/** Renders a photo of a tabletop. It shares no geometry code with the scanner under test. */
export async function renderScene(options: SceneOptions): Promise<Scene> {
  const { layers, paperSize, photoSize = { width: 960, height: 1280 } } = options;
  const paperCorners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map(([signX, signY]) => ({
    x: (signX * paperSize.width) / 2,
    y: (signY * paperSize.height) / 2,
  }));
  const photoCorners = paperCorners.map((corner) => projectPoint(corner, photoSize, options));
  const tableCorners = paperCorners.map(({ x, y }) => ({
    x: (x + TABLE_LENGTH / 2) * PIXELS_PER_MILLIMETER,
    y: (y + TABLE_LENGTH / 2) * PIXELS_PER_MILLIMETER,
  }));

  const wasm = await loadWasmModule();
  const pixelLength = TABLE_LENGTH * PIXELS_PER_MILLIMETER;
  const tablePixels = await rasterizeTable(layers, pixelLength);
  const table = wasm.matFromArray(pixelLength, pixelLength, wasm.CV_8UC4, tablePixels);
  const [tablePoints, photoPoints] = [tableCorners, photoCorners].map((points) =>
    wasm.matFromArray(
      4,
      1,
      wasm.CV_32FC2,
      points.flatMap(({ x, y }) => [x - 0.5, y - 0.5]),
    ),
  );
  const homography = wasm.getPerspectiveTransform(tablePoints, photoPoints);
  const photo = new wasm.Mat();
  const outputSize = new wasm.Size(photoSize.width, photoSize.height);
  wasm.warpPerspective(
    table,
    photo,
    homography,
    outputSize,
    wasm.INTER_LINEAR,
    wasm.BORDER_REFLECT,
  );
  const photoPixels = Buffer.from(photo.data);
  [table, tablePoints, photoPoints, homography, photo].forEach((mat) => mat.delete());

  return {
    jpeg: await sharp(photoPixels, { raw: { ...photoSize, channels: 4 } })
      .jpeg()
      .toBuffer(),
    size: photoSize,
    corners: photoCorners.map(({ x, y }) => ({
      x: x / photoSize.width,
      y: y / photoSize.height,
    })) as Quadrilateral,
  };
}
