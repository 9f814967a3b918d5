import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import { addTestArtist, addTestDrawings } from '@dev/testing/fixtures';
import { collectStatesAfterFailures } from '@dev/testing/injectFailure';
import { createSaveFixture } from '@dev/testing/photoFixtures';
import { listPageIds, readDocumentBytes } from '@dev/testing/queries';
import { readSampleColors, renderPaperPhoto, renderTablePhoto } from '@dev/testing/testPhotos';
import sharp from 'sharp';

import { mergeArtists } from '@/features/records';
import { FULL_FRAME_CORNERS } from '@/features/scanner';
import { StorageFullError } from '@/shared/errors';

import { saveDrawing } from './saveDrawing';

test('crops the page to the paper', async () => {
  const { services, request } = await createSaveFixture();

  const drawing = await saveDrawing(services, request);

  const colors = await readSampleColors(await readDocumentBytes(services, drawing.imagePath));
  expect(colors).toEqual(['red', 'green', 'blue', 'yellow']);
});

test('stores the detected corners as autoCorners', async () => {
  const { services, request } = await createSaveFixture();

  const drawing = await saveDrawing(services, request);

  expect(drawing.autoCorners?.[0]).toEqual({
    x: expect.closeTo(0.18, 1),
    y: expect.closeTo(0.11, 1),
  });
});

test('uses the detected corners without a review', async () => {
  const { services, request } = await createSaveFixture();

  const drawing = await saveDrawing(services, request);

  expect(drawing).toMatchObject({ corners: drawing.autoCorners, needsReview: false });
});

test('gives the focal length to the scanner', async () => {
  const { services, request } = await createSaveFixture();
  const runJob = jest.spyOn(services.imageJobs, 'runJob');

  await saveDrawing(services, { ...request, focalLength: 52 });

  expect(runJob.mock.calls[0][1]).toMatchObject({ focalLength: 52 });
});

test('limits the thumbnail to 512 px', async () => {
  const { services, request } = await createSaveFixture(renderPaperPhoto().resize(1280));

  const drawing = await saveDrawing(services, request);

  const thumbnail = await sharp(await readDocumentBytes(services, drawing.thumbPath)).metadata();
  expect(thumbnail.width).toBe(512);
});

test('leaves only the source and the three stored files', async () => {
  const { services, request } = await createSaveFixture();

  const drawing = await saveDrawing(services, request);

  expect(services.files.listAllFiles()).toEqual([
    'file:///cache/source.jpg',
    `file:///documents/${drawing.originalPath}`,
    `file:///documents/${drawing.imagePath}`,
    `file:///documents/${drawing.thumbPath}`,
  ]);
});

test('applies rotation to the original instead of storing it', async () => {
  const { services, request } = await createSaveFixture();

  const drawing = await saveDrawing(services, { ...request, rotation: 90 });

  expect(drawing).toMatchObject({ originalWidth: 480, originalHeight: 640, rotation: 0 });
});

test('keeps the whole photo with needsReview when there is no paper', async () => {
  const { services, request } = await createSaveFixture(renderTablePhoto());

  expect(await saveDrawing(services, request)).toMatchObject({
    corners: FULL_FRAME_CORNERS,
    autoCorners: null,
    imageWidth: 640,
    imageHeight: 480,
    needsReview: true,
  });
});

test('keeps the whole photo with needsReview when OpenCV fails', async () => {
  const { services, request } = await createSaveFixture();
  services.imageJobs.runJob = () => Promise.reject(new Error('OpenCV failed to load'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  const drawing = await saveDrawing(services, request);

  expect(drawing).toMatchObject({ imageWidth: 640, needsReview: true });
});

test('saves concurrent photos in call order', async () => {
  const { services, request } = await createSaveFixture(renderPaperPhoto().resize(2000));
  const smallUri = services.files.getCacheUri('small.jpg');
  await services.files.writeBytes(smallUri, await renderTablePhoto().jpeg().toBuffer());

  const drawings = await Promise.all([
    saveDrawing(services, request),
    saveDrawing(services, { ...request, sourceUri: smallUri }),
  ]);

  expect(drawings.map((drawing) => drawing.position)).toEqual([1, 2]);
});

test('rejects when less than 50 MB is free', async () => {
  const { services, request } = await createSaveFixture();
  services.files.getFreeByteCount = async () => 49_000_000;

  await expect(saveDrawing(services, request)).rejects.toBeInstanceOf(StorageFullError);
});

test('rejects the 31st drawing on the free tier', async () => {
  const { services, request } = await createSaveFixture();
  await addTestDrawings(services, request.artistId, 30);

  await expect(saveDrawing(services, request)).rejects.toMatchObject({ reason: 'drawingLimit' });
});

test.each([
  ['with paper', renderPaperPhoto],
  ['without paper', renderTablePhoto],
])('leaves no row or file after a failure at any step, for a photo %s', async (_name, render) => {
  const { services, request } = await createSaveFixture(render());

  const states = await collectStatesAfterFailures(
    services,
    (failingServices) => saveDrawing(failingServices, request),
    async () => ({
      ids: await listPageIds(services, request.artistId),
      uris: services.files.listAllFiles(),
    }),
  );

  expect(states.length).toBeGreaterThanOrEqual(10);
  expect(states).toEqual(states.map(() => ({ ids: [], uris: ['file:///cache/source.jpg'] })));
});

test('saves to the remaining sketchbook when sync has merged the requested one', async () => {
  const { services, request } = await createSaveFixture();
  await setTestPremium(services, true);
  const target = await addTestArtist(services);
  await services.database.write((transaction) =>
    mergeArtists(transaction, request.artistId, target.id),
  );

  const { id } = await saveDrawing(services, request);

  expect(await listPageIds(services, target.id)).toEqual([id]);
});
