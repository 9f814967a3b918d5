import { createNativeError, installNativeModule } from '@dev/testing/nativeModules';

import { FileDownloadError } from '@/lib/services/directoryPicker';
import { StorageFullError } from '@/shared/errors';

const PICKED_URI = 'file:///Mobile%20Documents/com~apple~CloudDocs/';
const SOURCE_URI = `${PICKED_URI}manifest.json`;
const STAGED_URI = 'file:///Caches/staging/1';

// The shapes are those of FileSystemModule.swift and FileCoordinationModule.swift.
const COORDINATION_ERROR = createNativeError(
  'copyFile',
  'ERR_FILE_COORDINATION',
  'The file couldn’t be opened.',
);

class FileSystemPath {
  constructor(uri) {
    this.uri = uri;
  }
  validatePath() {}
}

const fileSystem = installNativeModule('FileSystem', {
  FileSystemDirectory: FileSystemPath,
  FileSystemFile: FileSystemPath,
  FileSystemDownloadTask: class {},
  FileSystemUploadTask: class {},
  pickDirectoryAsync: jest.fn(),
});
const fileCoordination = installNativeModule('FileCoordination', {
  listDirectory: jest.fn(),
  copyFile: jest.fn(),
});
const picker = jest.requireActual('./directoryPicker').createDirectoryPicker();

beforeEach(() => {
  fileSystem.availableDiskSpace = 8_000_000_000;
});

test('a pick resolves to the directory’s URI', async () => {
  fileSystem.pickDirectoryAsync.mockResolvedValueOnce(new FileSystemPath(PICKED_URI));

  expect(await picker.pickDirectory()).toBe(PICKED_URI);
});

test('a cancelled pick resolves to null', async () => {
  fileSystem.pickDirectoryAsync.mockRejectedValueOnce(
    createNativeError(
      'pickDirectoryAsync',
      'ERR_FILE_PICKING_CANCELLED',
      'File picking was cancelled by the user',
    ),
  );

  expect(await picker.pickDirectory()).toBeNull();
});

test('lists the decoded names of directories only', async () => {
  fileCoordination.listDirectory.mockResolvedValueOnce([
    `${PICKED_URI}Mia%E2%80%99s%20art/`,
    `${PICKED_URI}.notes.txt.icloud`,
  ]);

  expect(await picker.listDirectoryNames(PICKED_URI)).toEqual(['Mia’s art']);
});

test('importing a missing file resolves to false', async () => {
  fileCoordination.copyFile.mockResolvedValueOnce(false);

  expect(await picker.importFile(SOURCE_URI, STAGED_URI)).toBe(false);
});

test('exporting a missing file rejects', async () => {
  fileCoordination.copyFile.mockResolvedValueOnce(false);

  await expect(picker.exportFile(STAGED_URI, SOURCE_URI)).rejects.toThrow('does not exist');
});

test('a failed download is a FileDownloadError', async () => {
  fileCoordination.copyFile.mockRejectedValueOnce(COORDINATION_ERROR);

  await expect(picker.importFile(SOURCE_URI, STAGED_URI)).rejects.toThrow(FileDownloadError);
});

test('a failed download on a full disk is a StorageFullError', async () => {
  fileSystem.availableDiskSpace = 1_000_000;
  fileCoordination.copyFile.mockRejectedValueOnce(COORDINATION_ERROR);

  await expect(picker.importFile(SOURCE_URI, STAGED_URI)).rejects.toThrow(StorageFullError);
});
