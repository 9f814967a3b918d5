import { drawTable, loadSampleBitmap } from '@dev/samples/renderSamplePhoto';
import { SAMPLE_DRAWINGS } from '@dev/samples/sampleDrawings';
import { once } from 'es-toolkit/function';

/** Indexes into `SAMPLE_DRAWINGS`: the portrait paper, then the landscape paper. */
const PAPER_ORDER = [3, 7, 5, 11, 9, 1, 0, 2, 4, 6, 8, 10];
export const PAPER_COUNT = PAPER_ORDER.length;

const TABLE_SIZE = 1000;
const TILT_RADIANS = (10 * Math.PI) / 180;
/** The distance from the camera to the paper's center, in the sample's pixels. */
const CAMERA_DISTANCE = 1600;

export const getTableImage = once((): ImageBitmap => {
  const canvas = new OffscreenCanvas(TABLE_SIZE, TABLE_SIZE);
  drawTable(canvas.getContext('2d', { willReadFrequently: true })!);
  return canvas.transferToImageBitmap();
});

export async function loadPaperImage(paperIndex: number): Promise<ImageBitmap> {
  const sample = SAMPLE_DRAWINGS[PAPER_ORDER[paperIndex % PAPER_COUNT]];
  return applyPerspective(await loadSampleBitmap(sample));
}

/** Projects `paper` through a tilted pinhole camera, row by row because a canvas is only affine. */
function applyPerspective(paper: ImageBitmap): ImageBitmap {
  const canvas = new OffscreenCanvas(paper.width * 1.1, paper.height * 1.1);
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  const depthSlope = Math.sin(TILT_RADIANS) / CAMERA_DISTANCE;

  for (let row = 0; row < canvas.height; row++) {
    const projectedY = row - canvas.height / 2;
    const paperY = projectedY / (Math.cos(TILT_RADIANS) + projectedY * depthSlope);
    const rowWidth = paper.width / (1 - paperY * depthSlope);
    const left = (canvas.width - rowWidth) / 2;
    context.drawImage(paper, 0, paper.height / 2 + paperY, paper.width, 1, left, row, rowWidth, 1);
  }
  return canvas.transferToImageBitmap();
}
