import { format } from 'date-fns/format';

import { joinUri } from '@/lib/files/fileUris';
import type { FileStore } from '@/lib/services/fileStore';
import type { Services } from '@/lib/services/types';
import { getUserMessage, UserFacingError } from '@/shared/errors';
import { runWithProgress, type TaskControl } from '@/shared/feedback/progress';
import { showToast } from '@/shared/feedback/toast';
import { commonStrings } from '@/shared/strings/common';
import { exportStrings } from '@/shared/strings/export';

import type { ExportImage, ImageSelection } from '../types';
import { createFileName } from '../utils/fileNames';
import { prepareImages, runPreparation } from './prepareImages';
import { resetStagingDirectory, stageImage } from './stagingDirectory';

/** Receiving apps have their own count and memory limits, so a larger set goes to a directory. */
const MAX_SHARED_IMAGE_COUNT = 100;

const EXPORTERS = { shareSheet: shareImages, photos: saveToPhotos, directory: saveToDirectory };

export type ExportDestination = keyof typeof EXPORTERS;

/** Exports one full-size file per drawing. Only one file is in memory at a time. */
export async function exportImages(
  services: Services,
  selection: ImageSelection,
  destination: ExportDestination,
): Promise<void> {
  const images = await prepareImages(services, selection);
  if (images.length > 0) await EXPORTERS[destination](services, images);
}

async function shareImages(services: Services, images: ExportImage[]): Promise<void> {
  if (images.length > MAX_SHARED_IMAGE_COUNT) return offerDirectoryExport(services, images);

  const { files, shareSheet } = services;
  const uris = await runPreparation(images.length, (control) =>
    stageImages(files, images, control),
  );
  if (uris !== null) await shareSheet.shareFiles(uris);
}

async function saveToPhotos(services: Services, images: ExportImage[]): Promise<void> {
  const { photoLibrary } = services;
  if (!(await photoLibrary.requestPermission())) return offerAppSettings(services);

  await saveImages(services, exportStrings.savingToPhotos, images, (stagedUri) =>
    photoLibrary.saveImage(stagedUri),
  );
}

async function stageImages(
  files: FileStore,
  images: ExportImage[],
  control?: TaskControl,
): Promise<string[]> {
  const stagingUri = await resetStagingDirectory(files);
  const uris: string[] = [];
  for (const image of images) {
    if (control?.signal.aborted) break;
    uris.push(await stageImage(files, stagingUri, image));
    control?.reportProgress(uris.length, images.length);
  }
  return uris;
}

async function saveToDirectory(services: Services, images: ExportImage[]): Promise<void> {
  const { directoryPicker, getCurrentTime } = services;
  const pickedUri = await directoryPicker.pickDirectory();
  if (pickedUri === null) return;

  const timestamp = format(getCurrentTime(), 'yyyy-MM-dd HH.mm.ss');
  const outputUri = joinUri(pickedUri, exportStrings.formatDirectoryName(timestamp));
  await saveImages(services, exportStrings.savingToFiles, images, (stagedUri, { baseName }) =>
    directoryPicker.exportFile(stagedUri, joinUri(outputUri, createFileName(baseName, '.jpg'))),
  );
}

/** Saves one image at a time. Reports the saved count after success, cancellation or failure. */
async function saveImages(
  { files, system }: Services,
  progressTitle: string,
  images: ExportImage[],
  saveImage: (stagedUri: string, image: ExportImage) => Promise<void>,
): Promise<void> {
  const stagingUri = await resetStagingDirectory(files);
  let savedCount = 0;
  try {
    await runWithProgress(progressTitle, async ({ signal, reportProgress }) => {
      for (const image of images) {
        if (signal.aborted) return;
        const stagedUri = await stageImage(files, stagingUri, image);
        await saveImage(stagedUri, image);
        await files.deleteFile(stagedUri);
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
