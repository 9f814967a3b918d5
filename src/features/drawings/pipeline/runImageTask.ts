import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit/function';

import { deleteUnusedFiles } from '@/lib/files/fileUris';
import { getStagingUri } from '@/lib/files/staging';
import type { ImageNormalizer } from '@/lib/services/imageNormalizer';
import type { Services } from '@/lib/services/types';
import { StorageFullError } from '@/shared/errors';

/** Enough for the files of the largest drawing, with a reserve for database writes. */
const MIN_FREE_BYTE_COUNT = 50_000_000;

/** Creates cache files that are deleted when the task ends, unless the task has moved them. */
export interface Staging {
  createJpeg: ImageNormalizer['createJpeg'];
  /** Returns an unused .jpg URI in an existing directory. */
  createUri(): string;
}

const mutex = new Mutex();

/**
 * Runs `task` after all earlier tasks have ended, so that one photo at most is in memory and
 * drawings are saved in call order. Rejects with `StorageFullError` if free space is low.
 */
export function runImageTask<Result>(
  { createId, files, imageNormalizer }: Services,
  task: (staging: Staging) => Promise<Result>,
): Promise<Result> {
  const stagedUris: string[] = [];
  const staging: Staging = {
    async createJpeg(sourceUri, options) {
      const jpeg = await imageNormalizer.createJpeg(sourceUri, options);
      stagedUris.push(jpeg.uri);
      return jpeg;
    },
    createUri() {
      const uri = getStagingUri(files, `${createId()}.jpg`);
      stagedUris.push(uri);
      return uri;
    },
  };

  return mutex.runExclusive(async () => {
    if ((await files.getFreeByteCount()) < MIN_FREE_BYTE_COUNT) throw new StorageFullError();
    // OpenCV does not create the directory of the file that it writes.
    await files.createDirectory(getStagingUri(files, ''));
    try {
      return await task(staging);
    } finally {
      await deleteUnusedFiles(files, stagedUris);
    }
  });
}

/** Resolves when every task that was queued before this call has ended. */
export function waitForImageTasks(): Promise<void> {
  return mutex.runExclusive(noop);
}
