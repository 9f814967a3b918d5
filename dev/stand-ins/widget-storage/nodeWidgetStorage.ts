import type { WidgetSchedule, WidgetStorage } from '@/lib/services/widgetStorage';

interface NodeWidgetStorage extends WidgetStorage {
  /** Every saved schedule, oldest first. */
  savedSchedules: WidgetSchedule[];
}

export function createNodeWidgetStorage(): NodeWidgetStorage {
  const savedSchedules: WidgetSchedule[] = [];

  return {
    savedSchedules,
    getImageDirectoryUri: () => 'file:///app-group/widget-images',
    readSchedule: () => savedSchedules.at(-1) ?? null,
    saveSchedule: (schedule) => savedSchedules.push(schedule),
  };
}
