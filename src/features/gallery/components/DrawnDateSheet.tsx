import { type ReactElement, useState } from 'react';

import { useDrawing } from '@/features/drawings';
import { DateSheet } from '@/shared/components/DateSheet';
import { useToday } from '@/shared/hooks/useToday';
import { galleryStrings } from '@/shared/strings/gallery';
import type { CalendarDate } from '@/shared/utils/calendarDate';

interface DrawnDateSheetProps {
  isOpen: boolean;
  selectedIds: string[];
  onSelect: (date: CalendarDate) => void;
  onClose: () => void;
}

/** Opens at the previously selected date, because consecutive selections have similar dates. */
export function DrawnDateSheet({
  isOpen,
  selectedIds,
  onSelect,
  onClose,
}: DrawnDateSheetProps): ReactElement {
  const [lastDate, setLastDate] = useState<CalendarDate | null>(null);
  const firstDrawing = useDrawing(selectedIds.at(0) ?? '');
  const today = useToday();

  function handleSelect(date: CalendarDate): void {
    setLastDate(date);
    onSelect(date);
  }

  return (
    <DateSheet
      isOpen={isOpen}
      title={galleryStrings.dateTitle}
      initialDate={lastDate ?? firstDrawing?.drawnAt ?? today}
      onSelect={handleSelect}
      onClose={onClose}
    />
  );
}
