import { INTER_AREA, MORPH_CLOSE, MORPH_RECT, type OpenCv } from '@/lib/services/openCv';
import type { Quadrilateral } from '@/shared/types/geometry';

import { createEmptyMat, resizeMat, warpToRectangle } from '../imaging/matOperations';
import type { MatImage } from '../types';

const SHEET_SIZE = { width: 128, height: 128 };
const GRID_SIZE = { width: 16, height: 16 };

/** Returns the stroke density of each color channel in each inner cell of a grid on the sheet. */
export function createFingerprint(
  openCv: OpenCv,
  image: MatImage,
  corners: Quadrilateral,
): number[] {
  'worklet';
  const sheet = warpToRectangle(openCv, image, corners, SHEET_SIZE);
  const background = createEmptyMat(openCv);
  const kernel = openCv.invoke(
    'getStructuringElement',
    MORPH_RECT,
    openCv.createObject('size', 7, 7),
  );
  openCv.invoke('morphologyEx', sheet, background, MORPH_CLOSE, kernel);
  const [sheetCells, backgroundCells] = [sheet, background].map(
    (mat) => openCv.matToBuffer(resizeMat(openCv, mat, GRID_SIZE, INTER_AREA), 'uint8').buffer,
  );
  const densities: number[] = [];
  const rowLength = GRID_SIZE.width * 3;
  for (let row = 1; row < GRID_SIZE.height - 1; row++) {
    for (let index = row * rowLength + 3; index < (row + 1) * rowLength - 3; index++) {
      densities.push(1 - (sheetCells[index] + 1) / (backgroundCells[index] + 1));
    }
  }
  return densities;
}
