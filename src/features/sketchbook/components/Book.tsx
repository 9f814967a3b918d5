import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { openPage } from '@/features/drawings';
import { SharePageSheet } from '@/features/export';
import { LookTogetherChip } from '@/features/look-together';
import type { Artist, Drawing } from '@/lib/database/schema/records';
import { usePageIndex } from '@/shared/pager/usePageIndex';
import { sketchbookStrings } from '@/shared/strings/sketchbook';

import { useSaveLastViewedPage } from '../hooks/useLastViewedPage';
import type { BookLayout } from '../utils/bookLayout';
import { BlankPage } from './BlankPage';
import { BookFrame } from './BookFrame';
import { DrawingPage } from './DrawingPage';
import { PageSlider } from './PageSlider';
import { SpreadPager } from './SpreadPager';

interface BookProps {
  artist: Artist;
  /** Must not be empty. */
  drawingIds: string[];
  initialDrawingId: string | null;
  /** One of `drawingIds` to jump to, or null. */
  requestedDrawingId: string | null;
  onCapture: () => void;
  onImport: () => void;
}

export function Book({
  artist,
  drawingIds,
  initialDrawingId,
  requestedDrawingId,
  onCapture,
  onImport,
}: BookProps): ReactElement {
  const [pageIndex, setPageIndex] = usePageIndex(drawingIds, initialDrawingId, requestedDrawingId);
  const [isScrubbing, setIsScrubbing] = useState(false);
  const [shareSheet, setShareSheet] = useState<{ drawing: Drawing; isOpen: boolean } | null>(null);
  useSaveLastViewedPage(artist.id, isScrubbing ? null : drawingIds[pageIndex]);

  function openPageDetail(index: number): void {
    setPageIndex(index);
    router.navigate(`/drawings/${drawingIds[index]}`);
  }

  function renderPages(layout: BookLayout): ReactElement {
    return (
      <SpreadPager
        layout={layout}
        pageIndex={pageIndex}
        pageCount={drawingIds.length}
        renderPage={(index, isOpen) => {
          if (isScrubbing && !isOpen) return null;
          if (index === drawingIds.length) {
            return (
              <BlankPage
                title={sketchbookStrings.blankPageTitle}
                artistName={artist.name}
                height={layout.pageSize.height}
                onCapture={onCapture}
                onImport={onImport}
              />
            );
          }
          return (
            <DrawingPage
              drawingId={drawingIds[index]}
              birthday={artist.birthday}
              size={layout.pageSize}
              resolution={isScrubbing ? 'thumbnail' : 'full'}
              isOpen={isOpen}
              onPress={() => openPageDetail(index)}
              onShare={(drawing) => setShareSheet({ drawing, isOpen: true })}
            />
          );
        }}
        onPageChange={setPageIndex}
      />
    );
  }

  function renderFooter({ sides }: BookLayout): ReactElement {
    return (
      <>
        <PageSlider
          pageIndex={pageIndex}
          pageCount={drawingIds.length}
          pagesPerSpread={sides.length}
          onPageChange={setPageIndex}
          onScrubbingChange={setIsScrubbing}
        />
        <LookTogetherChip
          drawingIds={drawingIds}
          initialDrawingId={drawingIds[pageIndex]}
          onLeave={openPage}
        />
      </>
    );
  }

  return (
    <>
      <BookFrame renderPages={renderPages} renderFooter={renderFooter} />
      {shareSheet && (
        <SharePageSheet
          key={shareSheet.drawing.id}
          {...shareSheet}
          onClose={() => setShareSheet({ ...shareSheet, isOpen: false })}
        />
      )}
    </>
  );
}
