import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CoverThumbnail } from '@/features/drawings';
import { AppText } from '@/shared/components/AppText';
import { Touchable, type TouchableProps } from '@/shared/components/Touchable';
import { galleryStrings } from '@/shared/strings/gallery';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { maxFontScales, radii, sizes } from '@/shared/theme/tokens';

const COVER_SIZE = 72;
const RING_WIDTH = 2;

/** Holds the selection ring and a gap of the same width. */
export const PERIOD_BUTTON_PADDING = 2 * RING_WIDTH;
export const PERIOD_BUTTON_WIDTH = COVER_SIZE + 2 * PERIOD_BUTTON_PADDING;

interface PeriodButtonProps extends TouchableProps {
  label: string;
  drawingCount: number;
  /** Null draws the button as a chip with no cover. */
  coverId: string | null;
  isSelected: boolean;
}

export function PeriodButton({
  label,
  drawingCount,
  coverId,
  isSelected,
  ...touchableProps
}: PeriodButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={galleryStrings.formatPeriodLabel(label, drawingCount)}
      aria-selected={isSelected}
      style={styles.button}
      {...touchableProps}
    >
      {coverId !== null && (
        <View style={[styles.ring, isSelected && styles.selected]}>
          <CoverThumbnail drawingId={coverId} style={styles.cover} />
        </View>
      )}
      <View style={[styles.text, coverId === null && [styles.chip, isSelected && styles.selected]]}>
        <AppText
          weight="semibold"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={maxFontScales.bar}
        >
          {label}
        </AppText>
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={maxFontScales.bar}>
          {drawingCount.toLocaleString()}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { width: PERIOD_BUTTON_WIDTH, gap: RING_WIDTH },
  ring: {
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: radii.md,
  },
  selected: { borderColor: colors.textPrimary },
  cover: {
    width: COVER_SIZE,
    height: COVER_SIZE,
    borderWidth: 1,
    borderColor: colors.imageOutline,
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceInset,
  },
  text: { marginHorizontal: PERIOD_BUTTON_PADDING },
  chip: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceInset,
  },
}));
