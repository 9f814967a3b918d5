import { millisecondsInDay } from 'date-fns/constants';
import { range } from 'es-toolkit/math';

import type { WidgetEntry, WidgetSchedule } from '@/lib/services/widgetStorage';
import type { CalendarDate } from '@/shared/utils/calendarDate';

const MAX_SCHEDULED_DAY_COUNT = 30;

/** The drawings that the widget has already shown. */
interface ShownIds {
  todayId?: string;
  yesterdayId?: string;
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function getDayNumber(date: CalendarDate): number {
  return Date.parse(`${date}T00:00:00Z`) / millisecondsInDay;
}

/** Returns what the widget shows on `dayNumber`, as `WidgetSchedule.findEntry` does in Swift. */
export function findScheduledEntry(
  schedule: WidgetSchedule | null,
  dayNumber: number,
): WidgetEntry | null {
  if (!schedule || schedule.entries.length === 0) return null;
  return schedule.entries.at((dayNumber - schedule.firstDayNumber) % schedule.entries.length)!;
}

export function getShownIds(schedule: WidgetSchedule | null, dayNumber: number): ShownIds {
  return {
    todayId: findScheduledEntry(schedule, dayNumber)?.drawingId,
    yesterdayId:
      schedule?.firstDayNumber === dayNumber
        ? schedule.previousDrawingId
        : findScheduledEntry(schedule, dayNumber - 1)?.drawingId,
  };
}

/** Returns one id per day from `dayNumber` on, in page order, and stops before one would repeat. */
export function selectDailyIds(
  drawingIds: string[],
  dayNumber: number,
  shownIds: ShownIds,
): string[] {
  const firstIndex = selectTodayIndex(drawingIds, dayNumber, shownIds);
  const dayCount = Math.min(drawingIds.length, MAX_SCHEDULED_DAY_COUNT);
  return range(dayCount).map((offset) => drawingIds[(firstIndex + offset) % drawingIds.length]);
}

function selectTodayIndex(
  drawingIds: string[],
  dayNumber: number,
  { todayId, yesterdayId }: ShownIds,
): number {
  if (todayId && drawingIds.includes(todayId)) return drawingIds.indexOf(todayId);
  const index = dayNumber % drawingIds.length;
  return drawingIds[index] === yesterdayId ? index + 1 : index;
}
