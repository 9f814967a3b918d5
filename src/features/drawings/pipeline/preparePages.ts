import type { Drawing } from '@/lib/database/schema/records';
import { hasCompleteDocument } from '@/lib/files/completeFiles';
import type { Services } from '@/lib/services/types';
import { StorageFullError } from '@/shared/errors';
import type { TaskControl } from '@/shared/feedback/progress';

import { getDrawing, getDrawings } from '../services/drawingQueries';
import { waitForImageTasks } from './runImageTask';
import { renderDrawing } from './updateImage';

/** A drawing whose page file exists. */
export type RenderedDrawing = Drawing & { imagePath: string; thumbPath: string };

interface PreparedPages {
  /** The current rows, in the order of `ids`. */
  available: RenderedDrawing[];
  /** The drawings that have no page file and no original that can be rendered. */
  unavailable: Drawing[];
}

/**
 * Call this before reading page files. It waits for pending edits, then renders each missing or
 * outdated page and thumbnail again. After an abort, the result lacks the remaining drawings.
 */
export async function preparePages(
  services: Services,
  ids: string[],
  control?: TaskControl,
): Promise<PreparedPages> {
  await waitForImageTasks();
  const drawings = await services.database.read((context) => getDrawings(context, ids));
  const pages: PreparedPages = { available: [], unavailable: [] };
  for (const [index, storedDrawing] of drawings.entries()) {
    if (control?.signal.aborted) break;
    control?.reportProgress(index, ids.length);
    const isCurrent = await hasCurrentPage(services, storedDrawing);
    const drawing = isCurrent ? storedDrawing : await repairPage(services, storedDrawing);
    if (isCurrent || (await hasImage(services, drawing.imagePath)))
      pages.available.push(drawing as RenderedDrawing);
    else pages.unavailable.push(drawing);
  }
  return pages;
}

async function hasCurrentPage(services: Services, drawing: Drawing): Promise<boolean> {
  return (
    !drawing.needsRender &&
    (await hasImage(services, drawing.imagePath)) &&
    (await hasImage(services, drawing.thumbPath))
  );
}

/** Returns the current row. If the render fails, the drawing keeps any page that it has. */
async function repairPage(services: Services, drawing: Drawing): Promise<Drawing> {
  if (!(await hasImage(services, drawing.originalPath))) return drawing;

  try {
    await renderDrawing(services, drawing.id);
  } catch (error) {
    if (error instanceof StorageFullError) throw error;
    console.warn(`rendering failed for drawing ${drawing.id}`, error);
  }
  return services.database.read((context) => getDrawing(context, drawing.id));
}

/** An empty or truncated file counts as missing. */
async function hasImage({ files }: Services, path: string | null): Promise<boolean> {
  return path !== null && hasCompleteDocument(files, path);
}
