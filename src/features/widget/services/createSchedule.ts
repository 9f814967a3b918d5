import { and, eq, isNotNull, type SQL } from 'drizzle-orm';

import { findActiveArtist } from '@/features/artists';
import {
  formatDrawnAge,
  formatDrawnCalendarDate,
  getDrawings,
  listDrawingIds,
} from '@/features/drawings';
import { type Artist, type Drawing, drawings } from '@/lib/database/schema/records';
import type { ReadContext } from '@/lib/database/types';
import { getFileName } from '@/lib/files/documentFiles';
import type { WidgetEntry, WidgetSchedule } from '@/lib/services/widgetStorage';
import { widgetStrings } from '@/shared/strings/drawings';
import { toCalendarDate } from '@/shared/utils/calendarDate';

import { getDayNumber, getShownIds, selectDailyIds } from '../utils/dailySelection';
import { createWidgetLink } from '../utils/widgetLink';

interface ScheduleWithImages {
  schedule: WidgetSchedule;
  /** The page images that `schedule` names, relative to the documents directory. */
  imagePaths: string[];
}

/** Creates the active artist's schedule from today on, as a continuation of `storedSchedule`. */
export async function createSchedule(
  context: ReadContext,
  storedSchedule: WidgetSchedule | null,
): Promise<ScheduleWithImages> {
  const firstDayNumber = getDayNumber(toCalendarDate(context.now));
  const artist = await findActiveArtist(context);
  if (!artist) return { schedule: { firstDayNumber, entries: [] }, imagePaths: [] };

  const shownIds = getShownIds(storedSchedule, firstDayNumber);
  const drawingIds = await listDrawingIds(context, artist.id, matchCroppedPages());
  const rows = await getDrawings(context, selectDailyIds(drawingIds, firstDayNumber, shownIds));

  return {
    schedule: {
      firstDayNumber,
      entries: rows.map((drawing) => createEntry(drawing, artist)),
      previousDrawingId: shownIds.yesterdayId,
    },
    imagePaths: rows.map((drawing) => drawing.imagePath!),
  };
}

/** A "Check crop" photo can show the room, and so can the old image of a page with a new crop. */
function matchCroppedPages(): SQL | undefined {
  return and(
    isNotNull(drawings.imagePath),
    eq(drawings.needsReview, false),
    eq(drawings.needsRender, false),
  );
}

function createEntry(drawing: Drawing, artist: Artist): WidgetEntry {
  const { id, title, imagePath } = drawing;
  return {
    drawingId: id,
    title: title.trim() || null,
    byline: widgetStrings.formatByline(artist.name, formatDrawnAge(drawing, artist.birthday)),
    drawnDate: formatDrawnCalendarDate(drawing, artist.birthday) ?? '',
    imageName: getFileName(imagePath!),
    url: createWidgetLink(id),
  };
}
