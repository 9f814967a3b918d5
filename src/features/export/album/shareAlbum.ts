import { getDrawings } from '@/features/drawings';
import { type Access, assertPremium, readAccess } from '@/features/premium';
import type { Drawing } from '@/lib/database/schema/records';
import { joinUri } from '@/lib/files/joinUri';
import type { Services } from '@/lib/services/types';
import { runWithProgress, type TaskControl } from '@/shared/feedback/progress';
import { albumStrings } from '@/shared/strings/export';

import { confirmMissingImages } from '../services/confirmMissingImages';
import { resetStagingDirectory } from '../services/stagingDirectory';
import { createFileName, padNumber } from '../utils/fileNames';
import { type AlbumContents, readAlbumContents } from './albumQueries';
import { printVolume } from './printVolume';
import type { AlbumDrawing, AlbumOptions, Volume } from './types';

/** About 200 dpi across the printable width. */
const IMAGE_OPTIONS = { maxDimension: 1400, quality: 0.8 };

export function assertCanCreateAlbum(access: Access): void {
  assertPremium(access, 'pdfAlbum');
}

/** Creates the album's volumes and presents them in one share sheet. */
export async function shareAlbum(services: Services, options: AlbumOptions): Promise<void> {
  const contents = await services.database.read(async (context) => {
    assertCanCreateAlbum(await readAccess(context));
    return readAlbumContents(context, options.artist.id, options.scope);
  });
  if (!(await confirmMissingImages(services.system, contents))) return;

  const uris = await runWithProgress(albumStrings.creating, (control) =>
    stageVolumes(services, options, contents, control),
  );
  if (uris !== null) await services.shareSheet.shareFiles(uris);
}

/** Holds one volume's images in memory at a time. Resolves to null if the user cancels. */
async function stageVolumes(
  services: Services,
  options: AlbumOptions,
  { volumes, availableCount }: AlbumContents,
  { signal, reportProgress }: TaskControl,
): Promise<string[] | null> {
  const { database, files, printer } = services;
  const stagingUri = await resetStagingDirectory(files);
  const stagedUris: string[] = [];
  let completedCount = 0;

  for (const [index, ids] of volumes.entries()) {
    const drawings: AlbumDrawing[] = [];
    for (const drawing of await database.read((context) => getDrawings(context, ids))) {
      if (signal.aborted) return null;
      const imageDataUri = await createImageDataUri(services, drawing);
      completedCount += 1;
      drawings.push({ ...drawing, drawingNumber: completedCount, imageDataUri });
      reportProgress(completedCount, availableCount);
    }

    const volume = { ...options, drawings, volumeNumber: index + 1, volumeCount: volumes.length };
    const pdfUri = await printVolume(printer, volume, signal);
    if (pdfUri === null) return null;
    const stagedUri = joinUri(stagingUri, createVolumeFileName(volume));
    await files.moveFile(pdfUri, stagedUri);
    stagedUris.push(stagedUri);
  }
  return stagedUris;
}

async function createImageDataUri(
  { files, imageNormalizer }: Services,
  { id, imagePath }: Drawing,
): Promise<string> {
  if (imagePath === null) throw new Error(`imagePath of drawing ${id} is null`);
  const { uri } = await imageNormalizer.createJpeg(files.getDocumentUri(imagePath), IMAGE_OPTIONS);
  try {
    return `data:image/jpeg;base64,${await files.readBase64(uri)}`;
  } finally {
    await files.deleteFile(uri);
  }
}

function createVolumeFileName({ artist, scope, volumeNumber, volumeCount }: Volume): string {
  const scopeSuffix = scope === 'all' ? '' : ` - ${albumStrings.formatScope(scope)}`;
  const volumeName = albumStrings.formatVolume(padNumber(volumeNumber, volumeCount), volumeCount);
  const volumeSuffix = volumeCount === 1 ? '' : ` - ${volumeName}`;
  return createFileName(
    albumStrings.formatCoverTitle(artist.name),
    `${scopeSuffix}${volumeSuffix}.pdf`,
  );
}
