import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import { createTestBackup, restoreTestBackup } from '@dev/testing/backupFixtures';
import { createTestDevice } from '@dev/testing/createTestServices';
import { advanceDays, deleteAndPurgeDrawing } from '@dev/testing/fixtures';
import { readDocumentText, readDrawing } from '@dev/testing/queries';
import {
  createSyncDevice,
  createSyncedPair,
  editServerRecord,
  readServerFields,
  syncDevices,
} from '@dev/testing/syncFixtures';
import { addTestVoiceNote } from '@dev/testing/voiceNoteFixtures';
import { millisecondsInDay } from 'date-fns/constants';

import { deleteDrawings, editDrawings, undeleteDrawings } from '@/features/drawings';
import { importRecord, toSyncRecord } from '@/features/records';

const CONTENT = { note: 'Purple', original: '\x01\x02\x03', audio: 'audio' };
const ON_PAGE = { deleted: false, isPurged: false, ...CONTENT };
const RECENTLY_DELETED = { deleted: true, isPurged: false, ...CONTENT };
const PURGED = { deleted: true, isPurged: true, note: '', original: null, audio: null };

async function addStoryAndRecording(device, id) {
  await editDrawings(device, [id], { note: 'Purple' });
  await addTestVoiceNote(device, id, Buffer.from('audio'));
}

async function createPairWithContent() {
  const { phone, tablet, drawing } = await createSyncedPair();
  await addStoryAndRecording(phone, drawing.id);
  await syncDevices(phone, tablet);
  return { phone, tablet, id: drawing.id };
}

async function readState(device, id) {
  const { deleted, purgedAt, note, originalPath, voiceNoteId } = await readDrawing(device, id);
  const original = await readDocumentText(device, originalPath);
  const audio = await readDocumentText(device, `voice-notes/${voiceNoteId}.m4a`);
  return { deleted, isPurged: purgedAt !== null, note, original, audio };
}

describe('a deletion that arrives after a lapse of 31 days', () => {
  async function deleteDuringLapse() {
    const { phone, tablet, id } = await createPairWithContent();
    await setTestPremium(phone, false);
    await deleteDrawings(phone, [id]);
    await advanceDays(phone, 31);
    await advanceDays(tablet, 31);
    await setTestPremium(phone, true);
    await syncDevices(phone, tablet);
    return { phone, tablet, id };
  }

  test('is still in Recently deleted 29 days later', async () => {
    const { tablet, id } = await deleteDuringLapse();

    await advanceDays(tablet, 29);

    expect(await readState(tablet, id)).toEqual(RECENTLY_DELETED);
  });

  test('is purged 30 days later', async () => {
    const { tablet, id } = await deleteDuringLapse();

    await advanceDays(tablet, 30);

    expect(await readState(tablet, id)).toEqual(PURGED);
  });

  test('can be undone, also for the device that has purged the drawing', async () => {
    const { phone, tablet, id } = await deleteDuringLapse();

    await undeleteDrawings(tablet, [id]);
    await syncDevices(tablet, phone);

    expect(await readState(phone, id)).toEqual(ON_PAGE);
  });
});

describe('a purge', () => {
  test('clears iCloud, although another device keeps its copy', async () => {
    const { phone, tablet, id } = await createPairWithContent();

    await deleteAndPurgeDrawing(phone, id);
    await syncDevices(phone, tablet, tablet);

    expect(readServerFields(phone, `drawings/${id}`).note).toBe('');
    expect(phone.syncStore.zones.primary.listFilePaths()).toEqual([]);
  });

  test('spares a story and a recording made afterwards on another device', async () => {
    const { phone, tablet, drawing } = await createSyncedPair();
    await deleteAndPurgeDrawing(phone, drawing.id);
    await addStoryAndRecording(tablet, drawing.id);

    await syncDevices(tablet, phone, tablet);

    expect(await readState(tablet, drawing.id)).toEqual(RECENTLY_DELETED);
  });

  test('is not undone by an edit from a device that missed it', async () => {
    const { phone, tablet, drawing } = await createSyncedPair();
    await deleteAndPurgeDrawing(phone, drawing.id);
    await syncDevices(phone);
    await phone.syncStore.zones.primary.expireTokens();
    await addStoryAndRecording(tablet, drawing.id);

    await syncDevices(tablet, phone);

    expect(await readState(phone, drawing.id)).toEqual(PURGED);
  });

  test('is not undone by a later deletion on a device that missed it', async () => {
    const { phone, tablet, id } = await createPairWithContent();
    await deleteAndPurgeDrawing(phone, id);
    await advanceDays(tablet, 1);
    await deleteDrawings(tablet, [id]);

    await syncDevices(phone, tablet, phone);

    expect(await readState(phone, id)).toEqual(PURGED);
    expect(phone.syncStore.zones.primary.listFilePaths()).toEqual([]);
  });

  test('loses to an undeletion that preceded it', async () => {
    const { phone, tablet, id } = await createPairWithContent();
    await deleteDrawings(phone, [id]);
    await syncDevices(phone, tablet);
    await undeleteDrawings(tablet, [id]);
    await advanceDays(phone, 30);

    await syncDevices(phone, tablet, phone);

    expect(await readState(phone, id)).toEqual(ON_PAGE);
  });

  test('gives a new device nothing to put in Recently deleted', async () => {
    const { phone, id } = await createPairWithContent();
    const newDevice = await createSyncDevice(phone);
    await deleteAndPurgeDrawing(phone, id);

    await syncDevices(phone, newDevice);

    expect(await readState(newDevice, id)).toEqual(PURGED);
  });

  test('without a deletion, as version 1 could send it, erases nothing', async () => {
    const { phone, id } = await createPairWithContent();
    await editServerRecord(phone, `drawings/${id}`, { purgedAt: 1, note: '' });

    await syncDevices(phone);

    expect(await readState(phone, id)).toEqual(ON_PAGE);
  });
});

test('a device whose clock is 31 days ahead gives a deletion its 30 days', async () => {
  const { phone, tablet, id } = await createPairWithContent();
  tablet.clock.now += 31 * millisecondsInDay;
  await deleteDrawings(phone, [id]);
  await syncDevices(phone, tablet);

  await advanceDays(tablet, 29);

  expect(await readState(tablet, id)).toEqual(RECENTLY_DELETED);
});

describe('a backup', () => {
  test('gives its deleted drawings 30 days, however old it is', async () => {
    const { phone, id } = await createPairWithContent();
    await deleteDrawings(phone, [id]);
    const newDevice = createTestDevice();
    newDevice.clock.now += 365 * millisecondsInDay;

    await restoreTestBackup(newDevice, await createTestBackup(phone));
    await advanceDays(newDevice, 29);

    expect(await readState(newDevice, id)).toEqual(RECENTLY_DELETED);
  });

  test('that holds a tombstone leaves the drawing on its page', async () => {
    const { phone, tablet, id } = await createPairWithContent();
    await deleteAndPurgeDrawing(phone, id);
    const tombstone = toSyncRecord('drawings', await readDrawing(phone, id));

    await tablet.database.write((transaction) => importRecord(transaction, tombstone));
    await syncDevices(tablet);

    expect(await readState(tablet, id)).toEqual(ON_PAGE);
  });

  test('that reverts a purge while sync deletes the same files loses none of them', async () => {
    const { phone, id } = await createPairWithContent();
    const newDevice = await createSyncDevice(phone);
    const backup = await createTestBackup(phone);
    await deleteAndPurgeDrawing(phone, id);
    const { deleteFile } = phone.syncStore;
    jest.spyOn(phone.syncStore, 'deleteFile').mockImplementationOnce(async (path) => {
      await restoreTestBackup(phone, backup);
      return deleteFile(path);
    });

    await syncDevices(phone, phone, newDevice);

    expect(await readState(newDevice, id)).toEqual(RECENTLY_DELETED);
  });
});
