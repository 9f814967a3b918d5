import { toggleRange } from './selection';

const IDS = ['a', 'b', 'c', 'd', 'e'];

test('adds the range to the selection when it starts on an unselected item', () => {
  expect(toggleRange(new Set(['c', 'e']), IDS, 1, 3)).toEqual(new Set(['b', 'c', 'd', 'e']));
});

test('removes the range from the selection when it starts on a selected item', () => {
  expect(toggleRange(new Set(['a', 'b', 'd']), IDS, 1, 3)).toEqual(new Set(['a']));
});

test('accepts a range that runs backward', () => {
  expect(toggleRange(new Set(), IDS, 2, 0)).toEqual(new Set(['a', 'b', 'c']));
});
