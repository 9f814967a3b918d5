import type { PickedPhoto } from '@/lib/services/photoPicker';
import { type CalendarDate, toCalendarDate } from '@/shared/utils/calendarDate';

import { parseDateText } from './parseDateText';

/** A reset clock starts at an epoch, which is the day before in western time zones, and runs on. */
const RESET_CLOCK_PERIODS = [
  { start: '1900-01-01', end: '1970-12-31' },
  { start: '1979-12-31', end: '1980-01-31' },
  { start: '1999-12-31', end: '2000-01-31' },
  { start: '2000-12-31', end: '2001-01-01' },
];

/** Cameras also reset to midnight on January 1 of their model year, and Android to a day in 2002. */
const RESET_TIME_PATTERN = /\d{4}\D?01\D?01\D?00\D?0\d\D?\d\d|2002:12:08 12:00:00/;

/** A UUID, a hash, a Facebook id or a camera's counter, whose digits can resemble a date. */
const IDENTIFIER_PATTERN =
  /[\da-f]{8}(-[\da-f]{4}){3}-|[\da-f]{24}|\d_[no]\.|^(received|snapchat)|^(img|dsc[nf]?)_?\d{4}([-_ ]\d)+\./i;

/** Facebook, WeChat and LINE name a saved photo by its epoch milliseconds. */
const EPOCH_NAME_PATTERN =
  /^(?:(?:fb_)?img[-_]|mmexport|wx_camera_|microMsg\.|line_)?(1\d{12})(?!\d)/i;

/** Returns the day on which the photo was taken, from its most reliable plausible date. */
export function findPhotoDate(
  { exif, fileName }: Pick<PickedPhoto, 'exif' | 'fileName'>,
  today: CalendarDate,
): CalendarDate | null {
  const dates = [
    parseClockText(exif.dateTimeOriginal ?? ''),
    parseClockText(exif.dateTimeDigitized ?? ''),
    parseFileName(fileName ?? ''),
    // The time of the last edit, which is the only date that many scanners write.
    parseClockText(exif.dateTime ?? ''),
  ];
  return dates.find((date) => date !== null && date <= today && !isResetClockDate(date)) ?? null;
}

function parseFileName(fileName: string): CalendarDate | null {
  if (IDENTIFIER_PATTERN.test(fileName)) return null;
  const epochMs = EPOCH_NAME_PATTERN.exec(fileName)?.[1];
  return epochMs ? toCalendarDate(Number(epochMs)) : parseClockText(fileName);
}

function parseClockText(text: string): CalendarDate | null {
  return RESET_TIME_PATTERN.test(text) ? null : parseDateText(text);
}

function isResetClockDate(date: CalendarDate): boolean {
  return RESET_CLOCK_PERIODS.some(({ start, end }) => start <= date && date <= end);
}
