import type { ReferenceShot, SavedShot, SessionState, Shot } from '../types';

export function isPendingShot({ status }: Shot): boolean {
  return status === 'exposing' || status === 'saving';
}

/** Returns whether `shot` is a page of a sketchbook: saved, and neither discarded nor replaced. */
export function isKeptShot(shot: Shot): shot is SavedShot {
  return shot.status === 'saved' && !shot.drawing.deleted;
}

export function getReferenceShot(state: SessionState): ReferenceShot | null {
  const { shots, retakeShot, previousShot } = state;
  const lastShot = shots.at(-1);
  if (retakeShot) return { shot: retakeShot, role: 'retake' };
  if (lastShot) return { shot: lastShot, role: 'last' };
  return previousShot && isKeptShot(previousShot) ? { shot: previousShot, role: 'previous' } : null;
}
