import { calculateBookLayout, formatSpreadCounter } from './bookLayout';

describe('calculateBookLayout', () => {
  test('divides a landscape window between two pages', () => {
    expect(calculateBookLayout({ width: 1180, height: 820 }, { width: 1132, height: 656 })).toEqual(
      {
        pageSize: { width: 566, height: 656 },
        sides: ['left', 'right'],
      },
    );
  });

  test('limits the height of the single page in a narrow window', () => {
    expect(calculateBookLayout({ width: 320, height: 1024 }, { width: 272, height: 860 })).toEqual({
      pageSize: { width: 272, height: 544 },
      sides: ['right'],
    });
  });
});

describe('formatSpreadCounter', () => {
  test('names both pages of a spread', () => {
    expect(formatSpreadCounter(5, 2, 24)).toBe('11–12 of 24');
  });

  test('names one page in the last spread of an odd count', () => {
    expect(formatSpreadCounter(2, 2, 5)).toBe('5 of 5');
  });
});
