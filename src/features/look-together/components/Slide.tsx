import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useDrawing } from '@/features/drawings';
import { MIN_SWIPE_DISTANCE } from '@/shared/pager/Pager';
import type { Size } from '@/shared/types/geometry';

import { CaptionedDrawing } from './CaptionedDrawing';

/** A tap in this fraction of the width, from the left edge, turns back. */
const BACKWARD_TAP_FRACTION = 0.25;

interface SlideProps {
  drawingId: string;
  size: Size;
  onTurn: (step: 1 | -1) => void;
}

export function Slide({ drawingId, size, onTurn }: SlideProps): ReactElement {
  const drawing = useDrawing(drawingId);
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MIN_SWIPE_DISTANCE)
    .onStart(({ x }) => onTurn(x < size.width * BACKWARD_TAP_FRACTION ? -1 : 1));

  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View style={size}>{drawing && <CaptionedDrawing drawing={drawing} size={size} />}</View>
    </GestureDetector>
  );
}
