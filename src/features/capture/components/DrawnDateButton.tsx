import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';

import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { useToday } from '@/shared/hooks/useToday';
import { captureStrings } from '@/shared/strings/capture';
import { drawingStrings } from '@/shared/strings/drawings';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { maxFontScales, radii, sizes, spacing } from '@/shared/theme/tokens';
import { type CalendarDate, formatCalendarDate } from '@/shared/utils/calendarDate';

interface DrawnDateButtonProps {
  date: CalendarDate;
  onPress: () => void;
}

export function DrawnDateButton({ date, onPress }: DrawnDateButtonProps): ReactElement {
  const styles = useStyles();
  const isToday = date === useToday();

  return (
    <Touchable onPress={onPress} style={styles.button}>
      <AppText
        weight="semibold"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={maxFontScales.bar}
        style={styles.label}
      >
        {isToday
          ? captureStrings.drawnToday
          : drawingStrings.formatDrawnDate(formatCalendarDate(date))}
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
