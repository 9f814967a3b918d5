import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { openCropReview, openPage } from '@/features/drawings';
import { requestPremium } from '@/features/premium';
import { showToast } from '@/shared/feedback/toast';
import { galleryStrings } from '@/shared/strings/gallery';

import type { GridItem } from '../grid/GridCell';
import { VirtualGrid } from '../grid/VirtualGrid';
import type { Reorder } from '../hooks/useReorder';
import type { Selection } from '../hooks/useSelection';
import { type GalleryQuery, isFiltered } from '../utils/galleryQuery';
import { type CellBehavior, getReorderBehavior, getSelectionBehavior } from '../utils/cellBehavior';
import { DragPreview } from './DragPreview';
import { DrawingCell } from './DrawingCell';

interface GalleryGridProps {
  ids: string[];
  query: GalleryQuery;
  /** The drawing that the unfiltered grid opens at. */
  initialId?: string;
  isReadOnly: boolean;
  selection: Selection;
  reorder: Reorder;
}

export function GalleryGrid({
  ids,
  query,
  initialId,
  isReadOnly,
  selection,
  reorder,
}: GalleryGridProps): ReactElement {
  const insets = useSafeAreaInsets();
  const canReorder = !isReadOnly && !isFiltered(query);
  const reorderHandler = canReorder && !reorder.isSaving ? reorder.dragHandler : undefined;

  function openDrawing(id: string): void {
    if (query.filter === 'needsReview') openCropReview(id);
    else openPage(id);
  }

  function handleBlockedReorder(): void {
    if (isReadOnly) void requestPremium('readOnlyArtist');
    else showToast(galleryStrings.reorderUnavailable);
  }

  function getBehavior(item: GridItem): CellBehavior {
    if (selection.isActive) return getSelectionBehavior(selection, item);
    if (reorder.isActive) return getReorderBehavior(reorder, item);
    return {
      onPress: () => openDrawing(item.id),
      onLongPress: canReorder ? undefined : handleBlockedReorder,
    };
  }

  return (
    <VirtualGrid
      ids={ids}
      listKey={`${query.filter}:${query.searchText ?? ''}`}
      initialIndex={initialId && !isFiltered(query) ? ids.indexOf(initialId) : 0}
      bottomInset={selection.isActive ? 0 : insets.bottom}
      dragHandler={selection.isActive ? selection.dragHandler : reorderHandler}
      renderItem={(item) => (
        <DrawingCell id={item.id} tileSize={item.tileSize} {...getBehavior(item)} />
      )}
      renderDragPreview={(tileSize) =>
        reorder.draggedId !== null && <DragPreview id={reorder.draggedId} tileSize={tileSize} />
      }
    />
  );
}
