import { and, eq } from 'drizzle-orm';

import { findRecord } from '@/lib/database/records';
import { drawings } from '@/lib/database/schema/records';
import { hasCompleteDocument } from '@/lib/files/completeFiles';
import type { Services } from '@/lib/services/types';

import { preparePages } from './preparePages';
import { renderDrawing } from './updateImage';

/** Renders the record with `id` if it is a drawing with an outdated page and a whole original. */
export async function renderIfOutdated(services: Services, id: string): Promise<void> {
  const drawing = await services.database.read((context) => findRecord(context, 'drawings', id));
  if (!drawing?.needsRender || drawing.purgedAt !== null) return;
  if (await hasCompleteDocument(services.files, drawing.originalPath)) {
    await renderDrawing(services, id);
  }
}

/** Completes the rendering that an interrupted sync or restore left. It needs no connection. */
export async function renderOutdatedPages(services: Services): Promise<void> {
  const outdatedDrawings = await services.database.read(({ db }) =>
    db
      .select({ id: drawings.id })
      .from(drawings)
      .where(and(eq(drawings.needsRender, true), eq(drawings.deleted, false))),
  );
  await preparePages(
    services,
    outdatedDrawings.map(({ id }) => id),
  );
}
