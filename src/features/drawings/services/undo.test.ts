import { createTestServices } from '@dev/testing/createTestServices';
import { addTestArtist, addTestDrawing, setRecordFields } from '@dev/testing/fixtures';
import { getToastMessage } from '@dev/testing/queries';

import { dismissToast, showToast, toastStore } from '@/shared/feedback/toast';

import { editDrawings } from './drawingMutations';
import { offerUndo, updateDrawings } from './undo';

async function createUndoOffer() {
  const services = createTestServices();
  const drawing = await addTestDrawing(services, (await addTestArtist(services)).id);
  const revert = jest.fn(async () => {});
  offerUndo(services, 'Sorted.', revert);
  return { services, drawing, revert };
}

afterEach(dismissToast);

test('calls revert when Undo is pressed', async () => {
  const { revert } = await createUndoOffer();

  toastStore.getState().toast?.action?.onPress();

  expect(revert).toHaveBeenCalledTimes(1);
});

test('ends at the next edit', async () => {
  const { services, drawing } = await createUndoOffer();

  await editDrawings(services, [drawing.id], { favorite: true });

  expect(getToastMessage()).toBeUndefined();
});

test('stays after a render', async () => {
  const { services, drawing } = await createUndoOffer();

  await setRecordFields(services, 'drawings', drawing.id, { imagePath: 'pages/new.jpg' });

  expect(getToastMessage()).toBe('Sorted.');
});

test('stays after an edit that sync delivers', async () => {
  const { services, drawing } = await createUndoOffer();

  await services.database.write(
    (transaction) => updateDrawings(transaction, [drawing], () => ({ favorite: true })),
    'sync',
  );

  expect(getToastMessage()).toBe('Sorted.');
});

test('does not dismiss the toast that replaced it', async () => {
  const { services, drawing } = await createUndoOffer();
  showToast('Exported.');

  await editDrawings(services, [drawing.id], { favorite: true });

  expect(getToastMessage()).toBe('Exported.');
});
