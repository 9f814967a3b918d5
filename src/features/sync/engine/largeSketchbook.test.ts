import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import { openNodeSqliteConnection } from '@dev/stand-ins/database/nodeSqliteConnection';
import { createTestServices } from '@dev/testing/createTestServices';
import { addTestArtist, addTestDrawings } from '@dev/testing/fixtures';
import { createSyncDevice, syncDevices } from '@dev/testing/syncFixtures';

import { editDrawings } from '@/features/drawings';
import { createDatabase } from '@/lib/database/createDatabase';

import { enableSync } from '../services/syncSettings';
import { readSyncStatus } from '../services/syncStatus';

test('with 5,000 drawings, syncing one title sends one record and no file', async () => {
  const phone = await createSyncDevice();
  const ids = await addTestDrawings(phone, (await addTestArtist(phone)).id, 5000);
  await syncDevices(phone);
  const pushChanges = jest.spyOn(phone.syncStore, 'pushChanges');
  const uploadFile = jest.spyOn(phone.syncStore, 'uploadFile');

  await editDrawings(phone, [ids[2500]], { title: 'Cat' });
  await syncDevices(phone);

  expect(phone.syncStore.zones.primary.listFilePaths()).toHaveLength(5000);
  expect(pushChanges.mock.calls).toMatchObject([[[{ key: `drawings/${ids[2500]}` }]]]);
  expect(uploadFile).not.toHaveBeenCalled();
});

test('neither a sync nor the status query scans a table that grows with the sketchbook', async () => {
  const connection = await openNodeSqliteConnection();
  const database = createDatabase(async () => connection, Date.now);
  const phone = { ...createTestServices(), database };
  await setTestPremium(phone, true);
  await enableSync(phone);
  await addTestDrawings(phone, (await addTestArtist(phone)).id, 1);
  const executeStatement = jest.spyOn(connection, 'executeStatement');

  await syncDevices(phone, phone);
  await database.read(readSyncStatus);

  const scannedTables = new Set();
  for (const [statement, parameters] of [...executeStatement.mock.calls]) {
    const plan = await connection.executeStatement(`EXPLAIN QUERY PLAN ${statement}`, parameters);
    for (const [, table] of plan.join().matchAll(/SCAN (\w+)/g)) scannedTables.add(table);
  }
  // `received_drawings` and `sync_queue` hold only unfinished work.
  expect(scannedTables).toEqual(
    new Set([
      'artists',
      'entitlement',
      'received_drawings',
      'settings',
      'sync_queue',
      'sync_state',
    ]),
  );
});
