import { findBusiestMonthIndex, formatYearAges, getDefaultYear, listCoverIds } from './yearSummary';

describe('findBusiestMonthIndex', () => {
  test.each([
    ['the month with the highest count', [1, 0, 0, 0, 0, 0, 0, 2, 0, 0, 0, 5], 11],
    ['the earlier month of a tie', [0, 4, 0, 0, 0, 0, 4, 0, 0, 0, 0, 0], 1],
    ['null if no month has a drawing', Array(12).fill(0), null],
  ])('returns %s', (_description, counts, expected) => {
    const months = counts.map((drawingCount) => ({ drawingCount }));

    expect(findBusiestMonthIndex({ months })).toBe(expected);
  });
});

describe('getDefaultYear', () => {
  test.each([
    ['the previous year in January', '2027-01-31', [2026, 2027], 2026],
    ['the current year in February', '2027-02-01', [2026, 2027], 2027],
    ['the current year in January after an empty year', '2027-01-09', [2025, 2027], 2027],
  ])('returns %s', (_description, today, drawnYears, expected) => {
    expect(getDefaultYear(today, drawnYears)).toBe(expected);
  });
});

describe('formatYearAges', () => {
  test.each([
    ['both ages of a past year', '2021-06-10', 2026, 'From age 4 to 5'],
    ['one age before the birthday of the current year', '2021-06-10', 2027, 'Age 5'],
    ['null for a year before the birth', '2021-06-10', 2020, null],
    ['null without a birthday', null, 2026, null],
  ])('returns %s', (_description, birthday, year, expected) => {
    expect(formatYearAges(birthday, year, '2027-03-01')).toBe(expected);
  });
});

test('listCoverIds skips the months without a cover and ends with the unknown month', () => {
  const months = [{ coverId: 'january' }, { coverId: null }, { coverId: 'march' }];

  const coverIds = listCoverIds({ months, unknownMonth: { coverId: 'unknown' } });

  expect(coverIds).toEqual(['january', 'march', 'unknown']);
});
