import {
  collectInterruptedSaves,
  rebuildSearchText,
  renderOutdatedPages,
} from '@/features/drawings';
import { resumeInterruptedSaves } from '@/features/photo-import';
import { deleteTemporaryFiles } from '@/lib/files/staging';
import type { Services } from '@/lib/services/types';

/** Completes the work that an earlier process left. The next launch retries a task that fails. */
export async function runStartupTasks(services: Services): Promise<void> {
  await deleteTemporaryFiles(services.files).catch(logFailure);
  const saves = (await collectInterruptedSaves(services).catch(logFailure)) ?? [];
  // A resumed save can wait for the user's answer, which must not delay the other tasks.
  await Promise.all([
    resumeInterruptedSaves(services, saves).catch(logFailure),
    updateDerivedData(services),
  ]);
}

async function updateDerivedData(services: Services): Promise<void> {
  await rebuildSearchText(services).catch(logFailure);
  await renderOutdatedPages(services).catch(logFailure);
}

function logFailure(error: unknown): undefined {
  console.warn('startup task failed', error);
}
