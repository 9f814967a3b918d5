import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, sizes } from '@/shared/theme/tokens';
import { useColors } from '@/shared/theme/useColors';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  fill?: ColorName;
}

export function Icon({
  icon: Glyph,
  size = sizes.icon,
  color = 'textPrimary',
  fill,
}: IconProps): ReactElement {
  const colors = useColors();

  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={fill ? colors[fill] : 'none'}
        strokeWidth={1.75}
      />
    </View>
  );
}
