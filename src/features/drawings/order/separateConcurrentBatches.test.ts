import { createTestBackup, restoreTestBackup } from '@dev/testing/backupFixtures';
import { addTestDrawings, setRecordFields } from '@dev/testing/fixtures';
import { listPageIds } from '@dev/testing/queries';
import { createSyncedPair, syncDevices, syncFirstPage } from '@dev/testing/syncFixtures';
import { millisecondsInHour } from 'date-fns/constants';

import { StorageFullError } from '@/shared/errors';

/** The phone adds its batch an hour before the tablet. */
async function createOfflineBatches(phoneCount: number, tabletCount: number) {
  const { phone, tablet, drawing } = await createSyncedPair();
  const phoneIds = await addTestDrawings(phone, drawing.artistId, phoneCount);
  tablet.clock.now += millisecondsInHour;
  const tabletIds = await addTestDrawings(tablet, drawing.artistId, tabletCount);
  return { phone, tablet, drawing, phoneIds, tabletIds };
}

test.each([
  [2, 4],
  [4, 2],
])('puts a batch of %i before a later batch of %i', async (phoneCount, tabletCount) => {
  const { phone, tablet, drawing, phoneIds, tabletIds } = await createOfflineBatches(
    phoneCount,
    tabletCount,
  );

  await syncDevices(phone, tablet, phone);

  expect(await listPageIds(phone, drawing.artistId)).toEqual([
    drawing.id,
    ...phoneIds,
    ...tabletIds,
  ]);
});

test('puts the earlier batch first when it is uploaded last', async () => {
  const { phone, tablet, drawing, phoneIds, tabletIds } = await createOfflineBatches(3, 3);

  await syncDevices(tablet, phone, tablet);

  expect(await listPageIds(tablet, drawing.artistId)).toEqual([
    drawing.id,
    ...phoneIds,
    ...tabletIds,
  ]);
});

test('keeps two new drawings that were both dragged to the start', async () => {
  const { phone, tablet, drawing, phoneIds, tabletIds } = await createOfflineBatches(1, 1);
  await setRecordFields(phone, 'drawings', phoneIds[0], { position: 0 });
  await setRecordFields(tablet, 'drawings', tabletIds[0], { position: 0 });

  await syncDevices(tablet, phone);

  expect(await listPageIds(phone, drawing.artistId)).toEqual([
    ...phoneIds,
    ...tabletIds,
    drawing.id,
  ]);
});

test('separates a batch whose pull was interrupted after its first page', async () => {
  const { phone, tablet, drawing, phoneIds, tabletIds } = await createOfflineBatches(120, 3);
  await syncDevices(phone);
  await syncFirstPage(tablet);

  await syncDevices(tablet);

  expect(await listPageIds(tablet, drawing.artistId)).toEqual([
    drawing.id,
    ...phoneIds,
    ...tabletIds,
  ]);
});

test('separates a batch whose restore was interrupted after its first drawing', async () => {
  const { phone, tablet, drawing, phoneIds, tabletIds } = await createOfflineBatches(3, 3);
  const backup = await createTestBackup(phone);
  jest.spyOn(tablet.imageNormalizer, 'createJpeg').mockRejectedValueOnce(new StorageFullError());
  await Promise.allSettled([restoreTestBackup(tablet, backup)]);

  await restoreTestBackup(tablet, backup);

  expect(await listPageIds(tablet, drawing.artistId)).toEqual([
    drawing.id,
    ...phoneIds,
    ...tabletIds,
  ]);
});
