import { subYears } from 'date-fns/subYears';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { DateSheet } from '@/shared/components/DateSheet';
import { IconButton } from '@/shared/components/IconButton';
import { Touchable } from '@/shared/components/Touchable';
import { useToday } from '@/shared/hooks/appState';
import { artistStrings } from '@/shared/strings/artists';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { maxFontScales, sizes, spacing } from '@/shared/theme/tokens';
import {
  type CalendarDate,
  formatCalendarDate,
  parseCalendarDate,
  toCalendarDate,
} from '@/shared/utils/calendarDate';

const TYPICAL_AGE_IN_YEARS = 4;

/** Returns the date at which a birthday picker opens. */
export function getTypicalBirthday(today: CalendarDate): CalendarDate {
  return toCalendarDate(subYears(parseCalendarDate(today), TYPICAL_AGE_IN_YEARS));
}

interface BirthdayFieldProps {
  birthday: CalendarDate | null;
  onChange: (birthday: CalendarDate | null) => void;
}

export function BirthdayField({ birthday, onChange }: BirthdayFieldProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateText = birthday && formatCalendarDate(birthday);

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={
          dateText ? artistStrings.formatBirthdayLabel(dateText) : artistStrings.addBirthday
        }
        accessibilityHint={artistStrings.birthdayHint}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      >
        <View style={styles.text}>
          <AppText weight="medium">{artistStrings.birthday}</AppText>
          {birthday === null && (
            <AppText variant="caption" color="textSecondary">
              {artistStrings.birthdayHint}
            </AppText>
          )}
        </View>
        <AppText weight="semibold" maxFontSizeMultiplier={maxFontScales.bar}>
          {dateText ?? artistStrings.add}
        </AppText>
      </Touchable>
      {birthday !== null && (
        <IconButton
          icon={X}
          label={artistStrings.removeBirthday}
          onPress={() => onChange(null)}
          style={styles.removeButton}
        />
      )}
      <DateSheet
        isOpen={isPickerOpen}
        title={artistStrings.birthday}
        initialDate={birthday ?? getTypicalBirthday(today)}
        onSelect={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.separator,
  },
  button: {
    flex: 1,
    minHeight: sizes.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flex: 1, paddingVertical: spacing.xs },
  removeButton: { marginRight: -12 },
}));
