import { lightFormat } from 'date-fns/lightFormat';

import { findRequiredPath, toSyncRecord } from '@/features/records';
import { findRecord } from '@/lib/database/records';
import { hasCompleteDocument } from '@/lib/files/completeFiles';
import { joinUri } from '@/lib/files/fileUris';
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
  MAX_ENTRY_COUNT,
  MAX_MANIFEST_BYTE_COUNT,
} from '../schema';
import { writeBackupFile, writeTextFile } from './backupFiles';
import { listRecordKeys, type RecordKey } from './listRecordKeys';

/** A UTF-16 code unit takes at most 3 bytes in the file. The rest allows for indentation. */
const MAX_BATCH_LENGTH = MAX_MANIFEST_BYTE_COUNT / 4;

export interface BackupSummary {
  backupUri: string;
  /** Excludes the drawings in Recently deleted, which the backup also has. */
  drawingCount: number;
  /** The files that a record needs and that are missing or truncated on this device. */
  missingFileCount: number;
}

interface CopiedEntry {
  entry: BackupEntry;
  isFileMissing: boolean;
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
  const { directoryPicker } = services;
  const backupUri = await findUnusedDirectory(services, parentUri);

  try {
    await writeTextFile(
      services,
      backupUri,
      INCOMPLETE_MARKER_PATH,
      backupStrings.incompleteMarker,
    );
    const summary = await writeContents(services, backupUri, control);
    await directoryPicker.deleteEntry(joinUri(backupUri, INCOMPLETE_MARKER_PATH));
    return summary;
  } catch (error) {
    await Promise.allSettled([directoryPicker.deleteEntry(backupUri)]);
    if (control.signal.aborted) return null;
    throw error;
  }
}

async function findUnusedDirectory(services: Services, parentUri: string): Promise<string> {
  const usedNames = await services.directoryPicker.listDirectoryNames(parentUri);
  const time = lightFormat(services.getCurrentTime(), 'yyyy-MM-dd HH.mm');
  const baseName = `${backupStrings.directoryName} ${time}`;
  let name = baseName;
  for (let suffix = 2; usedNames.includes(name); suffix++) name = `${baseName} (${suffix})`;
  return joinUri(parentUri, name);
}

async function writeContents(
  services: Services,
  backupUri: string,
  control: TaskControl,
): Promise<BackupSummary> {
  const summary = { backupUri, drawingCount: 0, missingFileCount: 0 };
  const manifest: Manifest = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    createdAt: new Date(services.getCurrentTime()),
    drawingCount: 0,
    continuations: [],
    entries: [],
  };

  for await (const batch of copyEntries(services, backupUri, control)) {
    const entries = batch.map(({ entry }) => entry);
    const drawingEntries = entries.filter(({ record }) => record.table === 'drawings');
    manifest.drawingCount += drawingEntries.length;
    summary.drawingCount += drawingEntries.filter(({ record }) => !record.fields.deleted).length;
    summary.missingFileCount += batch.filter(({ isFileMissing }) => isFileMissing).length;

    if (manifest.entries.length === 0) {
      manifest.entries = entries;
    } else {
      const path = `manifests/manifest-${manifest.continuations.length + 2}.json`;
      manifest.continuations.push(await writeJson(services, backupUri, path, { entries }));
    }
  }

  const { sha256 } = await writeJson(services, backupUri, MANIFEST_PATH, manifest);
  await writeTextFile(services, backupUri, CHECKSUM_PATH, sha256);
  return summary;
}

/** Copies the files of every record, and yields the entries in batches that fit one manifest file. */
async function* copyEntries(
  services: Services,
  backupUri: string,
  { signal, reportProgress }: TaskControl,
): AsyncGenerator<CopiedEntry[]> {
  const keys = await services.database.read(listRecordKeys);
  const drawingCount = keys.filter(({ table }) => table === 'drawings').length;
  let completedCount = 0;
  let batch: CopiedEntry[] = [];
  let batchLength = 0;

  for (const key of keys) {
    if (signal.aborted) throw new Error('backup was cancelled');
    const copiedEntry = await copyEntry(services, backupUri, key);
    if (key.table === 'drawings') reportProgress(++completedCount, drawingCount);
    if (!copiedEntry) continue;

    batch.push(copiedEntry);
    batchLength += JSON.stringify(copiedEntry.entry).length;
    if (batch.length === MAX_ENTRY_COUNT || batchLength > MAX_BATCH_LENGTH) {
      yield batch;
      batch = [];
      batchLength = 0;
    }
  }
  if (batch.length > 0) yield batch;
}

/** Resolves to null for a deleted artist and for purged content, which must stay gone. */
function copyEntry(
  services: Services,
  backupUri: string,
  { table, id }: RecordKey,
): Promise<CopiedEntry | null> {
  // While the read is open, no purge can commit and delete the record's files.
  return services.database.read(async (context) => {
    const row = await findRecord(context, table, id);
    if (!row) throw new Error(`${table} has no row with id ${id}`);

    const record = toSyncRecord(table, row);
    const requiredPath = await findRequiredPath(context, record);
    const isTombstone = table === 'artists' ? row.deleted : requiredPath === null;
    if (isTombstone) return null;

    const file = await copyDocumentFile(services, backupUri, requiredPath);
    const pagePath = 'imagePath' in row ? row.imagePath : null;
    const page = await copyDocumentFile(services, backupUri, pagePath);
    // Content that was deleted on another device may never have had its file here.
    const isFileMissing = requiredPath !== null && !file && !row.deleted;
    return { entry: { record, file, page }, isFileMissing };
  });
}

async function copyDocumentFile(
  services: Services,
  backupUri: string,
  path: string | null,
): Promise<BackupFile | null> {
  if (path === null || !(await hasCompleteDocument(services.files, path))) return null;
  return writeBackupFile(services, backupUri, path, services.files.getDocumentUri(path));
}

function writeJson(
  services: Services,
  backupUri: string,
  path: string,
  value: object,
): Promise<BackupFile> {
  return writeTextFile(services, backupUri, path, JSON.stringify(value, null, '\t'));
}
