import { noop } from 'es-toolkit/function';

import { discardSave, type DrawnDate, enqueueSave } from '@/features/drawings';
import type { PaywallReason } from '@/features/premium';
import { deleteUnusedFiles } from '@/lib/files/fileUris';
import type { PickedPhoto } from '@/lib/services/photoPicker';
import type { Services } from '@/lib/services/types';
import { runWithProgress, waitForAbort } from '@/shared/feedback/progress';
import { photoStrings } from '@/shared/strings/photos';
import { toCalendarDate } from '@/shared/utils/calendarDate';

import type { ImportResult, PhotoSave } from '../types';
import { findPhotoDate } from '../utils/findPhotoDate';
import { type SavePass, savePhotos } from './savePhotos';

interface ImportRequest {
  artistId: string;
  drawnDate?: DrawnDate;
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
    loadSaves: async (signal) => createSaves(services, await pickPhotos(services, signal), request),
  });
}

/** Enqueues and saves the photos of `loadSaves`. None is left in the queue when it has ended. */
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
      for (const save of saves) await enqueueSave(services, save);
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

/**
 * The picker downloads iCloud photos after it has closed, and cannot be stopped. If `signal` aborts
 * first, this resolves to no photos at once and deletes the copies when they arrive.
 */
async function pickPhotos(
  { files, photoPicker }: Services,
  signal: AbortSignal,
): Promise<PickedPhoto[]> {
  const pendingPhotos = photoPicker.pickPhotos({ allowsMultiple: true });
  const photos = await Promise.race([waitForAbort(signal), pendingPhotos]);
  if (photos !== null) return photos;

  void pendingPhotos.then((unusedPhotos) => {
    const uris = unusedPhotos.map(({ uri }) => uri);
    return deleteUnusedFiles(files, uris);
  }, noop);
  return [];
}

function createSaves(
  { createId, getCurrentTime }: Services,
  photos: PickedPhoto[],
  { artistId, drawnDate }: ImportRequest,
): PhotoSave[] {
  const today = toCalendarDate(getCurrentTime());
  return photos.map((photo, index) => ({
    id: createId(),
    artistId,
    drawnDate,
    sourceUri: photo.uri,
    sourceSize: { width: photo.width, height: photo.height },
    // EXIF uses 0 for an unknown focal length.
    focalLength: photo.exif.focalLength || null,
    libraryPhoto: {
      name: photo.fileName ?? photoStrings.formatPhotoName(index + 1),
      takenOn: findPhotoDate(photo, today),
    },
  }));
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
