import { range } from 'es-toolkit';
import sharp from 'sharp';

import { renderWholePhoto } from '@dev/testing/renderWholePhoto';
import {
  COOL_DAYLIGHT,
  DIM_LIGHT,
  drawCornerShadow,
  fillPage,
  LAMP_AND_DAYLIGHT,
  renderLitPage,
  SCANNER_LIGHT,
  WARM_LAMP,
} from '@dev/testing/scenes/lightScenes';

const WHITE = [246, 246, 246];
const WHITE_PAPER = fillPage(`rgb(${WHITE})`);
const OUTLINE = '<circle cx="140" cy="180" r="70" fill="none" stroke="#222" stroke-width="4"/>';
const LIT_POINT = { x: 30, y: 30 };
const SHADOW_POINT = { x: 440, y: 320 };
const CENTER = { x: 240, y: 180 };
const LIT_PATCH_POINT = { x: 220, y: 100 };
const SHADOWED_PATCH_POINT = { x: 320, y: 180 };
const HARD_SHADOW = WARM_LAMP + drawCornerShadow(3);

/** Returns a patch of paint that contains the corner of `drawCornerShadow`. */
function drawPatch(color) {
  return `<rect x="180" y="60" width="220" height="200" fill="rgb(${color})"/>`;
}

/** Returns a spot at `CENTER` that fades into the paper. */
function drawSmudge(color) {
  const blur = '<feGaussianBlur stdDeviation="12"/>';
  const filter = `<filter id="smudge" filterUnits="userSpaceOnUse">${blur}</filter>`;
  return `${filter}<circle cx="240" cy="180" r="40" fill="rgb(${color})" filter="url(#smudge)"/>`;
}

async function correctPage(artwork, light, settings) {
  return renderWholePhoto(await renderLitPage(artwork, light), settings);
}

async function readPixel(jpeg, { x, y }) {
  const pixel = sharp(jpeg).extract({ left: x, top: y, width: 1, height: 1 });
  return [...(await pixel.raw().toBuffer())];
}

/** Returns the largest channel difference between the pixel at `point` and `expectedColor`. */
async function measureError(jpeg, point, expectedColor) {
  const color = await readPixel(jpeg, point);
  return Math.max(...color.map((value, channel) => Math.abs(value - expectedColor[channel])));
}

async function isUnchanged(photo, settings) {
  const uncorrected = await renderWholePhoto(photo, { lightMode: 'original' });
  return Buffer.compare(await renderWholePhoto(photo, settings), uncorrected) === 0;
}

describe('white paper', () => {
  test.each([
    ['dim light', DIM_LIGHT],
    ['a warm lamp', WARM_LAMP],
    ['cool daylight', COOL_DAYLIGHT],
    ['a lamp on one side and daylight on the other', LAMP_AND_DAYLIGHT],
    ['a soft shadow', WARM_LAMP + drawCornerShadow(20)],
    ['a hard shadow', HARD_SHADOW],
    ['a shadow that daylight makes blue', WARM_LAMP + drawCornerShadow(3, '#001024')],
  ])('becomes white everywhere under %s', async (_, light) => {
    const page = await correctPage(WHITE_PAPER + OUTLINE, light);

    expect(await measureError(page, LIT_POINT, WHITE)).toBeLessThan(5);
    expect(await measureError(page, SHADOW_POINT, WHITE)).toBeLessThan(5);
  });

  test('becomes white beside fluorescent paint', async () => {
    const paint = '<rect x="300" width="180" height="360" fill="rgb(255, 40, 110)"/>';

    const page = await correctPage(fillPage('rgb(185, 185, 215)') + paint, SCANNER_LIGHT);

    expect(await measureError(page, LIT_POINT, WHITE)).toBeLessThan(5);
  });

  test('becomes white in a photo with no detected paper', async () => {
    const paper = `<rect x="60" width="420" height="300" fill="rgb(${WHITE})"/>`;

    const page = await correctPage(fillPage('#8a5a33') + paper, WARM_LAMP, { isKnownPaper: false });

    expect(await measureError(page, CENTER, WHITE)).toBeLessThan(5);
  });

  test('becomes white around paint and strokes in a photo with no detected paper', async () => {
    const grass =
      '<path d="M0 290L120 340L240 290L360 340L480 290" fill="none" stroke="#383" stroke-width="4"/>';
    const artwork = WHITE_PAPER + OUTLINE + grass + drawPatch([200, 40, 40]);

    const page = await correctPage(artwork, WARM_LAMP, { isKnownPaper: false });

    expect(await measureError(page, LIT_POINT, WHITE)).toBeLessThan(5);
  });
});

describe('artwork', () => {
  test.each([
    ['a pale wash', [205, 228, 244]],
    ['yellow crayon', [244, 230, 130]],
    ['solid paint', [200, 40, 40]],
    ['light gray paint', [205, 205, 205]],
    ['dark gray paint', [120, 120, 120]],
  ])('keeps the color of %s that covers most of the page', async (_, color) => {
    const paint = `<rect y="130" width="480" height="230" fill="rgb(${color})"/>`;

    const page = await correctPage(WHITE_PAPER + paint, WARM_LAMP);

    expect(await measureError(page, CENTER, color)).toBeLessThan(8);
  });

  test('keeps a faint pencil line in a shadow', async () => {
    const line = '<path d="M0 320H480" stroke="rgb(225, 225, 225)" stroke-width="4"/>';

    const page = await correctPage(WHITE_PAPER + line, WARM_LAMP + drawCornerShadow(20));

    expect(await measureError(page, SHADOW_POINT, [225, 225, 225])).toBeLessThan(6);
  });

  test.each([
    ['smudged pencil shading', [215, 215, 215]],
    ['a pink wash', [246, 220, 236]],
  ])('keeps most of %s that has no edge', async (_, color) => {
    const page = await correctPage(WHITE_PAPER + drawSmudge(color), WARM_LAMP);

    expect(await measureError(page, CENTER, color)).toBeLessThan(13);
  });

  test.each([
    ['yellow crayon', [244, 230, 130]],
    ['a pink wash', [245, 200, 220]],
  ])('loses a shadow that continues from the paper onto %s', async (_, color) => {
    const page = await correctPage(WHITE_PAPER + drawPatch(color), HARD_SHADOW);

    expect(await measureError(page, SHADOWED_PATCH_POINT, color)).toBeLessThan(15);
  });

  test.each([
    ['gray', [190, 190, 190]],
    ['brown', [150, 100, 60]],
  ])('does not treat %s paint that touches a shadow as part of it', async (_, color) => {
    const page = await correctPage(WHITE_PAPER + drawPatch(color), HARD_SHADOW);

    expect(await measureError(page, LIT_PATCH_POINT, color)).toBeLessThan(8);
  });

  test('does not overexpose a painting with no bare paper', async () => {
    const colors = ['#f0c828', '#28a0dc', '#dc3c3c', '#3c9646'];
    const stripes = range(12).map(
      (index) => `<rect x="${index * 40}" width="40" height="360" fill="${colors[index % 4]}"/>`,
    );

    const page = await correctPage(stripes.join(''), DIM_LIGHT);

    expect(await measureError(page, { x: 20, y: 180 }, [240, 200, 40])).toBeLessThan(8);
  });
});

describe('colored paper', () => {
  test('loses its shadow and keeps its color', async () => {
    const paper = fillPage('rgb(240, 130, 180)');

    const page = await correctPage(paper + OUTLINE, DIM_LIGHT + drawCornerShadow(3));

    expect(await measureError(page, SHADOW_POINT, [240, 130, 180])).toBeLessThan(8);
  });

  test.each([
    ['pink', [240, 208, 218]],
    ['yellow', [240, 226, 180]],
  ])('keeps a pale %s that no lamp casts', async (_, color) => {
    const page = await correctPage(fillPage(`rgb(${color})`) + OUTLINE, DIM_LIGHT);

    expect(await measureError(page, CENTER, color)).toBeLessThan(8);
  });

  test('stays black around white chalk', async () => {
    const artwork = fillPage('rgb(40, 40, 40)') + OUTLINE.replace('#222', '#f0f0f0');

    const page = await correctPage(artwork, DIM_LIGHT);

    expect(Math.max(...(await readPixel(page, CENTER)))).toBeLessThanOrEqual(40);
  });

  test('keeps a pastel color in the paperColor mode', async () => {
    const paper = fillPage('rgb(246, 226, 200)');
    const light = DIM_LIGHT + drawCornerShadow(20);

    const page = await correctPage(paper + OUTLINE, light, { lightMode: 'paperColor' });

    expect(await measureError(page, SHADOW_POINT, [246, 226, 200])).toBeLessThan(6);
  });
});

describe('a page that needs no correction', () => {
  test.each([
    ['white', '#ffffff'],
    ['cream', '#faf0dc'],
    ['blue', '#4a8cc0'],
  ])('a scan of %s paper is unchanged', async (_, color) => {
    const scan = await renderLitPage(fillPage(color) + OUTLINE, SCANNER_LIGHT);

    expect(await isUnchanged(scan)).toBe(true);
  });

  test.each([
    ['wooden', '#8a5a33'],
    ['white', '#f6f6f6'],
    ['gray', '#b4b4b4'],
  ])('a photo of a clay model on a %s table is unchanged', async (_, tableColor) => {
    const model =
      '<circle cx="240" cy="200" r="90" fill="#c84"/><circle cx="240" cy="90" r="50" fill="#eee"/>';
    const photo = await renderLitPage(
      fillPage(tableColor) + model,
      WARM_LAMP + drawCornerShadow(20),
    );

    expect(await isUnchanged(photo, { isKnownPaper: false })).toBe(true);
  });
});

test.each([
  [1, 1, 'black'],
  [2000, 2, 'gray'],
  [3, 900, 'white'],
])('renders a %d × %d page that is all %s', async (width, height, background) => {
  const photo = sharp({ create: { width, height, channels: 3, background } });

  const page = await renderWholePhoto(await photo.jpeg().toBuffer());

  expect(await sharp(page).metadata()).toMatchObject({ width, height });
});
