import { uniq } from 'es-toolkit/array';

import { completeSave, discardSave, type PendingSave } from '@/features/drawings';
import { PremiumRequiredError } from '@/features/premium';
import type { Services } from '@/lib/services/types';
import { getUserMessage } from '@/shared/errors';
import { showToast } from '@/shared/feedback/toast';
import { commonStrings } from '@/shared/strings/common';
import { photoStrings } from '@/shared/strings/photos';

import type { PhotoSave } from '../types';
import { reportInterruptedSelection } from './enqueueSelection';
import { runImport } from './importPhotos';
import { describeAccessRule, reportImport } from './reportImport';

interface FailedShot {
  save: PendingSave;
  error: unknown;
}

/** Finishes the shots and the import among `saves`, which an earlier process left in the queue. */
export async function resumeInterruptedSaves(
  services: Services,
  saves: PendingSave[],
): Promise<void> {
  await reportInterruptedSelection(services);
  const shots = saves.filter((save) => !isPhotoSave(save));
  const photos = saves.filter(isPhotoSave);
  if (shots.length > 0) await resumeShots(services, shots);
  if (photos.length > 0) await resumeImport(services, photos);
}

function isPhotoSave(save: PendingSave): save is PhotoSave {
  return save.libraryPhoto !== undefined;
}

async function resumeImport(services: Services, saves: PhotoSave[]): Promise<void> {
  const result = await runImport(services, {
    title: photoStrings.resumingImport,
    loadSaves: async () => saves,
    // A launch never opens the Paywall. The summary says what did not fit.
    requestPremium: async () => false,
  });
  await reportImport(services, result);
}

async function resumeShots(services: Services, saves: PendingSave[]): Promise<void> {
  const failedShots: FailedShot[] = [];
  for (const save of saves) {
    await completeSave(services, save).catch((error) => failedShots.push({ save, error }));
  }
  if (failedShots.length > 0) await reportFailedShots(services, failedShots);

  const savedCount = saves.length - failedShots.length;
  if (savedCount > 0) showToast(photoStrings.formatResumedShots(savedCount));
}

/** A shot has no other copy, so it stays in the queue until the user discards it. */
async function reportFailedShots(services: Services, failedShots: FailedShot[]): Promise<void> {
  const causes = failedShots.map(({ error }) =>
    error instanceof PremiumRequiredError
      ? describeAccessRule(error.reason)
      : getUserMessage(error),
  );
  const isDiscarded = await services.system.requestConfirmation({
    title: photoStrings.formatUnsavedShotsTitle(failedShots.length),
    message: [...uniq(causes), photoStrings.retriesAtLaunch].join('\n\n'),
    confirmLabel: commonStrings.discard,
    cancelLabel: photoStrings.keepForLater,
    isDestructive: true,
  });
  if (!isDiscarded) return;
  for (const { save } of failedShots) await discardSave(services, save);
}
