import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DrawingImage } from '@/features/drawings';
import type { Drawing } from '@/lib/database/schema/records';
import type { Size } from '@/shared/types/geometry';
import { rotateSize } from '@/shared/utils/imageSize';

const ROTATION_DURATION_MS = 200;

interface RotatingImageProps {
  drawing: Drawing;
  bounds: Size;
  pendingRotation: number;
}

/** Turns the current image at once, while its rotated replacement is being rendered. */
export function RotatingImage({
  drawing,
  bounds,
  pendingRotation,
}: RotatingImageProps): ReactElement {
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: withTiming(`${pendingRotation}deg`, { duration: ROTATION_DURATION_MS }) },
    ],
  }));

  return (
    <Animated.View style={rotationStyle}>
      <DrawingImage
        drawing={drawing}
        resolution="full"
        allowDownscaling={false}
        bounds={rotateSize(bounds, pendingRotation)}
      />
    </Animated.View>
  );
}
