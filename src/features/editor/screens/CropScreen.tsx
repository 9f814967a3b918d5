import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useDrawing } from '@/features/drawings';
import { Screen } from '@/shared/components/Screen';
import { pageDetailStrings } from '@/shared/strings/editor';
import { navigateBack } from '@/shared/utils/navigation';

import { CropEditor } from '../components/CropEditor';
import { CropReview } from '../components/CropReview';
import { MissingDrawingScreen } from './MissingDrawingScreen';

/** With `review=true`, Save steps to the next `needsReview` page instead of closing the screen. */
export function CropScreen(): ReactElement {
  const { id, review } = useLocalSearchParams<{ id: string; review?: string }>();
  const isReview = review === 'true';
  const drawing = useDrawing(id);
  const [previousIds, setPreviousIds] = useState<string[]>([]);
  const visitedIds = [...previousIds, id];

  function openNextDrawing(nextId: string): void {
    setPreviousIds(visitedIds);
    router.setParams({ id: nextId });
  }

  if (drawing === null || drawing?.deleted) return <MissingDrawingScreen drawing={drawing} />;

  return (
    <Screen appearance="viewer">
      {drawing && isReview && (
        <CropReview drawing={drawing} visitedIds={visitedIds} onVisit={openNextDrawing} />
      )}
      {drawing && !isReview && (
        <CropEditor drawing={drawing} title={pageDetailStrings.recrop} onSaved={navigateBack} />
      )}
    </Screen>
  );
}
