import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Touchable } from '@/shared/components/Touchable';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { maxFontScales, radii, sizes, spacing } from '@/shared/theme/tokens';
import type { CalendarDate } from '@/shared/utils/calendarDate';

import type { DateOption } from './dateOptions';

interface DateOptionGridProps {
  options: DateOption[];
  selectedStart: CalendarDate;
  onSelect: (start: CalendarDate) => void;
}

export function DateOptionGrid({
  options,
  selectedStart,
  onSelect,
}: DateOptionGridProps): ReactElement {
  const styles = useStyles();

  return (
    <ScrollView role="radiogroup" style={styles.list} contentContainerStyle={styles.grid}>
      {options.map(({ start, label, caption }) => {
        const isSelected = start === selectedStart;
        return (
          <View key={start} style={styles.cell}>
            <Touchable
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(start)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <AppText
                variant={caption ? 'heading' : 'label'}
                weight="semibold"
                color={isSelected ? 'textInverse' : 'textPrimary'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={maxFontScales.bar}
              >
                {label}
              </AppText>
              {caption !== undefined && (
                <AppText
                  variant="caption"
                  color={isSelected ? 'textInverse' : 'textSecondary'}
                  maxFontSizeMultiplier={maxFontScales.bar}
                >
                  {caption}
                </AppText>
              )}
            </Touchable>
          </View>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { marginHorizontal: -spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '33.33%', padding: spacing.xs },
  option: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 12,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.separator,
  },
  selected: { borderColor: colors.textPrimary, backgroundColor: colors.textPrimary },
}));
