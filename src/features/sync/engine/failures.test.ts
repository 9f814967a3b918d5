import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import { addTestDrawing } from '@dev/testing/fixtures';
import { listArtistNames, readDocumentText, readDrawing } from '@dev/testing/queries';
import { createSyncDevice, createSyncedPair, syncDevices } from '@dev/testing/syncFixtures';

import { editDrawings } from '@/features/drawings';

import { acceptCurrentAccount, disableSync } from '../services/syncSettings';
import { readSyncStatus } from '../services/syncStatus';
import { runSync } from './runSync';

describe('accounts', () => {
  test('sign-out deletes nothing', async () => {
    const { phone, drawing } = await createSyncedPair();
    const expectedFiles = phone.files.listAllFiles();
    phone.syncStore.account = 'signedOut';

    expect((await runSync(phone)).outcome).toBe('signedOut');
    expect(await readDrawing(phone, drawing.id)).toEqual(drawing);
    expect(phone.files.listAllFiles()).toEqual(expectedFiles);
  });

  test('another account receives nothing until the parent agrees', async () => {
    const { phone, drawing } = await createSyncedPair();
    const otherZone = phone.syncStore.zones.secondary;
    await otherZone.createZone();
    await editDrawings(phone, [drawing.id], { title: 'Cat' });
    phone.syncStore.account = 'secondary';

    expect((await runSync(phone)).outcome).toBe('accountChanged');
    expect(otherZone.listRecordKeys()).toEqual([]);
  });

  test('another account receives everything once the parent agrees', async () => {
    const { phone, drawing } = await createSyncedPair();
    const otherZone = phone.syncStore.zones.secondary;
    phone.syncStore.account = 'secondary';

    await acceptCurrentAccount(phone);
    await syncDevices(phone);

    expect(otherZone.listRecordKeys()).toHaveLength(2);
    expect(otherZone.listFilePaths()).toEqual([drawing.originalPath]);
  });

  test('an account change during a run stops the uploads', async () => {
    const { phone, drawing } = await createSyncedPair();
    const { pushChanges, zones } = phone.syncStore;
    await zones.secondary.createZone();
    await addTestDrawing(phone, drawing.artistId);
    phone.syncStore.pushChanges = (changes) =>
      pushChanges(changes).finally(() => (phone.syncStore.account = 'secondary'));

    expect((await runSync(phone)).outcome).toBe('accountChanged');
    expect(zones.secondary.listFilePaths()).toEqual([]);
  });

  test('signing back in to the same account resumes without a confirmation', async () => {
    const { phone } = await createSyncedPair();
    phone.syncStore.account = 'secondary';
    await runSync(phone);
    phone.syncStore.account = 'primary';

    expect((await runSync(phone)).outcome).toBe('success');
  });

  test('a device without records changes its account without a confirmation', async () => {
    const { phone } = await createSyncedPair();
    const newDevice = await createSyncDevice(phone);
    newDevice.syncStore.account = 'secondary';
    await syncDevices(newDevice);
    newDevice.syncStore.account = 'primary';

    await syncDevices(newDevice);

    expect(await listArtistNames(newDevice)).toEqual(['Mia']);
  });

  test('a deleted zone stays empty until the parent agrees', async () => {
    const { phone } = await createSyncedPair();
    const zone = phone.syncStore.zones.primary;
    await zone.deleteZone();

    expect((await runSync(phone)).outcome).toBe('zoneDeleted');
    expect(zone.listRecordKeys()).toEqual([]);
  });

  test('a deleted zone is filled again once the parent agrees', async () => {
    const { phone, drawing } = await createSyncedPair();
    const zone = phone.syncStore.zones.primary;
    await zone.deleteZone();

    await acceptCurrentAccount(phone);
    await syncDevices(phone);

    expect(zone.listFilePaths()).toEqual([drawing.originalPath]);
  });
});

describe('conditions for syncing', () => {
  test.each([
    ['the toggle is off', (device) => disableSync(device)],
    ['Premium has ended', (device) => setTestPremium(device, false)],
  ])('iCloud is not contacted when %s', async (_description, changeCondition) => {
    const { phone } = await createSyncedPair();
    const getStatus = jest.spyOn(phone.syncStore, 'getStatus');
    await changeCondition(phone);

    expect((await runSync(phone)).outcome).toBe('skipped');
    expect(getStatus).not.toHaveBeenCalled();
  });

  test('an edit made during a lapse is sent after a renewal', async () => {
    const { phone, tablet, drawing } = await createSyncedPair();
    await setTestPremium(phone, false);
    await editDrawings(phone, [drawing.id], { title: 'Cat' });

    await setTestPremium(phone, true);
    await syncDevices(phone, tablet);

    expect((await readDrawing(tablet, drawing.id)).title).toBe('Cat');
  });
});

describe('service faults', () => {
  test.each([
    ['unavailable', 'unavailable'],
    ['throttled', 'throttled'],
    ['quotaExceeded', 'quotaExceeded'],
    ['recordFailures', 'unavailable'],
    ['lostResponses', 'offline'],
  ])('condition %s keeps the edit queued with status %s', async (condition, kind) => {
    const { phone, drawing } = await createSyncedPair();
    await editDrawings(phone, [drawing.id], { title: 'Cat' });
    phone.syncStore.condition = condition;

    await runSync(phone);

    expect(await phone.database.read(readSyncStatus)).toMatchObject({ kind, itemCount: 1 });
  });

  test('a rejected record does not block the rest of its batch', async () => {
    const { phone, drawing } = await createSyncedPair();
    await editDrawings(phone, [drawing.id], { title: 'Rejected' });
    const { id } = await addTestDrawing(phone, drawing.artistId);
    phone.syncStore.condition = 'recordFailures';

    await runSync(phone);

    expect(phone.syncStore.zones.primary.listRecordKeys()).toContain(`drawings/${id}`);
  });

  test('a record whose response was lost is not sent again', async () => {
    const { phone, drawing } = await createSyncedPair();
    await editDrawings(phone, [drawing.id], { title: 'Cat' });
    phone.syncStore.condition = 'lostResponses';
    await runSync(phone);
    phone.syncStore.condition = 'normal';
    const pushChanges = jest.spyOn(phone.syncStore, 'pushChanges');

    await syncDevices(phone);

    expect(pushChanges).not.toHaveBeenCalled();
  });

  test('a device still downloads when iCloud is full', async () => {
    const { phone, tablet, drawing } = await createSyncedPair();
    const { originalPath } = await addTestDrawing(phone, drawing.artistId, Buffer.from('photo'));
    await syncDevices(phone);
    await addTestDrawing(tablet, drawing.artistId);
    tablet.syncStore.condition = 'quotaExceeded';

    await runSync(tablet);

    expect(await readDocumentText(tablet, originalPath)).toBe('photo');
  });
});
