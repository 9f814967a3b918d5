import { difference } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';

import { listArtists } from '@/features/artists';
import { getDrawing, importPageImage, renderIfOutdated } from '@/features/drawings';
import {
  deleteEmptyDuplicateArtists,
  DELETION_FIELDS,
  findRequiredPath,
  importRecord,
  mergeDuplicateArtists,
  relinkVoiceNotes,
  undeleteArtistsWithDrawings,
  revertPurge,
} from '@/features/records';
import { findRecord } from '@/lib/database/records';
import type { Transaction } from '@/lib/database/types';
import { addDocumentFile, hasDocumentFile } from '@/lib/files/documentFiles';
import { joinUri } from '@/lib/files/joinUri';
import type { Services } from '@/lib/services/types';
import { StorageFullError } from '@/shared/errors';
import type { TaskControl } from '@/shared/feedback/progress';

import type { BackupEntry } from '../schema';
import { iterateEntries } from './readManifest';
import type { VerifiedBackup } from './verifyBackup';

interface RestoreRequest extends VerifiedBackup {
  /** Whether the drawings in `purgedIds` return to Recently deleted. */
  revertsPurges: boolean;
}

/**
 * Merges `backup` into this device's data and resolves to the number of drawings added, or to null
 * if cancelled. Each record commits with its file, so a stopped restore can be repeated.
 */
export async function restoreBackup(
  services: Services,
  backup: RestoreRequest,
  { signal, reportProgress }: TaskControl,
): Promise<number | null> {
  const { database, files } = services;
  let addedDrawingCount = 0;
  let completedCount = 0;

  for await (const entry of iterateEntries(files, backup.backupUri, backup.manifest)) {
    if (signal.aborted) return null;
    const { table, fields } = entry.record;
    const isNew = await database.write((transaction) =>
      restoreEntry(services, transaction, backup, entry),
    );
    if (table === 'drawings') {
      await restorePage(services, backup, entry);
      if (isNew && !fields.deleted) addedDrawingCount++;
      reportProgress(++completedCount, backup.manifest.drawingCount);
    }
  }

  await database.write((transaction) => mergeDuplicateArtists(transaction, backup.artistIds));
  return addedDrawingCount;
}

/** Resolves to whether the record is new to this device. */
async function restoreEntry(
  services: Services,
  transaction: Transaction,
  backup: RestoreRequest,
  { record, file }: BackupEntry,
): Promise<boolean> {
  if (backup.revertsPurges && backup.purgedIds.has(record.id)) {
    await revertPurge(transaction, record);
  }
  const { merged, isNew } = await importRecord(
    transaction,
    await omitConflictingDeletion(transaction, record),
  );
  if (file && file.path === (await findRequiredPath(transaction, merged))) {
    await restoreFile(services, backup, file.path);
  }

  await relinkVoiceNotes(transaction, [merged]);
  await undeleteArtistsWithDrawings(transaction);
  if (isNew && record.table === 'artists') {
    const artistIds = (await listArtists(transaction)).map(({ id }) => id);
    const localOnlyIds = difference(artistIds, backup.artistIds);
    await deleteEmptyDuplicateArtists(transaction, { localOnlyIds, addedIds: [record.id] });
  }
  return isNew;
}

/** A restore never removes a drawing from a sketchbook: an old `deletedAt` would purge it at once. */
async function omitConflictingDeletion(
  transaction: Transaction,
  record: BackupEntry['record'],
): Promise<BackupEntry['record']> {
  if (record.table !== 'drawings' || !record.fields.deleted) return record;
  const local = await findRecord(transaction, 'drawings', record.id);
  if (!local || local.deleted) return record;

  return {
    ...record,
    fields: { ...record.fields, ...pick(local, DELETION_FIELDS) },
    fieldUpdatedAt: { ...record.fieldUpdatedAt, ...pick(local.fieldUpdatedAt, DELETION_FIELDS) },
  };
}

async function restoreFile(
  services: Services,
  { backupUri, damagedPaths }: VerifiedBackup,
  path: string,
): Promise<void> {
  const { files } = services;
  if (damagedPaths.has(path) || (await hasDocumentFile(files, path))) return;
  await addDocumentFile(services, path, (stagedUri) =>
    files.copyFile(joinUri(backupUri, path), stagedUri),
  );
}

/**
 * Renders the page from its original, or uses the backup's page image if there is no original. One
 * image that cannot be decoded must not keep the later drawings from being restored.
 */
async function restorePage(
  services: Services,
  { backupUri, damagedPaths }: VerifiedBackup,
  { record: { id }, page }: BackupEntry,
): Promise<void> {
  try {
    await renderIfOutdated(services, id);
    if (!page || damagedPaths.has(page.path)) return;

    const { imagePath, purgedAt } = await services.database.read((context) =>
      getDrawing(context, id),
    );
    if (imagePath === null && purgedAt === null) {
      await importPageImage(services, id, joinUri(backupUri, page.path));
    }
  } catch (error) {
    if (error instanceof StorageFullError) throw error;
    console.warn(`rendering failed for drawing ${id}`, error);
  }
}
