import { isEqual } from 'es-toolkit/predicate';
import { useState } from 'react';

import { useServices } from '@/lib/services/context';
import { dismissToast } from '@/shared/feedback/toast';
import { galleryStrings } from '@/shared/strings/gallery';

import type { GridDragHandler } from '../grid/types';
import { saveMoves } from '../services/pageOrder';
import { applyMoves, type Move } from '../utils/moves';
import { useBulkEdit } from './useBulkEdit';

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
  const [submission, setSubmission] = useState<Submission | null>(null);
  const { mutate, isPending } = useBulkEdit();
  // Submitted moves stay applied until the list reloads, so the old order never reappears.
  const submittedMoves = submission?.storedIds === storedIds ? submission.moves : [];
  const orderedIds = applyMoves(storedIds, [...submittedMoves, ...moves]);

  function addMove(move: Move): void {
    setMoves((previousMoves) => [...previousMoves, move]);
  }

  function enterMode(): void {
    // An earlier edit's Undo would change the `storedIds` that the unsaved moves refer to.
    dismissToast();
    setIsActive(true);
  }

  function startDrag(index: number): void {
    services.system.playHaptic('mediumImpact');
    enterMode();
    setDraggedId(orderedIds[index]);
  }

  function dropDrawing(toIndex: number): void {
    services.system.playHaptic('lightImpact');
    if (draggedId !== null) addMove({ id: draggedId, toIndex });
    setDraggedId(null);
  }

  function saveOrder(): void {
    if (isEqual(orderedIds, storedIds)) return discardMoves();
    setMoves([]);
    setSubmission({ moves, storedIds });
    mutate(
      {
        applyEdit: () => saveMoves(services, artistId, moves),
        formatMessage: () => galleryStrings.reordered,
      },
      {
        onSuccess: () => setIsActive(false),
        onError() {
          setSubmission(null);
          setMoves(moves);
        },
      },
    );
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
    enterMode,
    addMove,
    saveOrder,
    discardMoves,
  };
}
