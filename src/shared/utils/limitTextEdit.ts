import { splitGraphemes } from 'unicode-segmenter/grapheme';

/**
 * Applies `maxLength`, in graphemes, to an edit from `previousText` to `nextText`. Only inserted
 * text is cut, so stored text that is already over the limit is never truncated.
 */
export function limitTextEdit(previousText: string, nextText: string, maxLength: number): string {
  if (nextText.length <= maxLength) return nextText;

  const previous = [...splitGraphemes(previousText)];
  const next = [...splitGraphemes(nextText)];
  const excessCount = next.length - Math.max(maxLength, previous.length);
  if (excessCount <= 0) return nextText;

  const prefixLength = countCommonPrefix(previous, next);
  const suffixLength = countCommonPrefix(
    previous.slice(prefixLength).reverse(),
    next.slice(prefixLength).reverse(),
  );
  next.splice(next.length - suffixLength - excessCount, excessCount);
  return next.join('');
}

function countCommonPrefix(shorter: string[], longer: string[]): number {
  const mismatchIndex = shorter.findIndex((grapheme, index) => grapheme !== longer[index]);
  return mismatchIndex === -1 ? shorter.length : mismatchIndex;
}
