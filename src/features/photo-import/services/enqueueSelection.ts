import { noop } from 'es-toolkit/function';

import { discardSave, enqueueSave } from '@/features/drawings';
import { deleteUnusedDocuments, hasDocumentFile } from '@/lib/files/documentFiles';
import { deleteUnusedFiles } from '@/lib/files/fileUris';
import type { PickedPhoto } from '@/lib/services/photoPicker';
import type { Services } from '@/lib/services/types';
import { waitForAbort } from '@/shared/feedback/progress';
import { photoStrings } from '@/shared/strings/photos';
import { toCalendarDate } from '@/shared/utils/calendarDate';

import type { ImportDestination, PhotoSave } from '../types';
import { findPhotoDate } from '../utils/findPhotoDate';

/** This file exists from before the picker opens until the whole selection is in the save queue. */
const MARKER_PATH = 'unfinished-selection';

/** Opens the photo picker and moves the selection into the save queue. A failure enqueues none. */
export async function enqueueSelection(
  services: Services,
  destination: ImportDestination,
  signal: AbortSignal,
): Promise<PhotoSave[]> {
  const { files } = services;
  let saves: PhotoSave[] = [];
  try {
    await files.writeBytes(files.getDocumentUri(MARKER_PATH), Uint8Array.of(1));
    saves = createSaves(services, await pickPhotos(services, signal), destination);
    for (const save of saves) await enqueueSave(services, save);
    return saves;
  } catch (error) {
    for (const save of saves) await discardSave(services, save);
    throw error;
  } finally {
    await deleteUnusedDocuments(files, [MARKER_PATH]);
  }
}

/**
 * Shows an alert if an earlier process was terminated inside `enqueueSelection`. The picker does
 * not keep its selection, so the user must repeat it.
 */
export async function reportInterruptedSelection({ files, system }: Services): Promise<void> {
  if (!(await hasDocumentFile(files, MARKER_PATH))) return;
  await deleteUnusedDocuments(files, [MARKER_PATH]);
  await system.showAlert(photoStrings.interruptedTitle, photoStrings.interruptedMessage);
}

/**
 * The picker downloads iCloud photos after it has closed, and cannot be stopped. If `signal` aborts
 * first, this resolves to no photos at once and deletes the copies when they arrive.
 */
async function pickPhotos(
  { files, photoPicker }: Services,
  signal: AbortSignal,
): Promise<PickedPhoto[]> {
  if (signal.aborted) return [];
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
  { artistId, drawnDate }: ImportDestination,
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
