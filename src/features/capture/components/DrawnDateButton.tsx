import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';

import { useArtist } from '@/features/artists';
import { type DrawnDate, formatDrawnDate } from '@/features/drawings';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { useToday } from '@/shared/hooks/useToday';
import { captureStrings } from '@/shared/strings/capture';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { maxFontScales, radii, sizes, spacing } from '@/shared/theme/tokens';

interface DrawnDateButtonProps {
  artistId: string;
  date: DrawnDate;
  onPress: () => void;
}

export function DrawnDateButton({ artistId, date, onPress }: DrawnDateButtonProps): ReactElement {
  const styles = useStyles();
  const isToday = date.drawnAt === useToday() && date.drawnPrecision === 'day';
  const birthday = useArtist(artistId)?.birthday ?? null;

  return (
    <Touchable onPress={onPress} style={styles.button}>
      <AppText
        weight="semibold"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={maxFontScales.bar}
        style={styles.label}
      >
        {isToday ? captureStrings.drawnToday : formatDrawnDate(date, birthday)}
      </AppText>
      <Icon icon={ChevronDown} size={sizes.smallIcon} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 22,
    paddingRight: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceInset,
  },
  label: { flexShrink: 1 },
}));
