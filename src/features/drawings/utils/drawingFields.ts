import type { Drawing } from '@/lib/database/schema/records';
import { drawingStrings } from '@/shared/strings/drawings';
import type { Size } from '@/shared/types/geometry';
import { type CalendarDate, toCalendarDate } from '@/shared/utils/calendarDate';

/** Returns `title`, or the text for an untitled drawing if it is blank. */
export function getDisplayTitle({ title }: Drawing): string {
  return title.trim() || drawingStrings.untitled;
}

/** Returns the size of the cropped and rotated image, in pixels. */
export function getImageSize({ imageWidth, imageHeight }: Drawing): Size {
  return { width: imageWidth, height: imageHeight };
}

/** A record from a version 1 device has no `savedOn`, so this device's time zone decides. */
export function getSavedDate({ savedOn, savedAt }: Drawing): CalendarDate {
  return savedOn ?? toCalendarDate(savedAt);
}
