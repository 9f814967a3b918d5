import { DatabaseCorruptError } from '@/lib/database/sqliteErrors';
import type { Services } from '@/lib/services/types';
import { showToast } from '@/shared/feedback/toast';
import { recoveryStrings } from '@/shared/strings/recovery';

import { deleteOrphanImages, recoverOrphanOriginals, recoverOrphanRecordings } from './orphanFiles';

/**
 * Checks the whole database, then compares the files with its rows. Rejects only with a
 * `DatabaseCorruptError`. The next launch retries a step that fails for another reason.
 */
export async function checkStorage(services: Services): Promise<void> {
  await services.database.assertIntegrity().catch(rethrowCorruption);
  await deleteOrphanImages(services).catch(rethrowCorruption);
  const result = await recoverOrphanOriginals(services).catch(rethrowCorruption);
  await recoverOrphanRecordings(services).catch(rethrowCorruption);
  if (result?.recoveredCount) showToast(recoveryStrings.formatFound(result.recoveredCount));
}

function rethrowCorruption(error: unknown): undefined {
  if (error instanceof DatabaseCorruptError) throw error;
  console.warn('a step of checkStorage failed', error);
}
