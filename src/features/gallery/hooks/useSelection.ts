import { difference } from 'es-toolkit/array';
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
  /** The selected items that are in the list, in its order. */
  selectedIds: string[];
  isAllSelected: boolean;
  dragHandler: GridDragHandler;
  /** Also true for a selected item that has left the list. */
  isSelected: (id: string) => boolean;
  enterMode: () => void;
  exitMode: () => void;
  toggleItem: (index: number) => void;
  /** Gives every item from the last toggled one to `index` the state of that one. */
  extendRange: (index: number) => void;
  /** Selects every item of the list, or deselects them if all are selected. */
  toggleAll: () => void;
  clearSelection: () => void;
}

/** The state of Select mode for the list `ids`. */
export function useSelection(ids: string[], initialIds: string[] = []): Selection {
  const { system } = useServices();
  const [isActive, setIsActive] = useState(false);
  const [state, setState] = useState<SelectionState>({
    ...EMPTY_STATE,
    selectedIds: new Set(initialIds),
  });
  const selectedIds = ids.filter((id) => state.selectedIds.has(id));
  const isAllSelected = ids.length > 0 && selectedIds.length === ids.length;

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

  function toggleAll(): void {
    const currentIds = [...state.selectedIds];
    const nextIds = isAllSelected ? difference(currentIds, ids) : [...currentIds, ...ids];
    setState({ ...EMPTY_STATE, selectedIds: new Set(nextIds) });
  }

  function exitMode(): void {
    setIsActive(false);
    setState(EMPTY_STATE);
  }

  if (isActive && ids.length === 0) exitMode();

  return {
    isActive,
    selectedIds,
    isAllSelected,
    dragHandler: { kind: 'selection', onStart: toggleItem, onMove: extendRange },
    isSelected: (id) => state.selectedIds.has(id),
    enterMode: () => setIsActive(true),
    exitMode,
    toggleItem,
    extendRange,
    toggleAll,
    clearSelection: () => setState(EMPTY_STATE),
  };
}
