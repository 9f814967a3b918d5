import { useEffect } from 'react';

import { useDatabaseQuery } from '@/lib/query/useDatabaseQuery';
import { useServices } from '@/lib/services/context';

import { sketchbookQueryKeys } from '../queryKeys';
import { findLastViewedDrawingId, saveLastViewedPage } from '../services/lastViewedPage';

export function useLastViewedDrawingId(artistId: string): string | null | undefined {
  return useDatabaseQuery({
    queryKey: sketchbookQueryKeys.lastViewedPage(artistId),
    dependencies: [{ table: 'lastViewedPages', id: artistId }],
    read: (context) => findLastViewedDrawingId(context, artistId),
  });
}

/** Stores each `drawingId` other than null as the artist's last viewed page. */
export function useSaveLastViewedPage(artistId: string, drawingId: string | null): void {
  const services = useServices();
  // At launch, a write would reach the database queue ahead of the first page's read.
  const isStored = useLastViewedDrawingId(artistId) === drawingId;

  useEffect(() => {
    if (drawingId === null || isStored) return;
    // A full disk must not interrupt browsing with a message at every page.
    saveLastViewedPage(services, artistId, drawingId).catch((error) =>
      console.warn(`failed to store last viewed drawingId ${drawingId}`, error),
    );
  }, [services, artistId, drawingId, isStored]);
}
