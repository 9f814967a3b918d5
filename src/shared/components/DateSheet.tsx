import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/lib/services/context';
import { useToday } from '@/shared/hooks/useToday';
import { commonStrings } from '@/shared/strings/common';
import { spacing } from '@/shared/theme/tokens';
import { useColors } from '@/shared/theme/useColors';
import type { CalendarDate } from '@/shared/utils/calendarDate';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

interface DateSheetProps {
  isOpen: boolean;
  title: string;
  initialDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  /** Called after `onSelect`, and when the user dismisses the sheet. */
  onClose: () => void;
}

/** Asks for a date up to today with the system's date picker. */
export function DateSheet({
  isOpen,
  title,
  initialDate,
  onSelect,
  onClose,
}: DateSheetProps): ReactElement {
  function handleSubmit(date: CalendarDate): void {
    onSelect(date);
    onClose();
  }

  return (
    <BottomSheet isOpen={isOpen} title={title} hasDraggableContent onDismiss={onClose}>
      <DateForm initialDate={initialDate} onSubmit={handleSubmit} />
    </BottomSheet>
  );
}

interface DateFormProps {
  initialDate: CalendarDate;
  onSubmit: (date: CalendarDate) => void;
}

function DateForm({ initialDate, onSubmit }: DateFormProps): ReactElement {
  const { DatePicker } = useServices().system;
  const colors = useColors();
  const today = useToday();
  const [date, setDate] = useState(initialDate);

  return (
    <>
      <View style={styles.picker}>
        <DatePicker
          value={date}
          maximumDate={today}
          textColor={colors.textPrimary}
          onChange={setDate}
        />
      </View>
      <Button label={commonStrings.done} onPress={() => onSubmit(date)} />
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center', marginBottom: spacing.md },
});
