import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import { addTestArtist, addTestDrawing } from '@dev/testing/fixtures';
import { getToastMessage } from '@dev/testing/queries';

import { drawings } from '@/lib/database/schema/records';
import { UnreadableImageError } from '@/lib/services/imageNormalizer';
import { StorageFullError } from '@/shared/errors';
import { dismissToast, toastStore } from '@/shared/feedback/toast';

import type { ImportResult } from '../types';
import { dateQuestionStore } from './dateQuestions';
import { reportImport } from './reportImport';

/** Creates one drawing, saved on 2025-06-15, for each EXIF day in `takenDates`. */
async function createReportFixture(takenDates: (string | null)[]) {
  const services = createTestServices();
  const artist = await addTestArtist(services);
  const result: ImportResult = {
    pickedCount: takenDates.length,
    imported: [],
    failures: [],
    duplicates: [],
    blocked: null,
  };
  for (const takenOn of takenDates) {
    result.imported.push({
      drawing: await addTestDrawing(services, artist.id),
      save: { libraryPhoto: { takenOn } },
    });
  }
  return { services, result };
}

async function listDrawnDates({ database }: TestServices) {
  const rows = await database.read(({ db }) =>
    db.select().from(drawings).orderBy(drawings.position),
  );
  return rows.map((drawing) => drawing.drawnAt);
}

function answerNextDateQuestion(drawnDate) {
  const unsubscribe = dateQuestionStore.subscribe(({ question }) => {
    unsubscribe();
    question.resolve(drawnDate);
  });
}

beforeEach(dismissToast);

test('dates only the older photos by their EXIF day when the user accepts', async () => {
  const { services, result } = await createReportFixture(['2023-03-04', null]);

  await reportImport(services, result);

  expect(await listDrawnDates(services)).toEqual(['2023-03-04', '2025-06-15']);
});

test('keeps the saved date when the user declines', async () => {
  const { services, result } = await createReportFixture(['2023-03-04']);
  services.system.confirmationResult = false;

  await reportImport(services, result);

  expect(await listDrawnDates(services)).toEqual(['2025-06-15']);
});

test('asks nothing about one photo taken today', async () => {
  const { services, result } = await createReportFixture(['2025-06-15']);

  await reportImport(services, result);

  expect(services.system.alerts).toEqual([]);
});

describe('several photos with no earlier date', () => {
  test('get the date that the user chooses', async () => {
    const { services, result } = await createReportFixture([null, '2023-03-04', '2025-06-15']);
    answerNextDateQuestion({ drawnAt: '2022-07-02', drawnPrecision: 'year' });

    await reportImport(services, result);

    expect(await listDrawnDates(services)).toEqual(['2022-07-02', '2023-03-04', '2022-07-02']);
  });

  test('keep the saved date when the user skips the question', async () => {
    const { services, result } = await createReportFixture([null, null]);
    answerNextDateQuestion(null);

    await reportImport(services, result);

    expect(await listDrawnDates(services)).toEqual(['2025-06-15', '2025-06-15']);
  });

  test('raise no question when Capture supplied their date', async () => {
    const { services, result } = await createReportFixture([null, null]);
    for (const { save } of result.imported)
      save.drawnDate = { drawnAt: '2025-06-15', drawnPrecision: 'day' };
    const listener = jest.fn();
    const unsubscribe = dateQuestionStore.subscribe(listener);

    await reportImport(services, result);

    unsubscribe();
    expect(listener).not.toHaveBeenCalled();
  });
});

test('says how many photos did not fit, and why', async () => {
  const { services, result } = await createReportFixture([null]);
  result.pickedCount = 3;
  result.blocked = { reason: 'drawingLimit', saves: [{}, {}] };

  await reportImport(services, result);

  expect(getToastMessage()).toBe(
    'Added 1 of 3 photos.\n2 didn’t fit. The free plan holds 30 drawings.',
  );
});

test('shows nothing after a cancelled picker', async () => {
  const { services, result } = await createReportFixture([]);

  await reportImport(services, result);

  expect(services.system.alerts).toEqual([]);
  expect(toastStore.getState().toast).toBeNull();
});

test('groups the failed photos by cause', async () => {
  const { services, result } = await createReportFixture([]);
  result.failures = [
    { photoName: 'a.jpg', error: new UnreadableImageError('a.jpg') },
    ...['b', 'c', 'd', 'e', 'f'].map((photoName) => ({ photoName, error: new StorageFullError() })),
  ];

  await reportImport(services, result);

  expect(services.system.alerts[0].message.split('\n')).toEqual([
    'a.jpg',
    expect.stringContaining('is damaged'),
    '',
    'b, c, d and 2 more',
    expect.stringContaining('enough space'),
  ]);
});

describe('an import with an older, uncropped photo and a failed photo', () => {
  async function reportPartialImport() {
    const { services, result } = await createReportFixture(['2023-03-04']);
    result.pickedCount = 2;
    result.imported[0].drawing.needsReview = true;
    result.failures = [{ photoName: 'a.jpg', error: new StorageFullError() }];
    await reportImport(services, result);
    return services;
  }

  test('reports the failure before it offers the photo’s date', async () => {
    const { system } = await reportPartialImport();

    expect(system.alerts.map((alert) => alert.title)).toEqual([
      '1 photo couldn’t be imported',
      'Use the photo’s date?',
    ]);
  });

  test('has the saved and uncropped counts in its toast', async () => {
    await reportPartialImport();

    expect(getToastMessage()).toBe('Added 1 of 2 photos.\n1 new page to check.');
  });
});
