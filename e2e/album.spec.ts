import { extractText, getDocumentProxy } from 'unpdf';

import { createAlbum, getAlbumSheet, selectExportOption } from './support/export';
import { buyPremium, getPaywallHeading } from './support/paywall';
import { getSharedFiles } from './support/shareSheet';
import { expect, test } from './support/test';

const HOUSE = { title: 'Our house', note: 'The door is blue.', drawnAt: '2024-04-15' };

/** Returns each page's text, with single spaces between words. */
async function readPageTexts(pdfBytes: Buffer) {
  const { text } = await extractText(new Uint8Array(pdfBytes));
  return text.map((pageText) => pageText.replace(/\s+/g, ' ').trim());
}

test('a free user continues to the album after buying Premium', async ({ app }) => {
  await app.loadSketchbook({ drawings: 1 });
  await selectExportOption(app, 'PDF album');
  await expect(getPaywallHeading(app)).toBeVisible();

  await buyPremium(app);
  await getAlbumSheet(app).locator(app.getButton('Create album')).tap();

  await expect(getSharedFiles(app)).toHaveText(['Mia’s drawings.pdf']);
});

test.describe('the printed album', () => {
  test.beforeEach(({ app }) => app.setPremium(true));

  for (const [paperName, expectedSize] of Object.entries({ A4: [595, 842], Letter: [612, 792] })) {
    test(`has a cover and one ${paperName} page per drawing`, async ({ app }) => {
      await app.loadSketchbook({ drawings: 12 });

      const pdf = await getDocumentProxy(new Uint8Array(await createAlbum(app, paperName)));

      expect(pdf.numPages).toBe(13);
      expect((await pdf.getPage(13)).view.slice(2).map(Math.round)).toEqual(expectedSize);
    });
  }

  test('shows the title, age, date, note and number of the chosen year’s drawing', async ({
    app,
  }) => {
    await app.loadSketchbook({
      birthday: '2020-01-10',
      drawings: [{ drawnAt: '2023-05-01' }, HOUSE],
    });

    const pageTexts = await readPageTexts(await createAlbum(app, '2024'));

    expect(pageTexts).toEqual([
      'Mia’s drawings 2024 Age 4 yrs 3 mo 1 drawing',
      'Our house 4 yrs 3 mo · Apr 15, 2024 The door is blue. 1',
    ]);
  });

  test('shows markup in a name, title or note as typed', async ({ app }) => {
    await app.loadSketchbook({
      artistName: '<i>Jo',
      birthday: null,
      drawings: [{ ...HOUSE, title: '<b>Tom</b> & Jerry', note: '&amp; <!--' }],
    });

    const pageTexts = await readPageTexts(await createAlbum(app));

    expect(pageTexts).toEqual([
      '<i>Jo’s drawings 2024 1 drawing',
      '<b>Tom</b> & Jerry Apr 15, 2024 &amp; <!-- 1',
    ]);
  });

  test('has the whole of a 2,000-character note on the page after its drawing', async ({ app }) => {
    const note = 'The dragon flew home. '.repeat(90) + 'That is all he said.';
    await app.loadSketchbook({ drawings: [{ ...HOUSE, note }] });

    const pageTexts = await readPageTexts(await createAlbum(app));

    expect(pageTexts.slice(2)).toEqual([`Our house The story of drawing 1 ${note}`]);
  });

  test('has no blank page for a note with hundreds of empty lines', async ({ app }) => {
    await app.loadSketchbook({ drawings: [{ note: `Start${'\n'.repeat(500)}end` }] });

    const pageTexts = await readPageTexts(await createAlbum(app));

    expect(pageTexts.slice(1)).toEqual([expect.stringContaining('Start end')]);
  });
});
