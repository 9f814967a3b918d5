import { openMenuItem } from '../support/sketchbook';
import { expect, test } from './test';

const MONTHLY_COUNTS = [2, 3, 5, 4, 6, 3, 1, 0, 9, 7, 4, 6];

test('Year in Review', async ({ app, saveScreenshot }) => {
  const drawings = MONTHLY_COUNTS.flatMap((drawingCount, monthIndex) =>
    Array(drawingCount).fill({ drawnAt: `2025-${String(monthIndex + 1).padStart(2, '0')}-10` }),
  );
  const earlierDrawings = Array(2).fill({ drawnAt: '2024-11-02' });
  await app.restartAtTime('2026-01-15T12:00:00Z');
  await app.loadSketchbook({ drawings: [...drawings, ...earlierDrawings] });
  await openMenuItem(app, 'Year in Review');
  await expect(app.getButton('See 2025')).toBeVisible();
  await saveScreenshot('year-in-review-empty');

  await app.getButton('Previous year').tap();
  await expect(app.getText('September')).toBeVisible();
  await saveScreenshot('year-in-review');

  await app.getButton('Previous year').tap();
  await expect(app.getText('November')).toBeVisible();
  await saveScreenshot('year-in-review-two-drawings');
});
