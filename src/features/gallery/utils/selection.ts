/**
 * Toggles the item at `anchorIndex`, and gives its new state to every item from there to
 * `endIndex`, which can lie on either side.
 */
export function toggleRange(
  selectedIds: ReadonlySet<string>,
  ids: string[],
  anchorIndex: number,
  endIndex: number,
): ReadonlySet<string> {
  const result = new Set(selectedIds);
  const isSelecting = !selectedIds.has(ids[anchorIndex]);
  const rangeIds = ids.slice(Math.min(anchorIndex, endIndex), Math.max(anchorIndex, endIndex) + 1);
  for (const id of rangeIds) {
    if (isSelecting) result.add(id);
    else result.delete(id);
  }
  return result;
}
