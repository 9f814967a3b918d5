import { joinUri } from '@/lib/files/fileUris';
import { getStagingUri } from '@/lib/files/staging';
import type { FileStore } from '@/lib/services/fileStore';

import type { ExportImage } from '../types';
import { createFileName } from '../utils/fileNames';
import { embedMetadata } from '../utils/imageMetadata';

/**
 * Deletes the previous export's files and returns their directory's URI. An export cannot delete
 * its own files, because the receiving app can read them after the share sheet has closed.
 */
export async function resetStagingDirectory(files: FileStore): Promise<string> {
  const directoryUri = getStagingUri(files, 'exports');
  await files.deleteDirectory(directoryUri);
  return directoryUri;
}

/** Copies the JPEG at `sourceUri` with the name and metadata of `image`, and returns the new URI. */
export async function stageImage(
  files: FileStore,
  stagingUri: string,
  image: ExportImage,
  sourceUri: string = files.getDocumentUri(image.drawing.imagePath),
): Promise<string> {
  const stagedUri = joinUri(stagingUri, createFileName(image.baseName, '.jpg'));
  const jpeg = await files.readBytes(sourceUri);
  await files.writeBytes(stagedUri, embedMetadata(jpeg, image.drawing, image.artist));
  return stagedUri;
}
