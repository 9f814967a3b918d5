import { extractText, getDocumentProxy } from 'unpdf';

import { fillCoverFields, openAlbumBuilder, selectAlbumOption } from './support/album';
import type { App } from './support/App';
import {
  chooseSelectionOption,
  getThumbnail,
  openGallery,
  selectThumbnails,
} from './support/gallery';
import { buyPremium } from './support/paywall';
import { getSharedFiles, readSharedFile } from './support/shareSheet';
import { expect, test } from './support/test';

const HOUSE = { title: 'Our house', note: 'The door is blue.', drawnAt: '2024-10-15' };
const CAT = { title: 'Biscuit', note: 'He purrs.', drawnAt: '2024-01-05' };
const SNOWMAN = { title: 'Snowman', note: 'He is cold.', drawnAt: '2023-12-01' };
const SKETCHBOOK = { birthday: '2020-01-10', drawings: [HOUSE, CAT, SNOWMAN] };

/** Returns the bytes of the first shared file. */
async function createAlbum(app: App) {
  await app.getButton('Create album').tap();
  return readSharedFile(app);
}

/** Returns each page's text, with single spaces between words. */
async function readPageTexts(pdfBytes: Buffer) {
  const { text } = await extractText(new Uint8Array(pdfBytes));
  return text.map((pageText) => pageText.replace(/\s+/g, ' ').trim());
}

/** Returns the edges of every run of text, in points from the bottom-left corner of its page. */
async function readTextEdges(pdfBytes: Buffer) {
  const pdf = await getDocumentProxy(new Uint8Array(pdfBytes));
  const edges: number[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
    for (const { transform, width, height } of items.filter((item) => 'str' in item)) {
      const [x, y] = transform.slice(4);
      edges.push(x, y, x + width, y + height);
    }
  }
  return edges;
}

test('a free user sees the preview, and gets the album after buying Premium', async ({ app }) => {
  await app.loadSketchbook(SKETCHBOOK);
  await openAlbumBuilder(app);
  await app.getButton('Next pages').tap();
  await expect(app.getText('Page 1 of 3')).toBeVisible();
  await expect(app.getText('“He is cold.”')).toBeInViewport();

  await app.getButton('Create album').tap();
  await buyPremium(app);

  await expect(getSharedFiles(app)).toHaveText(['Mia’s drawings - Album.pdf']);
});

test('Select opens the builder with the selected drawings', async ({ app }) => {
  await app.loadSketchbook(SKETCHBOOK);
  await openGallery(app);
  await selectThumbnails(app, ['Biscuit', 'Snowman']);

  await chooseSelectionOption(app, 'Make an album');

  await expect(app.getButton(/^Drawings/)).toContainText('2 of 3');
});

test('Back asks before it discards a dedication', async ({ app }) => {
  await app.loadSketchbook({ drawings: 1 });
  await openAlbumBuilder(app);
  await fillCoverFields(app, { Dedication: 'For Grandma' });
  await app.getButton('Done').tap();

  await app.getButton('Back').tap();

  await expect(app.getAlert()).toContainText('Discard your changes?');
});

test.describe('the PDF', () => {
  test.beforeEach(({ app }) => app.setPremium(true));

  test('of a year has that year’s drawings by date drawn', async ({ app }) => {
    await app.loadSketchbook(SKETCHBOOK);
    await app.openLink('/album?year=2024');

    expect(await readPageTexts(await createAlbum(app))).toEqual([
      'Mia’s drawings 2024 · Age 3 to 4',
      'Biscuit 3 yrs 11 mo · Jan 5, 2024 “He purrs.”',
      'Our house 4 yrs 9 mo · Oct 15, 2024 “The door is blue.”',
    ]);
  });

  test('has the chosen drawings, order, title and dedication', async ({ app }) => {
    await app.loadSketchbook(SKETCHBOOK);
    await openAlbumBuilder(app);
    await app.getButton(/^Drawings/).tap();
    await getThumbnail(app, 'Biscuit').tap();
    await app.getButton('Done').tap();
    await fillCoverFields(app, { Title: 'Best of Mia', Dedication: 'For Grandma' });
    await app.getButton('Done').tap();
    await app.getButton(/^Order/).tap();
    await app.getButton('Newest first').tap();

    expect(await readPageTexts(await createAlbum(app))).toEqual([
      'Best of Mia 2023–24 · Age 3 to 4',
      'For Grandma',
      expect.stringMatching(/^Our house/),
      expect.stringMatching(/^Snowman/),
    ]);
  });

  test('embeds the two Lora faces', async ({ app }) => {
    await app.loadSketchbook({ drawings: [HOUSE] });
    await openAlbumBuilder(app);

    const source = (await createAlbum(app)).toString('latin1');

    const embeddedFonts = [...source.matchAll(/\/FontName \/\w+\+(\S+)[^>]*\/FontFile2/g)];
    expect(embeddedFonts.map(([, name]) => name).sort()).toEqual(['Lora-Italic', 'Lora-SemiBold']);
  });

  test('has markup and right-to-left text as typed', async ({ app }) => {
    await app.loadSketchbook({
      artistName: '<i>Jo',
      birthday: null,
      drawings: [
        { ...HOUSE, title: '<b>Tom</b> & Jerry', note: '&amp; <section><!--' },
        { ...HOUSE, title: 'הבית שלנו', note: '' },
      ],
    });
    await openAlbumBuilder(app);

    expect(await readPageTexts(await createAlbum(app))).toEqual([
      '<i>Jo’s drawings 2024',
      '<b>Tom</b> & Jerry Oct 15, 2024 “&amp; <section><!--”',
      // Words are extracted from left to right, so the title's first word is the last.
      'שלנו הבית Oct 15, 2024',
    ]);
  });

  test('has the whole of a 2,000-character story after its drawing', async ({ app }) => {
    const note = 'The dragon went home. '.repeat(90) + 'That is all he said.';
    await app.loadSketchbook({ drawings: [{ ...HOUSE, note }] });
    await openAlbumBuilder(app);

    const pageTexts = await readPageTexts(await createAlbum(app));

    expect(pageTexts.slice(2)).toEqual([`“${note}”`]);
  });

  test('for a print shop keeps the widest text 0.5 in inside the trim', async ({ app }) => {
    const drawings = ['W', 'm', 'Щ', '@', 'on '].map((text) => ({
      title: text.repeat(80).slice(0, 80),
      note: text.repeat(2000).slice(0, 2000),
    }));
    await app.loadSketchbook({ drawings });
    await openAlbumBuilder(app);
    await selectAlbumOption(app, 'Print shop');

    const edges = await readTextEdges(await createAlbum(app));

    expect(Math.min(...edges)).toBeGreaterThanOrEqual(9 + 36);
    expect(Math.max(...edges)).toBeLessThanOrEqual(9 + 576 - 36);
  });
});

test('the preview keeps its spread when an iPad rotates', async ({ app, page }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await app.loadSketchbook(SKETCHBOOK);
  await app.openLink('/album');
  await app.getButton('Next pages').tap();
  await expect(app.getText('Page 1 of 3')).toBeVisible();

  await page.setViewportSize({ width: 1180, height: 820 });

  await expect(app.getText('Made for')).toBeInViewport();
  await expect(app.getText('Page 1 of 3')).toBeVisible();
});
