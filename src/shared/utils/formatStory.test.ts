import { formatStory, formatStoryParagraph } from './formatStory';

describe('formatStory', () => {
  test('keeps paragraphs inside one quotation', () => {
    expect(formatStory('A cat.\nA bird. ')).toBe('“A cat.\nA bird.”');
  });

  test('adds no quotation marks to a note that has its own', () => {
    expect(formatStory('She said “hello”')).toBe('She said “hello”');
  });

  test('returns null for a blank note', () => {
    expect(formatStory(' \n')).toBeNull();
  });
});

test('formatStoryParagraph joins paragraphs', () => {
  expect(formatStoryParagraph('A cat.\n\nA bird. ')).toBe('“A cat. A bird.”');
});
