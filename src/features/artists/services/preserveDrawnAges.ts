import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { and, eq } from 'drizzle-orm';

import { updateRecords } from '@/lib/database/records';
import { type Artist, drawings } from '@/lib/database/schema/records';
import type { Transaction } from '@/lib/database/types';
import { type CalendarDate, parseCalendarDate, toCalendarDate } from '@/shared/utils/calendarDate';

/** Moves the dates that were entered as an age, so that they give the same age with `birthday`. */
export async function preserveDrawnAges(
  transaction: Transaction,
  artist: Artist,
  birthday: CalendarDate,
): Promise<void> {
  if (artist.birthday === null || artist.birthday === birthday) return;

  const dayCount = differenceInCalendarDays(
    parseCalendarDate(birthday),
    parseCalendarDate(artist.birthday),
  );
  const datedByAge = await transaction.db
    .select()
    .from(drawings)
    .where(and(eq(drawings.artistId, artist.id), eq(drawings.drawnPrecision, 'age')));
  await updateRecords(transaction, 'drawings', datedByAge, ({ drawnAt, drawnPrecision }) => ({
    drawnAt: toCalendarDate(addDays(parseCalendarDate(drawnAt), dayCount)),
    drawnPrecision,
  }));
}
