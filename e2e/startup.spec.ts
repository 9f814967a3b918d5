import { restartWithDatabaseFault } from './support/recovery';
import { getPageCounter } from './support/sketchbook';
import { expect, test } from './support/test';

test('Retry opens the stored sketchbook after the database failed to open', async ({
  app,
  violations,
}) => {
  await app.loadSketchbook({ drawings: 2 });
  await app.setControl('Database fails to open', true);
  await app.restart();
  await expect(app.getText(/^Your sketchbook couldn’t be opened/)).toBeVisible();
  // React logs the error that its boundary caught.
  expect(violations.splice(0)).toEqual([expect.stringContaining('failed to open the database')]);

  await app.setControl('Database fails to open', false);
  await app.getButton('Retry').tap();

  await expect(getPageCounter(app)).toHaveText('1 of 2');
});

test('the repair of a corrupt database recovers the titles from the snapshot', async ({ app }) => {
  await app.loadSketchbook({ drawings: 2 });
  await app.runControl('Save a snapshot now');
  await restartWithDatabaseFault(app, 'Corrupt the database');

  await app.getButton('Repair sketchbook').tap();
  await app.getButton('Continue').tap();

  await expect(app.getText('Our house')).toBeVisible();
});

test('the repair of a missing database recovers the pages from the originals', async ({ app }) => {
  await app.loadSketchbook({ drawings: 2 });
  await restartWithDatabaseFault(app, 'Delete the database and its snapshot');

  await app.getButton('Repair sketchbook').tap();
  await app.getButton('Continue').tap();

  await expect(getPageCounter(app)).toHaveText('1 of 2');
});

test('an unknown link opens the Sketchbook', async ({ app }) => {
  await app.loadSketchbook({ drawings: 1 });

  await app.openLink('/no/such/route');

  await expect(app.getText('Our house')).toBeVisible();
});

test('a link opens Artist setup on a fresh install', async ({ app }) => {
  await app.openLink('/capture');

  await expect(app.getText(/Who is the artist\?/)).toBeVisible();
});
