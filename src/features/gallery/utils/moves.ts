import { galleryStrings } from '@/shared/strings/gallery';

export interface Move {
  id: string;
  /** The drawing's index after the move. */
  toIndex: number;
}

/** Returns `ids` after each of `moves` in turn. A move whose id is not in `ids` is ignored. */
export function applyMoves(ids: string[], moves: Move[]): string[] {
  const orderedIds = [...ids];
  for (const { id, toIndex } of moves) {
    const fromIndex = orderedIds.indexOf(id);
    if (fromIndex === -1) continue;
    orderedIds.splice(fromIndex, 1);
    orderedIds.splice(toIndex, 0, id);
  }
  return orderedIds;
}

interface MoveTarget {
  label: string;
  toIndex: number;
}

/** Returns the moves that VoiceOver offers for the page at `index`, in place of a drag. */
export function listMoveTargets(index: number, pageCount: number): MoveTarget[] {
  const targets = [
    { label: galleryStrings.moveEarlier, toIndex: index - 1 },
    { label: galleryStrings.moveLater, toIndex: index + 1 },
    { label: galleryStrings.moveToStart, toIndex: 0 },
    { label: galleryStrings.moveToEnd, toIndex: pageCount - 1 },
  ];
  return targets.filter(({ toIndex }) => toIndex !== index && toIndex >= 0 && toIndex < pageCount);
}
