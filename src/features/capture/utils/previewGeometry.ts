import type { Point, Quadrilateral, Rotation, Size } from '@/shared/types/geometry';
import { addRotation, fitSize } from '@/shared/utils/imageSize';

const PORTRAIT_ASPECT = { width: 3, height: 4 };
const LANDSCAPE_ASPECT = { width: 4, height: 3 };

/**
 * Returns the largest preview in `bounds` for which expo-camera keeps the whole photo. It crops
 * the photo to the preview's aspect ratio, and treats upside-down portrait (270) as landscape.
 */
export function getPreviewSize(previewRotation: Rotation, bounds: Size): Size {
  return fitSize(previewRotation === 90 ? PORTRAIT_ASPECT : LANDSCAPE_ASPECT, bounds);
}

/** Converts `corners`, normalized to the sensor, to points in an aspect-fill preview. */
export function projectCorners(
  corners: Quadrilateral,
  previewRotation: Rotation,
  previewSize: Size,
): Point[] {
  const aspect = previewRotation % 180 === 0 ? LANDSCAPE_ASPECT : PORTRAIT_ASPECT;
  const scale = Math.max(previewSize.width / aspect.width, previewSize.height / aspect.height);

  return corners.map((corner) => {
    const { x, y } = rotatePoint({ x: corner.x - 0.5, y: corner.y - 0.5 }, previewRotation);
    return {
      x: previewSize.width / 2 + x * aspect.width * scale,
      y: previewSize.height / 2 + y * aspect.height * scale,
    };
  });
}

/** Returns the rotation that turns a photo, displayed with `exifRotation`, to match the preview. */
export function getPhotoRotation(previewRotation: Rotation, exifRotation: Rotation): Rotation {
  return addRotation(previewRotation, -exifRotation);
}

function rotatePoint({ x, y }: Point, rotation: Rotation): Point {
  switch (rotation) {
    case 0:
      return { x, y };
    case 90:
      return { x: -y, y: x };
    case 180:
      return { x: -x, y: -y };
    case 270:
      return { x: y, y: -x };
  }
}
