import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { openPage, useDeleteDrawings, useDrawing } from '@/features/drawings';
import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { Screen } from '@/shared/components/Screen';
import { navigateBack } from '@/shared/utils/navigation';

import { PageDetail } from '../components/PageDetail';
import { MissingDrawingScreen } from './MissingDrawingScreen';

export function PageDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const drawing = useDrawing(id);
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
  return <PageDetail key={id} drawing={drawing} onDelete={deleteDrawing} />;
}
