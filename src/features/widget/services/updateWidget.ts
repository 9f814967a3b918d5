import { Mutex } from 'async-mutex';
import { difference } from 'es-toolkit/array';

import { getFileName } from '@/lib/files/documentFiles';
import { joinUri } from '@/lib/files/fileUris';
import type { Services } from '@/lib/services/types';

import { createSchedule } from './createSchedule';

export type WidgetServices = Pick<Services, 'database' | 'files' | 'widgetStorage'>;

// Concurrent updates would delete each other's images.
const updateMutex = new Mutex();

/**
 * Copies the new images, saves the schedule, then deletes the unused images. In that order an
 * interrupted update leaves the stored schedule with all of its images.
 */
export function updateWidget({ database, files, widgetStorage }: WidgetServices): Promise<void> {
  return updateMutex.runExclusive(async () => {
    const { schedule, imagePaths } = await database.read((context) =>
      createSchedule(context, widgetStorage.readSchedule()),
    );
    const directoryUri = widgetStorage.getImageDirectoryUri();
    const storedNames = (await files.listFiles(directoryUri)).map(getFileName);

    const newPaths = imagePaths.filter((path) => !storedNames.includes(getFileName(path)));
    // The schedule is saved even if a copy fails, because the old one can name a deleted drawing.
    await Promise.allSettled(
      newPaths.map((path) =>
        files.copyFile(files.getDocumentUri(path), joinUri(directoryUri, getFileName(path))),
      ),
    );

    widgetStorage.saveSchedule(schedule);

    const unusedNames = difference(storedNames, imagePaths.map(getFileName));
    await Promise.all(unusedNames.map((name) => files.deleteFile(joinUri(directoryUri, name))));
  });
}
