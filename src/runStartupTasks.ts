import {
  collectInterruptedSaves,
  rebuildSearchText,
  renderOutdatedPages,
} from '@/features/drawings';
import { resumeInterruptedSaves } from '@/features/photo-import';
import { deleteOrphanImages, recoverOrphanOriginals } from '@/features/recovery';
import { deleteTemporaryFiles } from '@/lib/files/staging';
import type { Services } from '@/lib/services/types';
import { showToast } from '@/shared/feedback/toast';
import { recoveryStrings } from '@/shared/strings/recovery';

/** Completes the work that an earlier process left. The next launch retries a task that fails. */
export async function runStartupTasks(services: Services): Promise<void> {
  await deleteTemporaryFiles(services.files).catch(logFailure);
  const saves = (await collectInterruptedSaves(services).catch(logFailure)) ?? [];
  // A resumed save can wait for the user's answer, which must not delay the repairs.
  await Promise.all([
    resumeInterruptedSaves(services, saves).catch(logFailure),
    repairStorage(services),
  ]);
}

async function repairStorage(services: Services): Promise<void> {
  await deleteOrphanImages(services).catch(logFailure);
  await rebuildSearchText(services).catch(logFailure);
  await renderOutdatedPages(services).catch(logFailure);
  const result = await recoverOrphanOriginals(services).catch(logFailure);
  if (result?.recoveredCount) showToast(recoveryStrings.formatFound(result.recoveredCount));
}

function logFailure(error: unknown): undefined {
  console.warn('startup task failed', error);
}
