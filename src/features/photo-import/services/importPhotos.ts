import { noop } from 'es-toolkit/function';

import { type DrawnDate, saveDrawing } from '@/features/drawings';
import { type PaywallReason, PremiumRequiredError } from '@/features/premium';
import { deleteUnusedFiles } from '@/lib/files/deleteUnusedFiles';
import type { PickedPhoto } from '@/lib/services/photoPicker';
import type { Services } from '@/lib/services/types';
import { runWithProgress, type TaskControl } from '@/shared/feedback/progress';
import { photoStrings } from '@/shared/strings/photos';
import { assertDecodableSize } from '@/shared/utils/imageSize';
import { waitForAbort } from '@/shared/utils/waitForAbort';

import type { ImportedPhoto, ImportFailure, ImportResult } from '../types';
import { parseExifDate } from '../utils/parseExifDate';

interface ImportRequest {
  artistId: string;
  drawnDate?: DrawnDate;
  /** Called when an access rule stops the import, which continues if this resolves to true. */
  requestPremium: (reason: PaywallReason) => Promise<boolean>;
}

/** Opens the photo picker and saves the selection in order, behind the progress sheet. */
export async function importPhotos(
  services: Services,
  { artistId, drawnDate, requestPremium }: ImportRequest,
): Promise<ImportResult> {
  const imported: ImportedPhoto[] = [];
  const failures: ImportFailure[] = [];
  let photos: PickedPhoto[] = [];

  /** Returns the access rule that stopped it, or null after the last photo or a Cancel. */
  async function saveRemainingPhotos(control: TaskControl): Promise<PaywallReason | null> {
    const startIndex = imported.length + failures.length;
    for (let index = startIndex; index < photos.length && !control.signal.aborted; index++) {
      const photo = photos[index];
      control.reportProgress(index + 1, photos.length);
      try {
        assertDecodableSize(photo);
        const drawing = await saveDrawing(services, { sourceUri: photo.uri, artistId, drawnDate });
        imported.push({ drawing, takenAt: parseExifDate(photo.dateTimeOriginal) });
      } catch (error) {
        if (error instanceof PremiumRequiredError) return error.reason;
        const photoName = photo.fileName ?? photoStrings.formatPhotoName(index + 1);
        failures.push({ photoName, error });
      }
      // Frees the copy's disk space for the rest of the batch.
      await deletePhotos(services, [photo]);
    }
    return null;
  }

  try {
    let paywallReason = await runWithProgress(photoStrings.importing, async (control) => {
      photos = await pickPhotos(services, control.signal);
      return saveRemainingPhotos(control);
    });
    while (paywallReason && (await requestPremium(paywallReason))) {
      paywallReason = await runWithProgress(photoStrings.importing, saveRemainingPhotos);
    }
    return { pickedCount: photos.length, imported, failures };
  } finally {
    await deletePhotos(services, photos);
  }
}

/**
 * The picker downloads iCloud photos after it has closed, and cannot be stopped. If `signal` aborts
 * first, this resolves to no photos at once and deletes the copies when they arrive.
 */
async function pickPhotos(services: Services, signal: AbortSignal): Promise<PickedPhoto[]> {
  const pendingPhotos = services.photoPicker.pickPhotos({ allowsMultiple: true });
  const photos = await Promise.race([waitForAbort(signal), pendingPhotos]);
  if (photos !== null) return photos;

  void pendingPhotos.then((unusedPhotos) => deletePhotos(services, unusedPhotos), noop);
  return [];
}

function deletePhotos({ files }: Services, photos: PickedPhoto[]): Promise<void> {
  const uris = photos.map(({ uri }) => uri);
  return deleteUnusedFiles(files, uris);
}
