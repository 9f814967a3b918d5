import { createDefaultOptions } from './formats';

test.each([
  ['US', 'letter'],
  ['CA', 'letter'],
  ['GB', 'a4'],
  [null, 'a4'],
])('region %s defaults to %s paper', (regionCode, expected) => {
  expect(createDefaultOptions(regionCode).paperFormat).toBe(expected);
});
