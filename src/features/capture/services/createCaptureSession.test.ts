import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import { createTestServices } from '@dev/testing/createTestServices';
import { addTestArtist, addTestDrawings } from '@dev/testing/fixtures';
import { listCacheFiles, listPageIds, readDrawing } from '@dev/testing/queries';
import { renderPaperScene, WORKSHEET } from '@dev/testing/scenes/captureScenes';
import { addTestVoiceNote } from '@dev/testing/voiceNoteFixtures';

import { collectInterruptedSaves, deleteDrawings, editDrawings } from '@/features/drawings';
import { StorageFullError } from '@/shared/errors';

import { getReferenceShot } from '../utils/shots';
import { createCaptureSession } from './createCaptureSession';

let services;
let artist;
let session;

beforeEach(async () => {
  services = createTestServices();
  artist = await addTestArtist(services);
  session = createCaptureSession(services);
});

function takeShot(overrides = {}) {
  return session.takeShot({
    feed: services.camera.feed,
    paper: null,
    artistId: artist.id,
    ...overrides,
  });
}

function getShots() {
  return session.store.getState().shots;
}

function getStatuses() {
  return getShots().map(({ status }) => status);
}

function failNextSave() {
  jest.spyOn(services.files, 'moveFile').mockRejectedValueOnce(new StorageFullError());
}

test('saves a shot as a page without waiting for the session to end', async () => {
  await takeShot();

  expect(await listPageIds(services, artist.id)).toEqual([getShots()[0].drawing.id]);
});

test('marks a shot as saved only after its commit', async () => {
  const events = [];
  session.store.subscribe(({ shots }) => events.push(shots[0].status));
  services.database.subscribeToChanges(() => events.push('commit'));

  await takeShot();

  expect(events).toEqual(['exposing', 'saving', 'commit', 'saved']);
});

test('deletes the camera file of a saved shot', async () => {
  await takeShot();

  expect(listCacheFiles(services)).toEqual([]);
});

test('gives the drawing the date chosen for the session', async () => {
  await takeShot({ drawnDate: { drawnAt: '2023-03-04', drawnPrecision: 'day' } });

  expect(getShots()[0].drawing.drawnAt).toBe('2023-03-04');
});

test('rotates the portrait photo of a flat landscape iPad to landscape', async () => {
  services.camera.previewRotation = 0;

  await takeShot();

  expect(getShots()[0].drawing).toMatchObject({ originalWidth: 160, originalHeight: 120 });
});

test('ignores the shutter while another shot is exposing', async () => {
  await Promise.all([takeShot(), takeShot()]);

  expect(getStatuses()).toEqual(['saved']);
});

test('waits for a shot that is still exposing', async () => {
  void takeShot();

  expect(await session.waitForShots()).toMatchObject([{ status: 'saved' }]);
});

test('saves each shot for the artist chosen at its shutter', async () => {
  await setTestPremium(services, true);
  const sibling = await addTestArtist(services);

  await takeShot();
  await takeShot({ artistId: sibling.id });

  expect(getShots().map(({ drawing }) => drawing.artistId)).toEqual([artist.id, sibling.id]);
});

test.each([
  ['a sharp photo', undefined, null],
  ['a blurred photo', 4, 'blurred'],
])('finds the defect of %s', async (_, blurSigma, expectedDefect) => {
  const { jpeg, size } = await renderPaperScene(WORKSHEET, { blurSigma });
  services.camera.photo = { jpeg, size };

  await takeShot();

  expect(getShots()[0].defect).toBe(expectedDefect);
});

describe('the next session', () => {
  test('compares its frames with the last shot', async () => {
    await takeShot();

    const nextSession = createCaptureSession(services);

    expect(getReferenceShot(nextSession.store.getState())).toEqual({
      shot: getShots()[0],
      role: 'previous',
    });
  });

  test('ignores a last shot whose drawing was deleted', async () => {
    await takeShot();
    await deleteDrawings(services, [getShots()[0].drawing.id]);

    const nextSession = createCaptureSession(services);
    await nextSession.refreshDrawings();

    expect(getReferenceShot(nextSession.store.getState())).toBeNull();
  });
});

describe('a retake of the first of two shots', () => {
  const getDrawingId = (shotIndex) => getShots()[shotIndex].drawing.id;

  beforeEach(async () => {
    await takeShot();
    await takeShot();
    session.setRetakeShot(getShots()[0]);
  });

  test('becomes the first page', async () => {
    await takeShot();

    expect(await listPageIds(services, artist.id)).toEqual([getDrawingId(2), getDrawingId(1)]);
  });

  test('moves the first shot to Recently deleted', async () => {
    await takeShot();

    expect(await readDrawing(services, getDrawingId(0))).toMatchObject({
      deleted: true,
      purgedAt: null,
    });
  });

  test('keeps the story', async () => {
    await editDrawings(services, [getDrawingId(0)], { note: 'He only eats flowers' });

    await takeShot();

    expect(getShots()[2].drawing.note).toBe('He only eats flowers');
  });

  test('keeps a first shot that has a voice note', async () => {
    await addTestVoiceNote(services, getDrawingId(0));

    await takeShot();

    expect(await listPageIds(services, artist.id)).toContain(getDrawingId(0));
  });

  test('keeps the first shot when its own save fails', async () => {
    failNextSave();

    await takeShot();

    expect(await listPageIds(services, artist.id)).toEqual([getDrawingId(0), getDrawingId(1)]);
  });

  test('replaces nothing after it is cancelled', async () => {
    session.setRetakeShot(null);

    await takeShot();

    expect(await listPageIds(services, artist.id)).toHaveLength(3);
  });
});

describe('failures', () => {
  test('marks a shot as failed when the camera produces no photo', async () => {
    jest.spyOn(services.camera.feed, 'takePhoto').mockRejectedValueOnce(new Error('no photo'));

    await takeShot();

    expect(getShots()).toMatchObject([{ status: 'failed', photo: null }]);
  });

  test('marks a shot as failed when its save fails', async () => {
    failNextSave();

    await takeShot();

    expect(getShots()).toMatchObject([{ status: 'failed', error: expect.any(StorageFullError) }]);
  });

  test('saves the kept photo on retry', async () => {
    failNextSave();
    await takeShot();

    await session.retryFailedShots();

    expect(await listPageIds(services, artist.id)).toHaveLength(1);
  });

  test('marks a retry that fails again', async () => {
    failNextSave();
    await takeShot();
    failNextSave();

    await session.retryFailedShots();

    expect(getShots()).toMatchObject([{ status: 'failed', isRetry: true }]);
  });

  test('removes a failed shot from the session', async () => {
    failNextSave();
    await takeShot();

    await session.removeFailedShot(getShots()[0]);

    expect(getShots()).toEqual([]);
  });

  test('fails a shot that is over the free limit', async () => {
    await addTestDrawings(services, artist.id, 29);

    await takeShot();
    await takeShot();

    expect(getStatuses()).toEqual(['saved', 'failed']);
  });

  test('saves a shot that was over the free limit after a purchase', async () => {
    await addTestDrawings(services, artist.id, 30);
    await takeShot();
    await setTestPremium(services, true);

    await session.retryFailedShots();

    expect(await listPageIds(services, artist.id)).toHaveLength(31);
  });

  test('shows an alert for a save that fails after the screen has closed', async () => {
    failNextSave();
    void takeShot();

    await session.closeSession();

    expect(services.system.alerts).toEqual([
      { title: '1 drawing wasn’t saved', message: 'Don’t throw the paper away yet.' },
    ]);
  });

  test('leaves the photo of a failed shot for the next launch', async () => {
    await addTestDrawings(services, artist.id, 30);
    await takeShot();

    await session.closeSession();

    expect(await collectInterruptedSaves(services)).toHaveLength(1);
  });

  test('shows no alert when every shot was saved', async () => {
    void takeShot();

    await session.closeSession();

    expect(services.system.alerts).toEqual([]);
  });
});
