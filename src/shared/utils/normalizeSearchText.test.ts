import { normalizeSearchText } from './normalizeSearchText';

describe('normalizeSearchText', () => {
  test.each([
    ['ÉLÉPHANT', 'elephant'],
    ['e\u0301le\u0301phant', 'elephant'],
    ['Søren’s “Straße”', 'soren\'s "strasse"'],
    ['ЁЛКА', 'елка'],
  ])('converts %s to %s', (text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });
});
