import { type ReactElement, useState } from 'react';

import { createExactDate, type DrawnDate, DrawnDateSheet, useDrawing } from '@/features/drawings';
import { useToday } from '@/shared/hooks/appState';

interface SelectionDateSheetProps {
  isOpen: boolean;
  artistId: string;
  selectedIds: string[];
  onSelect: (date: DrawnDate) => void;
  onClose: () => void;
}

/** Opens at the previously selected date, because consecutive selections have similar dates. */
export function SelectionDateSheet({
  isOpen,
  artistId,
  selectedIds,
  onSelect,
  onClose,
}: SelectionDateSheetProps): ReactElement {
  const [lastDate, setLastDate] = useState<DrawnDate | null>(null);
  const firstDrawing = useDrawing(selectedIds.at(0) ?? '');
  const today = useToday();

  function handleSelect(date: DrawnDate): void {
    setLastDate(date);
    onSelect(date);
  }

  return (
    <DrawnDateSheet
      isOpen={isOpen}
      artistId={artistId}
      isPlural={selectedIds.length > 1}
      initialDate={lastDate ?? firstDrawing ?? createExactDate(today)}
      onSelect={handleSelect}
      onClose={onClose}
    />
  );
}
