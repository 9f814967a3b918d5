import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { cornerSun } from '@/shared/theme/tokens';
import { useColors } from '@/shared/theme/useColors';

interface CornerSunProps {
  size: number;
}

/** Draws the sun in its parent's top-right corner. The parent clips it to its own radius. */
export function CornerSun({ size }: CornerSunProps): ReactElement {
  const colors = useColors();

  return (
    <View aria-hidden style={styles.corner}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle cx={cornerSun.x} cy={cornerSun.y} r={cornerSun.radius} fill={colors.highlight} />
        <Path
          d={cornerSun.raysPath}
          stroke={colors.highlight}
          strokeWidth={cornerSun.rayWidth}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
