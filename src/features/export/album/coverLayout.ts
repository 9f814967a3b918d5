import { partition } from 'es-toolkit/array';

import { getImageSize } from '@/features/drawings';
import type { Drawing } from '@/lib/database/schema/records';
import { fitSize } from '@/shared/utils/fitSize';

const MAX_COVER_DRAWING_COUNT = 3;

/** From front to back. Lengths are fractions of the square's side, and angles are degrees. */
const SLOTS_BY_DRAWING_COUNT = [
  [],
  [{ centerX: 0.5, centerY: 0.5, maxLength: 0.72, angle: -3 }],
  [
    { centerX: 0.62, centerY: 0.62, maxLength: 0.54, angle: 4 },
    { centerX: 0.37, centerY: 0.38, maxLength: 0.54, angle: -6 },
  ],
  [
    { centerX: 0.5, centerY: 0.68, maxLength: 0.58, angle: -1.5 },
    { centerX: 0.27, centerY: 0.28, maxLength: 0.5, angle: -8 },
    { centerX: 0.73, centerY: 0.35, maxLength: 0.5, angle: 7 },
  ],
];

interface CoverImage<Item> {
  drawing: Item;
  frame: { left: number; top: number; width: number; height: number };
  angle: number;
}

/** Places up to three drawings, favorites first, in a square. Returns them from back to front. */
export function layOutCoverImages<Item extends Drawing>(
  drawings: Item[],
  sideLength: number,
): CoverImage<Item>[] {
  const [favorites, otherDrawings] = partition(drawings, (drawing) => drawing.favorite);
  const coverDrawings = [...favorites, ...otherDrawings].slice(0, MAX_COVER_DRAWING_COUNT);
  const slots = SLOTS_BY_DRAWING_COUNT[coverDrawings.length];

  const images = slots.map(({ centerX, centerY, maxLength, angle }, index) => {
    const drawing = coverDrawings[index];
    const { width, height } = fitSize(getImageSize(drawing), {
      width: maxLength * sideLength,
      height: maxLength * sideLength,
    });
    const left = centerX * sideLength - width / 2;
    const top = centerY * sideLength - height / 2;
    return { drawing, frame: { left, top, width, height }, angle };
  });
  return images.reverse();
}
