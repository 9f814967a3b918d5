import { useNavigation } from 'expo-router';
import { CommonActions, type NavigationProp } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import { useDrawingIds } from '@/features/drawings';
import type { Drawing } from '@/lib/database/schema/records';

import type { PageDetailParams, PageNavigation } from '../types';

/** Steps through the pages of the drawing's artist by changing the route's `id`. */
export function usePageNavigation({ id, artistId }: Drawing): PageNavigation {
  const navigation = useNavigation<NavigationProp<Record<string, PageDetailParams>>>();
  const drawingIds = useDrawingIds(artistId) ?? [];
  const pageIndex = drawingIds.indexOf(id);

  // A Sketchbook directly below follows at once, because the back swipe reveals it gradually.
  useEffect(() => {
    const previousRoute = navigation.getState().routes.at(-2);
    if (previousRoute?.name !== 'index') return;
    navigation.dispatch({
      ...CommonActions.setParams({ drawingId: id }),
      source: previousRoute.key,
    });
  }, [navigation, id, artistId]);

  function showPage(index: number): void {
    navigation.setParams({ id: drawingIds[index], action: undefined });
  }

  const hasNextPage = pageIndex >= 0 && pageIndex < drawingIds.length - 1;
  return {
    pageIndex,
    pageCount: drawingIds.length,
    showPreviousPage: pageIndex > 0 ? () => showPage(pageIndex - 1) : undefined,
    showNextPage: hasNextPage ? () => showPage(pageIndex + 1) : undefined,
  };
}
