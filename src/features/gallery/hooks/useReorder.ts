import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/lib/services/context';

import type { GridDragHandler } from '../grid/types';
import { saveMoves } from '../services/pageOrder';
import { applyMoves, type Move } from '../utils/moves';
import { BULK_WRITE_KEY } from './mutationKeys';

interface Submission {
  moves: Move[];
  /** The stored order that `moves` were made on. */
  storedIds: string[];
}

export interface Reorder {
  isActive: boolean;
  isSaving: boolean;
  /** The stored order with the unsaved moves applied. */
  orderedIds: string[];
  draggedId: string | null;
  dragHandler: GridDragHandler;
  enterMode: () => void;
  addMove: (move: Move) => void;
  saveOrder: () => void;
  discardMoves: () => void;
}

/** The state of reorder mode. Nothing is written before `saveOrder`. */
export function useReorder(artistId: string, storedIds: string[]): Reorder {
  const services = useServices();
  const [isActive, setIsActive] = useState(false);
  const [moves, setMoves] = useState<Move[]>([]);
  const [draggedId, setDraggedId] = useState<string | null>(null);

  const { mutate, variables, isPending, isError } = useMutation({
    mutationKey: BULK_WRITE_KEY,
    mutationFn: (submission: Submission) => saveMoves(services, artistId, submission.moves),
    onSuccess: () => setIsActive(false),
  });
  // Submitted moves stay applied until the list reloads, so the old order never reappears.
  const submittedMoves = !isError && variables?.storedIds === storedIds ? variables.moves : [];
  const orderedIds = applyMoves(storedIds, [...submittedMoves, ...moves]);

  function addMove(move: Move): void {
    setMoves((previousMoves) => [...previousMoves, move]);
  }

  function startDrag(index: number): void {
    services.system.playHaptic('mediumImpact');
    setIsActive(true);
    setDraggedId(orderedIds[index]);
  }

  function dropDrawing(toIndex: number): void {
    services.system.playHaptic('lightImpact');
    if (draggedId !== null) addMove({ id: draggedId, toIndex });
    setDraggedId(null);
  }

  function saveOrder(): void {
    setMoves([]);
    mutate({ moves, storedIds }, { onError: () => setMoves(moves) });
  }

  function discardMoves(): void {
    setMoves([]);
    setIsActive(false);
  }

  return {
    isActive,
    isSaving: isPending,
    orderedIds,
    draggedId,
    dragHandler: {
      kind: 'reorder',
      onStart: startDrag,
      onMove: () => services.system.playHaptic('selection'),
      onEnd: dropDrawing,
    },
    enterMode: () => setIsActive(true),
    addMove,
    saveOrder,
    discardMoves,
  };
}
