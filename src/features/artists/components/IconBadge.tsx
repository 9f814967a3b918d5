import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '@/shared/theme/useColors';

interface IconBadgeProps {
  icon: LucideIcon;
  color: string;
  size: number;
}

/** An icon inside a solid and a dashed ring. */
export function IconBadge({ icon: Glyph, color, size }: IconBadgeProps): ReactElement {
  const colors = useColors();

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 60 60">
        <Circle cx={30} cy={30} r={29} fill={colors.surface} stroke={color} strokeWidth={1.4} />
        <Circle cx={30} cy={30} r={24.5} fill="none" stroke={color} strokeDasharray="3 2.5" />
      </Svg>
      <View style={styles.icon}>
        <Glyph size={size * 0.48} color={color} strokeWidth={1.9} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
