import { limitTextEdit } from './limitTextEdit';

describe('limitTextEdit', () => {
  test('counts a joined emoji as one character', () => {
    expect(limitTextEdit('ab', 'ab👨‍👩‍👧', 3)).toBe('ab👨‍👩‍👧');
  });

  test('cuts pasted text between emoji', () => {
    expect(limitTextEdit('a', 'a🇯🇵👍🏽🦖', 3)).toBe('a🇯🇵👍🏽');
  });

  test('keeps the end of the text when an insertion in the middle exceeds the limit', () => {
    expect(limitTextEdit('abcd', 'abXYZcd', 5)).toBe('abXcd');
  });

  test('allows a deletion from text that is over the limit', () => {
    expect(limitTextEdit('abcdef', 'abcde', 3)).toBe('abcde');
  });

  test('ignores an insertion into text that is over the limit', () => {
    expect(limitTextEdit('abcdef', 'abcdefg', 3)).toBe('abcdef');
  });
});
