import fc from 'fast-check';

import { createFileName, padNumber } from './fileNames';

describe('createFileName', () => {
  test.each([
    ['path separators', '../../etc\\passwd', 'etc passwd.jpg'],
    ['reserved characters', 'Who? <Me>: "a|b*"', 'Who Me a b.jpg'],
    ['control characters', 'one\ntwo\u0000three', 'one two three.jpg'],
    ['a lone surrogate', 'cat \ud83d', 'cat.jpg'],
    ['a direction override', 'cat\u202egpj', 'cat gpj.jpg'],
    ['a leading dot', '.hidden', 'hidden.jpg'],
  ])('removes %s', (_description, text, expected) => {
    expect(createFileName(text, '.jpg')).toBe(expected);
  });

  test('keeps accents, other scripts and emoji', () => {
    expect(createFileName('Zoë & 민준 🦖 100%', '.jpg')).toBe('Zoë & 민준 🦖 100%.jpg');
  });

  test('truncates between emoji', () => {
    expect(createFileName('👨‍👩‍👧‍👦'.repeat(80), '.jpg')).toBe(`${'👨‍👩‍👧‍👦'.repeat(9)}.jpg`);
  });

  test('measures Hangul in its decomposed form', () => {
    expect(createFileName('한'.repeat(80), '.jpg')).toBe(`${'한'.repeat(26)}.jpg`);
  });

  test('stays within 255 bytes for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', minLength: 60, maxLength: 140 }), (text) => {
        expect(Buffer.byteLength(createFileName(text, '.jpg'))).toBeLessThanOrEqual(255);
      }),
      { seed: 1 },
    );
  });
});

test('padNumber pads to the length of the largest number', () => {
  expect([1, 42, 1000].map((number) => padNumber(number, 1000))).toEqual(['0001', '0042', '1000']);
});
