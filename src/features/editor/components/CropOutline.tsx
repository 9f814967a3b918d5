import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { viewerColors } from '@/shared/theme/tokens';
import type { Quadrilateral, Size } from '@/shared/types/geometry';

import { type Rectangle, toViewPoint } from '../utils/cropGeometry';

const AnimatedPath = Animated.createAnimatedComponent(Path);

function formatPath(corners: Quadrilateral, photoFrame: Rectangle): string {
  'worklet';
  const points = corners.map((corner) => toViewPoint(corner, photoFrame));
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
}

interface CropOutlineProps {
  corners: SharedValue<Quadrilateral>;
  photoFrame: Rectangle;
  viewport: Size;
}

/** Outlines the crop and dims the rest of the photo. */
export function CropOutline({ corners, photoFrame, viewport }: CropOutlineProps): ReactElement {
  const { width, height } = viewport;
  const outlineProps = useAnimatedProps(() => ({ d: formatPath(corners.get(), photoFrame) }));
  const maskProps = useAnimatedProps(() => ({
    d: `M0 0H${width}V${height}H0Z${formatPath(corners.get(), photoFrame)}`,
  }));

  return (
    <Svg width={width} height={height} style={styles.overlay}>
      <AnimatedPath
        animatedProps={maskProps}
        fill={viewerColors.background}
        fillOpacity={0.6}
        fillRule="evenodd"
      />
      <AnimatedPath
        animatedProps={outlineProps}
        fill="none"
        stroke={viewerColors.highlight}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', pointerEvents: 'none' },
});
