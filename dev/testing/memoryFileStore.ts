import { createHash } from 'node:crypto';

import { joinUri } from '@/lib/files/fileUris';
import type { FileStore } from '@/lib/services/fileStore';

const FREE_BYTE_COUNT = 64e9;

export interface MemoryFileStore extends FileStore {
  /** Returns the sorted URIs of every file in every directory. */
  listAllFiles(): string[];
}

export function createMemoryFileStore(): MemoryFileStore {
  const contents = new Map<string, Uint8Array>();
  /** Keyed by the bytes, which a copy or a move shares. */
  const modificationTimes = new WeakMap<Uint8Array, number>();

  function getBytes(uri: string): Uint8Array {
    const bytes = contents.get(uri);
    if (!bytes) throw new Error(`file does not exist: ${uri}`);
    return bytes;
  }

  function copyBytes(sourceUri: string, destinationUri: string): void {
    if (contents.has(destinationUri)) throw new Error(`destinationUri exists: ${destinationUri}`);
    contents.set(destinationUri, getBytes(sourceUri));
  }

  function listDescendants(directoryUri: string): string[] {
    return [...contents.keys()].filter((uri) => uri.startsWith(joinUri(directoryUri, '')));
  }

  return {
    getDocumentUri: (path) => joinUri('file:///documents', path),
    getCacheUri: (path) => joinUri('file:///cache', path),
    readBytes: async (uri) => getBytes(uri),
    readBase64: async (uri) => Buffer.from(getBytes(uri)).toString('base64'),
    async writeBytes(uri, bytes) {
      contents.set(uri, new Uint8Array(bytes));
      modificationTimes.set(getBytes(uri), Date.now());
    },
    async appendBytes(uri, bytes) {
      contents.set(uri, new Uint8Array(Buffer.concat([getBytes(uri), bytes])));
      modificationTimes.set(getBytes(uri), Date.now());
    },
    copyFile: async (sourceUri, destinationUri) => copyBytes(sourceUri, destinationUri),
    async moveFile(sourceUri, destinationUri) {
      copyBytes(sourceUri, destinationUri);
      contents.delete(sourceUri);
    },
    async deleteFile(uri) {
      contents.delete(uri);
    },
    getFileSize: async (uri) => contents.get(uri)?.length ?? null,
    getModificationTime: async (uri) => modificationTimes.get(getBytes(uri))!,
    getFileChecksum: async (uri) => createHash('sha256').update(getBytes(uri)).digest('hex'),
    async listFiles(directoryUri) {
      const prefixLength = joinUri(directoryUri, '').length;
      return listDescendants(directoryUri).filter((uri) => !uri.includes('/', prefixLength));
    },
    // A directory exists only as the prefix of its files' URIs.
    createDirectory: async () => {},
    async deleteDirectory(directoryUri) {
      listDescendants(directoryUri).forEach((uri) => contents.delete(uri));
    },
    getFreeByteCount: async () => FREE_BYTE_COUNT,
    listAllFiles: () => [...contents.keys()].sort(),
  };
}
