import { noop } from 'es-toolkit/function';
import { sumBy } from 'es-toolkit/math';

import { preparePages } from '@/features/drawings';
import { confirmMissingImages, createFileName, resetStagingDirectory } from '@/features/export';
import { assertPremium, readAccess } from '@/features/premium';
import { joinUri } from '@/lib/files/fileUris';
import type { System } from '@/lib/services/system';
import type { Services } from '@/lib/services/types';
import { runWithProgress, type TaskControl } from '@/shared/feedback/progress';
import { albumStrings } from '@/shared/strings/album';
import { commonStrings } from '@/shared/strings/common';

import { layOutAlbum } from '../layout/layOutAlbum';
import { type AlbumFile, writeAlbumFile } from '../pdf/writeAlbumFile';
import type { Album, AlbumLayout, AlbumPurpose, PageLayout } from '../types';
import { MAX_DRAWING_COUNT } from '../utils/formats';
import { listLowResolutionNames } from '../utils/resolution';

/** Creates the files of `album` and presents them in the share sheet. Requires Premium. */
export async function shareAlbum(services: Services, album: Album): Promise<void> {
  assertPremium(await services.database.read(readAccess), 'pdfAlbum');
  if (album.drawings.length > MAX_DRAWING_COUNT) {
    throw new RangeError(
      `album must have at most ${MAX_DRAWING_COUNT} drawings, received ${album.drawings.length}`,
    );
  }
  const uris = await runWithProgress(albumStrings.creating, (control) =>
    createAlbum(services, album, control),
  );
  if (uris) await services.shareSheet.shareFiles(uris);
}

/** Resolves to the URIs of the files, or to null if the user cancels. */
async function createAlbum(
  services: Services,
  album: Album,
  control: TaskControl,
): Promise<string[] | null> {
  const { system } = services;
  const ids = album.drawings.map(({ id }) => id);
  const pages = await preparePages(services, ids, { ...control, reportProgress: noop });
  if (control.signal.aborted || !(await confirmMissingImages(system, pages))) return null;

  const layout = layOutAlbum({ ...album, drawings: pages.available });
  if (album.purpose === 'printShop' && !(await confirmLowResolution(system, layout))) return null;
  return stageFiles(services, layout, album.purpose, control);
}

async function confirmLowResolution(system: System, layout: AlbumLayout): Promise<boolean> {
  const names = listLowResolutionNames(layout);
  if (names.length === 0) return true;
  return system.requestConfirmation({
    title: albumStrings.formatLowResolutionTitle(names.length),
    message: albumStrings.formatLowResolutionMessage(names),
    confirmLabel: commonStrings.continue,
    cancelLabel: commonStrings.cancel,
    isDestructive: false,
  });
}

/** Leaves no incomplete file after Cancel or a failure. */
async function stageFiles(
  services: Services,
  layout: AlbumLayout,
  purpose: AlbumPurpose,
  { signal, reportProgress }: TaskControl,
): Promise<string[] | null> {
  const directoryUri = await resetStagingDirectory(services.files);
  const albumFiles = listAlbumFiles(layout, purpose, directoryUri);
  const drawingCount = sumBy(layout.pages, ({ images }) => images.length);
  let completedCount = 0;
  let isComplete = false;

  reportProgress(completedCount, drawingCount);
  try {
    for (const albumFile of albumFiles) {
      await writeAlbumFile(services, albumFile, signal, (page) => {
        if (page !== layout.cover) completedCount += page.images.length;
        reportProgress(completedCount, drawingCount);
      });
    }
    isComplete = !signal.aborted;
  } finally {
    if (!isComplete) await services.files.deleteDirectory(directoryUri);
  }
  return isComplete ? albumFiles.map(({ uri }) => uri) : null;
}

function listAlbumFiles(
  { title, trimSize, cover, pages }: AlbumLayout,
  purpose: AlbumPurpose,
  directoryUri: string,
): AlbumFile[] {
  function describeFile(nameSuffix: string, filePages: PageLayout[]): AlbumFile {
    const uri = joinUri(directoryUri, createFileName(title, `${nameSuffix}.pdf`));
    return { uri, title, trimSize, purpose, pages: filePages };
  }
  const { fileSuffixes } = albumStrings;
  return purpose === 'printShop'
    ? [describeFile(fileSuffixes.pages, pages), describeFile(fileSuffixes.cover, [cover])]
    : [describeFile(fileSuffixes.album, [cover, ...pages])];
}
