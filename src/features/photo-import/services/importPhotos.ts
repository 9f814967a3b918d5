import { discardSave } from '@/features/drawings';
import type { PaywallReason } from '@/features/premium';
import type { Services } from '@/lib/services/types';
import { runWithProgress } from '@/shared/feedback/progress';
import { photoStrings } from '@/shared/strings/photos';

import type { ImportDestination, ImportResult, PhotoSave } from '../types';
import { enqueueSelection } from './enqueueSelection';
import { type SavePass, savePhotos } from './savePhotos';

interface ImportRequest extends ImportDestination {
  /** Called when an access rule stops the import, which continues if this resolves to true. */
  requestPremium: (reason: PaywallReason) => Promise<boolean>;
}

interface ImportTask extends Pick<ImportRequest, 'requestPremium'> {
  title: string;
  loadSaves: (signal: AbortSignal) => Promise<PhotoSave[]>;
}

/** Opens the photo picker and saves the selection in order, behind the progress sheet. */
export function importPhotos(services: Services, request: ImportRequest): Promise<ImportResult> {
  return runImport(services, {
    title: photoStrings.importing,
    requestPremium: request.requestPremium,
    loadSaves: (signal) => enqueueSelection(services, request, signal),
  });
}

/** Saves the queued photos of `loadSaves`. None is left in the queue when it has ended. */
export async function runImport(
  services: Services,
  { title, loadSaves, requestPremium }: ImportTask,
): Promise<ImportResult> {
  const result: ImportResult = {
    pickedCount: 0,
    imported: [],
    failures: [],
    duplicates: [],
    blocked: null,
  };
  let saves: PhotoSave[] = [];

  function runPass(pass: SavePass): Promise<void> {
    return runWithProgress(title, (control) => savePhotos(services, pass, result, control));
  }

  async function continueAfterPurchase(allowsDuplicates: boolean): Promise<void> {
    while (result.blocked && (await requestPremium(result.blocked.reason))) {
      await runPass({ saves: result.blocked.saves, allowsDuplicates });
    }
  }

  try {
    await runWithProgress(title, async (control) => {
      saves = await loadSaves(control.signal);
      result.pickedCount = saves.length;
      await savePhotos(services, { saves, allowsDuplicates: false }, result, control);
    });
    await continueAfterPurchase(false);

    if (!result.blocked && (await confirmDuplicates(services, result.duplicates.length))) {
      await runPass({ saves: result.duplicates.splice(0), allowsDuplicates: true });
      await continueAfterPurchase(true);
    }
    return result;
  } finally {
    for (const save of saves) await discardSave(services, save);
  }
}

/** Resolves to true if the user adds the skipped photos anyway. */
async function confirmDuplicates({ system }: Services, photoCount: number): Promise<boolean> {
  if (photoCount === 0) return false;
  return system.requestConfirmation({
    title: photoStrings.formatDuplicatesTitle(photoCount),
    message: photoStrings.formatDuplicatesMessage(photoCount),
    confirmLabel: photoStrings.addAnyway,
    cancelLabel: photoStrings.skip,
    isDestructive: false,
  });
}
