import { and, eq, isNull, type SQL } from 'drizzle-orm';

import { renderDrawing } from '@/features/drawings';
import { drawings } from '@/lib/database/schema/records';
import type { FileStore } from '@/lib/services/fileStore';
import type { Services } from '@/lib/services/types';

export async function hasDocumentFile(files: FileStore, path: string): Promise<boolean> {
  return (await files.getFileSize(files.getDocumentUri(path))) !== null;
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
    await files.moveFile(stagedUri, files.getDocumentUri(path));
  } catch (error) {
    await files.deleteFile(stagedUri);
    throw error;
  }
}

/** Renders the record with `id` if it is a drawing with an outdated page and a local original. */
export function renderIfOutdated(services: Services, id: string): Promise<void> {
  return renderMatchingPages(services, eq(drawings.id, id));
}

/** Completes the rendering that an interrupted sync or restore left. It needs no connection. */
export function renderOutdatedPages(services: Services): Promise<void> {
  return renderMatchingPages(services, eq(drawings.deleted, false));
}

async function renderMatchingPages(services: Services, condition: SQL): Promise<void> {
  const outdatedDrawings = await services.database.read(({ sql }) =>
    sql
      .select({ id: drawings.id, originalPath: drawings.originalPath })
      .from(drawings)
      .where(and(condition, eq(drawings.needsRender, true), isNull(drawings.purgedAt))),
  );
  for (const { id, originalPath } of outdatedDrawings) {
    if (await hasDocumentFile(services.files, originalPath)) await renderDrawing(services, id);
  }
}
