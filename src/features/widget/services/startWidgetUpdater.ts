import { debounce } from 'es-toolkit/function';

import { PAGE_ORDER_FIELDS } from '@/features/drawings';
import { type Dependency, isAffectedByChanges } from '@/lib/database/changes';

import { updateWidget, type WidgetServices } from './updateWidget';

/** Longer than the pause between two shots or imported photos, so a batch causes one update. */
const DEBOUNCE_MS = 5000;

const DEPENDENCIES: Dependency[] = [
  {
    table: 'drawings',
    fields: [
      ...PAGE_ORDER_FIELDS,
      'title',
      'drawnAt',
      'drawnPrecision',
      'imagePath',
      'needsReview',
      'needsRender',
    ],
  },
  { table: 'artists', fields: ['name', 'birthday', 'deleted'] },
  { table: 'settings', fields: ['activeArtistId'] },
];

interface WidgetUpdater {
  scheduleUpdate(): void;
  /** Starts the scheduled update now, if there is one. */
  flushUpdate(): void;
  stopUpdates(): void;
}

/** Updates after launch, and after each commit that changes what the widget shows. */
export function startWidgetUpdater(services: WidgetServices): WidgetUpdater {
  function runUpdate(): void {
    // After a failure the widget keeps its schedule, and the next return to the foreground retries.
    updateWidget(services).catch((error) => console.warn('widget update failed', error));
  }

  const scheduleUpdate = debounce(runUpdate, DEBOUNCE_MS);
  const unsubscribe = services.database.subscribeToChanges((changes) => {
    if (isAffectedByChanges(DEPENDENCIES, changes)) scheduleUpdate();
  });
  scheduleUpdate();

  return {
    scheduleUpdate,
    flushUpdate: scheduleUpdate.flush,
    stopUpdates() {
      unsubscribe();
      scheduleUpdate.cancel();
    },
  };
}
