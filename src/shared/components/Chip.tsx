import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { maxFontScales, radii, sizes, spacing } from '@/shared/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  icon?: LucideIcon;
}

/** A small rounded button, drawn inside a touch target of full height. */
export function Chip({ label, icon, style, ...touchableProps }: ChipProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable style={[styles.target, style]} {...touchableProps}>
      <View style={styles.chip}>
        {icon && <Icon icon={icon} size={sizes.smallIcon} />}
        <AppText
          variant="caption"
          weight="semibold"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.bar}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: sizes.chipHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceInset,
  },
  label: { flexShrink: 1 },
}));
