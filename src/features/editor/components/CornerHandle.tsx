import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '@/lib/services/context';
import { cropStrings } from '@/shared/strings/editor';
import { radii, viewerColors } from '@/shared/theme/tokens';
import type { Point } from '@/shared/types/geometry';

import type { CropState } from '../hooks/useCropState';
import { getAdjustedPoint } from '../utils/getAdjustedPoint';
import { moveCorner, type Rectangle, toViewPoint } from '../utils/cropGeometry';

export const HANDLE_TOUCH_SIZE = 56;
const RING_SIZE = 28;

const ACCESSIBILITY_ACTIONS = [
  { name: 'increment' },
  { name: 'decrement' },
  { name: 'moveLeft', label: cropStrings.moveLeft },
  { name: 'moveRight', label: cropStrings.moveRight },
  { name: 'moveUp', label: cropStrings.moveUp },
  { name: 'moveDown', label: cropStrings.moveDown },
];

interface CornerHandleProps {
  crop: CropState;
  cornerIndex: number;
  photoFrame: Rectangle;
}

export function CornerHandle({ crop, cornerIndex, photoFrame }: CornerHandleProps): ReactElement {
  const { playHaptic } = useServices().system;
  const { corners, liveCorners, draggedIndex, bounds, setCorners } = crop;
  const corner = corners[cornerIndex];
  /** From the finger to the corner, normalized, so that the corner does not jump when touched. */
  const touchOffset = useSharedValue<Point>({ x: 0, y: 0 });

  const panGesture = Gesture.Pan()
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ absoluteX, absoluteY }) => {
      'worklet';
      const { x, y } = liveCorners.get()[cornerIndex];
      touchOffset.set({
        x: x - absoluteX / photoFrame.width,
        y: y - absoluteY / photoFrame.height,
      });
      draggedIndex.set(cornerIndex);
      scheduleOnRN(playHaptic, 'selection');
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      'worklet';
      const target = {
        x: touchOffset.get().x + absoluteX / photoFrame.width,
        y: touchOffset.get().y + absoluteY / photoFrame.height,
      };
      liveCorners.set(moveCorner(liveCorners.get(), cornerIndex, target, bounds));
    })
    .onFinalize(() => {
      'worklet';
      draggedIndex.set(null);
      scheduleOnRN(setCorners, liveCorners.get());
    });

  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = toViewPoint(liveCorners.get()[cornerIndex], photoFrame);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const target = getAdjustedPoint(corner, cornerIndex, nativeEvent.actionName);
    setCorners(moveCorner(corners, cornerIndex, target, bounds));
  }

  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View
        accessible
        // iOS does not give `role="slider"` the adjustable trait.
        accessibilityRole="adjustable"
        aria-label={cropStrings.cornerLabels[cornerIndex]}
        aria-valuetext={cropStrings.formatCornerValue(
          Math.round(corner.x * 100),
          Math.round(corner.y * 100),
        )}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={[styles.touchArea, positionStyle]}
      >
        <View style={styles.ring} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    position: 'absolute',
    left: -HANDLE_TOUCH_SIZE / 2,
    top: -HANDLE_TOUCH_SIZE / 2,
    width: HANDLE_TOUCH_SIZE,
    height: HANDLE_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: radii.full,
    borderWidth: 2.5,
    borderColor: viewerColors.paper,
    backgroundColor: `${viewerColors.paper}4D`,
    boxShadow: `0 0 3px ${viewerColors.backdrop}`,
  },
});
