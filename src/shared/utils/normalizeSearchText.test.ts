import { normalizeSearchText } from './normalizeSearchText';

test.each([
  ['ÉLÉPHANT', 'elephant'],
  ['e\u0301le\u0301phant', 'elephant'],
  ['Søren’s “Straße”', 'sorens strasse'],
  ['ЁЛКА', 'елка'],
  ['Ήλιος', 'ηλιοσ'],
  ['T-Rex!', 'trex'],
  ['４さい', '4さい'],
  ['ライオン', 'らいおん'],
  ['ﾊﾟﾝﾀﾞ', 'ぱんだ'],
  ['أَسَـد', 'اسد'],
  ['אַרְיֵה', 'אריה'],
  ['शेर', 'शर'],
  ['공룡', '공룡'],
  ['❤\ufe0f', '❤'],
])('converts %s to %s', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
