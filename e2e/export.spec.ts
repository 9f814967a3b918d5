import sharp from 'sharp';

import { browseDirectory, getDirectoryEntries, pickDirectory } from './support/directoryPicker';
import { getExportSheet, openSharePageSheet, selectExportOption } from './support/export';
import { openGallery, selectThumbnails } from './support/gallery';
import { getPaywallHeading } from './support/paywall';
import { getSharedFiles, getShareSheet, readSharedFile } from './support/shareSheet';
import { getPageCounter, getPageImage, tapCapture, turnPage } from './support/sketchbook';
import { expect, test } from './support/test';
import { toggleSwitch } from './support/touch';
import { openRecordablePage, recordVoiceNote } from './support/voiceNotes';

const HOUSE = { title: 'Our house', drawnAt: '2024-04-15' };

test(
  'after a lapse, 40 drawings stay viewable and exportable and Capture shows the Paywall',
  { tag: '@acceptance-10' },
  async ({ app }) => {
    await app.setPremium(true);
    await app.loadSketchbook({ drawings: 40 });

    await app.setControl('Store outcome', 'expired');
    await expect(app.getButton(/^No free pages left/)).toBeVisible();

    for (let pageNumber = 1; pageNumber <= 40; pageNumber++) {
      if (pageNumber > 1) await turnPage(app);
      await expect(getPageCounter(app)).toHaveText(`${pageNumber} of 40`);
      await expect(getPageImage(app)).toBeVisible();
    }
    await tapCapture(app);
    await expect(getPaywallHeading(app)).toBeVisible();
    await app.getButton('Close').tap();
    await selectExportOption(app, 'All images');
    await expect(getSharedFiles(app)).toHaveCount(40);
  },
);

test('the Export sheet has closed when the share sheet opens', async ({ app }) => {
  await app.loadSketchbook({ drawings: 2 });

  await selectExportOption(app, 'All images');
  // This polls on every frame. A locator assertion polls slowly enough for the sheet to close.
  await app.page.waitForFunction(() => document.querySelector('dialog[aria-label="Share sheet"]'));

  expect(await getExportSheet(app).count()).toBe(0);
});

test('saves all images to Photos once permission is given', async ({ app }) => {
  await app.loadSketchbook({ drawings: 2 });

  await selectExportOption(app, 'Save all to Photos');
  await app.answerAlert('Allow');

  await expect(app.getToast()).toHaveText('Saved 2 images.');
});

test('saves all images to a chosen directory', async ({ app }) => {
  await app.loadSketchbook({ drawings: [HOUSE, { ...HOUSE, title: '50% cat/dog #1?' }] });

  await selectExportOption(app, 'Save all to Files');
  await pickDirectory(app);

  await expect(app.getToast()).toHaveText('Saved 2 images.');
  await selectExportOption(app, 'Save all to Files');
  await browseDirectory(app, /^Cornersun drawings/);
  await expect(getDirectoryEntries(app)).toHaveText([
    '1 Mia 2024-04-15 Our house.jpg',
    '2 Mia 2024-04-15 50% cat dog #1.jpg',
  ]);
});

test('explains a full disk instead of opening the share sheet', async ({ app }) => {
  await app.loadSketchbook({ drawings: 1 });
  await app.setControl('Disk is full', true);

  await selectExportOption(app, 'All images');

  await expect(app.getToast()).toContainText('There isn’t enough space');
  await expect(getShareSheet(app)).toBeHidden();
});

test('shares a selection from All in page order', async ({ app }) => {
  await app.loadSketchbook({ drawings: 3 });
  await openGallery(app);
  await selectThumbnails(app, ['All of us', 'Our house']);

  await app.getButton('Share').tap();

  await expect(getSharedFiles(app)).toHaveText([/^1 .* Our house\.jpg$/, /^2 .* All of us\.jpg$/]);
});

test('shares a page as its full-size image', async ({ app }) => {
  await app.loadSketchbook({ drawings: [HOUSE] });
  const sheet = await openSharePageSheet(app);

  await sheet.getByRole('radio', { name: 'Drawing only' }).tap();
  await sheet.getByRole('button', { name: 'Share' }).tap();

  const metadata = await sharp(await readSharedFile(app)).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 1400, height: 1050 });
});

test('previews the card with the title, story, name, age and date', async ({ app }) => {
  await app.loadSketchbook({
    birthday: '2020-01-10',
    drawings: [{ ...HOUSE, note: 'It is blue.' }],
  });

  const sheet = await openSharePageSheet(app);

  await expect(sheet).toContainText(/Our house“It is blue.”.*Mia.* · 4 yrs 3 mo · Apr 15, 2024/);
});

for (const [isChecked, expectedNames] of [
  [true, [/\.jpg$/, /\.m4a$/]],
  [false, [/\.jpg$/]],
]) {
  test(`shares a card ${isChecked ? 'with' : 'without'} its voice note`, async ({ app }) => {
    await openRecordablePage(app);
    await recordVoiceNote(app, 3);
    await app.getButton('Share').tap();
    const sheet = app.page.getByRole('dialog', { name: 'Share this drawing' });

    await sheet.getByRole('switch').setChecked(isChecked);
    await sheet.getByRole('button', { name: 'Share' }).tap();

    await expect(getSharedFiles(app)).toHaveText(expectedNames);
  });
}

test('the voice note switch does not slide back after a tap', async ({ app }) => {
  await openRecordablePage(app);
  await recordVoiceNote(app, 3);
  await app.getButton('Share').tap();

  expect(await toggleSwitch(app.page.getByRole('switch'))).toBe(false);
});

test('shares a card that contains the drawing', async ({ app }) => {
  await app.loadSketchbook({ drawings: [HOUSE] });
  const sheet = await openSharePageSheet(app);

  await sheet.getByRole('button', { name: 'Share' }).tap();

  const card = sharp(await readSharedFile(app));
  const center = await card.extract({ left: 340, top: 360, width: 400, height: 400 }).toBuffer();
  expect(await card.metadata()).toMatchObject({ width: 1080, height: 1350 });
  // The card's plain background has an entropy of 0.
  expect((await sharp(center).stats()).entropy).toBeGreaterThan(4);
});
