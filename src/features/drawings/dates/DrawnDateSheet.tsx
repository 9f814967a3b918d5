import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useArtist } from '@/features/artists';
import type { Artist } from '@/lib/database/schema/records';
import { AppText } from '@/shared/components/AppText';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { TextButton } from '@/shared/components/TextButton';
import { useToday } from '@/shared/hooks/appState';
import { drawnDateStrings } from '@/shared/strings/drawings';
import { maxFontScales, sizes, spacing } from '@/shared/theme/tokens';
import { formatCalendarDate } from '@/shared/utils/calendarDate';

import { BirthdayForm } from './BirthdayForm';
import { createDrawnDate, type DrawnDate, formatDrawnDate } from './drawnDate';
import { DrawnDatePicker } from './DrawnDatePicker';

/** One height for every precision, so that the segments stay under the finger. */
const PICKER_HEIGHT = 280;

interface DrawnDateSheetProps {
  isOpen: boolean;
  artistId: string;
  /** Whether the date is for more than one drawing. */
  isPlural: boolean;
  initialDate: DrawnDate;
  /** Adds a button that closes the sheet without a date. */
  skipLabel?: string;
  onSelect: (drawnDate: DrawnDate) => void;
  /** Called after `onSelect`, and when the user dismisses the sheet. */
  onClose: () => void;
  /** Shown above the form. */
  children?: ReactNode;
}

/** Asks when drawings were made, as an age, a year, a month or a day. */
export function DrawnDateSheet({
  isOpen,
  artistId,
  isPlural,
  initialDate,
  skipLabel,
  onSelect,
  onClose,
  children,
}: DrawnDateSheetProps): ReactElement | null {
  const artist = useArtist(artistId);
  if (!artist) return null;

  function handleSubmit(drawnDate: DrawnDate): void {
    onSelect(drawnDate);
    onClose();
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={drawnDateStrings.formatTitle(artist.name, isPlural)}
      hasDraggableContent
      onDismiss={onClose}
    >
      {children}
      <DrawnDateForm artist={artist} initialDate={initialDate} onSubmit={handleSubmit} />
      {skipLabel !== undefined && <TextButton label={skipLabel} onPress={() => onClose()} />}
    </BottomSheet>
  );
}

interface DrawnDateFormProps {
  artist: Artist;
  initialDate: DrawnDate;
  onSubmit: (drawnDate: DrawnDate) => void;
}

function DrawnDateForm({ artist, initialDate, onSubmit }: DrawnDateFormProps): ReactElement {
  const { name, birthday } = artist;
  const today = useToday();
  const [precision, setPrecision] = useState(initialDate.drawnPrecision);
  const [date, setDate] = useState(initialDate.drawnAt);
  const drawnDate = createDrawnDate(date, precision, { birthday, today });

  return (
    <>
      <SegmentedControl
        labels={drawnDateStrings.precisions}
        value={precision}
        onChange={setPrecision}
        style={styles.precisions}
      />
      <View style={styles.form}>
        {precision === 'age' && birthday === null ? (
          <BirthdayForm artist={artist} />
        ) : (
          <>
            <View style={styles.picker}>
              <DrawnDatePicker
                key={precision}
                value={drawnDate}
                bounds={{ birthday, today }}
                onChange={setDate}
              />
              {birthday !== null && drawnDate.drawnAt < birthday && (
                <AppText
                  variant="caption"
                  maxFontSizeMultiplier={maxFontScales.bar}
                  color="textSecondary"
                  isCentered
                >
                  {drawnDateStrings.formatBeforeBirthday(name, formatCalendarDate(birthday))}
                </AppText>
              )}
            </View>
            <Button
              label={drawnDateStrings.formatSubmit(formatDrawnDate(drawnDate, birthday))}
              onPress={() => onSubmit(drawnDate)}
            />
          </>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  precisions: { marginTop: spacing.xs, marginBottom: spacing.sm },
  form: {
    minHeight: PICKER_HEIGHT + spacing.sm + sizes.controlHeight,
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  picker: { height: PICKER_HEIGHT },
});
