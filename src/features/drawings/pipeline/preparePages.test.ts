import { deleteDocument, setRecordFields } from '@dev/testing/fixtures';
import { truncateDocument } from '@dev/testing/mediaFixtures';
import { createSaveFixture } from '@dev/testing/photoFixtures';
import { readDocumentBytes } from '@dev/testing/queries';
import { readSampleColors } from '@dev/testing/testPhotos';
import { noop } from 'es-toolkit/function';

import { preparePages } from './preparePages';
import { saveDrawing } from './saveDrawing';
import { rotateDrawing } from './updateImage';

let services;
let drawing;

beforeEach(async () => {
  const fixture = await createSaveFixture();
  services = fixture.services;
  drawing = await saveDrawing(services, fixture.request);
});

async function readPreparedColors(pathField = 'imagePath') {
  const { available } = await preparePages(services, [drawing.id]);
  return readSampleColors(await readDocumentBytes(services, available[0][pathField]));
}

test('returns a current page as it is, even when the disk is full', async () => {
  jest.spyOn(services.files, 'getFreeByteCount').mockResolvedValue(0);

  const pages = await preparePages(services, [drawing.id]);

  expect(pages).toEqual({ available: [drawing], unavailable: [] });
});

test('waits for a pending rotation', async () => {
  void rotateDrawing(services, drawing.id);

  expect(await readPreparedColors()).toEqual(['yellow', 'red', 'green', 'blue']);
});

test.each(['imagePath', 'thumbPath'])('renders a missing %s file again', async (pathField) => {
  await deleteDocument(services, drawing[pathField]);

  expect(await readPreparedColors(pathField)).toEqual(['red', 'green', 'blue', 'yellow']);
});

test('renders a truncated page again', async () => {
  await truncateDocument(services, drawing.imagePath);

  expect(await readPreparedColors()).toEqual(['red', 'green', 'blue', 'yellow']);
});

test('renders an outdated page again', async () => {
  await setRecordFields(services, 'drawings', drawing.id, { rotation: 180, needsRender: true });

  expect(await readPreparedColors()).toEqual(['blue', 'yellow', 'red', 'green']);
});

test('keeps an outdated page whose original is missing', async () => {
  await setRecordFields(services, 'drawings', drawing.id, { needsRender: true });
  await deleteDocument(services, drawing.originalPath);

  expect(await readPreparedColors()).toEqual(['red', 'green', 'blue', 'yellow']);
});

test('reports a drawing with no page and no original', async () => {
  await deleteDocument(services, drawing.imagePath);
  await deleteDocument(services, drawing.originalPath);

  const pages = await preparePages(services, [drawing.id]);

  expect(pages).toEqual({ available: [], unavailable: [drawing] });
});

test('reports a drawing with no page and a corrupt original', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(noop);
  await deleteDocument(services, drawing.imagePath);
  const originalUri = services.files.getDocumentUri(drawing.originalPath);
  await services.files.writeBytes(originalUri, Buffer.from('not an image'));

  const pages = await preparePages(services, [drawing.id]);

  expect(pages).toEqual({ available: [], unavailable: [drawing] });
});
