import { partition } from 'es-toolkit/array';
import { createStore } from 'zustand/vanilla';

import { createExactDate, type DrawnDate, getEditableDrawings } from '@/features/drawings';
import { updateRecords } from '@/lib/database/records';
import type { Drawing } from '@/lib/database/schema/records';
import type { Services } from '@/lib/services/types';
import { getUserMessage } from '@/shared/errors';
import { photoStrings } from '@/shared/strings/photos';
import { type CalendarDate, formatCalendarDate } from '@/shared/utils/calendarDate';

import type { ImportedPhoto } from '../types';

/** A single photo is usually the drawing of the day. */
const MIN_UNDATED_COUNT = 2;

export interface DateQuestion {
  drawings: Drawing[];
  /** Takes null for a skipped question. Only the first call has an effect. */
  resolve: (drawnDate: DrawnDate | null) => void;
}

/** `ImportDateSheet` shows `question`, which stays set while the sheet closes. */
export const dateQuestionStore = createStore<{ question: DateQuestion | null; isOpen: boolean }>(
  () => ({ question: null, isOpen: false }),
);

/** Offers the dates of the older photos, then asks for one date for the others. */
export async function askForDates(services: Services, imported: ImportedPhoto[]): Promise<void> {
  const [olderPhotos, otherPhotos] = partition(
    imported,
    (photo) => getPhotoDate(photo) < photo.drawing.drawnAt,
  );
  const undatedPhotos = otherPhotos.filter(({ save }) => !save.drawnDate);

  if (olderPhotos.length > 0 && (await confirmPhotoDates(services, olderPhotos))) {
    await saveDates(services, olderPhotos, (photo) => createExactDate(getPhotoDate(photo)));
  }
  if (undatedPhotos.length >= MIN_UNDATED_COUNT) {
    const drawnDate = await requestDrawnDate(undatedPhotos.map(({ drawing }) => drawing));
    if (drawnDate) await saveDates(services, undatedPhotos, () => drawnDate);
  }
}

function getPhotoDate({ save, drawing }: ImportedPhoto): CalendarDate {
  return save.libraryPhoto.takenOn ?? drawing.drawnAt;
}

function confirmPhotoDates({ system }: Services, photos: ImportedPhoto[]): Promise<boolean> {
  const [oldestDate] = photos.map(getPhotoDate).sort();
  return system.requestConfirmation({
    title: photoStrings.formatOlderDatesTitle(photos.length),
    message: photoStrings.formatOlderDatesMessage(photos.length, formatCalendarDate(oldestDate)),
    confirmLabel: photoStrings.formatUseDates(photos.length),
    cancelLabel: photoStrings.declineDates,
    isDestructive: false,
  });
}

async function requestDrawnDate(drawings: Drawing[]): Promise<DrawnDate | null> {
  const drawnDate = await new Promise<DrawnDate | null>((resolve) =>
    dateQuestionStore.setState({ question: { drawings, resolve }, isOpen: true }),
  );
  dateQuestionStore.setState({ isOpen: false });
  return drawnDate;
}

async function saveDates(
  { database, system }: Services,
  photos: ImportedPhoto[],
  getDate: (photo: ImportedPhoto) => DrawnDate,
): Promise<void> {
  const ids = photos.map(({ drawing }) => drawing.id);
  try {
    await database.write(async (transaction) => {
      const drawings = await getEditableDrawings(transaction, ids);
      await updateRecords(transaction, 'drawings', drawings, (_, index) => getDate(photos[index]));
    });
  } catch (error) {
    // The import's summary would replace a toast.
    await system.showAlert(photoStrings.datesNotSaved, getUserMessage(error));
  }
}
