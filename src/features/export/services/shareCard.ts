import type { View } from 'react-native';

import { joinUri } from '@/lib/files/joinUri';
import type { Services } from '@/lib/services/types';

import { listImages } from './imageQueries';
import { resetStagingDirectory } from './stagingDirectory';

/** Shares a capture of `cardView` under the file name of the drawing's plain image. */
export async function shareCard(
  { database, files, shareSheet, viewCapture }: Services,
  drawingId: string,
  cardView: View,
): Promise<void> {
  const { images } = await database.read((context) => listImages(context, [drawingId]));
  const stagedUri = joinUri(await resetStagingDirectory(files), images[0].fileName);
  await files.moveFile(await viewCapture.captureView(cardView), stagedUri);
  await shareSheet.shareFiles([stagedUri]);
}
