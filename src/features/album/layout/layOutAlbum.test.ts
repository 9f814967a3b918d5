import { createDefaultOptions } from '../utils/formats';
import { layOutAlbum } from './layOutAlbum';

const PORTRAIT = { imageWidth: 3000, imageHeight: 4000 };
const LANDSCAPE = { imageWidth: 4000, imageHeight: 3000 };
const SAFE_MARGIN = 36;

function layOutDrawings(drawingFields, options = {}) {
  const drawings = drawingFields.map((fields, index) => ({
    ...PORTRAIT,
    id: `${index}`,
    imagePath: `pages/${index}.jpg`,
    title: '',
    note: '',
    drawnAt: '2026-04-15',
    drawnPrecision: 'day',
    savedOn: '2026-12-31',
    ...fields,
  }));
  return layOutAlbum({
    artist: { name: 'Mia', birthday: '2020-06-10' },
    drawings,
    ...createDefaultOptions('GB'),
    ...options,
  });
}

function listPageIds({ pages }) {
  return pages.map(({ images }) => images.map(({ drawing }) => drawing.id));
}

function listTexts(page) {
  return page.texts.map(({ text }) => text);
}

function hasOverlap(a, b) {
  const overlapsHorizontally = a.left < b.left + b.width && b.left < a.left + a.width;
  return overlapsHorizontally && a.top < b.top + b.height && b.top < a.top + a.height;
}

describe('pages', () => {
  test.each([
    ['oldestFirst', ['2', '0', '3', '1']],
    ['newestFirst', ['1', '3', '0', '2']],
    ['sketchbook', ['0', '1', '2', '3']],
  ])('the order %s', (order, expectedIds) => {
    const dates = ['2026-03-01', '2026-10-01', '2026-01-01', '2026-03-01'];
    const drawings = dates.map((drawnAt) => ({ drawnAt }));

    expect(listPageIds(layOutDrawings(drawings, { order })).flat()).toEqual(expectedIds);
  });

  test('two portrait drawings share a square page side by side', () => {
    const [first, second] = layOutDrawings([PORTRAIT, PORTRAIT]).pages[0].images;

    expect(second.frame.top).toBe(first.frame.top);
  });

  test('two landscape drawings share a portrait page one above the other', () => {
    const [first, second] = layOutDrawings([LANDSCAPE, LANDSCAPE], { shape: 'portrait' }).pages[0]
      .images;

    expect(second.frame.left).toBe(first.frame.left);
  });

  test.each([
    ['a favorite', { favorite: true }],
    ['a drawing with a story', { note: 'He eats flowers.' }],
    ['a drawing of another shape', LANDSCAPE],
  ])('%s gets a page of its own', (_, fields) => {
    expect(listPageIds(layOutDrawings([{}, fields, {}]))).toEqual([['0'], ['1'], ['2']]);
  });

  test.each([
    ['sending', 1],
    ['printShop', 2],
  ])('one drawing for %s has %i pages', (purpose, expectedCount) => {
    expect(layOutDrawings([{}], { purpose }).pages).toHaveLength(expectedCount);
  });

  test('the dedication is the first page', () => {
    const { pages } = layOutDrawings([{}], { dedication: ' For Grandma \n' });

    expect(listTexts(pages[0])).toEqual(['For Grandma']);
  });
});

describe('captions', () => {
  test('have the title, age, date and story', () => {
    const { pages } = layOutDrawings([{ title: 'Spotty', note: 'He eats flowers.' }]);

    expect(listTexts(pages[0])).toEqual([
      'Spotty',
      '5 yrs 10 mo · Apr 15, 2026',
      '“He eats flowers.”',
    ]);
  });

  test('show no day for an approximate date', () => {
    expect(listTexts(layOutDrawings([{ drawnPrecision: 'age' }]).pages[0])).toEqual([
      'About age 5',
    ]);
  });

  test('collapse a run of empty lines', () => {
    const { pages } = layOutDrawings([{ note: `Start${'\n'.repeat(500)}end` }]);

    expect(listTexts(pages[0]).at(-1)).toBe('“Start\n\nend”');
  });

  test('a story that spans pages is split between graphemes', () => {
    const { pages } = layOutDrawings([{ note: '👍🏽'.repeat(1000) }]);

    const storyParts = pages.slice(1).flatMap(listTexts);

    expect(storyParts.join('')).toBe(`“${'👍🏽'.repeat(1000)}”`);
    expect(storyParts[1].startsWith('👍🏽')).toBe(true);
  });
});

describe('the cover', () => {
  test.each([
    ['2026 · Age 5', [{}]],
    ['2026 · Age 5 to 6', [{}, { drawnAt: '2026-11-01' }]],
    ['2026 · Age 5 to 6', [{ drawnPrecision: 'year' }]],
    ['2024–26 · Age 3 to 5', [{}, { drawnAt: '2024-01-01' }]],
    ['2026 · Age 6', [{ drawnAt: '2026-09-20', drawnPrecision: 'age' }]],
  ])('reads "%s" for %j', (expectedDetails, drawings) => {
    expect(listTexts(layOutDrawings(drawings).cover)).toEqual(['Mia’s drawings', expectedDetails]);
  });

  test('has no age without a birthday', () => {
    const { cover } = layOutDrawings([{}], {
      artist: { name: 'Mia', birthday: null },
      title: 'For Papa',
    });

    expect(listTexts(cover)).toEqual(['For Papa', '2026']);
  });

  test('shows the last favorite whose crop is trusted', () => {
    const { cover } = layOutDrawings([
      {},
      { favorite: true },
      { favorite: true, needsReview: true },
      {},
    ]);

    expect(cover.images[0].drawing.id).toBe('1');
  });

  test('shows the drawing with coverId', () => {
    const { cover } = layOutDrawings([{}, { favorite: true }], { coverId: '0' });

    expect(cover.images[0].drawing.id).toBe('0');
  });
});

describe.each(['square', 'portrait', 'landscape'])('a %s album with extreme content', (shape) => {
  const sizes = [
    PORTRAIT,
    LANDSCAPE,
    { imageWidth: 4000, imageHeight: 200 },
    { imageWidth: 200, imageHeight: 4000 },
  ];
  const texts = [
    {},
    { title: 'W'.repeat(80) },
    { title: '👨‍👩‍👧‍👦'.repeat(80) },
    { title: '👨‍👩‍👧‍👦'.repeat(80), note: 'a\n'.repeat(6) },
    { note: '龍'.repeat(2000) },
    { note: 'a\n'.repeat(1000) },
  ];
  const drawings = sizes.flatMap((size) => texts.map((text) => ({ ...size, ...text })));
  const options = { shape, title: '👨‍👩‍👧‍👦'.repeat(80), dedication: 'a\n'.repeat(150) };
  const { cover, pages, trimSize } = layOutDrawings(drawings, options);
  const pageFrames = [cover, ...pages].map((page) =>
    [...page.images, ...page.texts].map(({ frame }) => frame),
  );

  test('keeps the aspect ratio of every drawing', () => {
    for (const { drawing, frame } of [cover, ...pages].flatMap(({ images }) => images)) {
      expect(frame.width / frame.height).toBeCloseTo(drawing.imageWidth / drawing.imageHeight);
    }
  });

  test('prints every drawing at least 1.5 in long', () => {
    for (const { frame } of [cover, ...pages].flatMap(({ images }) => images)) {
      expect(Math.max(frame.width, frame.height)).toBeGreaterThan(108);
    }
  });

  test('keeps everything inside the safe margin', () => {
    for (const { left, top, width, height } of pageFrames.flat()) {
      const margins = [left, top, trimSize.width - left - width, trimSize.height - top - height];
      expect(Math.min(...margins)).toBeGreaterThanOrEqual(SAFE_MARGIN);
    }
  });

  test('has no overlapping frames', () => {
    const overlappingFrames = pageFrames.flatMap((frames) =>
      frames.filter((a) => frames.some((b) => a !== b && hasOverlap(a, b))),
    );

    expect(overlappingFrames).toEqual([]);
  });
});
