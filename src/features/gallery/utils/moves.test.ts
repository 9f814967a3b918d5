import { listMoveTargets } from './moves';

test('offers only later positions for the first page', () => {
  expect(listMoveTargets(0, 5)).toEqual([
    { label: 'Move later', toIndex: 1 },
    { label: 'Move to the end', toIndex: 4 },
  ]);
});

test('offers only earlier positions for the last page', () => {
  expect(listMoveTargets(4, 5)).toEqual([
    { label: 'Move earlier', toIndex: 3 },
    { label: 'Move to the start', toIndex: 0 },
  ]);
});
