import { Mutex } from 'async-mutex';

import type { FileStore } from '@/lib/services/fileStore';
import type { Services } from '@/lib/services/types';

import { deleteUnusedFiles, hasFile } from './fileUris';
import { runWithStagedFile } from './staging';

/** A backup and a sync can deliver the same path at once. */
const moveMutex = new Mutex();

export function hasDocumentFile(files: FileStore, path: string): Promise<boolean> {
  return hasFile(files, files.getDocumentUri(path));
}

/** Returns the files of `directoryPath` as the database stores them: `pages/name.jpg`. */
export async function listDocumentPaths(
  files: FileStore,
  directoryPath: string,
): Promise<string[]> {
  const uris = await files.listFiles(files.getDocumentUri(directoryPath));
  return uris.map((uri) => `${directoryPath}/${decodeURIComponent(getFileName(uri))}`);
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Returns the file name in `path` without its extension. */
export function getFileStem(path: string): string {
  return getFileName(path).replace(/\.[^.]*$/, '');
}

/** Lets `writeFile` write to the cache, then moves the result, so `path` is never half written. */
export function addDocumentFile(
  services: Services,
  path: string,
  writeFile: (stagedUri: string) => Promise<void>,
): Promise<void> {
  const { files } = services;
  return runWithStagedFile(services, async (stagedUri) => {
    await writeFile(stagedUri);
    await moveMutex.runExclusive(() => moveIfLonger(files, stagedUri, files.getDocumentUri(path)));
  });
}

/** Like `deleteUnusedFiles`, for `paths` in the documents directory. */
export function deleteUnusedDocuments(files: FileStore, paths: string[]): Promise<void> {
  const uris = paths.map((path) => files.getDocumentUri(path));
  return deleteUnusedFiles(files, uris);
}

/** A file never changes, so the shorter of two copies is truncated. */
async function moveIfLonger(
  files: FileStore,
  sourceUri: string,
  destinationUri: string,
): Promise<void> {
  const sourceSize = (await files.getFileSize(sourceUri)) ?? 0;
  const destinationSize = await files.getFileSize(destinationUri);
  if (destinationSize !== null && destinationSize >= sourceSize) return;
  await files.deleteFile(destinationUri);
  await files.moveFile(sourceUri, destinationUri);
}
