import { useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { FULL_FRAME_CORNERS } from '@/features/scanner';
import type { Drawing } from '@/lib/database/schema/records';
import type { Quadrilateral, Rotation } from '@/shared/types/geometry';

import { getCropBounds, type Rectangle, rotateCorners } from '../utils/cropGeometry';

/** All coordinates are normalized to the photo as it is shown, which is after `rotation`. */
export interface CropState {
  rotation: Rotation;
  /** The corners after the last completed change. */
  corners: Quadrilateral;
  /** Also follows a drag in progress, on the UI thread. */
  liveCorners: SharedValue<Quadrilateral>;
  draggedIndex: SharedValue<number | null>;
  bounds: Rectangle;
  /** The detected corners, or those of the whole photo. */
  autoCorners: Quadrilateral;
  setCorners: (corners: Quadrilateral) => void;
}

/** Holds the unsaved crop, which starts from `drawing` and ignores later changes to it. */
export function useCropState(drawing: Drawing): CropState {
  const [initialDrawing] = useState(drawing);
  const { rotation } = initialDrawing;
  const initialCorners = rotateCorners(initialDrawing.corners, rotation);
  const autoCorners = rotateCorners(initialDrawing.autoCorners ?? FULL_FRAME_CORNERS, rotation);
  const bounds = getCropBounds([...initialCorners, ...autoCorners]);

  const [corners, setCompletedCorners] = useState(initialCorners);
  const liveCorners = useSharedValue(initialCorners);
  const draggedIndex = useSharedValue<number | null>(null);

  function setCorners(nextCorners: Quadrilateral): void {
    liveCorners.set(nextCorners);
    setCompletedCorners(nextCorners);
  }

  return { rotation, corners, liveCorners, draggedIndex, bounds, autoCorners, setCorners };
}
