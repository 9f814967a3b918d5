import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Touchable } from '@/shared/components/Touchable';
import { captureStrings } from '@/shared/strings/capture';
import { useColors } from '@/shared/theme/useColors';

import { FRAME_TIMING } from './PaperOutline';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const DIAMETER = 80;
const CENTER = { cx: DIAMETER / 2, cy: DIAMETER / 2 };
const RING = { ...CENTER, r: 38, strokeWidth: 4, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface ShutterButtonProps {
  /** The filled fraction of the ring, from 0 to 1. */
  progress: number;
  disabled: boolean;
  onPress: () => void;
}

export function ShutterButton({ progress, disabled, onPress }: ShutterButtonProps): ReactElement {
  const colors = useColors();
  const animatedProgress = useSharedValue(0);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - animatedProgress.get()),
  }));

  useEffect(() => {
    animatedProgress.set(withTiming(progress, FRAME_TIMING));
  }, [animatedProgress, progress]);

  return (
    <Touchable
      aria-label={captureStrings.shutter}
      disabled={disabled}
      onPress={onPress}
      style={styles.button}
    >
      <Svg width={DIAMETER} height={DIAMETER}>
        <Circle {...CENTER} r={31} fill={colors.paper} />
        <Circle {...RING} stroke={colors.paper} strokeOpacity={0.28} />
        <AnimatedCircle
          {...RING}
          stroke={colors.highlight}
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          animatedProps={arcProps}
        />
      </Svg>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // An SVG circle starts at its right edge, and the ring starts at the top.
  button: { transform: [{ rotate: '-90deg' }] },
});
