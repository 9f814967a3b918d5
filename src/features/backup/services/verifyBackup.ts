import { isNotNull } from 'drizzle-orm';
import { compact, intersection } from 'es-toolkit/array';

import { drawings } from '@/lib/database/schema/records';
import type { ReadContext } from '@/lib/database/types';
import { hasDocumentFile } from '@/lib/files/documentFiles';
import type { FileStore } from '@/lib/services/fileStore';
import type { Services } from '@/lib/services/types';
import { StorageFullError } from '@/shared/errors';
import type { TaskControl } from '@/shared/feedback/progress';

import type { BackupFile, Manifest } from '../schema';
import {
  findDamagedManifestPath,
  isFileIntact,
  iterateEntries,
  readContinuation,
  readManifest,
} from './readManifest';

interface VerifiedManifest {
  /** Lists only the continuations that can be read. */
  manifest: Manifest;
  /** The files that are missing or differ from their checksum. */
  damagedPaths: Set<string>;
}

export interface VerifiedBackup extends VerifiedManifest {
  backupUri: string;
  artistIds: string[];
  /** The drawings that have an intact original or page. */
  restorableCount: number;
  /** The restorable drawings that this device has purged. */
  purgedIds: Set<string>;
}

/**
 * Reads the whole backup and changes nothing. Resolves to null if cancelled, and rejects if the
 * manifest is invalid or the device lacks the space for a restore.
 */
export async function verifyBackup(
  { database, files }: Services,
  backupUri: string,
  { signal, reportProgress }: TaskControl,
): Promise<VerifiedBackup | null> {
  const { manifest, damagedPaths } = await verifyManifest(files, backupUri);
  const artistIds: string[] = [];
  const restorableIds: string[] = [];
  let requiredByteCount = 0;
  let completedCount = 0;

  for await (const { record, file, page } of iterateEntries(files, backupUri, manifest)) {
    if (signal.aborted) return null;
    const listedFiles = compact([file, page]);
    for (const listedFile of listedFiles) {
      if (!(await isFileIntact(files, backupUri, listedFile))) damagedPaths.add(listedFile.path);
    }
    if (file && !(await hasDocumentFile(files, file.path))) {
      requiredByteCount += file.byteCount + (page?.byteCount ?? 0);
    }

    if (record.table === 'artists') artistIds.push(record.id);
    if (record.table !== 'drawings') continue;
    if (listedFiles.some(({ path }) => !damagedPaths.has(path))) restorableIds.push(record.id);
    reportProgress(++completedCount, manifest.drawingCount);
  }
  if (requiredByteCount > (await files.getFreeByteCount())) throw new StorageFullError();

  const purgedIds = new Set(intersection(restorableIds, await database.read(listPurgedIds)));
  const restorableCount = restorableIds.length;
  return { backupUri, manifest, damagedPaths, artistIds, restorableCount, purgedIds };
}

/** A text editor can change a manifest's checksum and not its data, so a valid one stays usable. */
async function verifyManifest(files: FileStore, backupUri: string): Promise<VerifiedManifest> {
  const manifest = await readManifest(files, backupUri);
  const damagedPaths = new Set(compact([await findDamagedManifestPath(files, backupUri)]));
  const continuations: BackupFile[] = [];

  for (const continuation of manifest.continuations) {
    if (!(await isFileIntact(files, backupUri, continuation))) {
      damagedPaths.add(continuation.path);
      const entries = await readContinuation(files, backupUri, continuation).catch(() => null);
      if (entries === null) continue;
    }
    continuations.push(continuation);
  }
  return { manifest: { ...manifest, continuations }, damagedPaths };
}

async function listPurgedIds({ db }: ReadContext): Promise<string[]> {
  const rows = await db
    .select({ id: drawings.id })
    .from(drawings)
    .where(isNotNull(drawings.purgedAt));
  return rows.map(({ id }) => id);
}
