import { createHash } from 'node:crypto';

import { createNativeError, installNativeModule } from '@dev/testing/nativeModules';
import { File, Paths } from 'expo-file-system';

import { StorageFullError } from '@/shared/errors';

// jest-expo replaces this JavaScript. `File` and `Directory` run on the library's own native mock.
jest.unmock('expo-file-system/legacy');

// The shapes are those of FileSystemLegacyModule.swift and CryptoModule.swift.
const legacyModule = installNativeModule('ExponentFileSystem', {
  getFreeDiskStorageAsync: async () => 9_000_000_000,
  readDirectoryAsync: jest.fn(),
});
installNativeModule('ExpoCrypto', {
  digest: (algorithm, output, data) => output.set(createHash(algorithm).update(data).digest()),
});
const files = jest.requireActual('./fileStore').createFileStore();

const BYTES = new Uint8Array([97, 98, 99]);
const WRITE_ERROR = createNativeError('write', 'ERR_UNEXPECTED', 'The file couldn’t be saved.');

function failWrites(freeByteCount) {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(freeByteCount);
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw WRITE_ERROR;
  });
}

afterEach(() => jest.restoreAllMocks());

test('appends to the end of a file', async () => {
  const uri = files.getCacheUri('album.pdf');
  await files.writeBytes(uri, BYTES);

  await files.appendBytes(uri, Uint8Array.of(100));

  expect(await files.readBytes(uri)).toEqual(Uint8Array.of(97, 98, 99, 100));
});

test('creates the parent directories of a written file', async () => {
  const uri = files.getCacheUri('Mia [2025]/pages/1.jpg');

  await files.writeBytes(uri, BYTES);

  expect(await files.readBytes(uri)).toEqual(BYTES);
});

test('creates the parent directories of a moved file', async () => {
  await files.writeBytes(files.getCacheUri('staged.jpg'), BYTES);

  await files.moveFile(files.getCacheUri('staged.jpg'), files.getDocumentUri('originals/1.jpg'));

  expect(await files.getFileSize(files.getDocumentUri('originals/1.jpg'))).toBe(3);
});

test('the size of a missing file is null', async () => {
  expect(await files.getFileSize(files.getCacheUri('missing.jpg'))).toBeNull();
});

test('deleting a missing file does nothing', async () => {
  await expect(files.deleteFile(files.getCacheUri('missing.jpg'))).resolves.toBeUndefined();
});

test('the checksum keeps the leading zero of each byte', async () => {
  await files.writeBytes(files.getCacheUri('abc.txt'), BYTES);

  expect(await files.getFileChecksum(files.getCacheUri('abc.txt'))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('lists names as encoded URIs', async () => {
  await files.createDirectory(files.getCacheUri('export'));
  legacyModule.readDirectoryAsync.mockResolvedValueOnce(['Mia 001.jpg']);

  expect(await files.listFiles(files.getCacheUri('export'))).toEqual([
    'file:///mock/cache/export/Mia%20001.jpg',
  ]);
});

test('a missing directory has no files', async () => {
  expect(await files.listFiles(files.getCacheUri('missing'))).toEqual([]);
});

test('the free space includes what the system can purge', async () => {
  expect(await files.getFreeByteCount()).toBe(9_000_000_000);
});

test('a failed write on a full disk is a StorageFullError', async () => {
  failWrites(1_000_000);

  await expect(files.writeBytes(files.getCacheUri('1.jpg'), BYTES)).rejects.toThrow(
    StorageFullError,
  );
});

test('a failed write with free space keeps the native error', async () => {
  failWrites(8_000_000_000);

  await expect(files.writeBytes(files.getCacheUri('1.jpg'), BYTES)).rejects.toBe(WRITE_ERROR);
});
