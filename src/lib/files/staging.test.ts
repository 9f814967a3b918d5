import { createMemoryFileStore } from '@dev/testing/memoryFileStore';

import { deleteTemporaryFiles } from './staging';

const BYTES = new Uint8Array([1]);

test.each(['ImagePicker/photo.heic', 'staging/exports/Mia.pdf', 'staging/page.jpg'])(
  'deletes %s from the cache directory',
  async (path) => {
    const files = createMemoryFileStore();
    await files.writeBytes(files.getCacheUri(path), BYTES);

    await deleteTemporaryFiles(files);

    expect(files.listAllFiles()).toEqual([]);
  },
);

test('keeps the cache of a system framework', async () => {
  const files = createMemoryFileStore();
  const uri = files.getCacheUri('CloudKit/Records.db');
  await files.writeBytes(uri, BYTES);

  await deleteTemporaryFiles(files);

  expect(files.listAllFiles()).toEqual([uri]);
});

test('keeps a document whose directory has the name of a cache directory', async () => {
  const files = createMemoryFileStore();
  const uri = files.getDocumentUri('staging/note.m4a');
  await files.writeBytes(uri, BYTES);

  await deleteTemporaryFiles(files);

  expect(files.listAllFiles()).toEqual([uri]);
});
