import { createExactDate, getEditableDrawings } from '@/features/drawings';
import { updateRecord } from '@/lib/database/records';
import type { Services } from '@/lib/services/types';
import { getUserMessage } from '@/shared/errors';
import { commonStrings } from '@/shared/strings/common';
import { photoStrings } from '@/shared/strings/photos';
import { type CalendarDate, formatCalendarDate } from '@/shared/utils/calendarDate';

import type { ImportedPhoto } from '../types';

interface DateChange {
  id: string;
  drawnAt: CalendarDate;
}

/** Asks whether to date each drawing by its photo, if any photo is older than its `drawnAt`. */
export async function offerPhotoDates(
  services: Services,
  imported: ImportedPhoto[],
): Promise<void> {
  const changes = imported.flatMap(({ drawing, takenAt }) =>
    takenAt !== null && takenAt < drawing.drawnAt ? [{ id: drawing.id, drawnAt: takenAt }] : [],
  );
  if (changes.length === 0) return;

  const [oldestDate] = changes.map(({ drawnAt }) => drawnAt).sort();
  const isAccepted = await services.system.requestConfirmation({
    title: photoStrings.formatOlderDatesTitle(changes.length),
    message: photoStrings.formatOlderDatesMessage(changes.length, formatCalendarDate(oldestDate)),
    confirmLabel: photoStrings.formatUseDates(changes.length),
    cancelLabel: photoStrings.declineDates,
    isDestructive: false,
  });
  if (!isAccepted) return;

  try {
    await applyDateChanges(services, changes);
  } catch (error) {
    // The import's summary would replace a toast.
    await services.system.showAlert(commonStrings.errorTitle, getUserMessage(error));
  }
}

function applyDateChanges({ database }: Services, changes: DateChange[]): Promise<void> {
  return database.write(async (transaction) => {
    const ids = changes.map(({ id }) => id);
    for (const [index, drawing] of (await getEditableDrawings(transaction, ids)).entries()) {
      await updateRecord(transaction, 'drawings', drawing, createExactDate(changes[index].drawnAt));
    }
  });
}
