import { debounce } from 'es-toolkit/function';

import { PAGE_ORDER_FIELDS } from '@/features/drawings';
import { type Dependency, isAffectedByChanges } from '@/lib/database/dependencies';
import { readSettings } from '@/lib/database/settings';
import type { ReadContext } from '@/lib/database/types';
import { toCalendarDate } from '@/shared/utils/calendarDate';

import { updateWidget, type WidgetServices } from './updateWidget';

/** Longer than the pause between two shots or imported photos, so a batch causes one update. */
const DEBOUNCE_MS = 5000;

const DEPENDENCIES: Dependency[] = [
  { table: 'drawings', fields: [...PAGE_ORDER_FIELDS, 'title', 'drawnAt', 'imagePath'] },
  { table: 'artists', fields: ['name', 'birthday', 'deleted'] },
  { table: 'settings', fields: ['activeArtistId'] },
];

interface WidgetUpdater {
  /** Updates at once on a new day, which pins its drawing before a commit can change the index. */
  handleForeground(): Promise<void>;
  /** Starts the scheduled update now, if there is one. */
  flushUpdate(): void;
  stopUpdates(): void;
}

/** Updates after launch, and after each commit that changes what the widget shows. */
export function startWidgetUpdater(services: WidgetServices): WidgetUpdater {
  function runUpdate(): void {
    updateWidget(services).catch(reportFailure);
  }

  const scheduleUpdate = debounce(runUpdate, DEBOUNCE_MS);
  const unsubscribe = services.database.subscribeToChanges((changes) => {
    if (isAffectedByChanges(DEPENDENCIES, changes)) scheduleUpdate();
  });

  async function handleForeground(): Promise<void> {
    scheduleUpdate();
    if (await services.database.read(isNewWidgetDay).catch(reportFailure)) scheduleUpdate.flush();
  }
  void handleForeground();

  return {
    handleForeground,
    flushUpdate: scheduleUpdate.flush,
    stopUpdates() {
      unsubscribe();
      scheduleUpdate.cancel();
    },
  };
}

async function isNewWidgetDay(context: ReadContext): Promise<boolean> {
  return (await readSettings(context)).widgetDay !== toCalendarDate(context.now);
}

/** After a failure the widget keeps its schedule, and the next return to the foreground retries. */
function reportFailure(error: unknown): void {
  console.warn('widget update failed', error);
}
