import { createMinimalMp4, MINIMAL_JPEG } from '@dev/testing/mediaFixtures';
import { createMemoryFileStore } from '@dev/testing/memoryFileStore';
import { range } from 'es-toolkit';

import { isCompleteFile } from './completeFiles';

async function isCompleteContent(bytes) {
  const files = createMemoryFileStore();
  const uri = files.getCacheUri('file');
  await files.writeBytes(uri, bytes);
  return isCompleteFile(files, uri);
}

describe.each([
  ['a JPEG file', MINIMAL_JPEG, 2],
  ['an MP4 file that ends with its index', createMinimalMp4(['ftyp', 'mdat', 'moov']), 8],
  ['an MP4 file that ends with its samples', createMinimalMp4(['ftyp', 'moov', 'free', 'mdat']), 8],
])('%s', (_name, bytes, signatureLength) => {
  test('is complete', async () => {
    expect(await isCompleteContent(bytes)).toBe(true);
  });

  test('is complete with trailing padding', async () => {
    expect(await isCompleteContent(Buffer.concat([bytes, Buffer.alloc(100, 7)]))).toBe(true);
  });

  test('is incomplete at every shorter length', async () => {
    const prefixes = range(signatureLength, bytes.length).map((end) => bytes.subarray(0, end));

    expect(await Promise.all(prefixes.map(isCompleteContent))).not.toContain(true);
  });
});

test('an MP4 file whose last box has the size 0 is complete', async () => {
  const bytes = createMinimalMp4(['ftyp', 'moov', 'mdat']);
  bytes.writeUInt32BE(0, 48);

  expect(await isCompleteContent(bytes)).toBe(true);
});

test('an MP4 file with a 64-bit box size is complete', async () => {
  const bytes = createMinimalMp4(['ftyp', 'mdat', 'moov']);
  bytes.writeUInt32BE(1, 24);
  bytes.writeBigUInt64BE(24n, 32);

  expect(await isCompleteContent(bytes)).toBe(true);
});

test('an empty file is incomplete', async () => {
  expect(await isCompleteContent(new Uint8Array())).toBe(false);
});
