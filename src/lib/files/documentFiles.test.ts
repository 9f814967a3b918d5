import { createTestServices } from '@dev/testing/createTestServices';
import { readDocumentText } from '@dev/testing/queries';

import { addDocumentFile } from './documentFiles';

const PATH = 'originals/a.jpg';

function addText(services, text) {
  return addDocumentFile(services, PATH, (uri) =>
    services.files.writeBytes(uri, Buffer.from(text)),
  );
}

test.each([
  ['comp', 'complete'],
  ['complete', 'comp'],
])('keeps the longer of the concurrent copies %p and %p', async (firstText, secondText) => {
  const services = createTestServices();

  await Promise.all([addText(services, firstText), addText(services, secondText)]);

  expect(await readDocumentText(services, PATH)).toBe('complete');
});
