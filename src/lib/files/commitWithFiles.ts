import { Mutex } from 'async-mutex';

import type { Transaction } from '@/lib/database/types';
import type { Services } from '@/lib/services/types';

import { deleteUnusedFiles } from './fileUris';

const mutex = new Mutex();

export interface StagedFile {
  /** The complete file, in the cache directory. */
  stagedUri: string;
  /** The new, unused path in the documents directory. */
  path: string;
}

/**
 * Moves `stagedFiles` to the documents directory, then commits `writeRows`. A failure at any step
 * deletes all of them, so no row refers to a missing file and no file is left without a row.
 */
export function commitWithFiles<Result>(
  { database, files }: Pick<Services, 'database' | 'files'>,
  stagedFiles: StagedFile[],
  writeRows: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return mutex.runExclusive(async () => {
    const movedUris: string[] = [];
    try {
      for (const { stagedUri, path } of stagedFiles) {
        await files.moveFile(stagedUri, files.getDocumentUri(path));
        movedUris.push(files.getDocumentUri(path));
      }
      return await database.write(writeRows);
    } catch (error) {
      const createdUris = [...movedUris, ...stagedFiles.map((file) => file.stagedUri)];
      await deleteUnusedFiles(files, createdUris);
      throw error;
    }
  });
}

/**
 * Runs `task` while no `commitWithFiles` call is between its move and its commit. `task` must not
 * call `commitWithFiles`, which would wait for `task` itself.
 */
export function runBetweenFileCommits<Result>(task: () => Promise<Result>): Promise<Result> {
  return mutex.runExclusive(task);
}
