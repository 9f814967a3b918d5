import { renderOutdatedPages } from '@/features/drawings';
import { deleteTemporaryFiles } from '@/lib/files/staging';
import type { Services } from '@/lib/services/types';

/** Completes the work that an earlier process left. The next launch retries a task that fails. */
export async function runStartupTasks(services: Services): Promise<void> {
  await deleteTemporaryFiles(services.files).catch(logFailure);
  await renderOutdatedPages(services).catch(logFailure);
}

function logFailure(error: unknown): void {
  console.warn('startup task failed', error);
}
