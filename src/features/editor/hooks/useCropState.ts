import { useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { Drawing } from '@/lib/database/schema/records';
import type { Quadrilateral } from '@/shared/types/geometry';

import { getCropBounds, type Rectangle } from '../utils/cropGeometry';

export interface CropState {
  /** The corners after the last completed change. */
  corners: Quadrilateral;
  /** Also follows a drag in progress, on the UI thread. */
  liveCorners: SharedValue<Quadrilateral>;
  draggedIndex: SharedValue<number | null>;
  bounds: Rectangle;
  setCorners: (corners: Quadrilateral) => void;
}

/** Holds the unsaved crop, which starts from `drawing` and ignores later changes to it. */
export function useCropState(drawing: Drawing): CropState {
  const [corners, setCompletedCorners] = useState(drawing.corners);
  const [bounds] = useState(() =>
    getCropBounds([...drawing.corners, ...(drawing.autoCorners ?? [])]),
  );
  const liveCorners = useSharedValue(drawing.corners);
  const draggedIndex = useSharedValue<number | null>(null);

  function setCorners(nextCorners: Quadrilateral): void {
    liveCorners.set(nextCorners);
    setCompletedCorners(nextCorners);
  }

  return { corners, liveCorners, draggedIndex, bounds, setCorners };
}
