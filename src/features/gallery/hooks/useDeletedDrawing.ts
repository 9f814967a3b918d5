import { useState } from 'react';

import { useArtists } from '@/features/artists';
import { useDrawing } from '@/features/drawings';
import { countRemainingDays } from '@/lib/database/retention';
import type { Artist, Drawing } from '@/lib/database/schema/records';
import { useServices } from '@/lib/services/context';
import { useAppStateChange } from '@/shared/hooks/appState';

interface DeletedDrawing {
  drawing: Drawing;
  /** Undefined if the artist is deleted too. */
  artist: Artist | undefined;
  remainingDayCount: number;
}

/** Returns undefined while loading, and once the drawing has been undeleted or purged. */
export function useDeletedDrawing(id: string): DeletedDrawing | undefined {
  const { getCurrentTime } = useServices();
  const drawing = useDrawing(id);
  const artists = useArtists();
  const [now, setNow] = useState(getCurrentTime);
  useAppStateChange(() => setNow(getCurrentTime()));

  if (!drawing?.retention) return undefined;
  return {
    drawing,
    artist: artists?.find((artist) => artist.id === drawing.artistId),
    remainingDayCount: countRemainingDays(drawing.retention, now),
  };
}
