import type { App } from './support/App';
import { getCurrentPage, getPageCounter, openMenuItem } from './support/sketchbook';
import { expect, test } from './support/test';

/** Day number 20254, which selects index 1 of three drawings. */
const CURRENT_TIME = '2025-06-15T12:00:00Z';

let drawingIds: string[];

test.beforeEach(async ({ app }) => {
  await app.page.clock.setSystemTime(CURRENT_TIME);
  const drawings = [{ title: 'Cat' }, { title: 'House' }, { title: 'Rocket' }, { deleted: true }];
  ({ drawingIds } = await app.loadSketchbook({ drawings }));
  await expect(getPageCounter(app)).toHaveText('1 of 3');
});

/** Backgrounds the app, which saves the schedule, and returns the control panel's large widget. */
async function showWidget(app: App) {
  await app.setVisibility('hidden');
  await app.getButton('Open control panel').click();
  return app.getButton('Open the large widget');
}

test('the widget shows the image of today’s drawing', async ({ app }) => {
  const widget = await showWidget(app);

  await expect(widget.getByRole('img', { name: 'House' })).not.toHaveJSProperty('naturalWidth', 0);
});

test('the link returns a running app to its one Sketchbook, at that page', async ({ app }) => {
  await openMenuItem(app, 'Settings');
  const widget = await showWidget(app);

  await widget.filter({ hasText: 'House' }).click();

  await expect(getCurrentPage(app)).toContainText('House');
  await expect(app.page.getByTestId('sketchbook-header')).toHaveCount(1);
});

test('the link closes a sheet that was left open', async ({ app }) => {
  await app.getButton('Menu').tap();
  const widget = await showWidget(app);

  await widget.filter({ hasText: 'House' }).click();

  await expect(app.page.getByRole('dialog')).toHaveCount(0);
});

test('a link to a deleted drawing opens the Sketchbook', async ({ app }) => {
  await app.openLink(`/?drawingId=${drawingIds[3]}`);

  await expect(getPageCounter(app)).toHaveText('1 of 3');
});
