import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Touchable } from '@/shared/components/Touchable';
import { useLayoutSize } from '@/shared/hooks/useLayoutSize';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii, spacing } from '@/shared/theme/tokens';
import type { Size } from '@/shared/types/geometry';

interface PreviewOptionProps {
  title: string;
  subtitle: string;
  badge?: ReactNode;
  disabled?: boolean;
  renderPreview: (bounds: Size) => ReactNode;
  onPress: () => void;
}

/** One of two buttons in a row, each with a picture of its result. */
export function PreviewOption({
  title,
  subtitle,
  badge,
  disabled,
  renderPreview,
  onPress,
}: PreviewOptionProps): ReactElement {
  const styles = useStyles();
  const [bounds, handleLayout] = useLayoutSize();

  return (
    <Touchable disabled={disabled} onPress={() => onPress()} style={styles.option}>
      <View aria-hidden style={styles.frame}>
        <View onLayout={handleLayout} style={styles.preview}>
          {bounds && renderPreview(bounds)}
        </View>
      </View>
      <AppText weight="semibold" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        {subtitle}
      </AppText>
      <View style={styles.badge}>{badge}</View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: { flex: 1, marginVertical: spacing.sm },
  frame: {
    aspectRatio: 0.84,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceInset,
  },
  preview: {
    position: 'absolute',
    inset: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { marginTop: spacing.sm },
  badge: { position: 'absolute', top: -spacing.sm, alignSelf: 'center' },
}));
