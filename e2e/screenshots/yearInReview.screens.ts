import { openMenuItem } from '../support/sketchbook';
import { expect, test } from './test';

const MONTHLY_COUNTS = [2, 3, 5, 4, 6, 3, 1, 0, 9, 7, 4, 6];

test('Year in Review', async ({ app, saveScreenshot }) => {
  async function saveYearScreenshots(year, name) {
    await expect(app.getButton(`Make the ${year} album`)).toBeVisible();
    await saveScreenshot(name);
    await app.getButton('Share this year').tap();
    await saveScreenshot(`${name}-poster`);
    await app.getButton('Close').tap({ position: { x: 10, y: 10 } });
  }

  const drawings = MONTHLY_COUNTS.flatMap((drawingCount, monthIndex) => {
    const drawnAt = `2025-${String(monthIndex + 1).padStart(2, '0')}-10`;
    return Array(drawingCount).fill({ drawnAt, favorite: false });
  });
  const earlierDrawings = [
    { drawnAt: '2024-03-02', needsReview: true },
    { drawnAt: '2024-09-02' },
    { drawnAt: '2024-11-02' },
    { drawnAt: '2024-07-01', drawnPrecision: 'year' },
    { drawnAt: '2022-07-02', drawnPrecision: 'year' },
  ];
  await app.restartAtTime('2026-01-15T12:00:00Z');
  await app.loadSketchbook({ drawings: [...drawings, ...earlierDrawings] });
  await openMenuItem(app, 'Year in Review');
  await saveYearScreenshots(2025, 'year-in-review');

  await app.getButton('Next year').tap();
  await saveScreenshot('year-in-review-empty');
  await app.getButton('See 2025').tap();

  await app.getButton('Previous year').tap();
  await saveYearScreenshots(2024, 'year-in-review-few-drawings');

  await app.getButton('Previous year').tap();
  await saveYearScreenshots(2022, 'year-in-review-no-months');
});
