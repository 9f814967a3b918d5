import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import { createBackupSource, transferBackup } from '@dev/testing/backupFixtures';
import { createTestDevice } from '@dev/testing/createTestServices';
import {
  addTestArtist,
  advanceDays,
  deleteAndPurgeDrawing,
  setRecordFields,
} from '@dev/testing/fixtures';
import {
  getToastMessage,
  listArtistNames,
  listPageIds,
  readDocumentText,
  readDrawing,
} from '@dev/testing/queries';
import { createSyncedPair, syncDevices } from '@dev/testing/syncFixtures';
import { addTestVoiceNote } from '@dev/testing/voiceNoteFixtures';
import { millisecondsInDay } from 'date-fns/constants';

import { deleteArtist } from '@/features/artists/services/artistMutations';
import { deleteDrawings, editDrawings, undeleteDrawings } from '@/features/drawings';
import { storyVersions } from '@/lib/database/schema/local';

import { runRestoreBackupFlow } from './backupFlows';

describe('content that only the backup has', () => {
  test('a truncated original is replaced and reported', async () => {
    const { source, drawing } = await createBackupSource();
    await transferBackup(source, source);
    const originalUri = source.files.getDocumentUri(drawing.originalPath);
    await source.files.writeBytes(originalUri, Buffer.from('ph'));

    await runRestoreBackupFlow(source);

    expect(await readDocumentText(source, drawing.originalPath)).toBe('photo');
    expect(getToastMessage()).toBe('Backup restored. 1 drawing repaired.');
  });

  test('a replaced story becomes an earlier version', async () => {
    const { source, drawing } = await createBackupSource();
    await transferBackup(source, source);
    await editDrawings(source, [drawing.id], { note: 'A castle' });
    await advanceDays(source, 31);

    await runRestoreBackupFlow(source);

    const versions = await source.database.read(({ db }) => db.select().from(storyVersions));
    expect(versions).toMatchObject([{ text: 'The door is blue' }]);
  });

  test('a replaced recording gets its audio back', async () => {
    const { source, drawing, voiceNote } = await createBackupSource();
    await transferBackup(source, source);
    await setRecordFields(source, 'voiceNotes', voiceNote.id, { deleted: true });
    await addTestVoiceNote(source, drawing.id, Buffer.from('newer audio'));
    await advanceDays(source, 31);

    await runRestoreBackupFlow(source);

    expect(await readDocumentText(source, voiceNote.path)).toBe('audio');
  });

  test('a drawing deleted before a year-old backup gets 30 days', async () => {
    const { source, drawing } = await createBackupSource();
    await deleteDrawings(source, [drawing.id]);
    const target = createTestDevice();
    target.clock.now += 365 * millisecondsInDay;
    await transferBackup(source, target);

    await runRestoreBackupFlow(target);
    await advanceDays(target, 29);

    expect(await readDocumentText(target, drawing.originalPath)).toBe('photo');
  });

  test('a drawing that stays in Recently deleted is reported', async () => {
    const { source, drawing } = await createBackupSource();
    await transferBackup(source, source);
    await deleteDrawings(source, [drawing.id]);

    await runRestoreBackupFlow(source);

    expect(getToastMessage()).toBe('Backup restored. You’ll find 1 drawing in Recently deleted.');
  });

  test('a deleted artist returns with their drawings', async () => {
    const { source, drawing } = await createBackupSource();
    await transferBackup(source, source);
    await setTestPremium(source, true);
    await addTestArtist(source, 'Leo');
    await deleteAndPurgeDrawing(source, drawing.id);
    await deleteArtist(source, drawing.artistId);

    await runRestoreBackupFlow(source);
    await undeleteDrawings(source, [drawing.id]);

    expect(await listArtistNames(source)).toEqual(['Mia', 'Leo']);
    expect(await listPageIds(source, drawing.artistId)).toEqual([drawing.id]);
    expect(await readDocumentText(source, 'avatars/mia.jpg')).toBe('avatar');
  });
});

test('a tombstone in a backup does not affect a drawing in the sketchbook', async () => {
  const { source, drawing } = await createBackupSource();
  const manifestUri = `${await transferBackup(source, source)}/manifest.json`;
  const manifest = JSON.parse(Buffer.from(await source.files.readBytes(manifestUri)).toString());
  const { fields, fieldUpdatedAt } = manifest.entries[1].record;
  const { now } = source.clock;
  Object.assign(fields, { deleted: true, deletedAt: now, purgedAt: now, note: '' });
  Object.assign(fieldUpdatedAt, { deleted: now, deletedAt: now, purgedAt: now, note: now });
  await source.files.writeBytes(manifestUri, Buffer.from(JSON.stringify(manifest)));

  await runRestoreBackupFlow(source);

  expect(await readDrawing(source, drawing.id)).toMatchObject({
    deleted: false,
    purgedAt: null,
    note: 'The door is blue',
  });
});

describe('a drawing that was purged after the backup', () => {
  async function purgeAfterBackup() {
    const { source, drawing, voiceNote } = await createBackupSource();
    await transferBackup(source, source);
    await deleteAndPurgeDrawing(source, drawing.id);
    return { source, drawing, voiceNote };
  }

  test('stays purged unless the parent agrees', async () => {
    const { source, drawing } = await purgeAfterBackup();
    source.system.confirmationResult = false;

    await runRestoreBackupFlow(source);

    expect((await readDrawing(source, drawing.id)).note).toBe('');
    expect(await readDocumentText(source, drawing.originalPath)).toBeNull();
  });

  test('returns to Recently deleted with its text, page and audio', async () => {
    const { source, drawing, voiceNote } = await purgeAfterBackup();

    await runRestoreBackupFlow(source);

    const recovered = await readDrawing(source, drawing.id);
    expect(recovered).toMatchObject({ deleted: true, purgedAt: null, note: 'The door is blue' });
    expect(await readDocumentText(source, recovered.imagePath)).toBe('photo');
    expect(await readDocumentText(source, voiceNote.path)).toBe('audio');
  });

  test('gets a new retention period', async () => {
    const { source, drawing } = await purgeAfterBackup();
    await runRestoreBackupFlow(source);

    await advanceDays(source, 29);

    expect((await readDrawing(source, drawing.id)).purgedAt).toBeNull();
  });

  test('returns on a device that had synced the purge', async () => {
    const { phone, tablet, drawing } = await createSyncedPair();
    await editDrawings(phone, [drawing.id], { title: 'Cat' });
    const voiceNote = await addTestVoiceNote(phone, drawing.id, Buffer.from('audio'));
    await transferBackup(phone, phone);
    await deleteAndPurgeDrawing(phone, drawing.id);
    await syncDevices(phone, tablet);

    await runRestoreBackupFlow(phone);
    await undeleteDrawings(phone, [drawing.id]);
    await syncDevices(phone, tablet);

    const recovered = await readDrawing(tablet, drawing.id);
    expect(recovered).toMatchObject({ deleted: false, title: 'Cat' });
    expect(await readDocumentText(tablet, recovered.imagePath)).toBe('\x01\x02\x03');
    expect(await readDocumentText(tablet, voiceNote.path)).toBe('audio');
  });
});
