import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useActiveArtist } from '@/features/artists';
import { useDrawingIds } from '@/features/drawings';
import { ExportSheet } from '@/features/export';
import { useImportPhotos } from '@/features/photo-import';
import { AccessNotice, assertCanAddDrawing, useAccessGuard } from '@/features/premium';
import { SyncNotice } from '@/features/sync';
import type { Artist } from '@/lib/database/schema/records';
import { Screen } from '@/shared/components/Screen';
import { ToastSlot } from '@/shared/feedback/ToastSlot';
import { spacing } from '@/shared/theme/tokens';

import { ArtistSwitcherSheet } from '../components/ArtistSwitcherSheet';
import { Book } from '../components/Book';
import { EmptyBook } from '../components/EmptyBook';
import { SketchbookHeader } from '../components/SketchbookHeader';
import { useLastViewedDrawingId } from '../hooks/useLastViewedPage';
import { usePageRequest } from '../hooks/usePageRequest';

export function SketchbookScreen(): ReactElement {
  const artist = useActiveArtist();
  return <Screen>{artist && <Sketchbook artist={artist} />}</Screen>;
}

interface SketchbookProps {
  artist: Artist;
}

function Sketchbook({ artist }: SketchbookProps): ReactElement {
  const drawingIds = useDrawingIds(artist.id);
  const lastViewedDrawingId = useLastViewedDrawingId(artist.id);
  const isLoaded = drawingIds !== undefined && lastViewedDrawingId !== undefined;
  const requestedDrawingId = usePageRequest(isLoaded ? drawingIds : []);
  const checkAccess = useAccessGuard();
  const importPhotos = useImportPhotos();
  const [openSheet, setOpenSheet] = useState<'switcher' | 'export' | null>(null);

  async function openCapture(): Promise<void> {
    const isAllowed = await checkAccess((access) => assertCanAddDrawing(access, artist.id));
    if (isAllowed) router.navigate('/capture');
  }

  function openGallery(): void {
    router.navigate({ pathname: '/all', params: { drawingId: lastViewedDrawingId ?? undefined } });
  }

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <>
      <SketchbookHeader
        artist={artist}
        onOpenSwitcher={() => setOpenSheet('switcher')}
        onOpenGallery={openGallery}
        onCapture={openCapture}
        onImport={() => importPhotos()}
        onExport={() => setOpenSheet('export')}
      />
      <AccessNotice artistId={artist.id} style={styles.notice} />
      <SyncNotice style={styles.notice} />
      <ToastSlot />
      {isLoaded && drawingIds.length === 0 && (
        <EmptyBook artist={artist} onCapture={openCapture} onImport={() => importPhotos()} />
      )}
      {isLoaded && drawingIds.length > 0 && (
        <Book
          key={artist.id}
          artist={artist}
          drawingIds={drawingIds}
          initialDrawingId={lastViewedDrawingId}
          requestedDrawingId={requestedDrawingId}
          onCapture={openCapture}
          onImport={() => importPhotos()}
        />
      )}
      <ArtistSwitcherSheet
        isOpen={openSheet === 'switcher'}
        activeArtistId={artist.id}
        onClose={closeSheet}
      />
      <ExportSheet isOpen={openSheet === 'export'} onClose={closeSheet} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.md, marginTop: spacing.xs },
});
