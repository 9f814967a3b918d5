import { and, eq, gt } from 'drizzle-orm';

import { syncFiles } from '@/lib/database/schema/sync';
import { requestFileCheck } from '@/lib/database/syncTables';
import type { FileStore } from '@/lib/services/fileStore';

import type { SyncSession } from './syncSession';
import { readSyncState, updateSyncState } from './syncState';

/** Keeps a run short however many drawings there are. */
const FILES_PER_RUN = 100;

const JPEG_START_MARKER = 0xd8;
const JPEG_END_MARKER = 0xd9;
/** An encoder may pad a file after its end marker. */
const JPEG_TAIL_BYTE_COUNT = 4096;

/**
 * Files never change, so one that is shorter than `byteCount` has been truncated. Until `byteCount`
 * is known, only the content can show that.
 */
export async function hasCompleteFile(
  files: FileStore,
  path: string,
  byteCount: number | null,
): Promise<boolean> {
  const uri = files.getDocumentUri(path);
  const fileSize = await files.getFileSize(uri);
  if (!fileSize) return false;
  return byteCount === null ? !isTruncatedJpeg(await files.readBytes(uri)) : fileSize >= byteCount;
}

function isTruncatedJpeg(bytes: Uint8Array): boolean {
  return (
    hasMarker(bytes.subarray(0, 2), JPEG_START_MARKER) &&
    !hasMarker(bytes.subarray(-JPEG_TAIL_BYTE_COUNT), JPEG_END_MARKER)
  );
}

function hasMarker(bytes: Uint8Array, marker: number): boolean {
  return bytes.some((byte, index) => byte === 0xff && bytes[index + 1] === marker);
}

/**
 * Schedules a transfer for each file that only one of this device and iCloud still has whole. Each
 * run continues after the last path of the previous one.
 */
export async function markChangedFiles({
  services: { database, files },
}: SyncSession): Promise<void> {
  const { lastCheckedPath } = await database.read(readSyncState);
  const batch = await database.read(({ db }) =>
    db
      .select()
      .from(syncFiles)
      .where(and(eq(syncFiles.usage, 'required'), gt(syncFiles.path, lastCheckedPath)))
      .orderBy(syncFiles.path)
      .limit(FILES_PER_RUN),
  );

  const changedPaths: string[] = [];
  for (const { path, byteCount, isInCloud } of batch.filter(({ isPending }) => !isPending)) {
    if (isInCloud !== (await hasCompleteFile(files, path, byteCount))) changedPaths.push(path);
  }
  await database.write(async (transaction) => {
    for (const path of changedPaths) await requestFileCheck(transaction, path);
    await updateSyncState(transaction, {
      lastCheckedPath: batch.at(FILES_PER_RUN - 1)?.path ?? '',
    });
  }, 'sync');
}
