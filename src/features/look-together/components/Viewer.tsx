import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pause from 'lucide-react-native/icons/pause';
import Presentation from 'lucide-react-native/icons/presentation';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDisplayTitle, useDrawing } from '@/features/drawings';
import { IconButton } from '@/shared/components/IconButton';
import { useAnnouncement } from '@/shared/hooks/accessibility';
import { useLayoutSize } from '@/shared/hooks/useLayoutSize';
import { Pager, type PagerHandle } from '@/shared/pager/Pager';
import { usePageIndex } from '@/shared/pager/usePageIndex';
import { commonStrings } from '@/shared/strings/common';
import { lookTogetherStrings } from '@/shared/strings/sketchbook';
import { sizes, spacing } from '@/shared/theme/tokens';

import { useSlideshow } from '../hooks/useSlideshow';
import { LARGE_BUTTON_SIZE, LargeButton } from './LargeButton';
import { LeaveButton } from './LeaveButton';
import { Slide } from './Slide';
import { VoiceNoteButton } from './VoiceNoteButton';

interface ViewerProps {
  /** Must not be empty. */
  drawingIds: string[];
  initialDrawingId: string | null;
  onLeave: (drawingId: string) => void;
}

export function Viewer({ drawingIds, initialDrawingId, onLeave }: ViewerProps): ReactElement {
  const pagerRef = useRef<PagerHandle>(null);
  const [pagerSize, handlePagerLayout] = useLayoutSize();
  const [pageIndex, setPageIndex] = usePageIndex(drawingIds, initialDrawingId, null);
  const [isSlideshowOn, setIsSlideshowOn] = useState(false);
  const drawingId = drawingIds[pageIndex];
  const drawing = useDrawing(drawingId);
  const isLastPage = pageIndex === drawingIds.length - 1;
  const progressText = commonStrings.formatProgress(pageIndex + 1, drawingIds.length);

  function turnPage(step: 1 | -1): void {
    pagerRef.current?.turnPage(step);
  }

  function toggleSlideshow(): void {
    if (!isSlideshowOn && isLastPage) setPageIndex(0);
    setIsSlideshowOn(!isSlideshowOn);
  }

  useSlideshow(isSlideshowOn, drawingId, () => {
    if (isLastPage) setIsSlideshowOn(false);
    else turnPage(1);
  });
  // During the slideshow, VoiceOver would speak over the voice note.
  useAnnouncement(
    drawing && !isSlideshowOn ? `${getDisplayTitle(drawing)}, ${progressText}` : null,
  );

  return (
    <View
      testID="look-together"
      onAccessibilityEscape={() => onLeave(drawingId)}
      style={styles.fill}
    >
      <View style={styles.header}>
        <IconButton
          variant={isSlideshowOn ? 'filled' : 'surface'}
          icon={isSlideshowOn ? Pause : Presentation}
          label={
            isSlideshowOn ? lookTogetherStrings.stopSlideshow : lookTogetherStrings.startSlideshow
          }
          onPress={toggleSlideshow}
        />
        <LeaveButton onLeave={() => onLeave(drawingId)} />
      </View>
      <View onLayout={handlePagerLayout} style={styles.fill}>
        {pagerSize && (
          <Pager
            key={pagerSize.width}
            ref={pagerRef}
            size={pagerSize}
            pageIndex={pageIndex}
            pageCount={drawingIds.length}
            renderPage={(index) => (
              <Slide
                key={drawingIds[index]}
                drawingId={drawingIds[index]}
                size={pagerSize}
                onTurn={turnPage}
              />
            )}
            style={styles.pager}
            onPageChange={setPageIndex}
          />
        )}
      </View>
      <View style={styles.footer}>
        <LargeButton
          icon={ChevronLeft}
          label={lookTogetherStrings.previousPage}
          disabled={pageIndex === 0}
          onPress={() => turnPage(-1)}
        />
        <View style={styles.voiceNote}>
          {drawing?.voiceNoteId && (
            <VoiceNoteButton
              key={drawing.voiceNoteId}
              voiceNoteId={drawing.voiceNoteId}
              isSlideshowOn={isSlideshowOn}
              onStopSlideshow={toggleSlideshow}
            />
          )}
        </View>
        <LargeButton
          icon={ChevronRight}
          label={lookTogetherStrings.nextPage}
          disabled={isLastPage}
          onPress={() => turnPage(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    height: sizes.headerHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
  pager: { position: 'absolute' },
  footer: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.sm,
  },
  voiceNote: { width: LARGE_BUTTON_SIZE },
});
