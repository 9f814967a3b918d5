import { parseExifDate } from './parseExifDate';

test.each([
  ['2024:02:29 23:59:59', '2024-02-29'],
  ['2024:01:01 00:00:00', '2024-01-01'],
])('returns the day of %s', (dateTime, expected) => {
  expect(parseExifDate(dateTime)).toBe(expected);
});

test.each([
  null,
  '',
  '    :  :     :  :  ',
  '0000:00:00 00:00:00',
  '1970:01:01 00:00:00',
  '2023:02:29 10:00:00',
])('returns null for %p', (dateTime) => {
  expect(parseExifDate(dateTime)).toBeNull();
});
