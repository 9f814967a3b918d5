import { and, eq, getTableColumns, gt, type SQL, sql } from 'drizzle-orm';

import { renderIfOutdated } from '@/features/drawings';
import { isFileRequired } from '@/features/records';
import { type SyncFile, syncFiles } from '@/lib/database/schema/sync';
import { hasCompleteCopy, isCompleteFile } from '@/lib/files/completeFiles';
import { addDocumentFile, hasDocumentFile } from '@/lib/files/documentFiles';
import { hasErrorCode, SyncStoreError } from '@/lib/services/syncStore';
import { StorageFullError } from '@/shared/errors';

import { markChangedFiles } from './fileChecks';
import { matchRequiredFiles } from './fileUsage';
import { assertNotAborted, sendRequest, SyncBlockedError, type SyncSession } from './syncSession';

const BATCH_SIZE = 100;

/** Downloads stop at this much free space, which stays available for new drawings. */
const RESERVED_BYTE_COUNT = 200_000_000;

const ROW_ID = sql<number>`rowid`;

/** Resolves to whether iCloud has the file afterwards. */
type FileTransfer = (session: SyncSession, file: SyncFile) => Promise<boolean>;

export function deleteObsoleteFiles(session: SyncSession): Promise<void> {
  return processPendingFiles(session, eq(syncFiles.usage, 'obsolete'), deleteFile);
}

export async function uploadFiles(session: SyncSession): Promise<void> {
  await markChangedFiles(session);
  await processPendingFiles(session, matchRequiredFiles({ isInCloud: false }), uploadFile);
}

export function downloadFiles(session: SyncSession): Promise<void> {
  return processPendingFiles(session, matchRequiredFiles({ isInCloud: true }), downloadFile);
}

async function deleteFile(session: SyncSession, { path, isInCloud }: SyncFile): Promise<boolean> {
  try {
    if (isInCloud) await sendRequest(session, (syncStore) => syncStore.deleteFile(path));
  } catch (error) {
    if (!hasErrorCode(error, 'notFound')) throw error;
  }
  return false;
}

/** A file that this device lacks becomes pending again when another device uploads it. */
async function uploadFile(session: SyncSession, { path, byteCount }: SyncFile): Promise<boolean> {
  const { files } = session.services;
  if (!(await hasCompleteCopy(files, path, byteCount))) return false;

  const sourceUri = files.getDocumentUri(path);
  try {
    await sendRequest(session, (syncStore) => syncStore.uploadFile(path, sourceUri));
    return true;
  } catch (error) {
    // The user can purge a drawing or replace an avatar during the upload.
    if (await hasDocumentFile(files, path)) throw error;
    return false;
  }
}

/** Version 1 could upload a truncated file. That counts as absent, so a whole copy replaces it. */
async function downloadFile(session: SyncSession, { path, byteCount }: SyncFile): Promise<boolean> {
  const { files } = session.services;
  if (await hasCompleteCopy(files, path, byteCount)) return true;
  if ((await files.getFreeByteCount()) < RESERVED_BYTE_COUNT) throw new StorageFullError();

  try {
    let isComplete = false;
    await addDocumentFile(session.services, path, async (stagedUri) => {
      await sendRequest(session, (syncStore) => syncStore.downloadFile(path, stagedUri));
      isComplete = await isCompleteFile(files, stagedUri);
    });
    return isComplete;
  } catch (error) {
    if (!hasErrorCode(error, 'notFound')) throw error;
    return false;
  }
}

/** A file that fails by itself stays pending and does not delay the others. */
async function processPendingFiles(
  session: SyncSession,
  condition: SQL | undefined,
  transferFile: FileTransfer,
): Promise<void> {
  let batch = await readPendingFiles(session, condition, 0);
  while (batch.length > 0) {
    for (const file of batch) {
      assertNotAborted(session);
      try {
        await processFile(session, file, transferFile);
      } catch (error) {
        if (affectsEveryFile(error)) throw error;
        session.deferredError ??= error;
      }
    }
    if (batch.length < BATCH_SIZE) return;
    batch = await readPendingFiles(session, condition, batch[BATCH_SIZE - 1].rowId);
  }
}

function readPendingFiles(
  { services }: SyncSession,
  condition: SQL | undefined,
  afterRowId: number,
): Promise<(SyncFile & { rowId: number })[]> {
  return services.database.read(({ db }) =>
    db
      .select({ ...getTableColumns(syncFiles), rowId: ROW_ID })
      .from(syncFiles)
      .where(and(eq(syncFiles.isPending, true), condition, gt(ROW_ID, afterRowId)))
      .orderBy(ROW_ID)
      .limit(BATCH_SIZE),
  );
}

async function processFile(
  session: SyncSession,
  file: SyncFile,
  transferFile: FileTransfer,
): Promise<void> {
  const { database, files } = session.services;
  const { path, recordId } = file;
  const uri = files.getDocumentUri(path);
  const isInCloud = await transferFile(session, file);
  const byteCount = file.byteCount ?? (isInCloud ? await files.getFileSize(uri) : null);
  if (recordId !== null) await renderIfOutdated(session.services, recordId);

  await database.write(async (transaction) => {
    // `file.usage` can be outdated by now, so the current records decide what this device keeps.
    const isUnused = recordId !== null && !(await isFileRequired(transaction, path, recordId));
    if (isUnused) await files.deleteFile(uri);
    await transaction.db
      .update(syncFiles)
      .set({ isInCloud, isPending: false, byteCount })
      .where(eq(syncFiles.path, path));
    transaction.reportChange({ table: 'syncFiles', fields: ['isInCloud', 'isPending'] });
  }, 'sync');
}

function affectsEveryFile(error: unknown): boolean {
  if (error instanceof SyncStoreError) return error.code !== 'rejected';
  return error instanceof SyncBlockedError || error instanceof StorageFullError;
}
