import { inArray, isNotNull } from 'drizzle-orm';
import { compact, keyBy } from 'es-toolkit/array';

import { findActiveArtist, formatAge } from '@/features/artists';
import { listDrawingIds } from '@/features/drawings';
import { type Artist, type Drawing, drawings } from '@/lib/database/schema/records';
import { readSettings, updateSettings } from '@/lib/database/settings';
import type { Transaction } from '@/lib/database/types';
import type { WidgetEntry, WidgetSchedule } from '@/lib/services/widgetStorage';
import { widgetStrings } from '@/shared/strings/widget';
import { formatCalendarDate, toCalendarDate } from '@/shared/utils/calendarDate';

import { getDayNumber, selectDailyIds } from '../utils/dailySelection';
import { getFileName } from '../utils/getFileName';
import { createWidgetLink } from '../utils/widgetLink';

interface ScheduleWithImages {
  schedule: WidgetSchedule;
  /** The distinct page images that `schedule` names, relative to the documents directory. */
  imagePaths: string[];
}

/** Creates the active artist's schedule from today on, and records today's drawing. */
export async function createSchedule(transaction: Transaction): Promise<ScheduleWithImages> {
  const today = toCalendarDate(transaction.now);
  const firstDayNumber = getDayNumber(today);
  const artist = await findActiveArtist(transaction);
  const drawingIds = artist
    ? await listDrawingIds(transaction, artist.id, isNotNull(drawings.imagePath))
    : [];

  if (!artist || drawingIds.length === 0) {
    return { schedule: { firstDayNumber, entries: [], pinnedEntry: null }, imagePaths: [] };
  }

  const dailyIds = selectDailyIds(drawingIds, today);
  const pinnedId = await pinDrawing(transaction, drawingIds, dailyIds[0]);
  const rows = await transaction.sql
    .select()
    .from(drawings)
    .where(inArray(drawings.id, [pinnedId, ...dailyIds]));
  const rowsById = keyBy(rows, (row) => row.id);

  return {
    schedule: {
      firstDayNumber,
      entries: dailyIds.map((id) => createEntry(rowsById[id], artist)),
      pinnedEntry: createEntry(rowsById[pinnedId], artist),
    },
    imagePaths: compact(rows.map((row) => row.imagePath)),
  };
}

/** Returns the id pinned earlier today if `drawingIds` still has it, or else pins `defaultId`. */
async function pinDrawing(
  transaction: Transaction,
  drawingIds: string[],
  defaultId: string,
): Promise<string> {
  const today = toCalendarDate(transaction.now);
  const { widgetDay, widgetDrawingId } = await readSettings(transaction);
  if (widgetDay === today && widgetDrawingId && drawingIds.includes(widgetDrawingId)) {
    return widgetDrawingId;
  }

  await updateSettings(transaction, { widgetDay: today, widgetDrawingId: defaultId });
  return defaultId;
}

function createEntry({ id, title, drawnAt, imagePath }: Drawing, artist: Artist): WidgetEntry {
  return {
    title: title.trim() || widgetStrings.untitled,
    byline: widgetStrings.formatByline(artist.name, formatAge(artist.birthday, drawnAt)),
    drawnDate: formatCalendarDate(drawnAt),
    imageName: getFileName(imagePath!),
    url: createWidgetLink(id),
  };
}
