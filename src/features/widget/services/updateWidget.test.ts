import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import {
  addTestArtist,
  addTestDrawing,
  deleteDocument,
  setRecordFields,
} from '@dev/testing/fixtures';
import { millisecondsInDay } from 'date-fns/constants';
import { range } from 'es-toolkit/math';

import { createArtist, setActiveArtist } from '@/features/artists';
import { deleteDrawings, editDrawings } from '@/features/drawings';
import type { Drawing } from '@/lib/database/schema/records';

import { findScheduledEntry } from '../utils/dailySelection';
import { updateWidget } from './updateWidget';

/** The day number of the test clock's date. Modulo 3 it is 1. */
const CURRENT_DAY_NUMBER = 20254;

let services: TestServices;
let artistId: string;
let cat: Drawing;
let house: Drawing;
let rocket: Drawing;

beforeEach(async () => {
  services = createTestServices();
  const profile = {
    name: 'Mia',
    birthday: '2021-03-01',
    avatarKind: 'preset',
    avatarRef: 'cat',
  } as const;
  artistId = (await createArtist(services, profile)).id;
  cat = await addDrawing('Cat');
  house = await addDrawing('House');
  rocket = await addDrawing('Rocket');
  await updateWidget(services);
});

async function addDrawing(title: string, ownerId = artistId) {
  const drawing = await addTestDrawing(services, ownerId);
  await editDrawings(services, [drawing.id], { title });
  return drawing;
}

function findEntry(dayOffset = 0) {
  return findScheduledEntry(services.widgetStorage.readSchedule(), CURRENT_DAY_NUMBER + dayOffset);
}

function getTitles(dayOffsets: number[]) {
  return dayOffsets.map((dayOffset) => findEntry(dayOffset)?.title);
}

async function listImageNames() {
  const uris = await services.files.listFiles(services.widgetStorage.getImageDirectoryUri());
  return new Set(uris.map((uri) => uri.split('/').at(-1)));
}

describe('the schedule', () => {
  test('has the title, artist, age, date, image and link of today’s drawing', () => {
    expect(findEntry()).toEqual({
      drawingId: house.id,
      title: 'House',
      byline: 'Mia · 4 yrs 3 mo',
      drawnDate: 'Jun 15, 2025',
      imageName: `${house.id}.jpg`,
      url: `cornersun:///?drawingId=${house.id}`,
    });
  });

  test('has a different drawing each day', () => {
    expect(getTitles([0, 1, 2, 3])).toEqual(['House', 'Rocket', 'Cat', 'House']);
  });

  test('still changes daily 100 days after the last update', () => {
    expect(getTitles([100, 101, 102])).toEqual(['Rocket', 'Cat', 'House']);
  });

  test('keeps today’s drawing when another is added', async () => {
    await addDrawing('Whale');

    await updateWidget(services);

    expect(getTitles([0, 1, 2, 3, 4])).toEqual(['House', 'Rocket', 'Whale', 'Cat', 'House']);
  });

  test.each(range(12))(
    'changes overnight after a drawing is added on day %d',
    async (dayOffset) => {
      const shownTitle = findEntry(dayOffset)?.title;
      services.clock.now += dayOffset * millisecondsInDay;
      await addDrawing('Whale');

      await updateWidget(services);

      expect(findEntry(dayOffset + 1)?.title).not.toBe(shownTitle);
    },
  );

  test('does not return to yesterday’s drawing when today’s is deleted', async () => {
    services.clock.now += millisecondsInDay;
    await updateWidget(services);
    await deleteDrawings(services, [rocket.id]);

    await updateWidget(services);

    expect(findEntry(1)?.title).toBe('Cat');
  });

  test('selects the next drawing on the next day', async () => {
    services.clock.now += millisecondsInDay;

    await updateWidget(services);

    expect(findEntry(1)?.title).toBe('Rocket');
  });

  test('replaces today’s drawing when it is deleted', async () => {
    await deleteDrawings(services, [house.id]);

    await updateWidget(services);

    expect(getTitles([0, 1, 2])).toEqual(['Cat', 'Rocket', 'Cat']);
  });

  test('follows the active artist', async () => {
    await setTestPremium(services, true);
    const leo = await addTestArtist(services, 'Leo');
    await addDrawing('Dinosaur', leo.id);
    await setActiveArtist(services, leo.id);

    await updateWidget(services);

    expect(findEntry()).toMatchObject({ title: 'Dinosaur', byline: 'Leo' });
  });

  test('has no title for an untitled drawing', async () => {
    await editDrawings(services, [house.id], { title: '' });

    await updateWidget(services);

    expect(findEntry()?.title).toBeNull();
  });

  test.each([
    ['a synced drawing that has no image yet', { imagePath: null }],
    ['a Check crop photo', { needsReview: true }],
    ['a drawing whose image is older than its crop', { needsRender: true }],
  ])('omits %s', async (_name, fields) => {
    await setRecordFields(services, 'drawings', cat.id, fields);

    await updateWidget(services);

    expect(getTitles([0, 1, 2])).toEqual(['House', 'Rocket', 'House']);
  });

  test('has no entry after the last drawing is deleted', async () => {
    await deleteDrawings(services, [cat.id, house.id, rocket.id]);

    await updateWidget(services);

    expect(findEntry()).toBeNull();
  });

  test('omits a deleted drawing even if another image cannot be copied', async () => {
    const whale = await addDrawing('Whale');
    await deleteDocument(services, whale.imagePath!);
    await deleteDrawings(services, [house.id]);

    await updateWidget(services);

    expect(getTitles([0, 1, 2])).toEqual(['Rocket', 'Whale', 'Cat']);
  });
});

describe('the image directory', () => {
  test('has no image of a deleted drawing', async () => {
    await deleteDrawings(services, [house.id]);

    await updateWidget(services);

    expect(await listImageNames()).toEqual(new Set([`${cat.id}.jpg`, `${rocket.id}.jpg`]));
  });

  test('has no image of a Check crop photo', async () => {
    await setRecordFields(services, 'drawings', house.id, { needsReview: true });

    await updateWidget(services);

    expect(await listImageNames()).toEqual(new Set([`${cat.id}.jpg`, `${rocket.id}.jpg`]));
  });

  test('has the new image in place of the old one after a re-crop', async () => {
    const imagePath = 'pages/recropped.jpg';
    await services.files.writeBytes(services.files.getDocumentUri(imagePath), Uint8Array.of(4));
    await setRecordFields(services, 'drawings', house.id, { imagePath });

    await updateWidget(services);

    expect(await listImageNames()).toEqual(
      new Set([`${cat.id}.jpg`, 'recropped.jpg', `${rocket.id}.jpg`]),
    );
  });

  test('receives only the images that it lacks', async () => {
    const whale = await addDrawing('Whale');
    const copyFile = jest.spyOn(services.files, 'copyFile');

    await Promise.all([updateWidget(services), updateWidget(services)]);

    expect(copyFile.mock.calls).toEqual([
      [
        `file:///documents/pages/${whale.id}.jpg`,
        `file:///app-group/widget-images/${whale.id}.jpg`,
      ],
    ]);
  });
});
