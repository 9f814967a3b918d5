import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/shared/components/Icon';
import { type ColorName, radii, sizes } from '@/shared/theme/tokens';
import { useColors } from '@/shared/theme/useColors';

interface CircleIconProps {
  icon: LucideIcon;
  /** Fills the circle and makes the icon solid. Without it, both are muted. */
  fill?: ColorName;
}

export function CircleIcon({ icon, fill }: CircleIconProps): ReactElement {
  const colors = useColors();

  return (
    <View style={[styles.circle, { backgroundColor: colors[fill ?? 'surfaceInset'] }]}>
      {fill ? (
        <Icon icon={icon} size={16} color="textInverse" fill="textInverse" />
      ) : (
        <Icon icon={icon} size={20} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
