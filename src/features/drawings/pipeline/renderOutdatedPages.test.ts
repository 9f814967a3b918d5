import { createTestDevice } from '@dev/testing/createTestServices';
import { addTestArtist, addTestDrawings, setRecordFields } from '@dev/testing/fixtures';
import { readDrawing } from '@dev/testing/queries';
import { noop } from 'es-toolkit/function';

import { renderOutdatedPages } from './renderOutdatedPages';

test('renders the later pages when one original cannot be rendered', async () => {
  const device = createTestDevice();
  const ids = await addTestDrawings(device, (await addTestArtist(device)).id, 2);
  for (const id of ids) await setRecordFields(device, 'drawings', id, { needsRender: true });
  jest.spyOn(device.imageNormalizer, 'createJpeg').mockRejectedValueOnce(new Error('injected'));
  jest.spyOn(console, 'warn').mockImplementationOnce(noop);

  await renderOutdatedPages(device);

  expect((await readDrawing(device, ids[1])).needsRender).toBe(false);
});
