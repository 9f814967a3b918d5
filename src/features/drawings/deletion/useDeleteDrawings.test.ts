import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import { createTestServices } from '@dev/testing/createTestServices';
import { addTestArtist, addTestDrawing } from '@dev/testing/fixtures';

import { deleteWithConfirmation } from './useDeleteDrawings';

async function readAlertMessage({ isPremium }) {
  const services = createTestServices();
  await setTestPremium(services, isPremium);
  const { id } = await addTestDrawing(services, (await addTestArtist(services)).id);
  services.system.confirmationResult = false;
  await deleteWithConfirmation(services, [id]);
  return services.system.alerts[0].message;
}

test('the alert promises 30 days with Premium', async () => {
  expect(await readAlertMessage({ isPremium: true })).toBe(
    'You can bring it back from Recently deleted for 30 days.',
  );
});

test('the alert states the condition of the free plan', async () => {
  expect(await readAlertMessage({ isPremium: false })).toContain(
    'If you add other drawings first, you’ll need room in the free plan, or Premium.',
  );
});
