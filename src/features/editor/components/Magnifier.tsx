import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { radii, shadows, viewerColors } from '@/shared/theme/tokens';

import type { CropState } from '../hooks/useCropState';
import { type Rectangle, toViewPoint } from '../utils/cropGeometry';
import { OriginalPhoto } from './OriginalPhoto';

const RADIUS = 54;
const DIAMETER = 2 * RADIUS;
const MAGNIFICATION = 2.5;
/** From the corner to the magnifier's center, which keeps it clear of the finger. */
const CORNER_DISTANCE = 100;
const CROSSHAIR_PATH = `M${RADIUS - 8} ${RADIUS}h16M${RADIUS} ${RADIUS - 8}v16`;

interface MagnifierProps {
  crop: CropState;
  originalPath: string;
  photoFrame: Rectangle;
  viewportWidth: number;
}

/** Shows the photo under the dragged corner. It stays mounted, so that its image is decoded. */
export function Magnifier({
  crop: { rotation, liveCorners, draggedIndex },
  originalPath,
  photoFrame,
  viewportWidth,
}: MagnifierProps): ReactElement {
  const width = photoFrame.width * MAGNIFICATION;
  const height = photoFrame.height * MAGNIFICATION;
  const corner = useDerivedValue(() => liveCorners.get()[draggedIndex.get() ?? 0]);

  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = toViewPoint(corner.get(), photoFrame);
    // Near the top edge, it moves along an arc from above the finger to beside it.
    const offsetY = clamp(y - RADIUS, -CORNER_DISTANCE, CORNER_DISTANCE);
    const offsetX =
      Math.sqrt(CORNER_DISTANCE ** 2 - offsetY ** 2) * (x < viewportWidth / 2 ? 1 : -1);
    return {
      opacity: draggedIndex.get() === null ? 0 : 1,
      transform: [
        { translateX: clamp(x + offsetX - RADIUS, 0, viewportWidth - DIAMETER) },
        { translateY: y - offsetY - RADIUS },
      ],
    };
  });

  const photoStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: RADIUS - corner.get().x * width },
      { translateY: RADIUS - corner.get().y * height },
    ],
  }));

  return (
    <Animated.View aria-hidden testID="magnifier" style={[styles.magnifier, positionStyle]}>
      <View style={styles.clip}>
        <Animated.View style={[{ width, height }, photoStyle]}>
          <OriginalPhoto
            originalPath={originalPath}
            rotation={rotation}
            frame={{ x: 0, y: 0, width, height }}
          />
        </Animated.View>
      </View>
      <Svg width={DIAMETER} height={DIAMETER} style={StyleSheet.absoluteFill}>
        <Circle
          cx={RADIUS}
          cy={RADIUS}
          r={RADIUS - 1.5}
          fill="none"
          stroke={viewerColors.paper}
          strokeWidth={3}
        />
        <Path
          d={CROSSHAIR_PATH}
          stroke={viewerColors.paper}
          strokeWidth={3.5}
          strokeLinecap="round"
        />
        <Path d={CROSSHAIR_PATH} stroke={viewerColors.background} strokeWidth={1.5} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  magnifier: {
    position: 'absolute',
    borderRadius: radii.full,
    backgroundColor: viewerColors.background,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
  clip: { width: DIAMETER, height: DIAMETER, borderRadius: radii.full, overflow: 'hidden' },
});
