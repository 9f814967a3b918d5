import { isCompleteFile } from '@/lib/files/completeFiles';
import { joinUri } from '@/lib/files/fileUris';
import { runWithStagedFile } from '@/lib/files/staging';
import { FileDownloadError } from '@/lib/services/directoryPicker';
import type { Services } from '@/lib/services/types';
import { StorageFullError } from '@/shared/errors';

import type { BackupFile } from '../schema';
import type { FileFault } from '../types';

/** Calls `readCopy` with a local copy of the file. Resolves to null if the backup lacks `path`. */
export function readBackupFile<Result>(
  services: Services,
  backupUri: string,
  path: string,
  readCopy: (copyUri: string) => Promise<Result>,
): Promise<Result | null> {
  return runWithStagedFile(services, async (stagedUri) => {
    const isCopied = await services.directoryPicker.importFile(joinUri(backupUri, path), stagedUri);
    return isCopied ? readCopy(stagedUri) : null;
  });
}

/** Resolves to null if the backup's copy of `file` is complete and has the listed size and checksum. */
export async function findFileFault(
  services: Services,
  backupUri: string,
  { path, byteCount, sha256 }: BackupFile,
): Promise<FileFault | null> {
  const { files } = services;
  try {
    const isIntact = await readBackupFile(
      services,
      backupUri,
      path,
      async (uri) =>
        (await files.getFileSize(uri)) === byteCount &&
        (await files.getFileChecksum(uri)) === sha256 &&
        // Version 1 listed a truncated file with the checksum of what was left.
        (await isCompleteFile(files, uri)),
    );
    return isIntact ? null : 'damaged';
  } catch (error) {
    if (error instanceof StorageFullError) throw error;
    // A file that cannot be read, as on a failing drive, counts as damaged.
    return error instanceof FileDownloadError ? 'notDownloaded' : 'damaged';
  }
}

/** Describes the source and not the copy, so that verification detects a faulty copy. */
export async function writeBackupFile(
  { directoryPicker, files }: Services,
  backupUri: string,
  path: string,
  sourceUri: string,
): Promise<BackupFile> {
  await directoryPicker.exportFile(sourceUri, joinUri(backupUri, path));
  const sha256 = await files.getFileChecksum(sourceUri);
  return { path, byteCount: (await files.getFileSize(sourceUri)) ?? 0, sha256 };
}

export function writeTextFile(
  services: Services,
  backupUri: string,
  path: string,
  text: string,
): Promise<BackupFile> {
  return runWithStagedFile(services, async (stagedUri) => {
    await services.files.writeBytes(stagedUri, new TextEncoder().encode(text));
    return writeBackupFile(services, backupUri, path, stagedUri);
  });
}
