import type { SyncRecord } from '@/features/records';
import { findRecord } from '@/lib/database/records';
import { hasCompleteCopy, hasCompleteDocument } from '@/lib/files/completeFiles';
import type { Services } from '@/lib/services/types';
import { StorageFullError } from '@/shared/errors';
import type { TaskControl } from '@/shared/feedback/progress';

import type { BackupFile } from '../schema';
import type { Backup, VerifiedBackup } from '../types';
import { findFileFault } from './backupFiles';
import { isTombstone, iterateEntries, readContinuation } from './readManifest';

/**
 * Reads the whole backup and changes nothing. Resolves to null if cancelled, and rejects if the
 * device lacks the space for the backup's files.
 */
export async function verifyBackup(
  services: Services,
  backup: Backup,
  { signal, reportProgress }: TaskControl,
): Promise<VerifiedBackup | null> {
  const { files } = services;
  const result = await verifyManifests(services, backup);
  const { drawingCount } = result.manifest;
  /** A drawing adds its voice note here, and the note's own entry removes it if it has audio. */
  const titlesByVoiceNoteId = new Map<string, string>();
  let requiredByteCount = 0;
  let listedCount = 0;

  for await (const entry of iterateEntries(services, result)) {
    if (signal.aborted) return null;
    const { record, file, page } = entry;
    if (record.table === 'drawings') reportProgress(++listedCount, drawingCount);
    if (isTombstone(entry)) continue;

    const hasFile = await verifyFile(services, result, file);
    const hasPage = await verifyFile(services, result, page);
    if (file && !(await hasCompleteCopy(files, file.path, file.byteCount))) {
      requiredByteCount += file.byteCount + (page?.byteCount ?? 0);
    }

    if (record.table === 'artists') {
      result.artistEntries.push(entry);
    } else if (record.table === 'drawings') {
      await classifyDrawing(services, result, record, { hasFile, hasPage });
      const { voiceNoteId, title } = record.fields;
      if (voiceNoteId !== null) titlesByVoiceNoteId.set(voiceNoteId, title.trim());
    } else if (hasFile || (await hasCompleteDocument(files, record.fields.path))) {
      titlesByVoiceNoteId.delete(record.id);
    }
  }
  if (requiredByteCount > (await files.getFreeByteCount())) throw new StorageFullError();

  result.losses.unlistedCount = Math.max(0, drawingCount - listedCount);
  result.losses.titlesWithoutVoiceNote = [...titlesByVoiceNoteId.values()];
  return result;
}

/** A text editor can change a manifest's checksum and not its data, so a valid one stays usable. */
async function verifyManifests(
  services: Services,
  { backupUri, manifest, isManifestChanged }: Backup,
): Promise<VerifiedBackup> {
  const faults: VerifiedBackup['faults'] = new Set(isManifestChanged ? ['manifestChanged'] : []);
  const continuations: BackupFile[] = [];

  for (const continuation of manifest.continuations) {
    const fault = await findFileFault(services, backupUri, continuation);
    const entries = await readContinuation(services, backupUri, continuation).catch(() => null);
    if (entries) continuations.push(continuation);
    if (fault) faults.add(entries ? 'manifestChanged' : fault);
  }

  return {
    backupUri,
    manifest: { ...manifest, continuations },
    artistEntries: [],
    faults,
    faultyPaths: new Set(),
    losses: {
      unlistedCount: 0,
      titlesWithoutPicture: [],
      titlesWithoutOriginal: [],
      titlesWithoutVoiceNote: [],
    },
    availableCount: 0,
    purgedIds: new Set(),
  };
}

/** Resolves to whether `file` is intact, and records its fault in `result` if it is not. */
async function verifyFile(
  services: Services,
  result: VerifiedBackup,
  file: BackupFile | null,
): Promise<boolean> {
  if (!file) return false;
  const fault = await findFileFault(services, result.backupUri, file);
  if (fault === null) return true;
  result.faults.add(fault);
  result.faultyPaths.add(file.path);
  return false;
}

/** Records in `result` which picture the drawing will have, from the backup or from this device. */
async function classifyDrawing(
  { database, files }: Services,
  result: VerifiedBackup,
  { id, fields }: Extract<SyncRecord, { table: 'drawings' }>,
  { hasFile, hasPage }: { hasFile: boolean; hasPage: boolean },
): Promise<void> {
  const local = await database.read((context) => findRecord(context, 'drawings', id));
  const hasOriginal = hasFile || (await hasCompleteDocument(files, fields.originalPath));
  if (!hasOriginal && !hasPage && !local?.imagePath) {
    result.losses.titlesWithoutPicture.push(fields.title.trim());
    return;
  }
  result.availableCount++;
  if (!hasOriginal) result.losses.titlesWithoutOriginal.push(fields.title.trim());
  if (local && local.purgedAt !== null) result.purgedIds.add(id);
}
