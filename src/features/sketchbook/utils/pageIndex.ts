/**
 * Returns the index in `nextIds` of the page that was at `previousIndex`. If that page is gone,
 * returns the index of the first remaining page that followed it, or else the last index.
 */
export function findRetainedPageIndex(
  previousIds: string[],
  previousIndex: number,
  nextIds: string[],
): number {
  const remainingIds = new Set(nextIds);
  const retainedId = previousIds.slice(previousIndex).find((id) => remainingIds.has(id));
  return retainedId === undefined ? nextIds.length - 1 : nextIds.indexOf(retainedId);
}
