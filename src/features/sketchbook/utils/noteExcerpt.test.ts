import { formatNoteExcerpt } from './noteExcerpt';

describe('formatNoteExcerpt', () => {
  test('joins paragraphs into one quotation', () => {
    expect(formatNoteExcerpt('A cat.\n\nA bird. ')).toBe('“A cat. A bird.”');
  });

  test('adds no quotation marks to a note that has its own', () => {
    expect(formatNoteExcerpt('She said “hello”')).toBe('She said “hello”');
  });

  test('returns null for a blank note', () => {
    expect(formatNoteExcerpt(' \n')).toBeNull();
  });
});
