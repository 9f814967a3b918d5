import { and, eq } from 'drizzle-orm';

import { renderDrawing } from '@/features/drawings';
import { findRecord } from '@/lib/database/records';
import { drawings } from '@/lib/database/schema/records';
import { hasFile } from '@/lib/files/hasFile';
import type { FileStore } from '@/lib/services/fileStore';
import type { Services } from '@/lib/services/types';

export function hasDocumentFile(files: FileStore, path: string): Promise<boolean> {
  return hasFile(files, files.getDocumentUri(path));
}

/** Lets `writeFile` write to the cache, then moves the result, so `path` is never half written. */
export async function addDocumentFile(
  { createId, files }: Services,
  path: string,
  writeFile: (stagedUri: string) => Promise<void>,
): Promise<void> {
  const stagedUri = files.getCacheUri(`staging/${createId()}`);
  try {
    await writeFile(stagedUri);
    // A restore and a sync can fetch the same path at once. Its contents never differ.
    if (await hasDocumentFile(files, path)) return;
    await files.moveFile(stagedUri, files.getDocumentUri(path));
  } finally {
    await files.deleteFile(stagedUri);
  }
}

/** Renders the record with `id` if it is a drawing with an outdated page and a local original. */
export async function renderIfOutdated(services: Services, id: string): Promise<void> {
  const drawing = await services.database.read((context) => findRecord(context, 'drawings', id));
  if (!drawing?.needsRender || drawing.purgedAt !== null) return;
  if (await hasDocumentFile(services.files, drawing.originalPath))
    await renderDrawing(services, id);
}

/** Completes the rendering that an interrupted sync or restore left. It needs no connection. */
export async function renderOutdatedPages(services: Services): Promise<void> {
  const outdatedDrawings = await services.database.read(({ sql }) =>
    sql
      .select({ id: drawings.id })
      .from(drawings)
      .where(and(eq(drawings.needsRender, true), eq(drawings.deleted, false))),
  );
  for (const { id } of outdatedDrawings) {
    // One original that cannot be decoded must not block the later pages at every launch.
    await renderIfOutdated(services, id).catch((error) =>
      console.warn(`rendering failed for drawing ${id}`, error),
    );
  }
}
