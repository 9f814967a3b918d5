import { createSwitches } from '@dev/control-panel/createSwitches';

import { joinUri } from '@/lib/files/fileUris';
import type { FileStore } from '@/lib/services/fileStore';
import { StorageFullError } from '@/shared/errors';

import {
  appendContent,
  copyEntry,
  deleteEntries,
  fileDatabase,
  listUris,
  readContent,
  writeContent,
} from './fileDatabase';

const FREE_BYTE_COUNT = 64e9;

const MEDIA_TYPES: Record<string, string> = {
  jpg: 'image/jpeg',
  json: 'application/json',
  m4a: 'audio/mp4',
  pdf: 'application/pdf',
  png: 'image/png',
};

/** The service worker in dev/public/file-server.js serves every file below this URI. */
export const FILE_ROOT_URI = `${location.origin}/files`;

export const diskSwitches = createSwitches('disk', { isFull: false, isDatabaseUnreadable: false });

export function createBrowserFileStore(): FileStore {
  return {
    getDocumentUri: (path) => joinUri(`${FILE_ROOT_URI}/documents`, path),
    getCacheUri: (path) => joinUri(`${FILE_ROOT_URI}/cache`, path),
    readBytes,
    readBase64: async (uri) => (await readBytes(uri)).toBase64(),
    async writeBytes(uri, bytes) {
      assertFreeSpace();
      const type = MEDIA_TYPES[uri.slice(uri.lastIndexOf('.') + 1)];
      await writeContent(uri, new Blob([bytes as BlobPart], { type }));
    },
    async appendBytes(uri, bytes) {
      assertFreeSpace();
      await appendContent(uri, bytes as BlobPart);
    },
    async copyFile(sourceUri, destinationUri) {
      assertFreeSpace();
      await copyEntry(sourceUri, destinationUri);
    },
    async moveFile(sourceUri, destinationUri) {
      await copyEntry(sourceUri, destinationUri);
      await deleteEntries([sourceUri]);
    },
    deleteFile: (uri) => deleteEntries([uri]),
    getFileSize: async (uri) => (await readContent(uri))?.size ?? null,
    getModificationTime: async (uri) => (await readFile(uri)).lastModified,
    async getFileChecksum(uri) {
      const hash = await crypto.subtle.digest('SHA-256', await readBytes(uri));
      return new Uint8Array(hash).toHex();
    },
    async listFiles(directoryUri) {
      const prefix = joinUri(directoryUri, '');
      return (await listUris(prefix)).filter((uri) => !uri.includes('/', prefix.length));
    },
    // A directory exists only as the prefix of its files' URIs.
    createDirectory: async () => {},
    deleteDirectory: async (directoryUri) =>
      deleteEntries(await listUris(joinUri(directoryUri, ''))),
    getFreeByteCount: async () => (diskSwitches.getState().isFull ? 0 : FREE_BYTE_COUNT),
  };
}

/** Resolves when the service worker serves this page's file URIs. */
export async function startFileServer(): Promise<void> {
  await fileDatabase;
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;

  await serviceWorker.register('/file-server.js');
  const { active } = await serviceWorker.ready;
  await new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve, { once: true });
    active?.postMessage('claim');
  });
}

async function readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await (await readFile(uri)).arrayBuffer());
}

async function readFile(uri: string): Promise<File> {
  const content = await readContent(uri);
  if (!content) throw new Error(`file does not exist: ${uri}`);
  return content;
}

function assertFreeSpace(): void {
  if (diskSwitches.getState().isFull) throw new StorageFullError();
}
