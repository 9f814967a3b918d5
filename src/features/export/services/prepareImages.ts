import { preparePages } from '@/features/drawings';
import { artists } from '@/lib/database/schema/records';
import type { Services } from '@/lib/services/types';
import { runWithProgress, type TaskControl } from '@/shared/feedback/progress';
import { exportStrings } from '@/shared/strings/export';

import type { ExportImage, ImageSelection } from '../types';
import { padNumber } from '../utils/fileNames';
import { formatExportDate } from '../utils/imageMetadata';
import { confirmMissingImages } from './confirmMissingImages';
import { listSelectedIds } from './imageQueries';

/** Fewer images are ready before the progress sheet would have finished opening. */
const MIN_PROGRESS_IMAGE_COUNT = 20;

/**
 * Resolves to the current pages of `selection`, by artist and then in page order. A skipped drawing
 * leaves a gap in the numbering. The result is empty if the user cancels.
 */
export async function prepareImages(
  services: Services,
  selection: ImageSelection,
): Promise<ExportImage[]> {
  const { database, system } = services;
  const ids = await database.read((context) => listSelectedIds(context, selection));
  const pages = await runPreparation(ids.length, (control) => preparePages(services, ids, control));
  if (pages === null || !(await confirmMissingImages(system, pages))) return [];

  const allArtists = await database.read(({ db }) => db.select().from(artists));
  const numbersById = new Map(ids.map((id, index) => [id, padNumber(index + 1, ids.length)]));
  return pages.available.map((drawing) => {
    const artist = allArtists.find(({ id }) => id === drawing.artistId);
    const numberPrefix = ids.length > 1 ? numbersById.get(drawing.id) : '';
    const nameParts = [
      numberPrefix,
      artist?.name,
      formatExportDate(drawing, artist),
      drawing.title,
    ];
    return { drawing, artist, baseName: nameParts.join(' ') };
  });
}

/** Shows the progress of `runTask` if `imageCount` is large. Resolves to null after Cancel. */
export function runPreparation<Result>(
  imageCount: number,
  runTask: (control?: TaskControl) => Promise<Result>,
): Promise<Result | null> {
  if (imageCount < MIN_PROGRESS_IMAGE_COUNT) return runTask();
  return runWithProgress(exportStrings.preparingImages, async (control) => {
    const result = await runTask(control);
    return control.signal.aborted ? null : result;
  });
}
