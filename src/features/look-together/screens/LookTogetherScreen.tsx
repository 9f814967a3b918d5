import { intersection } from 'es-toolkit/array';
import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { useActiveArtist } from '@/features/artists';
import { useDrawingIds } from '@/features/drawings';
import { Screen } from '@/shared/components/Screen';
import { navigateBack } from '@/shared/utils/navigation';

import { Viewer } from '../components/Viewer';
import { sessionStore } from '../services/session';

export function LookTogetherScreen(): ReactElement {
  const artist = useActiveArtist();
  return <Screen>{artist && <SessionViewer artistId={artist.id} />}</Screen>;
}

interface SessionViewerProps {
  artistId: string;
}

function SessionViewer({ artistId }: SessionViewerProps): ReactElement | null {
  const { session } = useStore(sessionStore);
  const sketchbookIds = useDrawingIds(artistId);
  // Sync can delete or move a drawing during the session.
  const drawingIds = sketchbookIds && intersection(session.drawingIds, sketchbookIds);
  const isEmpty = drawingIds?.length === 0;

  useEffect(() => {
    if (isEmpty) navigateBack();
  }, [isEmpty]);

  if (!drawingIds || isEmpty) return null;

  return (
    <Viewer
      drawingIds={drawingIds}
      initialDrawingId={session.initialDrawingId ?? null}
      onLeave={session.onLeave ?? navigateBack}
    />
  );
}
