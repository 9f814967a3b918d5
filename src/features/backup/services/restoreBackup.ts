import { differenceBy } from 'es-toolkit/array';

import { listArtists } from '@/features/artists';
import { separateConcurrentBatches } from '@/features/drawings';
import { canEditArtist, readAccess } from '@/features/premium';
import { mergeDuplicateArtists } from '@/features/records';
import type { Artist } from '@/lib/database/schema/records';
import type { ReadContext } from '@/lib/database/types';
import type { Services } from '@/lib/services/types';
import type { TaskControl } from '@/shared/feedback/progress';

import type { RestoredBackupSummary } from '../types';
import { type ConfirmedBackup, importEntry, importPage } from './importEntry';
import { isTombstone, iterateEntries } from './readManifest';

/**
 * Merges `backup` into this device's data. Resolves to null if cancelled. Each record commits with
 * its file, so a second call continues a stopped one.
 */
export async function restoreBackup(
  services: Services,
  backup: ConfirmedBackup,
  { signal, reportProgress }: TaskControl,
): Promise<RestoredBackupSummary | null> {
  const { database } = services;
  const previousReadOnlyArtists = await database.read(listReadOnlyArtists);
  const undeletedArtistNames: string[] = [];
  const repairedIds = new Set<string>();
  let addedCount = 0;
  let deletedCount = 0;
  let completedCount = 0;

  for await (const entry of iterateEntries(services, backup)) {
    if (signal.aborted) return null;
    if (isTombstone(entry)) continue;
    const imported = await importEntry(services, backup, entry);
    if (!imported) continue;

    const { merged, isNew, isRepaired, undeletedArtistName } = imported;
    if (undeletedArtistName) undeletedArtistNames.push(undeletedArtistName);
    if (merged.table === 'artists') continue;

    const drawingId = merged.table === 'drawings' ? merged.id : merged.fields.drawingId;
    const wasPresent = !isNew && !backup.purgedIds.has(drawingId);
    if (wasPresent && isRepaired) repairedIds.add(drawingId);
    if (merged.table !== 'drawings') continue;

    const hasPicture = await importPage(services, backup, entry);
    const isDeletedSinceBackup = merged.fields.deleted && !entry.record.fields.deleted;
    if (hasPicture && (!wasPresent || isDeletedSinceBackup)) {
      if (merged.fields.deleted) deletedCount++;
      else addedCount++;
    }
    reportProgress(++completedCount, backup.manifest.drawingCount);
  }

  const artistIds = backup.artistEntries.map(({ record }) => record.id);
  await database.write(async (transaction) => {
    await separateConcurrentBatches(transaction, 'backup');
    await mergeDuplicateArtists(transaction, artistIds);
  });
  const readOnlyArtists = await database.read(listReadOnlyArtists);
  const newReadOnlyArtists = differenceBy(readOnlyArtists, previousReadOnlyArtists, ({ id }) => id);
  return {
    addedCount,
    repairedCount: repairedIds.size,
    deletedCount,
    undeletedArtistNames,
    readOnlyArtistNames: newReadOnlyArtists.map(({ name }) => name),
  };
}

async function listReadOnlyArtists(context: ReadContext): Promise<Artist[]> {
  const access = await readAccess(context);
  return (await listArtists(context)).filter(({ id }) => !canEditArtist(access, id));
}
