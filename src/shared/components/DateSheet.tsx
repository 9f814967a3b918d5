import { type ReactElement, useState } from 'react';

import { commonStrings } from '@/shared/strings/common';
import type { CalendarDate } from '@/shared/utils/calendarDate';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { DayPicker } from './DayPicker';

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
  const [date, setDate] = useState(initialDate);

  return (
    <>
      <DayPicker value={date} onChange={setDate} />
      <Button label={commonStrings.done} onPress={() => onSubmit(date)} />
    </>
  );
}
