import { deleteDocument, setRecordFields } from '@dev/testing/fixtures';
import { createSaveFixture } from '@dev/testing/photoFixtures';
import { getSharedFileNames } from '@dev/testing/queries';
import { readSampleColors } from '@dev/testing/testPhotos';
import exifr from 'exifr';

import { rotateDrawing, saveDrawing } from '@/features/drawings';

import { sharePage } from './sharePage';

let services;
let drawing;

beforeEach(async () => {
  const fixture = await createSaveFixture();
  services = fixture.services;
  drawing = await saveDrawing(services, fixture.request);
});

function getSharedBytes(index = 0) {
  return Buffer.from(services.shareSheet.sharedFiles[index].bytes);
}

async function writeDocument(path, text) {
  const uri = services.files.getDocumentUri(path);
  await services.files.writeBytes(uri, Buffer.from(text));
  return uri;
}

test('embeds the story and the artist', async () => {
  await setRecordFields(services, 'drawings', drawing.id, { note: 'He is watering the clouds.' });

  await sharePage(services, drawing.id, {});

  expect(await exifr.parse(getSharedBytes())).toMatchObject({
    ImageDescription: 'He is watering the clouds.',
    Artist: 'Mia',
  });
});

test('waits for a pending rotation', async () => {
  void rotateDrawing(services, drawing.id);

  await sharePage(services, drawing.id, {});

  expect(await readSampleColors(getSharedBytes())).toEqual(['yellow', 'red', 'green', 'blue']);
});

test('captures the card after a pending rotation', async () => {
  void rotateDrawing(services, drawing.id);

  await sharePage(services, drawing.id, {
    captureCard: (image) => writeDocument('card.jpg', `rotation ${image.drawing.rotation}`),
  });

  expect(getSharedBytes().toString()).toBe('rotation 90');
});

test('renders a missing page again', async () => {
  await deleteDocument(services, drawing.imagePath);

  await sharePage(services, drawing.id, {});

  expect(await readSampleColors(getSharedBytes())).toEqual(['red', 'green', 'blue', 'yellow']);
});

test('shares the voice note under the name of the image', async () => {
  await writeDocument('voice-notes/1.m4a', 'audio');

  await sharePage(services, drawing.id, { voiceNote: { path: 'voice-notes/1.m4a' } });

  expect(getSharedFileNames(services)).toEqual(['Mia 2025-06-15.jpg', 'Mia 2025-06-15.m4a']);
  expect(getSharedBytes(1).toString()).toBe('audio');
});
