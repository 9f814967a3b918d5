import { readDrawing } from '@dev/testing/queries';
import {
  createSyncedPair,
  editServerRecord,
  interceptNextPush,
  readServerFields,
  syncDevices,
} from '@dev/testing/syncFixtures';
import { millisecondsInDay } from 'date-fns/constants';

import { editDrawings } from '@/features/drawings';

import { readSyncStatus } from '../services/syncStatus';

describe('records', () => {
  test('a star on one device and a note on the other both survive', async () => {
    const { phone, tablet, drawing } = await createSyncedPair();
    await editDrawings(phone, [drawing.id], { note: 'The door is blue' });
    await editDrawings(tablet, [drawing.id], { favorite: true });

    await syncDevices(phone, tablet, phone);

    const expected = { note: 'The door is blue', favorite: true };
    expect(await readDrawing(phone, drawing.id)).toMatchObject(expected);
    expect(await readDrawing(tablet, drawing.id)).toMatchObject(expected);
  });

  test('an edit made during a push is sent', async () => {
    const { phone, tablet, drawing } = await createSyncedPair();
    await editDrawings(phone, [drawing.id], { title: 'Our' });
    interceptNextPush(phone, () => editDrawings(phone, [drawing.id], { title: 'Our house' }));

    await syncDevices(phone, tablet);

    expect((await readDrawing(tablet, drawing.id)).title).toBe('Our house');
  });

  test('a version conflict is merged and sent in the same run', async () => {
    const { phone, tablet, drawing } = await createSyncedPair();
    await editDrawings(phone, [drawing.id], { title: 'Cat' });
    await editDrawings(tablet, [drawing.id], { favorite: true });
    interceptNextPush(phone, () => syncDevices(tablet));

    await syncDevices(phone, tablet);

    expect(await readDrawing(tablet, drawing.id)).toMatchObject({ title: 'Cat', favorite: true });
  });

  test('a synced title can be searched for', async () => {
    const { phone, tablet, drawing } = await createSyncedPair();
    await editDrawings(phone, [drawing.id], { title: 'Café' });

    await syncDevices(phone, tablet);

    expect((await readDrawing(tablet, drawing.id)).searchText).toContain('cafe');
  });

  test('a synced star reports a change of that field only', async () => {
    const { phone, tablet, drawing } = await createSyncedPair();
    await editDrawings(phone, [drawing.id], { favorite: true });
    const changes = [];
    tablet.database.subscribeToChanges((commit) => changes.push(...commit));

    await syncDevices(phone, tablet);

    expect(changes.filter(({ table }) => table === 'drawings')).toEqual([
      { table: 'drawings', id: drawing.id, fields: ['favorite'] },
    ]);
  });
});

describe('after one edit with a clock that was a year ahead', () => {
  test.each([{ favorite: true }, { note: 'From the future' }])(
    'of %j, the newer of two stories wins',
    async (edit) => {
      const { phone, tablet, drawing } = await createSyncedPair();
      phone.clock.now += 365 * millisecondsInDay;
      await editDrawings(phone, [drawing.id], edit);
      phone.clock.now -= 365 * millisecondsInDay;
      await syncDevices(phone, tablet);
      await editDrawings(phone, [drawing.id], { note: 'Old' });
      await editDrawings(phone, [drawing.id], { note: 'Older' });
      tablet.clock.now += 60_000;
      await editDrawings(tablet, [drawing.id], { note: 'Newer' });

      await syncDevices(phone, tablet, phone);

      expect((await readDrawing(phone, drawing.id)).note).toBe('Newer');
    },
  );
});

describe('a drawn date and its precision', () => {
  const YEAR = { drawnAt: '2024-07-02', drawnPrecision: 'year' };

  test('come from the same edit', async () => {
    const { phone, tablet, drawing } = await createSyncedPair();
    const exactDate = { drawnAt: '2023-03-05', drawnPrecision: 'day' };
    await editDrawings(phone, [drawing.id], YEAR);
    tablet.clock.now += 1000;
    await editDrawings(tablet, [drawing.id], exactDate);

    await syncDevices(phone, tablet, phone);

    expect(await readDrawing(phone, drawing.id)).toMatchObject(exactDate);
  });

  test('become an exact date when a version 1 device edits the date', async () => {
    const { phone, drawing } = await createSyncedPair();
    await editDrawings(phone, [drawing.id], YEAR);
    await syncDevices(phone);
    await editServerRecord(phone, `drawings/${drawing.id}`, { drawnAt: '2023-03-05' });

    await syncDevices(phone);

    expect(await readDrawing(phone, drawing.id)).toMatchObject({
      drawnAt: '2023-03-05',
      drawnPrecision: 'day',
    });
  });

  test('both outrank an earlier date from a version 1 device', async () => {
    const { phone, tablet, drawing } = await createSyncedPair();
    await editServerRecord(phone, `drawings/${drawing.id}`, { drawnAt: '2023-03-05' });
    tablet.clock.now += 1000;
    await editDrawings(tablet, [drawing.id], YEAR);

    await syncDevices(tablet, phone);

    expect(await readDrawing(phone, drawing.id)).toMatchObject(YEAR);
  });
});

describe('records from a newer app version', () => {
  test('unknown fields survive a round trip', async () => {
    const { phone, drawing } = await createSyncedPair();
    await editServerRecord(phone, `drawings/${drawing.id}`, { medium: 'crayon' });
    await syncDevices(phone);

    await editDrawings(phone, [drawing.id], { title: 'Cat' });
    await syncDevices(phone);

    const fields = readServerFields(phone, `drawings/${drawing.id}`);
    expect(fields).toMatchObject({ title: 'Cat', medium: 'crayon' });
  });

  test('an unreadable record is not overwritten', async () => {
    const { phone, drawing } = await createSyncedPair();
    await editServerRecord(phone, `drawings/${drawing.id}`, { rotation: 45 });

    await editDrawings(phone, [drawing.id], { title: 'Cat' });
    await syncDevices(phone);

    const fields = readServerFields(phone, `drawings/${drawing.id}`);
    expect(fields).toMatchObject({ title: '', rotation: 45 });
    expect((await phone.database.read(readSyncStatus)).kind).toBe('updateRequired');
  });

  test.each(['../outside.jpg', 'originals/../../outside.jpg', 'SQLite/cornersun.db', '/a.jpg'])(
    'a record with originalPath %s is not applied',
    async (originalPath) => {
      const { phone, drawing } = await createSyncedPair();
      await editServerRecord(phone, `drawings/${drawing.id}`, { originalPath });

      await syncDevices(phone);

      expect((await readDrawing(phone, drawing.id)).originalPath).toBe(drawing.originalPath);
    },
  );
});
