import type { SavedShot, Shot } from '../types';

export function isPendingShot({ status }: Shot): boolean {
  return status === 'exposing' || status === 'saving';
}

/** Returns whether `shot` is a page of a sketchbook: saved, and neither discarded nor replaced. */
export function isKeptShot(shot: Shot): shot is SavedShot {
  return shot.status === 'saved' && !shot.drawing.deleted;
}
