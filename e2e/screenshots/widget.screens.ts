import { expect, test } from './test';

test('widget preview', async ({ app, saveScreenshot }) => {
  const largeWidget = app.getButton('Open the large widget');

  await app.getButton('Open control panel').click();
  await largeWidget.evaluate((element) => element.scrollIntoView({ block: 'end' }));
  await saveScreenshot('widget-empty');

  await app.loadSketchbook({ drawings: 1 });
  await app.setVisibility('hidden');
  await expect(largeWidget).toContainText('Our house');
  await saveScreenshot('widget-drawing');
});
