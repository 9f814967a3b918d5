import { lightFormat } from 'date-fns/lightFormat';
import { chunk } from 'es-toolkit/array';

import { findRequiredPath, toSyncRecord } from '@/features/records';
import { findRecord } from '@/lib/database/records';
import { hasDocumentFile } from '@/lib/files/documentFiles';
import { joinUri } from '@/lib/files/joinUri';
import type { FileStore } from '@/lib/services/fileStore';
import type { Services } from '@/lib/services/types';
import type { TaskControl } from '@/shared/feedback/progress';
import { backupStrings } from '@/shared/strings/backup';

import {
  type BackupEntry,
  type BackupFile,
  CHECKSUM_PATH,
  FORMAT_NAME,
  FORMAT_VERSION,
  INCOMPLETE_MARKER_PATH,
  type Manifest,
  MANIFEST_PATH,
} from '../schema';
import { listRecordKeys, type RecordKey } from './listRecordKeys';

/** Limits the records that a backup or restore holds in memory at once. */
const ENTRIES_PER_MANIFEST = 500;

export interface BackupSummary {
  backupUri: string;
  /** Excludes the drawings in Recently deleted, which the backup also has. */
  drawingCount: number;
  /** The files that a record needs and that have not arrived on this device. */
  missingFileCount: number;
}

/**
 * Writes a new backup directory inside `parentUri`. After a failure, or a cancellation, which
 * resolves to null, the directory is deleted.
 */
export async function createBackup(
  services: Services,
  parentUri: string,
  control: TaskControl,
): Promise<BackupSummary | null> {
  const { files } = services;
  const backupUri = await findUnusedDirectory(services, parentUri);
  const markerUri = joinUri(backupUri, INCOMPLETE_MARKER_PATH);

  try {
    await writeText(files, markerUri, backupStrings.incompleteMarker);
    const summary = await writeContents(services, backupUri, control);
    await files.deleteFile(markerUri);
    return summary;
  } catch (error) {
    await Promise.allSettled([files.deleteDirectory(backupUri)]);
    if (control.signal.aborted) return null;
    throw error;
  }
}

async function findUnusedDirectory(services: Services, parentUri: string): Promise<string> {
  const time = lightFormat(services.getCurrentTime(), 'yyyy-MM-dd HH.mm');
  const name = `${backupStrings.directoryName} ${time}`;
  let uri = joinUri(parentUri, name);
  for (let suffix = 2; (await services.files.listFiles(uri)).length > 0; suffix++) {
    uri = joinUri(parentUri, `${name} (${suffix})`);
  }
  return uri;
}

async function writeContents(
  services: Services,
  backupUri: string,
  { signal, reportProgress }: TaskControl,
): Promise<BackupSummary> {
  const { database, files } = services;
  const keys = await database.read(listRecordKeys);
  const summary = { backupUri, drawingCount: 0, missingFileCount: 0 };
  const drawingCount = keys.filter(({ table }) => table === 'drawings').length;
  let completedCount = 0;

  async function copyEntries(batch: RecordKey[]): Promise<BackupEntry[]> {
    const entries: BackupEntry[] = [];
    for (const key of batch) {
      if (signal.aborted) throw new Error('backup was cancelled');
      const { entry, isFileMissing } = await copyEntry(services, backupUri, key);
      entries.push(entry);
      if (isFileMissing) summary.missingFileCount++;
      if (key.table !== 'drawings') continue;
      if (!entry.record.fields.deleted) summary.drawingCount++;
      reportProgress(++completedCount, drawingCount);
    }
    return entries;
  }

  const [firstBatch = [], ...laterBatches] = chunk(keys, ENTRIES_PER_MANIFEST);
  const manifest: Manifest = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    createdAt: new Date(services.getCurrentTime()).toISOString(),
    drawingCount,
    continuations: [],
    entries: await copyEntries(firstBatch),
  };
  for (const [index, batch] of laterBatches.entries()) {
    const path = `manifests/manifest-${index + 2}.json`;
    await writeJson(files, joinUri(backupUri, path), { entries: await copyEntries(batch) });
    manifest.continuations.push(await describeFile(files, path, joinUri(backupUri, path)));
  }

  const manifestUri = joinUri(backupUri, MANIFEST_PATH);
  await writeJson(files, manifestUri, manifest);
  const checksum = await files.getFileChecksum(manifestUri);
  await writeText(files, joinUri(backupUri, CHECKSUM_PATH), checksum);
  return summary;
}

async function copyEntry(
  { database, files }: Services,
  backupUri: string,
  { table, id }: RecordKey,
): Promise<{ entry: BackupEntry; isFileMissing: boolean }> {
  // While the read is open, sync cannot commit a change that deletes the record's files.
  return database.read(async (context) => {
    const row = await findRecord(context, table, id);
    if (!row) throw new Error(`${table} has no row with id ${id}`);

    const record = toSyncRecord(table, row);
    const requiredPath = await findRequiredPath(context, record);
    const file = await copyFile(files, backupUri, requiredPath);
    const page = await copyFile(files, backupUri, 'imagePath' in row ? row.imagePath : null);
    return { entry: { record, file, page }, isFileMissing: requiredPath !== null && !file };
  });
}

/** Describes the source and not the copy, so that a restore detects a faulty copy. */
async function copyFile(
  files: FileStore,
  backupUri: string,
  path: string | null,
): Promise<BackupFile | null> {
  if (path === null || !(await hasDocumentFile(files, path))) return null;
  const sourceUri = files.getDocumentUri(path);
  await files.copyFile(sourceUri, joinUri(backupUri, path));
  return describeFile(files, path, sourceUri);
}

async function describeFile(files: FileStore, path: string, uri: string): Promise<BackupFile> {
  const sha256 = await files.getFileChecksum(uri);
  return { path, byteCount: (await files.getFileSize(uri)) ?? 0, sha256 };
}

function writeJson(files: FileStore, uri: string, value: object): Promise<void> {
  return writeText(files, uri, JSON.stringify(value, null, '\t'));
}

function writeText(files: FileStore, uri: string, text: string): Promise<void> {
  return files.writeBytes(uri, new TextEncoder().encode(text));
}
