import type { z } from 'zod';

import { hasInvalidPath } from '@/lib/database/syncedFields';
import { hasFile } from '@/lib/files/hasFile';
import { joinUri } from '@/lib/files/joinUri';
import type { FileStore } from '@/lib/services/fileStore';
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
  type Manifest,
  MANIFEST_PATH,
  manifestSchema,
} from '../schema';

type BackupProblem = keyof typeof backupStrings.problems;

class InvalidBackupError extends UserFacingError {
  constructor(problem: BackupProblem, cause?: unknown) {
    super(`backup is invalid, problem: ${problem}`, backupStrings.problems[problem], cause);
  }
}

/** Returns the validated manifest. Rejects with an error whose `userMessage` names the cause. */
export async function readManifest(files: FileStore, backupUri: string): Promise<Manifest> {
  const manifestUri = joinUri(backupUri, MANIFEST_PATH);
  const hasChecksum = await hasFile(files, joinUri(backupUri, CHECKSUM_PATH));
  const hasMarker = await hasFile(files, joinUri(backupUri, INCOMPLETE_MARKER_PATH));
  // The checksum is written last. A marker beside it only missed its deletion.
  if (hasMarker && !hasChecksum) throw new InvalidBackupError('incomplete');
  if (!(await hasFile(files, manifestUri))) {
    throw new InvalidBackupError(hasChecksum ? 'incomplete' : 'notABackup');
  }

  // The version comes first, because a newer format can differ in everything else.
  const json = await readJson(files, manifestUri);
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new InvalidBackupError(hasChecksum ? 'damaged' : 'notABackup');
  if (header.data.version > FORMAT_VERSION) throw new InvalidBackupError('newerVersion');
  return validateJson(manifestSchema, json);
}

/** Yields every entry in order, and holds one continuation in memory at a time. */
export async function* iterateEntries(
  files: FileStore,
  backupUri: string,
  manifest: Manifest,
): AsyncGenerator<BackupEntry> {
  yield* manifest.entries;
  for (const continuation of manifest.continuations) {
    yield* await readContinuation(files, backupUri, continuation);
  }
}

export async function readContinuation(
  files: FileStore,
  backupUri: string,
  { path }: BackupFile,
): Promise<BackupEntry[]> {
  return validateJson(continuationSchema, await readJson(files, joinUri(backupUri, path))).entries;
}

/** Returns the path at fault if the manifest has no checksum or differs from it, or else null. */
export async function findDamagedManifestPath(
  files: FileStore,
  backupUri: string,
): Promise<string | null> {
  const checksumUri = joinUri(backupUri, CHECKSUM_PATH);
  if (!(await hasFile(files, checksumUri))) return CHECKSUM_PATH;

  const expectedChecksum = (await readText(files, checksumUri)).trim();
  const checksum = await files.getFileChecksum(joinUri(backupUri, MANIFEST_PATH));
  return checksum === expectedChecksum ? null : MANIFEST_PATH;
}

export async function isFileIntact(
  files: FileStore,
  backupUri: string,
  { path, byteCount, sha256 }: BackupFile,
): Promise<boolean> {
  const uri = joinUri(backupUri, path);
  if ((await files.getFileSize(uri)) !== byteCount) return false;
  // A file that cannot be read, as on a failing drive, counts as damaged.
  return (await files.getFileChecksum(uri).catch(() => null)) === sha256;
}

function validateJson<Value>(schema: z.ZodType<Value>, json: unknown): Value {
  const { success, data, error } = schema.safeParse(json);
  if (success) return data;
  throw new InvalidBackupError(hasInvalidPath(error) ? 'invalidPath' : 'damaged', error);
}

async function readJson(files: FileStore, uri: string): Promise<unknown> {
  const text = await readText(files, uri);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new InvalidBackupError('damaged', error);
  }
}

async function readText(files: FileStore, uri: string): Promise<string> {
  return new TextDecoder().decode(await files.readBytes(uri));
}
