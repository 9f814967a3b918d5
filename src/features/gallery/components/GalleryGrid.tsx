import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { openCropReview } from '@/features/drawings';
import { LookTogetherChip } from '@/features/look-together';
import { requestPremium } from '@/features/premium';
import { showToast } from '@/shared/feedback/toast';
import { galleryStrings } from '@/shared/strings/gallery';
import type { CalendarDate } from '@/shared/utils/calendarDate';

import type { GridItem } from '../grid/GridCell';
import type { Reorder } from '../hooks/useReorder';
import type { Selection } from '../hooks/useSelection';
import { ResultsGrid } from '../results/ResultsGrid';
import type { GalleryQuery, GalleryResults } from '../types';
import { type CellBehavior, getReorderBehavior, getSelectionBehavior } from '../utils/cellBehavior';
import { isFiltered } from '../utils/galleryQuery';
import { AcceptCropsChip } from './AcceptCropsChip';
import { DragPreview } from './DragPreview';

interface GalleryGridProps {
  results: GalleryResults;
  birthday: CalendarDate | null;
  /** The drawing that the grid opens at. */
  initialId: string | undefined;
  isReadOnly: boolean;
  selection: Selection;
  reorder: Reorder;
  onQueryChange: (query: GalleryQuery) => void;
  onOpenResult: (id: string) => void;
}

/** Gives the results the behavior of the current mode: browsing, Select or reorder. */
export function GalleryGrid({
  results,
  birthday,
  initialId,
  isReadOnly,
  selection,
  reorder,
  onQueryChange,
  onOpenResult,
}: GalleryGridProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { query, ids } = results;
  const canReorder = !isReadOnly && !isFiltered(query);
  const canReviewCrops = !isReadOnly && query.filter === 'needsReview';
  const reorderHandler = canReorder && !reorder.isSaving ? reorder.dragHandler : undefined;

  function handleBlockedReorder(): void {
    if (isReadOnly) void requestPremium('readOnlyArtist');
    else showToast(galleryStrings.reorderUnavailable);
  }

  function getBehavior(item: GridItem): CellBehavior {
    if (selection.isActive) return getSelectionBehavior(selection, item);
    if (reorder.isActive) return getReorderBehavior(reorder, item);
    return {
      onPress: () => (canReviewCrops ? openCropReview(item.id) : onOpenResult(item.id)),
      onLongPress: canReorder ? undefined : handleBlockedReorder,
    };
  }

  function renderHeadingAction(): ReactNode {
    if (selection.isActive || reorder.isActive) return null;
    return canReviewCrops ? <AcceptCropsChip ids={ids} /> : <LookTogetherChip drawingIds={ids} />;
  }

  return (
    <ResultsGrid
      results={{ ...results, ids: reorder.orderedIds }}
      birthday={birthday}
      canChangePeriod={!reorder.isActive}
      headingAction={renderHeadingAction()}
      initialIndex={initialId ? ids.indexOf(initialId) : 0}
      bottomInset={selection.isActive ? 0 : insets.bottom}
      dragHandler={selection.isActive ? selection.dragHandler : reorderHandler}
      getBehavior={getBehavior}
      renderDragPreview={(tileSize) =>
        reorder.draggedId !== null && <DragPreview id={reorder.draggedId} tileSize={tileSize} />
      }
      onQueryChange={onQueryChange}
    />
  );
}
