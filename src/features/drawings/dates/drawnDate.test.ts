import {
  createDrawnDate,
  formatDrawnAge,
  formatDrawnCalendarDate,
  formatDrawnDate,
} from './drawnDate';

const birthday = '2020-06-10';
const bounds = { birthday, today: '2027-01-09' };

describe('createDrawnDate', () => {
  test.each([
    ['day', '2024-08-03'],
    ['month', '2024-08-16'],
    ['year', '2024-07-01'],
    ['age', '2024-12-09'],
  ])('stores the middle of the %s', (drawnPrecision, drawnAt) => {
    expect(createDrawnDate('2024-08-03', drawnPrecision, bounds)).toEqual({
      drawnAt,
      drawnPrecision,
    });
  });

  test('stores no future day for the current year', () => {
    expect(createDrawnDate('2027-01-01', 'year', bounds).drawnAt).toBe('2027-01-05');
  });

  test('stores no day before the birthday for the year of birth', () => {
    expect(createDrawnDate('2020-01-01', 'year', bounds).drawnAt).toBe('2020-09-20');
  });
});

describe('formatDrawnDate', () => {
  test.each([
    ['day', 'Dec 9, 2024'],
    ['month', 'December 2024'],
    ['year', '2024'],
    ['age', 'About age 4'],
  ])('shows only the %s', (drawnPrecision, expectedText) => {
    expect(formatDrawnDate({ drawnAt: '2024-12-09', drawnPrecision }, birthday)).toBe(expectedText);
  });

  test('shows an approximate year for an age without a birthday', () => {
    expect(formatDrawnDate({ drawnAt: '2024-12-09', drawnPrecision: 'age' }, null)).toBe(
      'Around 2024',
    );
  });
});

describe('formatDrawnAge', () => {
  test('shows whole years for a month', () => {
    expect(formatDrawnAge({ drawnAt: '2024-12-16', drawnPrecision: 'month' }, birthday)).toBe(
      'Age 4',
    );
  });

  test.each(['month', 'year'])(
    'returns null for a %s that has a birthday in it',
    (drawnPrecision) => {
      expect(formatDrawnAge({ drawnAt: '2024-06-15', drawnPrecision }, birthday)).toBeNull();
    },
  );
});

test('formatDrawnCalendarDate returns null for an age', () => {
  expect(
    formatDrawnCalendarDate({ drawnAt: '2024-12-09', drawnPrecision: 'age' }, birthday),
  ).toBeNull();
});
