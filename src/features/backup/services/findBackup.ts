import { joinUri } from '@/lib/files/fileUris';
import type { Services } from '@/lib/services/types';

import type { Backup } from '../types';
import { InvalidBackupError, readManifest } from './readManifest';

export interface FoundBackup {
  backup: Backup;
  /** Includes the backups that cannot be read. */
  backupCount: number;
}

/** Returns the backup at `pickedUri`, or else the newest readable one directly inside it. */
export async function findBackup(services: Services, pickedUri: string): Promise<FoundBackup> {
  try {
    return { backup: await readManifest(services, pickedUri), backupCount: 1 };
  } catch (error) {
    if (!isNotABackup(error)) throw error;
    return findNewestBackup(services, pickedUri);
  }
}

async function findNewestBackup(services: Services, parentUri: string): Promise<FoundBackup> {
  let newest: Backup | undefined;
  let firstError: unknown;
  let backupCount = 0;

  for (const name of await services.directoryPicker.listDirectoryNames(parentUri)) {
    try {
      const backup = await readManifest(services, joinUri(parentUri, name));
      if (!newest || backup.manifest.createdAt > newest.manifest.createdAt) newest = backup;
    } catch (error) {
      if (isNotABackup(error)) continue;
      firstError ??= error;
    }
    backupCount++;
  }
  if (!newest) throw firstError ?? new InvalidBackupError('notABackup');
  return { backup: newest, backupCount };
}

function isNotABackup(error: unknown): boolean {
  return error instanceof InvalidBackupError && error.problem === 'notABackup';
}
