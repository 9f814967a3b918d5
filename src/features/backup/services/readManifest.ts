import type { z } from 'zod';

import { isPurged } from '@/features/records';
import { FileDownloadError } from '@/lib/services/directoryPicker';
import type { Services } from '@/lib/services/types';
import { UserFacingError } from '@/shared/errors';
import { backupStrings } from '@/shared/strings/backup';

import {
  type BackupEntry,
  type BackupFile,
  CHECKSUM_PATH,
  continuationSchema,
  FORMAT_VERSION,
  headerSchema,
  INCOMPLETE_MARKER_PATH,
  MANIFEST_PATH,
  manifestSchema,
  MAX_MANIFEST_BYTE_COUNT,
} from '../schema';
import type { Backup } from '../types';
import { readBackupFile } from './backupFiles';

type BackupProblem = keyof typeof backupStrings.refusals;

export class InvalidBackupError extends UserFacingError {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem, cause?: unknown) {
    super(`backup is invalid, problem: ${problem}`, backupStrings.refusals[problem], cause);
    this.problem = problem;
  }
}

/** Reads the backup at `backupUri`. Rejects with an error whose `userMessage` names the cause. */
export async function readManifest(services: Services, backupUri: string): Promise<Backup> {
  const checksumFile = await readTextFile(services, backupUri, CHECKSUM_PATH);
  // The checksum is written last. A marker beside it only missed its deletion.
  if (!checksumFile && (await readTextFile(services, backupUri, INCOMPLETE_MARKER_PATH))) {
    throw new InvalidBackupError('incomplete');
  }
  const manifestFile = await readTextFile(services, backupUri, MANIFEST_PATH);
  if (!manifestFile) throw new InvalidBackupError(checksumFile ? 'incomplete' : 'notABackup');

  // The version comes first, because a newer format can differ in everything else.
  const json = parseJson(manifestFile.text);
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new InvalidBackupError(checksumFile ? 'damaged' : 'notABackup');
  if (header.data.version > FORMAT_VERSION) throw new InvalidBackupError('newerVersion');

  return {
    backupUri,
    manifest: validateJson(manifestSchema, json),
    isManifestChanged: checksumFile?.text.trim() !== manifestFile.sha256,
  };
}

/** Yields every valid entry in order, and holds one continuation in memory at a time. */
export async function* iterateEntries(
  services: Services,
  { backupUri, manifest }: Pick<Backup, 'backupUri' | 'manifest'>,
): AsyncGenerator<BackupEntry> {
  yield* manifest.entries;
  for (const continuation of manifest.continuations) {
    yield* await readContinuation(services, backupUri, continuation);
  }
}

export async function readContinuation(
  services: Services,
  backupUri: string,
  { path }: BackupFile,
): Promise<BackupEntry[]> {
  const file = await readTextFile(services, backupUri, path);
  if (!file) throw new InvalidBackupError('incomplete');
  return validateJson(continuationSchema, parseJson(file.text)).entries;
}

/** Backups by the first release also list deleted artists and purged content. */
export function isTombstone({ record, file }: BackupEntry): boolean {
  return record.table === 'drawings' ? isPurged(record) : record.fields.deleted && file === null;
}

async function readTextFile(
  services: Services,
  backupUri: string,
  path: string,
): Promise<{ text: string; sha256: string } | null> {
  const { files } = services;
  try {
    return await readBackupFile(services, backupUri, path, async (uri) => {
      const byteCount = (await files.getFileSize(uri)) ?? 0;
      if (byteCount > MAX_MANIFEST_BYTE_COUNT) throw new InvalidBackupError('tooLarge');
      const text = new TextDecoder().decode(await files.readBytes(uri));
      return { text, sha256: await files.getFileChecksum(uri) };
    });
  } catch (error) {
    if (error instanceof FileDownloadError) throw new InvalidBackupError('notDownloaded', error);
    throw error;
  }
}

function validateJson<Value>(schema: z.ZodType<Value>, json: unknown): Value {
  const { success, data, error } = schema.safeParse(json);
  if (success) return data;
  const isTooLarge = error.issues.some(
    (issue) => issue.code === 'too_big' && issue.origin === 'array',
  );
  throw new InvalidBackupError(isTooLarge ? 'tooLarge' : 'damaged', error);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new InvalidBackupError('damaged', error);
  }
}
