import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { DayPicker } from '@/shared/components/DayPicker';
import { IconButton } from '@/shared/components/IconButton';
import { commonStrings } from '@/shared/strings/common';
import { spacing } from '@/shared/theme/tokens';
import { type CalendarDate, getCalendarYear } from '@/shared/utils/calendarDate';

import { DateOptionGrid } from './DateOptionGrid';
import { listAgeOptions, listMonthOptions, listYearOptions } from './dateOptions';
import { type DateBounds, type DrawnDate, getDrawnPeriod } from './drawnDate';

interface DrawnDatePickerProps {
  value: DrawnDate;
  bounds: DateBounds;
  /** Receives a day inside the selected period. */
  onChange: (date: CalendarDate) => void;
}

/** Shows the ages, years, months or days, according to the precision of `value`. */
export function DrawnDatePicker({ value, bounds, onChange }: DrawnDatePickerProps): ReactElement {
  const { birthday, today } = bounds;
  const { start } = getDrawnPeriod(value, birthday);
  const year = getCalendarYear(start);
  const gridProps = { selectedStart: start, onSelect: onChange };

  function selectYear(nextYear: number): void {
    const date = `${nextYear}${start.slice(4)}`;
    onChange(date < today ? date : today);
  }

  switch (value.drawnPrecision) {
    case 'age':
      return (
        <DateOptionGrid options={birthday ? listAgeOptions(birthday, today) : []} {...gridProps} />
      );
    case 'year':
      return <DateOptionGrid options={listYearOptions(bounds)} {...gridProps} />;
    case 'month':
      return (
        <>
          <View style={styles.yearStepper}>
            <IconButton
              icon={ChevronLeft}
              label={commonStrings.previousYear}
              onPress={() => selectYear(year - 1)}
            />
            <AppText variant="heading">{year}</AppText>
            <IconButton
              icon={ChevronRight}
              label={commonStrings.nextYear}
              disabled={year >= getCalendarYear(today)}
              onPress={() => selectYear(year + 1)}
            />
          </View>
          <DateOptionGrid options={listMonthOptions(year, today)} {...gridProps} />
        </>
      );
    case 'day':
      return <DayPicker value={value.drawnAt} onChange={onChange} />;
  }
}

const styles = StyleSheet.create({
  yearStepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
});
