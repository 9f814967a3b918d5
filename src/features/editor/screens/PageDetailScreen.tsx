import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { openPage, useDeleteDrawings, useDrawing } from '@/features/drawings';
import type { Drawing } from '@/lib/database/schema/records';
import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { Screen } from '@/shared/components/Screen';
import { navigateBack } from '@/shared/utils/navigation';

import { PageDetail } from '../components/PageDetail';
import type { PageDetailParams } from '../types';
import { MissingDrawingScreen } from './MissingDrawingScreen';

export function PageDetailScreen(): ReactElement {
  const { id, action } = useLocalSearchParams<PageDetailParams>();
  const drawing = useLastLoadedDrawing(id);
  const deleteDrawings = useDeleteDrawings(() => openPage(id));
  // Keeps the drawing on screen while the screen closes after its own Delete.
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteDrawing(): Promise<void> {
    setIsDeleting(true);
    if (await deleteDrawings([id])) navigateBack();
    else setIsDeleting(false);
  }

  if (drawing === undefined) {
    return (
      <Screen>
        <NavigationHeader />
      </Screen>
    );
  }
  if (drawing === null || (drawing.deleted && !isDeleting)) {
    return <MissingDrawingScreen drawing={drawing} />;
  }
  return <PageDetail drawing={drawing} action={action} onDelete={deleteDrawing} />;
}

/** Returns the previous drawing while a new `id` loads, so that the focused field stays mounted. */
function useLastLoadedDrawing(id: string): Drawing | null | undefined {
  const drawing = useDrawing(id);
  const [loadedDrawing, setLoadedDrawing] = useState(drawing);
  if (drawing !== undefined && drawing !== loadedDrawing) setLoadedDrawing(drawing);
  return loadedDrawing;
}
