import { compact } from 'es-toolkit/array';

import { hasDocumentFile } from '@/features/sync';
import type { Services } from '@/lib/services/types';
import { StorageFullError } from '@/shared/errors';
import type { TaskControl } from '@/shared/feedback/progress';

import type { Manifest } from '../schema';
import { isFileIntact, iterateEntries, readManifest } from './readManifest';

export interface VerifiedBackup {
  backupUri: string;
  manifest: Manifest;
  artistIds: string[];
  /** The listed files that are missing or differ from their checksum. */
  damagedPaths: Set<string>;
}

/**
 * Reads the whole backup and changes nothing. Resolves to null if cancelled, and rejects if the
 * manifest is invalid or the device lacks the space for a restore.
 */
export async function verifyBackup(
  { files }: Services,
  backupUri: string,
  { signal, reportProgress }: TaskControl,
): Promise<VerifiedBackup | null> {
  const manifest = await readManifest(files, backupUri);
  const backup: VerifiedBackup = { backupUri, manifest, artistIds: [], damagedPaths: new Set() };
  let requiredByteCount = 0;
  let completedCount = 0;

  for await (const { record, file, page } of iterateEntries(files, backupUri, manifest)) {
    if (signal.aborted) return null;
    if (record.table === 'artists') backup.artistIds.push(record.id);
    for (const listedFile of compact([file, page])) {
      const isIntact = await isFileIntact(files, backupUri, listedFile);
      if (!isIntact) backup.damagedPaths.add(listedFile.path);
    }
    if (file && !(await hasDocumentFile(files, file.path))) {
      requiredByteCount += file.byteCount + (page?.byteCount ?? 0);
    }
    if (record.table === 'drawings') reportProgress(++completedCount, manifest.drawingCount);
  }

  if (requiredByteCount > (await files.getFreeByteCount())) throw new StorageFullError();
  return backup;
}
