import { createTestServices } from '@dev/testing/createTestServices';
import { addTestArtist } from '@dev/testing/fixtures';
import { readDocumentBytes } from '@dev/testing/queries';
import {
  createPhotoFile,
  PHOTO_FORMATS,
  readSampleColors,
  readSamplePixels,
  renderPaperPhoto,
  renderTablePhoto,
  renderTransparentDrawing,
} from '@dev/testing/testPhotos';
import { gps as readGps } from 'exifr';
import sharp, { type Sharp } from 'sharp';

import { importPhotos } from './importPhotos';

async function importImage(fileName: string, image: Sharp) {
  const services = createTestServices();
  const artist = await addTestArtist(services);
  const file = await createPhotoFile(fileName, image);
  services.photoPicker.selection = [file];

  const result = await importPhotos(services, { artistId: artist.id, requestPremium: jest.fn() });

  expect(result.failures).toEqual([]);
  const [{ drawing }] = result.imported;
  const [original, page, thumbnail] = await Promise.all(
    [drawing.originalPath, drawing.imagePath, drawing.thumbPath].map((path) =>
      readDocumentBytes(services, path),
    ),
  );
  return { drawing, source: file.bytes, page, storedFiles: [original, page, thumbnail] };
}

test.each(PHOTO_FORMATS)('$fileName gives an upright page in its colors', async (format) => {
  const { page } = await importImage(format.fileName, format.render());

  expect(await readSampleColors(page)).toEqual(['red', 'green', 'blue', 'yellow']);
});

test('transparency becomes white', async () => {
  const { page } = await importImage('drawing.png', renderTransparentDrawing().png());

  expect(await readSampleColors(page)).toEqual(['red', 'white', 'white', 'white']);
});

test('a grayscale JPEG keeps its gray levels', async () => {
  const { page } = await importImage('gray.jpg', renderPaperPhoto().toColorspace('b-w').jpeg());

  const grayLevels = (await readSamplePixels(page)).map(([red]) => red);
  expect(grayLevels).toEqual([112, 140, 90, 203].map((level) => expect.closeTo(level, -1)));
});

test('every stored file keeps a Display P3 profile', async () => {
  const image = renderPaperPhoto().withIccProfile('p3').jpeg();

  const { source, storedFiles } = await importImage('p3.jpg', image);

  const [sourceProfile, ...storedProfiles] = await Promise.all(
    [source, ...storedFiles].map(async (bytes) => (await sharp(bytes).metadata()).icc),
  );
  expect(sourceProfile).toBeDefined();
  expect(storedProfiles).toEqual([sourceProfile, sourceProfile, sourceProfile]);
});

test('no stored file has GPS tags', async () => {
  const gpsTags = { GPSLatitude: '51/1 30/1 0/1', GPSLongitude: '7/1 15/1 0/1' };
  const image = renderPaperPhoto().withExif({ IFD3: gpsTags }).jpeg();

  const { source, storedFiles } = await importImage('home.jpg', image);

  expect(await Promise.all([source, ...storedFiles].map((bytes) => readGps(bytes)))).toEqual([
    { latitude: 51.5, longitude: 7.25 },
    undefined,
    undefined,
    undefined,
  ]);
});

test('a 48 MP photo is cropped from an original of 4032 px', async () => {
  const { drawing } = await importImage('48mp.jpg', renderPaperPhoto().resize(8064, 6048).jpeg());

  expect(drawing).toMatchObject({ originalWidth: 4032, originalHeight: 3024, needsReview: false });
});

test.each([
  [1, 1],
  [3000, 2],
])('a %i × %i image is kept whole', async (width, height) => {
  const image = sharp(await renderTablePhoto().png().toBuffer()).resize(width, height);

  const { drawing } = await importImage('strip.png', image);

  expect(drawing).toMatchObject({ imageWidth: width, imageHeight: height, needsReview: true });
});
