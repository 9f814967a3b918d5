import type { VoiceNote } from '@/lib/database/schema/records';
import { joinUri } from '@/lib/files/fileUris';
import type { Services } from '@/lib/services/types';

import type { ExportImage } from '../types';
import { createFileName } from '../utils/fileNames';
import { prepareImages } from './prepareImages';
import { resetStagingDirectory, stageImage } from './stagingDirectory';

interface SharePageOptions {
  /** Resolves to the URI of a JPEG that is shared instead of the page. */
  captureCard?: (image: ExportImage) => Promise<string>;
  /** Shared as a second file with the image's name. */
  voiceNote?: VoiceNote;
}

export async function sharePage(
  services: Services,
  drawingId: string,
  { captureCard, voiceNote }: SharePageOptions,
): Promise<void> {
  const { files, shareSheet } = services;
  const [image] = await prepareImages(services, [drawingId]);
  if (!image) return;

  const stagingUri = await resetStagingDirectory(files);
  const cardUri = await captureCard?.(image);
  const uris = [await stageImage(files, stagingUri, image, cardUri)];
  if (voiceNote) {
    const audioUri = joinUri(stagingUri, createFileName(image.baseName, '.m4a'));
    await files.copyFile(files.getDocumentUri(voiceNote.path), audioUri);
    uris.push(audioUri);
  }
  await shareSheet.shareFiles(uris);
}
