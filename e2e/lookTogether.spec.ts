import fc from 'fast-check';

import type { App } from './support/App';
import { getFilterTab, openGallery } from './support/gallery';
import { getPageCounter } from './support/sketchbook';
import { expect, test } from './support/test';
import { dragTouch, getCenter, startMultiTouch, startTouch } from './support/touch';

test.beforeEach(async ({ app }) => {
  await app.restartAtTime('2026-06-15T12:00:00Z');
  await app.loadSketchbook({
    drawings: [
      { title: 'Cat', favorite: false, needsReview: true },
      { title: 'House', favorite: true },
      { title: 'Rocket', favorite: false },
    ],
  });
});

function getTitle(app: App) {
  return app.page.getByTestId('look-together').getByRole('heading');
}

async function openLookTogether(app: App) {
  await app.getButton('Look together').tap();
  await getTitle(app).tap({ trial: true });
}

/** Returns taps and drags of one to three fingers. Two thirds of the points are on the two bars. */
function createRandomGestures(seed: number, gestureCount: number) {
  const point = fc.record({
    x: fc.integer({ min: 1, max: 370 }),
    y: fc.oneof(fc.integer({ min: 1, max: 843 }), fc.constant(28), fc.constant(800)),
  });
  const fingers = fc.oneof(
    fc.tuple(fc.tuple(point, point)),
    fc.array(fc.tuple(point, point), { minLength: 1, maxLength: 3 }),
  );
  const gesture = fc.tuple(fingers, fc.constantFrom([0], [0, 0.3, 0.6, 1]));

  return fc
    .sample(gesture, { seed, numRuns: gestureCount, unbiased: true })
    .map(([paths, fractions]) =>
      fractions.map((fraction) =>
        paths.map(([start, end]) => ({
          x: start.x + (end.x - start.x) * fraction,
          y: start.y + (end.y - start.y) * fraction,
        })),
      ),
    );
}

test('a tap turns the page', async ({ app, page }) => {
  await openLookTogether(app);

  await page.touchscreen.tap(250, 350);

  await expect(getTitle(app)).toHaveText('House');
});

test('a pinch zooms the drawing', async ({ app, page }) => {
  await openLookTogether(app);
  const image = page.getByTestId('look-together').getByRole('img', { name: 'Cat' }).last();

  await startMultiTouch(
    page,
    [20, 40, 60, 100, 150].map((offset) => [
      { x: 195 - offset, y: 380 },
      { x: 195 + offset, y: 380 },
    ]),
  );

  await expect.poll(async () => (await image.boundingBox())?.width).toBeGreaterThan(600);
});

test('a long press leaves at the page that a swipe opened', async ({ app, page }) => {
  await openLookTogether(app);
  await dragTouch(page, { x: 340, y: 350 }, { x: 60, y: 350 });
  await expect(getTitle(app)).toHaveText('House');

  await startTouch(page, await getCenter(app.getButton('Leave Look together')));

  await expect(getPageCounter(app)).toHaveText('2 of 3');
});

test('All opens it with the current results', async ({ app }) => {
  await openGallery(app);
  await getFilterTab(app, 'Favorites 1').tap();
  await expect(app.getButton(/^Cat/)).toHaveCount(0);

  await openLookTogether(app);

  await expect(getTitle(app)).toHaveText('House');
  await expect(app.getButton('Next page')).toBeDisabled();
});

test('the slideshow turns the pages and stops after the last', async ({ app, page }) => {
  await openLookTogether(app);

  await app.getButton('Start slideshow').tap();

  await expect(app.getButton('Stop slideshow')).toBeVisible();
  await expect(async () => {
    await page.clock.fastForward(10_000);
    expect(await app.getButton('Start slideshow').count()).toBe(1);
  }).toPass({ intervals: [100] });
  await expect(getTitle(app)).toHaveText('Rocket');
});

test('200 random gestures change no record and open no other screen', async ({ app, page }) => {
  test.slow();
  await openLookTogether(app);
  const records = await page.evaluate(() => window.preview.readRecords());
  const visitedUrls: string[] = [];
  page.on('framenavigated', (frame) => visitedUrls.push(frame.url()));

  for (const frames of createRandomGestures(17, 200)) {
    const touch = await startMultiTouch(page, frames);
    await touch.release();
  }

  expect(await page.evaluate(() => window.preview.readRecords())).toEqual(records);
  expect(visitedUrls).toEqual([]);
  await expect(page.getByRole('dialog').or(app.getAlert())).toHaveCount(0);
  await expect(getTitle(app)).toBeInViewport({ ratio: 0.9 });
});
