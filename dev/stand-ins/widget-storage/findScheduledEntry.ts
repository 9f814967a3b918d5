import type { WidgetEntry, WidgetSchedule } from '@/lib/services/widgetStorage';

/** Returns what the widget shows on `dayNumber`, as `WidgetSchedule.findEntry` does in Swift. */
export function findScheduledEntry(
  schedule: WidgetSchedule | null,
  dayNumber: number,
): WidgetEntry | null {
  if (!schedule || schedule.entries.length === 0) return null;
  const offset = dayNumber - schedule.firstDayNumber;
  return offset === 0
    ? schedule.pinnedEntry
    : schedule.entries.at(offset % schedule.entries.length)!;
}
