import { formatAge } from './age';

describe('formatAge', () => {
  test.each([
    ['2020-01-10', '0 mo'],
    ['2020-08-10', '7 mo'],
    ['2021-03-10', '1 yr 2 mo'],
    ['2024-01-09', '3 yrs 11 mo'],
    ['2024-01-10', '4 yrs'],
    ['2024-04-15', '4 yrs 3 mo'],
  ])('formats the age on %s of a child born on 2020-01-10 as "%s"', (drawnAt, expected) => {
    expect(formatAge('2020-01-10', drawnAt)).toBe(expected);
  });

  test('returns null without a birthday', () => {
    expect(formatAge(null, '2024-04-15')).toBeNull();
  });

  test('returns null when drawnAt is before the birthday', () => {
    expect(formatAge('2020-01-10', '2020-01-09')).toBeNull();
  });

  test('completes a month on the last day of a month that is too short for the birthday', () => {
    expect(formatAge('2020-01-31', '2020-04-30')).toBe('3 mo');
  });

  describe('with a 29 February birthday', () => {
    test('completes a year on 28 February of a common year', () => {
      expect(formatAge('2020-02-29', '2023-02-28')).toBe('3 yrs');
    });

    test('does not complete a year on 28 February of a leap year', () => {
      expect(formatAge('2020-02-29', '2024-02-28')).toBe('3 yrs 11 mo');
    });

    test('completes a year on 29 February of a leap year', () => {
      expect(formatAge('2020-02-29', '2024-02-29')).toBe('4 yrs');
    });
  });
});
