import type { ReactElement } from 'react';

import { type DrawnDate, formatDrawnDate } from '@/features/drawings';
import { useToday } from '@/shared/hooks/appState';
import { captureStrings } from '@/shared/strings/capture';
import type { CalendarDate } from '@/shared/utils/calendarDate';

import { HeaderChip } from './HeaderChip';

interface DrawnDateButtonProps {
  date: DrawnDate;
  birthday: CalendarDate | null;
  onPress: () => void;
}

export function DrawnDateButton({ date, birthday, onPress }: DrawnDateButtonProps): ReactElement {
  const isToday = date.drawnAt === useToday() && date.drawnPrecision === 'day';
  const label = isToday ? captureStrings.today : formatDrawnDate(date, birthday);
  const accessibilityLabel = isToday
    ? captureStrings.drawnToday
    : captureStrings.formatDateLabel(label);

  return <HeaderChip label={label} accessibilityLabel={accessibilityLabel} onPress={onPress} />;
}
