import { getDrawing, importPageImage, renderIfOutdated } from '@/features/drawings';
import {
  findRequiredPath,
  importRecord,
  isPurged,
  revertPurge,
  type SyncRecord,
  undeleteArtist,
  undeleteArtistsWithDrawings,
} from '@/features/records';
import { findRecord } from '@/lib/database/records';
import { ERASED_PROFILE, getFieldTimestamp } from '@/lib/database/syncedFields';
import type { Transaction } from '@/lib/database/types';
import { hasCompleteCopy } from '@/lib/files/completeFiles';
import { addDocumentFile } from '@/lib/files/documentFiles';
import { joinUri } from '@/lib/files/fileUris';
import type { Services } from '@/lib/services/types';
import { StorageFullError } from '@/shared/errors';
import { deletionStrings } from '@/shared/strings/deletion';

import type { BackupEntry, BackupFile } from '../schema';
import type { VerifiedBackup } from '../types';
import { readBackupFile } from './backupFiles';

export interface ConfirmedBackup extends VerifiedBackup {
  /** Whether the drawings in `purgedIds` return to Recently deleted. */
  revertsPurges: boolean;
}

interface ImportedEntry {
  merged: SyncRecord;
  isNew: boolean;
  /** Whether the entry supplied its file, or the fields that a recovered drawing had lost. */
  isRepaired: boolean;
  undeletedArtistName: string | null;
}

/** Commits the entry's record with its file. Resolves to null for a voice note with no drawing. */
export function importEntry(
  services: Services,
  backup: ConfirmedBackup,
  { record, file }: BackupEntry,
): Promise<ImportedEntry | null> {
  return services.database.write(async (transaction) => {
    if (record.table === 'voiceNotes') {
      if (!(await findRecord(transaction, 'drawings', record.fields.drawingId))) return null;
    } else if (backup.revertsPurges && backup.purgedIds.has(record.id)) {
      await revertPurge(transaction, record);
    }

    const wasRecovered = await isRecoveredDrawing(transaction, record.id);
    const { merged, isNew } = await importRecord(transaction, record);
    const isFileRequired = file?.path === (await findRequiredPath(transaction, merged));
    const isFileCopied = isFileRequired && (await copyFile(services, backup, file));
    const undeletedArtistName = await ensureArtist(services, transaction, backup, merged);
    await undeleteArtistsWithDrawings(transaction);
    const isRepaired = isFileCopied || (wasRecovered && getFieldTimestamp(merged, 'savedAt') > 0);
    return { merged, isNew, isRepaired, undeletedArtistName };
  });
}

/** A drawing that a recovery has rebuilt from its original alone has no timestamps. */
async function isRecoveredDrawing(transaction: Transaction, id: string): Promise<boolean> {
  const drawing = await findRecord(transaction, 'drawings', id);
  return drawing !== null && getFieldTimestamp(drawing, 'savedAt') === 0;
}

/** Gives a drawing its sketchbook. Resolves to the artist's name if that undeleted them. */
async function ensureArtist(
  services: Services,
  transaction: Transaction,
  backup: VerifiedBackup,
  record: SyncRecord,
): Promise<string | null> {
  if (record.table !== 'drawings' || isPurged(record)) return null;
  const { artistId, deleted } = record.fields;
  const artist = await findRecord(transaction, 'artists', artistId);
  if (!artist && !deleted) await insertUnnamedArtist(transaction, artistId);

  const entry = backup.artistEntries.find((artistEntry) => artistEntry.record.id === artistId);
  if (!artist?.deleted || entry?.record.table !== 'artists') return null;
  await undeleteArtist(transaction, entry.record);
  await copyFile(services, backup, entry.file);
  return artist.formerProfile?.name ?? entry.record.fields.name;
}

/** Replaces an invalid artist entry. It has no timestamps, so the real record overrides it. */
async function insertUnnamedArtist(transaction: Transaction, id: string): Promise<void> {
  const fields = {
    ...ERASED_PROFILE,
    name: deletionStrings.unnamedArtist,
    createdAt: transaction.now,
    deleted: false,
  };
  await importRecord(transaction, { table: 'artists', id, fields, fieldUpdatedAt: {} });
}

/** Copies an intact `file` that is missing or truncated here, and resolves to whether it did. */
async function copyFile(
  services: Services,
  { backupUri, faultyPaths }: VerifiedBackup,
  file: BackupFile | null,
): Promise<boolean> {
  if (!file || faultyPaths.has(file.path)) return false;
  if (await hasCompleteCopy(services.files, file.path, file.byteCount)) return false;

  const sourceUri = joinUri(backupUri, file.path);
  await addDocumentFile(services, file.path, async (stagedUri) => {
    const isCopied = await services.directoryPicker.importFile(sourceUri, stagedUri);
    if (!isCopied) throw new Error(`sourceUri was removed after verification: ${sourceUri}`);
  });
  return true;
}

/**
 * Renders the page from its original, or else uses the backup's page image. Resolves to whether the
 * drawing has a picture afterwards.
 */
export async function importPage(
  services: Services,
  { backupUri, faultyPaths }: VerifiedBackup,
  { record: { id }, page }: BackupEntry,
): Promise<boolean> {
  await attemptRender(id, () => renderIfOutdated(services, id));
  const drawing = await services.database.read((context) => getDrawing(context, id));
  if (drawing.imagePath !== null) return true;
  if (drawing.purgedAt !== null || !page || faultyPaths.has(page.path)) return false;

  return attemptRender(id, () =>
    readBackupFile(services, backupUri, page.path, (uri) => importPageImage(services, id, uri)),
  );
}

/** Resolves to false if `render` fails, so that one undecodable image blocks no later drawing. */
async function attemptRender(id: string, render: () => Promise<unknown>): Promise<boolean> {
  try {
    await render();
    return true;
  } catch (error) {
    if (error instanceof StorageFullError) throw error;
    console.warn(`rendering failed for drawing ${id}`, error);
    return false;
  }
}
