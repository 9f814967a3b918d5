import type { ReactElement } from 'react';

import { formatAge } from '@/features/artists';
import type { Drawing } from '@/lib/database/schema/records';
import { AppText } from '@/shared/components/AppText';
import { drawingStrings } from '@/shared/strings/drawings';
import { type CalendarDate, formatCalendarDate, toCalendarDate } from '@/shared/utils/calendarDate';

const SEPARATOR = ' · ';

interface DrawingDatesProps {
  drawing: Drawing;
  birthday: CalendarDate | null;
}

/** The age and the saved date, with the drawn date when that differs. */
export function DrawingDates({ drawing, birthday }: DrawingDatesProps): ReactElement {
  const age = formatAge(birthday, drawing.drawnAt);
  const savedDate = toCalendarDate(drawing.savedAt);
  const savedText = drawingStrings.formatSavedDate(formatCalendarDate(savedDate));
  const drawnText = drawingStrings.formatDrawnDate(formatCalendarDate(drawing.drawnAt));

  return (
    <AppText variant="caption" color="textSecondary">
      {age !== null && (
        <>
          <AppText variant="caption" weight="semibold">
            {age}
          </AppText>
          {SEPARATOR}
        </>
      )}
      {drawing.drawnAt === savedDate ? savedText : `${drawnText}\n${savedText}`}
    </AppText>
  );
}
