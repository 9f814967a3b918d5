import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import { createTestServices } from '@dev/testing/createTestServices';
import {
  addTestArtist,
  addTestDrawings,
  setPhotoAvatar,
  setRecordFields,
} from '@dev/testing/fixtures';
import { runUntilTermination } from '@dev/testing/injectFailure';
import { createSaveFixture } from '@dev/testing/photoFixtures';
import { getToastMessage, listPageIds, readDrawing } from '@dev/testing/queries';
import { createPhotoFile, renderBlankImage } from '@dev/testing/testPhotos';
import { uniqWith, xor } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import { completeSave, createExactDate, enqueueSave, rotateDrawing } from '@/features/drawings';
import { importPhotos } from '@/features/photo-import';
import { checkStorage } from '@/features/recovery/services/checkStorage';
import { dismissToast } from '@/shared/feedback/toast';

import { runStartupTasks } from './runStartupTasks';

async function launchApp(services) {
  await runStartupTasks(services);
  await checkStorage(services);
}

/** Creates a sketchbook, and an enqueued shot that is 40 px wide. */
async function createShotFixture() {
  const { services, request } = await createSaveFixture(renderBlankImage(40, 30));
  const save = { ...request, id: 'shot' };
  await enqueueSave(services, save);
  return { services, save, artistId: request.artistId };
}

/** `mismatchedUris` has each file without a row, and each missing file of a row. */
async function readStorageState({ services, artistId }) {
  const ids = await listPageIds(services, artistId);
  const drawings = await Promise.all(ids.map((id) => readDrawing(services, id)));
  const paths = drawings.flatMap((drawing) => [
    drawing.originalPath,
    drawing.imagePath,
    drawing.thumbPath,
  ]);
  return {
    widths: drawings.map(({ originalWidth }) => originalWidth),
    alertTitle: services.system.alerts.at(0)?.title,
    mismatchedUris: xor(services.files.listAllFiles(), paths.map(services.files.getDocumentUri)),
  };
}

/** Terminates `operation` at each of its calls, and returns each state after the next launch. */
async function collectStatesAfterLaunch(createFixture, operation) {
  const states = [];
  while (true) {
    const fixture = await createFixture();
    const isTerminated = await runUntilTermination(fixture.services, states.length, (services) =>
      operation(services, fixture),
    );
    if (!isTerminated) return states;
    await launchApp(fixture.services);
    states.push(await readStorageState(fixture));
  }
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

describe('after a termination at any call', () => {
  test('of a save, the shot is one drawing', async () => {
    const states = await collectStatesAfterLaunch(createShotFixture, (services, { save }) =>
      completeSave(services, save),
    );

    expect(uniqWith(states, isEqual)).toEqual([{ widths: [40], mismatchedUris: [] }]);
  });

  test('of a launch that resumes a save, the shot is one drawing', async () => {
    const states = await collectStatesAfterLaunch(createShotFixture, runStartupTasks);

    expect(uniqWith(states, isEqual)).toEqual([{ widths: [40], mismatchedUris: [] }]);
  });

  test('of an import, every photo is a drawing in selection order, or the user is told', async () => {
    async function createImportFixture() {
      const services = createTestServices();
      services.photoPicker.selection = [
        await createPhotoFile('first.jpg', renderBlankImage(50, 30).jpeg()),
        await createPhotoFile('second.jpg', renderBlankImage(40, 30).jpeg()),
      ];
      return { services, artistId: (await addTestArtist(services)).id };
    }

    const states = await collectStatesAfterLaunch(createImportFixture, (services, { artistId }) =>
      importPhotos(services, { artistId, drawnDate: createExactDate('2024-03-04') }),
    );

    // The first call precedes the picker, so no photo has been selected at that point.
    const silentStates = states.slice(1).filter(({ alertTitle }) => !alertTitle);
    expect(uniqWith(silentStates, isEqual)).toEqual([{ widths: [50, 40], mismatchedUris: [] }]);
    expect(states.flatMap(({ mismatchedUris }) => mismatchedUris)).toEqual([]);
  });

  test('of a rotation, only the files of the drawing remain', async () => {
    async function createDrawingFixture() {
      const fixture = await createShotFixture();
      await completeSave(fixture.services, fixture.save);
      return fixture;
    }

    const states = await collectStatesAfterLaunch(createDrawingFixture, (services) =>
      rotateDrawing(services, 'shot'),
    );

    expect(uniqWith(states, isEqual)).toEqual([{ widths: [40], mismatchedUris: [] }]);
  });
});

test('deletes only the avatar that no artist uses', async () => {
  const services = createTestServices();
  const { files } = services;
  const { id } = await addTestArtist(services);
  await setPhotoAvatar(services, id, 'avatars/used.jpg');
  await files.writeBytes(files.getDocumentUri('avatars/unused.jpg'), Uint8Array.of(1));

  await launchApp(services);

  expect(files.listAllFiles()).toEqual(['file:///documents/avatars/used.jpg']);
});

describe('a shot in the queue', () => {
  test('is announced once it is saved', async () => {
    const { services } = await createShotFixture();
    dismissToast();

    await launchApp(services);

    expect(getToastMessage()).toBe('Added 1 drawing that hadn’t finished saving.');
  });

  test('keeps its half-saved original from being recovered as an orphan', async () => {
    const { services, artistId } = await createShotFixture();
    const { files } = services;
    await files.copyFile(
      files.getDocumentUri('pending/shot.photo'),
      files.getDocumentUri('originals/shot.jpg'),
    );

    await checkStorage(services);

    expect(await listPageIds(services, artistId)).toEqual([]);
  });

  test('is saved although its entry is truncated', async () => {
    const { services, artistId } = await createShotFixture();
    await services.files.writeBytes(
      services.files.getDocumentUri('pending/shot.json'),
      Buffer.from('{"seq'),
    );

    await launchApp(services);

    expect(await listPageIds(services, artistId)).toEqual(['shot']);
  });

  test('goes to the active sketchbook if its own was deleted', async () => {
    const { services, artistId } = await createShotFixture();
    await setTestPremium(services, true);
    const leo = await addTestArtist(services, 'Leo');
    await setRecordFields(services, 'artists', artistId, { deleted: true });

    await launchApp(services);

    expect(await listPageIds(services, leo.id)).toEqual(['shot']);
  });

  test.each([
    ['is saved at a later launch if the user keeps it', false, 31],
    ['is gone if the user discards it', true, 30],
  ])('that does not fit %s', async (_name, isDiscarded, expectedCount) => {
    const { services, artistId } = await createShotFixture();
    await addTestDrawings(services, artistId, 30);
    services.system.confirmationResult = isDiscarded;
    await launchApp(services);
    await setTestPremium(services, true);

    await launchApp(services);

    expect(await listPageIds(services, artistId)).toHaveLength(expectedCount);
  });

  test('is reported instead of decoded after three terminations', async () => {
    const { services, save } = await createShotFixture();
    for (let count = 0; count < 3; count++) {
      await runUntilTermination(services, 6, (terminatingServices) =>
        completeSave(terminatingServices, save),
      );
    }

    await launchApp(services);

    expect(services.system.alerts[0].message).toContain('closed several times');
  });
});
