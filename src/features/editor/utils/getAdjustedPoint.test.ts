import { getAdjustedPoint } from './getAdjustedPoint';

test.each([
  ['increment', 0.51, 0.49],
  ['decrement', 0.49, 0.51],
  ['moveLeft', 0.49, 0.5],
  ['moveRight', 0.51, 0.5],
  ['moveUp', 0.5, 0.49],
  ['moveDown', 0.5, 0.51],
])('%s moves the top right corner from the center to (%d, %d)', (actionName, x, y) => {
  expect(getAdjustedPoint({ x: 0.5, y: 0.5 }, 1, actionName)).toEqual({ x, y });
});
