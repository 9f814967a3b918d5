import { AccessibilityInfo } from 'react-native';

import { galleryStrings } from '@/shared/strings/gallery';

import type { GridItem } from '../grid/GridCell';
import type { Reorder } from '../hooks/useReorder';
import type { Selection } from '../hooks/useSelection';
import { listMoveTargets } from './moves';

/** An entry in VoiceOver's actions rotor. */
interface CellAction {
  label: string;
  onSelect: () => void;
}

/** The part of a thumbnail's props that depends on the screen's mode. */
export interface CellBehavior {
  /** Defined only in Select mode. */
  isSelected?: boolean;
  /** Defined only in reorder mode, like `isDragged`. */
  pageLabel?: string;
  isDragged?: boolean;
  actions?: CellAction[];
  onPress?: () => void;
  onLongPress?: () => void;
}

export function getSelectionBehavior(selection: Selection, { id, index }: GridItem): CellBehavior {
  return {
    isSelected: selection.isSelected(id),
    actions: [
      { label: galleryStrings.extendSelection, onSelect: () => selection.extendRange(index) },
    ],
    onPress: () => selection.toggleItem(index),
  };
}

export function getReorderBehavior(reorder: Reorder, { id, index }: GridItem): CellBehavior {
  const pageCount = reorder.orderedIds.length;

  function moveToIndex(toIndex: number): void {
    reorder.addMove({ id, toIndex });
    AccessibilityInfo.announceForAccessibility(
      galleryStrings.formatPageNumber(toIndex + 1, pageCount),
    );
  }

  return {
    pageLabel: galleryStrings.formatPageNumber(index + 1, pageCount),
    isDragged: id === reorder.draggedId,
    actions: listMoveTargets(index, pageCount).map(({ label, toIndex }) => ({
      label,
      onSelect: () => moveToIndex(toIndex),
    })),
  };
}
