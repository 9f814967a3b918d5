import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '@/shared/theme/useColors';

const RAYS_PATH = 'M37 11 L13 14 M43 35 L21 46 M57 53 L43 72 M78 62 L74 87';

interface CornerSunProps {
  size: number;
}

/** Draws the sun in its parent's top-right corner. The parent clips it to its own radius. */
export function CornerSun({ size }: CornerSunProps): ReactElement {
  const colors = useColors();

  return (
    <View aria-hidden style={styles.corner}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle cx={95} cy={5} r={45} fill={colors.highlight} />
        <Path d={RAYS_PATH} stroke={colors.highlight} strokeWidth={4.5} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
