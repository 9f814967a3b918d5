import { createSaveFixture } from '@dev/testing/photoFixtures';
import { listCacheFiles, readDocumentBytes, readDrawing } from '@dev/testing/queries';
import { renderPaperPhoto } from '@dev/testing/testPhotos';
import sharp from 'sharp';

import { renderLightPreviews } from './renderLightPreviews';
import { saveDrawing } from './saveDrawing';
import { editPage, rotateDrawing } from './updateImage';

// sharp reports the dominant color in steps of 16.
const WHITE = { r: 248, g: 248, b: 248 };
const WHITE_UNDER_LAMP = { r: 216, g: 200, b: 184 };

let services;
let id;

beforeEach(async () => {
  const lampGains = Object.values(WHITE_UNDER_LAMP).map((value) => value / 255);
  const photo = sharp(await renderPaperPhoto().png().toBuffer()).linear(lampGains, [0, 0, 0]);
  const fixture = await createSaveFixture(photo);
  services = fixture.services;
  id = (await saveDrawing(services, fixture.request)).id;
});

async function readPaperColor(pathField) {
  const jpeg = await readDocumentBytes(services, (await readDrawing(services, id))[pathField]);
  return (await sharp(jpeg).stats()).dominant;
}

test.each(['imagePath', 'thumbPath'])('a new drawing has white paper in %s', async (pathField) => {
  expect(await readPaperColor(pathField)).toEqual(WHITE);
});

test('the original mode returns the light of the photo', async () => {
  await editPage(services, id, { lightMode: 'original' });

  expect(await readPaperColor('imagePath')).toEqual(WHITE_UNDER_LAMP);
});

test('a rotation keeps the light mode', async () => {
  await editPage(services, id, { lightMode: 'original' });

  await rotateDrawing(services, id);

  expect(await readPaperColor('imagePath')).toEqual(WHITE_UNDER_LAMP);
});

describe('renderLightPreviews', () => {
  test.each([
    ['original', WHITE_UNDER_LAMP],
    ['paperColor', { r: 248, g: 232, b: 216 }],
    ['clean', WHITE],
  ])('renders the %s mode', async (lightMode, expectedColor) => {
    const previews = await renderLightPreviews(services, id);

    const jpeg = await services.files.readBytes(previews[lightMode].uri);
    expect((await sharp(jpeg).stats()).dominant).toEqual(expectedColor);
  });

  test('deletes the previous previews', async () => {
    await renderLightPreviews(services, id);
    const fileCount = listCacheFiles(services).length;

    await renderLightPreviews(services, id);

    expect(listCacheFiles(services)).toHaveLength(fileCount);
  });
});
