import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  FadeIn,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/shared/theme/useColors';
import type { Point, Size } from '@/shared/types/geometry';

import { POLL_INTERVAL_MS } from '../services/watchFrames';

/** Longer than one poll and its analysis, so an animation is still running at the next frame. */
export const FRAME_TIMING = { duration: POLL_INTERVAL_MS * 1.5, easing: Easing.linear };

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface PaperOutlineProps {
  points: Point[];
  size: Size;
  /** True for paper that has not been captured yet. */
  isHighlighted: boolean;
}

export function PaperOutline({ points, size, isHighlighted }: PaperOutlineProps): ReactElement {
  const colors = useColors();
  const coordinates = useSharedValue(flattenPoints(points));

  useEffect(() => {
    coordinates.set(withTiming(flattenPoints(points), FRAME_TIMING));
  }, [coordinates, points]);

  const pathProps = useAnimatedProps(() => {
    const [startX, startY, ...lineCoordinates] = coordinates.get();
    return { d: `M ${startX} ${startY} L ${lineCoordinates.join(' ')} Z` };
  });

  return (
    <Animated.View aria-hidden entering={FadeIn.duration(150)} style={StyleSheet.absoluteFill}>
      <Svg width={size.width} height={size.height}>
        <AnimatedPath
          animatedProps={pathProps}
          fill={colors.highlight}
          fillOpacity={isHighlighted ? 0.14 : 0}
          stroke={isHighlighted ? colors.highlight : colors.paper}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Svg>
    </Animated.View>
  );
}

function flattenPoints(points: Point[]): number[] {
  return points.flatMap(({ x, y }) => [x, y]);
}
