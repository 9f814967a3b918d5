import { useState } from 'react';

import { findRetainedPageIndex } from './pagePositions';

/** Holds the current page's index, which follows its drawing when `drawingIds` changes. */
export function usePageIndex(
  drawingIds: string[],
  initialDrawingId: string | null,
  requestedDrawingId: string | null,
): [number, (pageIndex: number) => void] {
  const [page, setPage] = useState(() => ({
    drawingIds,
    index: initialDrawingId === null ? 0 : Math.max(0, drawingIds.indexOf(initialDrawingId)),
  }));

  function resolveIndex(): number {
    if (requestedDrawingId !== null) return drawingIds.indexOf(requestedDrawingId);
    if (page.drawingIds === drawingIds) return page.index;
    return findRetainedPageIndex(page.drawingIds, page.index, drawingIds);
  }

  function setIndex(index: number): void {
    setPage({ drawingIds, index });
  }

  const index = resolveIndex();
  // A change of `drawingIds` is not stored, so a deleted page is open again after Undo.
  const isStored = index === page.index && drawingIds === page.drawingIds;
  if (requestedDrawingId !== null && !isStored) setIndex(index);
  return [index, setIndex];
}
