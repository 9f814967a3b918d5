import { Paths } from 'expo-file-system';

import { StorageFullError } from '@/shared/errors';

/** Native write errors have no code. One raised with less free space than this is a full disk. */
const FULL_DISK_BYTE_COUNT = 50_000_000;

/** Returns a `StorageFullError` if the disk is full, and otherwise `error`. */
export function convertWriteError(error: unknown): unknown {
  return Paths.availableDiskSpace < FULL_DISK_BYTE_COUNT ? new StorageFullError(error) : error;
}
