import { Stack, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useActiveArtist } from '@/features/artists';
import { useDrawingIds } from '@/features/drawings';
import { AccessNotice, useIsArtistReadOnly } from '@/features/premium';
import { Screen } from '@/shared/components/Screen';
import { useKeyboardHeight } from '@/shared/hooks/useKeyboardHeight';
import { sizes, spacing } from '@/shared/theme/tokens';

import { BrowseHeader } from '../components/BrowseHeader';
import { GalleryEmptyState } from '../components/GalleryEmptyState';
import { GalleryGrid } from '../components/GalleryGrid';
import { ReorderHeader } from '../components/ReorderHeader';
import { SavingIndicator } from '../components/SavingIndicator';
import { SelectionHeader } from '../components/SelectionHeader';
import { SelectionToolbar } from '../components/SelectionToolbar';
import { useMatches } from '../hooks/useGalleryQueries';
import { useReorder } from '../hooks/useReorder';
import { useSelection } from '../hooks/useSelection';
import { ALL_DRAWINGS_QUERY, isFiltered } from '../utils/galleryQuery';

export function GalleryScreen(): ReactElement {
  const artistId = useActiveArtist()?.id ?? '';
  const storedIds = useDrawingIds(artistId);

  if (!storedIds) return <Screen />;
  return <ArtistGallery key={artistId} artistId={artistId} storedIds={storedIds} />;
}

interface ArtistGalleryProps {
  artistId: string;
  storedIds: string[];
}

function ArtistGallery({ artistId, storedIds }: ArtistGalleryProps): ReactElement {
  const { drawingId } = useLocalSearchParams<{ drawingId?: string }>();
  // Read here because the empty state mounts after the keyboard's event.
  const keyboardHeight = useKeyboardHeight();
  const isReadOnly = useIsArtistReadOnly(artistId);

  const [query, setQuery] = useState(ALL_DRAWINGS_QUERY);
  const matches = useMatches(artistId, query);
  const reorder = useReorder(artistId, storedIds);
  // `matches` holds the previous query's result while `query` loads.
  const showsMatches = matches && isFiltered(matches.query) && isFiltered(query);
  const ids = showsMatches ? matches.ids : reorder.orderedIds;
  const displayedQuery = showsMatches ? matches.query : ALL_DRAWINGS_QUERY;
  const selection = useSelection(ids);
  const isBrowsing = !selection.isActive && !reorder.isActive;

  function enterReorderMode(): void {
    setQuery(ALL_DRAWINGS_QUERY);
    reorder.enterMode();
  }

  return (
    <Screen hasBottomInset={selection.isActive}>
      {/* The back swipe would compete with a selection swipe, or discard unsaved moves. */}
      <Stack.Screen options={{ gestureEnabled: isBrowsing }} />
      {selection.isActive && <SelectionHeader selection={selection} />}
      {reorder.isActive && <ReorderHeader reorder={reorder} />}
      {isBrowsing && (
        <BrowseHeader
          artistId={artistId}
          drawingCount={storedIds.length}
          query={query}
          canSelect={ids.length > 0}
          onQueryChange={setQuery}
          onSelect={selection.enterMode}
          onReorder={enterReorderMode}
        />
      )}
      {isReadOnly && <AccessNotice artistId={artistId} style={styles.notice} />}
      {ids.length === 0 ? (
        <GalleryEmptyState
          query={displayedQuery}
          keyboardHeight={keyboardHeight}
          onShowAll={() => setQuery(ALL_DRAWINGS_QUERY)}
        />
      ) : (
        <GalleryGrid
          ids={ids}
          query={displayedQuery}
          initialId={drawingId}
          isReadOnly={isReadOnly}
          selection={selection}
          reorder={reorder}
        />
      )}
      {selection.isActive && <SelectionToolbar artistId={artistId} selection={selection} />}
      <SavingIndicator />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: sizes.screenMargin, marginVertical: spacing.sm },
});
