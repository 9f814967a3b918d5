import { type ReactElement, useState } from 'react';

import type { Artist } from '@/lib/database/schema/records';

import { useSaveLastViewedPage } from '../hooks/useLastViewedPage';
import { usePageIndex } from '../hooks/usePageIndex';
import { BookFrame } from './BookFrame';
import { DrawingPage } from './DrawingPage';
import { Pager } from './Pager';
import { PageSlider } from './PageSlider';

interface BookProps {
  artist: Artist;
  /** Must not be empty. */
  drawingIds: string[];
  initialDrawingId: string | null;
  /** One of `drawingIds` to jump to, or null. */
  requestedDrawingId: string | null;
}

export function Book({
  artist,
  drawingIds,
  initialDrawingId,
  requestedDrawingId,
}: BookProps): ReactElement {
  const [pageIndex, setPageIndex] = usePageIndex(drawingIds, initialDrawingId, requestedDrawingId);
  const [isScrubbing, setIsScrubbing] = useState(false);
  useSaveLastViewedPage(artist.id, isScrubbing ? null : drawingIds[pageIndex]);

  function renderPage(index: number): ReactElement | null {
    const isCurrent = index === pageIndex;
    if (isScrubbing && !isCurrent) return null;

    return (
      <DrawingPage
        drawingId={drawingIds[index]}
        birthday={artist.birthday}
        resolution={isScrubbing ? 'thumbnail' : 'full'}
        isCurrent={isCurrent}
      />
    );
  }

  return (
    <BookFrame
      renderPages={(pageSize) => (
        <Pager
          key={pageSize.width}
          pageSize={pageSize}
          pageIndex={pageIndex}
          pageCount={drawingIds.length}
          renderPage={renderPage}
          onPageChange={setPageIndex}
        />
      )}
      footer={
        <PageSlider
          pageIndex={pageIndex}
          pageCount={drawingIds.length}
          onPageChange={setPageIndex}
          onScrubbingChange={setIsScrubbing}
        />
      }
    />
  );
}
