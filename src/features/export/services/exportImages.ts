import { format } from 'date-fns/format';

import { joinUri } from '@/lib/files/joinUri';
import type { FileStore } from '@/lib/services/fileStore';
import type { Services } from '@/lib/services/types';
import { getUserMessage, UserFacingError } from '@/shared/errors';
import { runWithProgress, type TaskControl } from '@/shared/feedback/progress';
import { showToast } from '@/shared/feedback/toast';
import { commonStrings } from '@/shared/strings/common';
import { exportStrings } from '@/shared/strings/export';

import { confirmMissingImages } from './confirmMissingImages';
import { type ExportImage, type ImageSelection, listImages } from './imageQueries';
import { resetStagingDirectory } from './stagingDirectory';

/** Receiving apps have their own count and memory limits, so a larger set goes to a directory. */
const MAX_SHARED_IMAGE_COUNT = 100;

/** Fewer images are staged before the progress sheet would have finished opening. */
const MIN_PROGRESS_IMAGE_COUNT = 20;

const EXPORTERS = { shareSheet: shareImages, photos: saveToPhotos, directory: saveToDirectory };

export type ExportDestination = keyof typeof EXPORTERS;

/** Exports one full-size file per drawing. Files are copied natively and never read into memory. */
export async function exportImages(
  services: Services,
  selection: ImageSelection,
  destination: ExportDestination,
): Promise<void> {
  const { database, system } = services;
  const { images, ...counts } = await database.read((context) => listImages(context, selection));
  if (await confirmMissingImages(system, counts)) await EXPORTERS[destination](services, images);
}

async function shareImages(services: Services, images: ExportImage[]): Promise<void> {
  if (images.length > MAX_SHARED_IMAGE_COUNT) return offerDirectoryExport(services, images);

  const { files, shareSheet } = services;
  const uris =
    images.length < MIN_PROGRESS_IMAGE_COUNT
      ? await stageImages(files, images)
      : await runWithProgress(exportStrings.preparingImages, (control) =>
          stageImages(files, images, control),
        );
  if (uris !== null) await shareSheet.shareFiles(uris);
}

async function saveToPhotos(services: Services, images: ExportImage[]): Promise<void> {
  const { files, photoLibrary } = services;
  if (!(await photoLibrary.requestPermission())) return offerAppSettings(services);

  // Photos records the name of the file that it receives.
  const stagingUri = await resetStagingDirectory(files);
  await saveImages(services, exportStrings.savingToPhotos, images, async (image) => {
    const stagedUri = await copyImage(files, image, stagingUri);
    await photoLibrary.saveImage(stagedUri);
    await files.deleteFile(stagedUri);
  });
}

/** Resolves to the staged URIs, or to null if the user cancels. */
async function stageImages(
  files: FileStore,
  images: ExportImage[],
  control?: TaskControl,
): Promise<string[] | null> {
  const stagingUri = await resetStagingDirectory(files);
  const uris: string[] = [];
  for (const image of images) {
    uris.push(await copyImage(files, image, stagingUri));
    if (control?.signal.aborted) return null;
    control?.reportProgress(uris.length, images.length);
  }
  return uris;
}

async function saveToDirectory(services: Services, images: ExportImage[]): Promise<void> {
  const { directoryPicker, files, getCurrentTime } = services;
  const pickedUri = await directoryPicker.pickDirectory();
  if (pickedUri === null) return;

  await resetStagingDirectory(files);
  const timestamp = format(getCurrentTime(), 'yyyy-MM-dd HH.mm.ss');
  const outputUri = joinUri(pickedUri, exportStrings.formatDirectoryName(timestamp));
  await saveImages(services, exportStrings.savingToFiles, images, (image) =>
    copyImage(files, image, outputUri),
  );
}

/** Saves one image at a time. Reports the saved count after success, cancellation or failure. */
async function saveImages(
  { system }: Services,
  progressTitle: string,
  images: ExportImage[],
  saveImage: (image: ExportImage) => Promise<unknown>,
): Promise<void> {
  let savedCount = 0;
  try {
    await runWithProgress(progressTitle, async ({ signal, reportProgress }) => {
      for (const image of images) {
        if (signal.aborted) return;
        await saveImage(image);
        savedCount += 1;
        reportProgress(savedCount, images.length);
      }
    });
  } catch (error) {
    throw new UserFacingError(
      `failed to save image ${savedCount + 1} of ${images.length}`,
      `${exportStrings.formatSavedCount(savedCount, images.length)} ${getUserMessage(error)}`,
      error,
    );
  }
  if (savedCount === images.length) system.playHaptic('success');
  showToast(exportStrings.formatSavedCount(savedCount, images.length));
}

async function copyImage(
  files: FileStore,
  { imagePath, fileName }: ExportImage,
  directoryUri: string,
): Promise<string> {
  const destinationUri = joinUri(directoryUri, fileName);
  await files.copyFile(files.getDocumentUri(imagePath), destinationUri);
  return destinationUri;
}

async function offerDirectoryExport(services: Services, images: ExportImage[]): Promise<void> {
  const isAccepted = await services.system.requestConfirmation({
    title: exportStrings.tooManyTitle,
    message: exportStrings.formatTooManyMessage(images.length),
    confirmLabel: exportStrings.saveToFiles,
    cancelLabel: commonStrings.cancel,
    isDestructive: false,
  });
  if (isAccepted) await saveToDirectory(services, images);
}

async function offerAppSettings({ system }: Services): Promise<void> {
  const isAccepted = await system.requestConfirmation({
    title: exportStrings.photosDeniedTitle,
    message: exportStrings.photosDeniedMessage,
    confirmLabel: commonStrings.openSettings,
    cancelLabel: commonStrings.cancel,
    isDestructive: false,
  });
  if (isAccepted) await system.openAppSettings();
}
