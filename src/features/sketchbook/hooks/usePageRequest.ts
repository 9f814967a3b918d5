import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { NavigationProp } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import { useServices } from '@/lib/services/context';
import { presentError } from '@/shared/feedback/presentError';

import { selectDrawingArtist } from '../services/selectDrawingArtist';

type SketchbookParams = { drawingId?: string };

/**
 * Handles the `drawingId` route parameter: selects that drawing's artist, returns the id once
 * `shownDrawingIds` has it, and then clears the parameter so that the same id can arrive again.
 */
export function usePageRequest(shownDrawingIds: string[]): string | null {
  const services = useServices();
  const navigation = useNavigation<NavigationProp<{ index: SketchbookParams }>>();
  const { drawingId } = useLocalSearchParams<SketchbookParams>();
  const isShown = drawingId !== undefined && shownDrawingIds.includes(drawingId);

  useEffect(() => {
    if (drawingId === undefined) return;
    const clearRequest = (): void => navigation.setParams({ drawingId: undefined });

    if (isShown) {
      clearRequest();
    } else {
      selectDrawingArtist(services, drawingId).then((isFound) => {
        if (!isFound) clearRequest();
      }, presentError);
    }
  }, [services, navigation, drawingId, isShown]);

  return isShown ? drawingId : null;
}
