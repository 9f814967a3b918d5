import type { ReactElement } from 'react';

import type { Drawing } from '@/lib/database/schema/records';
import { AppText } from '@/shared/components/AppText';
import { drawingStrings } from '@/shared/strings/drawings';
import { maxFontScales } from '@/shared/theme/tokens';
import { type CalendarDate, formatCalendarDate } from '@/shared/utils/calendarDate';

import { formatDrawnAge, formatDrawnCalendarDate } from '../dates/drawnDate';
import { getSavedDate } from '../utils/drawingFields';

const SEPARATOR = ' · ';

interface DrawingDatesProps {
  drawing: Drawing;
  birthday: CalendarDate | null;
}

/** The age and the saved date, with the drawn date when that differs. */
export function DrawingDates({ drawing, birthday }: DrawingDatesProps): ReactElement {
  const age = formatDrawnAge(drawing, birthday);
  const savedDate = formatCalendarDate(getSavedDate(drawing));
  const savedText = drawingStrings.formatSavedDate(savedDate);
  const drawnDate = formatDrawnCalendarDate(drawing, birthday);

  return (
    <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={maxFontScales.bar}>
      {age !== null && (
        <>
          <AppText variant="caption" weight="semibold" maxFontSizeMultiplier={maxFontScales.bar}>
            {age}
          </AppText>
          {SEPARATOR}
        </>
      )}
      {drawnDate === null || drawnDate === savedDate
        ? savedText
        : `${drawingStrings.formatDrawnDate(drawnDate)}\n${savedText}`}
    </AppText>
  );
}
