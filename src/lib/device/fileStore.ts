import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync, readDirectoryAsync } from 'expo-file-system/legacy';

import { joinUri } from '@/lib/files/fileUris';
import type { FileStore } from '@/lib/services/fileStore';

import { convertWriteError } from './convertWriteError';

export function createFileStore(): FileStore {
  return {
    getDocumentUri: (path) => joinUri(Paths.document.uri, path),
    getCacheUri: (path) => joinUri(Paths.cache.uri, path),
    readBytes: (uri) => new File(uri).bytes(),
    readBase64: (uri) => new File(uri).base64(),
    writeBytes: (uri, bytes) => createFile(uri, (file) => file.write(bytes)),
    appendBytes: async (uri, bytes) => appendBytes(new File(uri), bytes),
    copyFile: (sourceUri, destinationUri) =>
      createFile(destinationUri, (file) => new File(sourceUri).copy(file)),
    moveFile: (sourceUri, destinationUri) =>
      createFile(destinationUri, (file) => new File(sourceUri).move(file)),
    deleteFile: async (uri) => deleteEntry(new File(uri)),
    createDirectory: async (directoryUri) => createDirectory(directoryUri),
    deleteDirectory: async (directoryUri) => deleteEntry(new Directory(directoryUri)),
    async getFileSize(uri) {
      const file = new File(uri);
      return file.exists ? file.size : null;
    },
    async getModificationTime(uri) {
      const { lastModified } = new File(uri);
      if (lastModified === null) throw new Error(`uri does not exist: ${uri}`);
      return lastModified;
    },
    async getFileChecksum(uri) {
      const hash = await digest(CryptoDigestAlgorithm.SHA256, await new File(uri).bytes());
      return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join(
        '',
      );
    },
    async listFiles(directoryUri) {
      if (!new Directory(directoryUri).exists) return [];
      // `Directory.list` blocks the JavaScript thread and creates a native object for each entry.
      return (await readDirectoryAsync(directoryUri)).map((name) => joinUri(directoryUri, name));
    },
    // Unlike `Paths.availableDiskSpace`, this includes the space that the system can purge.
    getFreeByteCount: getFreeDiskStorageAsync,
  };
}

async function createFile(
  uri: string,
  writeFile: (file: File) => Promise<void> | void,
): Promise<void> {
  try {
    // `File.parentDirectory` decodes the URI and does not encode square brackets again.
    createDirectory(uri.slice(0, uri.lastIndexOf('/')));
    await writeFile(new File(uri));
  } catch (error) {
    throw convertWriteError(error);
  }
}

/** With its `append` option, `File.write` raises an Objective-C exception on a full disk. */
function appendBytes(file: File, bytes: Uint8Array): void {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } catch (error) {
    throw convertWriteError(error);
  } finally {
    handle.close();
  }
}

function createDirectory(directoryUri: string): void {
  const directory = new Directory(directoryUri);
  if (!directory.exists) directory.create({ intermediates: true });
}

function deleteEntry(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
