import { createTestServices } from '@dev/testing/createTestServices';
import { addTestArtist, addTestDrawing } from '@dev/testing/fixtures';
import { readDrawing } from '@dev/testing/queries';
import { addTestVoiceNote } from '@dev/testing/voiceNoteFixtures';
import { millisecondsInDay } from 'date-fns/constants';

import { drawings } from '@/lib/database/schema/records';
import { syncQueue } from '@/lib/database/schema/sync';
import { updateSettings } from '@/lib/database/settings';

import { editDrawings } from '../services/drawingMutations';
import { deleteDrawings } from './deleteDrawings';
import { deletePurgedFiles } from './deletePurgedFiles';
import { purgeDrawings, purgeExpiredDrawings } from './purgeDrawings';
import { undeleteDrawings } from './undeleteDrawings';

/** The drawing has four files: the original, the page, the thumbnail and a voice note. */
async function createDeletedDrawing({ syncEnabled = false } = {}) {
  const services = createTestServices();
  const { id, originalPath } = await addTestDrawing(services, (await addTestArtist(services)).id);
  await addTestVoiceNote(services, id);
  await editDrawings(services, [id], { title: 'Spotty', note: 'He eats flowers.' });
  await services.database.write((transaction) => updateSettings(transaction, { syncEnabled }));
  await deleteDrawings(services, [id]);
  return { services, id, originalUri: services.files.getDocumentUri(originalPath) };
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

  test('deletes the images and the audio at once when sync is off', async () => {
    const { services, id } = await createDeletedDrawing();

    await purgeDrawings(services, [id]);

    expect(services.files.listAllFiles()).toEqual([]);
  });

  test('deletes the original of a drawing that was never rendered', async () => {
    const { services, id, originalUri } = await createDeletedDrawing();
    await services.database.write(async ({ db }) => db.update(drawings).set({ imagePath: null }));

    await purgeDrawings(services, [id]);

    expect(await services.files.getFileSize(originalUri)).toBeNull();
  });

  test('ignores a drawing that has been restored', async () => {
    const { services, id } = await createDeletedDrawing();
    await undeleteDrawings(services, [id]);

    await purgeDrawings(services, [id]);

    expect(await readDrawing(services, id)).toMatchObject({ title: 'Spotty', purgedAt: null });
  });
});

describe('deletePurgedFiles with sync on', () => {
  async function createUnsyncedPurge() {
    const { services, id } = await createDeletedDrawing({ syncEnabled: true });
    await purgeDrawings(services, [id]);
    return services;
  }

  test('keeps the files while the purge is queued', async () => {
    const services = await createUnsyncedPurge();

    await deletePurgedFiles(services);

    expect(services.files.listAllFiles()).toHaveLength(4);
  });

  test('deletes the files once the purge has left the queue', async () => {
    const services = await createUnsyncedPurge();
    await services.database.write(async ({ db }) => db.delete(syncQueue));

    await deletePurgedFiles(services);

    expect(services.files.listAllFiles()).toEqual([]);
  });

  test('deletes the files after 30 days without a sync', async () => {
    const services = await createUnsyncedPurge();
    services.clock.now += 30 * millisecondsInDay;

    await deletePurgedFiles(services);

    expect(services.files.listAllFiles()).toEqual([]);
  });
});

describe('purgeExpiredDrawings', () => {
  test('keeps the files until 30 days have passed', async () => {
    const { services } = await createDeletedDrawing();
    services.clock.now += 30 * millisecondsInDay - 1000;

    await purgeExpiredDrawings(services);

    expect(services.files.listAllFiles()).toHaveLength(4);
  });

  test('deletes the files after 30 days', async () => {
    const { services } = await createDeletedDrawing();
    services.clock.now += 30 * millisecondsInDay;

    await purgeExpiredDrawings(services);

    expect(services.files.listAllFiles()).toEqual([]);
  });

  test('completes a purge that stopped before deleting its files', async () => {
    const { services, id } = await createDeletedDrawing();
    const files = { ...services.files, deleteFile: () => Promise.reject(new Error('terminated')) };
    await expect(purgeDrawings({ ...services, files }, [id])).rejects.toThrow('terminated');

    await purgeExpiredDrawings(services);

    expect(services.files.listAllFiles()).toEqual([]);
  });

  test('keeps a file that no row refers to', async () => {
    const { services } = await createDeletedDrawing();
    await services.files.writeBytes('file:///documents/originals/unknown.jpg', Uint8Array.of(1));
    services.clock.now += 90 * millisecondsInDay;

    await purgeExpiredDrawings(services);

    expect(services.files.listAllFiles()).toEqual(['file:///documents/originals/unknown.jpg']);
  });
});
