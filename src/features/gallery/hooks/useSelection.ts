import { useState } from 'react';

import { useServices } from '@/lib/services/context';

import type { GridDragHandler } from '../grid/types';
import { toggleRange } from '../utils/selection';

interface SelectionState {
  selectedIds: ReadonlySet<string>;
  /** The item that was last tapped, or where the last swipe started. */
  anchorIndex: number;
  /** The selection before the anchor was toggled. A swipe that moves back returns to it. */
  previousIds: ReadonlySet<string>;
}

const EMPTY_STATE: SelectionState = {
  selectedIds: new Set(),
  anchorIndex: 0,
  previousIds: new Set(),
};

export interface Selection {
  isActive: boolean;
  /** In list order. An item that leaves the list leaves the selection. */
  selectedIds: string[];
  isAllSelected: boolean;
  dragHandler: GridDragHandler;
  isSelected: (id: string) => boolean;
  enterMode: () => void;
  exitMode: () => void;
  toggleItem: (index: number) => void;
  /** Gives every item from the last toggled one to `index` the state of that one. */
  extendRange: (index: number) => void;
  selectAll: () => void;
  deselectAll: () => void;
}

/** The state of Select mode for the list `ids`. */
export function useSelection(ids: string[]): Selection {
  const { system } = useServices();
  const [isActive, setIsActive] = useState(false);
  const [state, setState] = useState(EMPTY_STATE);
  const selectedIds = isActive ? ids.filter((id) => state.selectedIds.has(id)) : [];

  function toggleItem(index: number): void {
    system.playHaptic('selection');
    setState(({ selectedIds: previousIds }) => ({
      selectedIds: toggleRange(previousIds, ids, index, index),
      anchorIndex: index,
      previousIds,
    }));
  }

  function extendRange(index: number): void {
    system.playHaptic('selection');
    setState(({ anchorIndex, previousIds }) => ({
      selectedIds: toggleRange(previousIds, ids, anchorIndex, index),
      anchorIndex,
      previousIds,
    }));
  }

  function exitMode(): void {
    setIsActive(false);
    setState(EMPTY_STATE);
  }

  if (isActive && ids.length === 0) exitMode();

  return {
    isActive,
    selectedIds,
    isAllSelected: selectedIds.length === ids.length,
    dragHandler: { kind: 'selection', onStart: toggleItem, onMove: extendRange },
    isSelected: (id) => state.selectedIds.has(id),
    enterMode: () => setIsActive(true),
    exitMode,
    toggleItem,
    extendRange,
    selectAll: () => setState({ ...EMPTY_STATE, selectedIds: new Set(ids) }),
    deselectAll: () => setState(EMPTY_STATE),
  };
}
