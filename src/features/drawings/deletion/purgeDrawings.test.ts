import {
  createDatabaseFiles,
  openNodeSqliteConnection,
} from '@dev/stand-ins/database/nodeSqliteConnection';
import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import { createTestDevice } from '@dev/testing/createTestServices';
import { addTestArtist, addTestDrawing, advanceDays } from '@dev/testing/fixtures';
import { readDrawing } from '@dev/testing/queries';
import { syncDevices } from '@dev/testing/syncFixtures';
import { addTestVoiceNote } from '@dev/testing/voiceNoteFixtures';
import { millisecondsInDay } from 'date-fns/constants';

import { deleteArtist } from '@/features/artists/services/artistMutations';
import { enableSync } from '@/features/sync';
import { createDatabase } from '@/lib/database/createDatabase';
import { drawings } from '@/lib/database/schema/records';
import { serverRecords } from '@/lib/database/schema/sync';

import { editDrawings } from '../services/drawingMutations';
import { deleteDrawings } from './deleteDrawings';
import { purgeDrawings } from './purgeDrawings';
import { purgeExpiredContent } from './purgeExpiredContent';
import { undeleteDrawings } from './undeleteDrawings';

/** The drawing has four files: the original, the page, the thumbnail and a voice note. */
async function createDeletedDrawing(services = createTestDevice()) {
  const { id, originalPath } = await addTestDrawing(services, (await addTestArtist(services)).id);
  await addTestVoiceNote(services, id);
  await editDrawings(services, [id], { title: 'Spotty', note: 'He eats flowers.' });
  await deleteDrawings(services, [id]);
  return { services, id, originalUri: services.files.getDocumentUri(originalPath) };
}

async function syncAndEndPremium(services) {
  await setTestPremium(services, true);
  await enableSync(services);
  await syncDevices(services);
  await setTestPremium(services, false);
}

describe('purgeDrawings', () => {
  test('keeps a tombstone without the text', async () => {
    const { services, id } = await createDeletedDrawing();

    await purgeDrawings(services, [id]);

    expect(await readDrawing(services, id)).toMatchObject({
      deleted: true,
      title: '',
      note: '',
      searchText: '',
    });
  });

  test('keeps the tombstone empty when an autosave arrives afterwards', async () => {
    const { services, id } = await createDeletedDrawing();
    await purgeDrawings(services, [id]);

    await editDrawings(services, [id], { note: 'He eats flowers and grass.' });

    expect(await readDrawing(services, id)).toMatchObject({ note: '', searchText: '' });
  });

  test('deletes the images and the audio at once, also while sync is paused', async () => {
    const { services, id } = await createDeletedDrawing();
    await syncAndEndPremium(services);

    await purgeDrawings(services, [id]);

    expect(services.files.listAllFiles()).toEqual([]);
  });

  test('leaves the story nowhere in the bytes of the database or its snapshot', async () => {
    const databaseFiles = createDatabaseFiles();
    const connection = await openNodeSqliteConnection(databaseFiles);
    const services = createTestDevice();
    services.database = createDatabase(async () => connection, services.getCurrentTime);
    const { id } = await createDeletedDrawing(services);
    await syncAndEndPremium(services);
    await services.database.saveSnapshot();

    await purgeDrawings(services, [id]);

    connection.close();
    const bytes = Buffer.concat([databaseFiles.database, databaseFiles.snapshot]);
    expect(bytes.includes('eats flower')).toBe(false);
  });

  test('deletes the original of a drawing that was never rendered', async () => {
    const { services, id, originalUri } = await createDeletedDrawing();
    await services.database.write(async ({ db }) => db.update(drawings).set({ imagePath: null }));

    await purgeDrawings(services, [id]);

    expect(await services.files.getFileSize(originalUri)).toBeNull();
  });

  test('ignores a drawing that has been undeleted', async () => {
    const { services, id } = await createDeletedDrawing();
    await undeleteDrawings(services, [id]);

    await purgeDrawings(services, [id]);

    expect(await readDrawing(services, id)).toMatchObject({ title: 'Spotty', purgedAt: null });
  });
});

describe('purgeExpiredContent', () => {
  test('keeps the files until 30 days have passed', async () => {
    const { services } = await createDeletedDrawing();

    await advanceDays(services, 29);

    expect(services.files.listAllFiles()).toHaveLength(4);
  });

  test('deletes the files after 30 days', async () => {
    const { services } = await createDeletedDrawing();

    await advanceDays(services, 30);

    expect(services.files.listAllFiles()).toEqual([]);
  });

  test('erases a deleted artist’s name from server_records while sync is paused', async () => {
    const services = createTestDevice();
    await setTestPremium(services, true);
    const mia = await addTestArtist(services, 'Mia');
    await addTestArtist(services, 'Leo');
    await syncAndEndPremium(services);
    await deleteArtist(services, mia.id);

    await advanceDays(services, 30);

    const rows = await services.database.read(({ db }) => db.select().from(serverRecords));
    expect(JSON.stringify(rows)).not.toContain('Mia');
  });

  test('keeps the files after one jump of the date, however often it runs', async () => {
    const { services } = await createDeletedDrawing();
    services.clock.now += 365 * millisecondsInDay;

    await purgeExpiredContent(services);
    await purgeExpiredContent(services);

    expect(services.files.listAllFiles()).toHaveLength(4);
  });

  test('completes a purge that stopped before deleting its files', async () => {
    const { services, id } = await createDeletedDrawing();
    const files = { ...services.files, deleteFile: () => Promise.reject(new Error('terminated')) };
    await expect(purgeDrawings({ ...services, files }, [id])).rejects.toThrow('terminated');

    await purgeExpiredContent(services);

    expect(services.files.listAllFiles()).toEqual([]);
  });

  test('keeps a file that no row refers to', async () => {
    const { services } = await createDeletedDrawing();
    await services.files.writeBytes('file:///documents/originals/unknown.jpg', Uint8Array.of(1));

    await advanceDays(services, 30);

    expect(services.files.listAllFiles()).toEqual(['file:///documents/originals/unknown.jpg']);
  });
});
