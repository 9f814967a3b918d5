import { isEqual } from 'es-toolkit/predicate';

import {
  assertHasOriginal,
  describeChange,
  type DrawingChange,
  type DrawnDate,
  editPage,
  getEditableDrawings,
  renderOutdatedPages,
  revertChanges,
  updateDrawings,
} from '@/features/drawings';
import type { LightMode } from '@/features/scanner';
import type { Drawing } from '@/lib/database/schema/records';
import type { Services } from '@/lib/services/types';
import type { TaskControl } from '@/shared/feedback/progress';
import { addRotation } from '@/shared/utils/imageSize';

/** Writes `fields` to every drawing in `ids`, or to none if one is read-only. */
export function setDrawingFields(
  { database }: Services,
  ids: string[],
  fields: DrawnDate | Pick<Drawing, 'favorite'> | Pick<Drawing, 'needsReview'>,
): Promise<DrawingChange[]> {
  return database.write(async (transaction) =>
    updateDrawings(transaction, await getEditableDrawings(transaction, ids), () => fields),
  );
}

/** Turns each page 90° clockwise. */
export function rotateDrawings(
  services: Services,
  ids: string[],
  control: TaskControl,
): Promise<DrawingChange[]> {
  return editPages(services, ids, control, ({ rotation }) => ({
    rotation: addRotation(rotation, 90),
  }));
}

export function setLightMode(
  services: Services,
  ids: string[],
  lightMode: LightMode,
  control: TaskControl,
): Promise<DrawingChange[]> {
  return editPages(services, ids, control, () => ({ lightMode }));
}

/**
 * Renders one page at a time. If `signal` aborts, it returns the changes that are finished. A failure
 * reverts them, because they would have no Undo and a retry would rotate them twice.
 */
async function editPages(
  services: Services,
  ids: string[],
  { signal, reportProgress }: TaskControl,
  getEdit: (drawing: Drawing) => Pick<Drawing, 'rotation'> | Pick<Drawing, 'lightMode'>,
): Promise<DrawingChange[]> {
  const drawings = await services.database.read((context) => getEditableDrawings(context, ids));
  for (const drawing of drawings) await assertHasOriginal(services, drawing);

  const pendingChanges = drawings
    .map((drawing) => describeChange(drawing, getEdit(drawing)))
    .filter(({ before, after }) => !isEqual(before, after));
  const changes: DrawingChange[] = [];
  try {
    for (const { id, before, after } of pendingChanges) {
      if (signal.aborted) break;
      reportProgress(changes.length, pendingChanges.length);
      await editPage(services, id, after);
      changes.push({ id, before: { ...before, needsRender: true }, after });
    }
    return changes;
  } catch (error) {
    await undoChanges(services, changes);
    throw error;
  }
}

/** Reverts `changes` in one transaction, then renders the pages that this has outdated. */
export async function undoChanges(services: Services, changes: DrawingChange[]): Promise<void> {
  await services.database.write((transaction) => revertChanges(transaction, changes));
  if (changes.some(({ before }) => before.needsRender)) await renderOutdatedPages(services);
}
