import { difference } from 'es-toolkit/array';
import type { ReactElement } from 'react';

import type { Drawing } from '@/lib/database/schema/records';
import { showToast } from '@/shared/feedback/toast';
import { commonStrings } from '@/shared/strings/common';
import { drawingStrings } from '@/shared/strings/drawings';
import { cropStrings } from '@/shared/strings/editor';
import { navigateBack } from '@/shared/utils/navigation';

import { useReviewQueue } from '../hooks/useReviewQueue';
import { CropEditor } from './CropEditor';

interface CropReviewProps {
  drawing: Drawing;
  /** The drawings that this review has shown, including `drawing`. */
  visitedIds: string[];
  onVisit: (drawingId: string) => void;
}

/** One step of a review, which shows each of the artist's `needsReview` pages once. */
export function CropReview({ drawing, visitedIds, onVisit }: CropReviewProps): ReactElement | null {
  const queuedIds = useReviewQueue(drawing);
  if (!queuedIds) return null;

  const isLastUnchecked = queuedIds.length === 0;
  const remainingIds = difference(queuedIds, visitedIds);
  const totalCount = visitedIds.length + remainingIds.length;

  function showNextPage(): void {
    if (remainingIds.length > 0) onVisit(remainingIds[0]);
    else navigateBack();
  }

  function handleSaved(): void {
    if (isLastUnchecked) showToast(cropStrings.reviewFinished);
    showNextPage();
  }

  return (
    <CropEditor
      key={drawing.id}
      drawing={drawing}
      title={drawingStrings.checkCrop}
      subtitle={commonStrings.formatProgress(visitedIds.length, totalCount)}
      onSaved={handleSaved}
      onSkip={showNextPage}
    />
  );
}
