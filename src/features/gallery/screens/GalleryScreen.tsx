import { isEqual } from 'es-toolkit/predicate';
import { Stack } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useActiveArtist } from '@/features/artists';
import { AccessNotice, useIsArtistReadOnly } from '@/features/premium';
import type { Artist } from '@/lib/database/schema/records';
import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { Screen } from '@/shared/components/Screen';
import { TextButton } from '@/shared/components/TextButton';
import { galleryStrings } from '@/shared/strings/gallery';
import { sizes, spacing } from '@/shared/theme/tokens';

import { GalleryGrid } from '../components/GalleryGrid';
import { GalleryMenu } from '../components/GalleryMenu';
import { ReorderHeader } from '../components/ReorderHeader';
import { SavingIndicator } from '../components/SavingIndicator';
import { SelectionHeader } from '../components/SelectionHeader';
import { SelectionToolbar } from '../components/SelectionToolbar';
import { useGalleryResults } from '../hooks/useGalleryQueries';
import { useGalleryRoute } from '../hooks/useGalleryRoute';
import { useReorder } from '../hooks/useReorder';
import { useSelection } from '../hooks/useSelection';
import { FilterBar } from '../results/FilterBar';
import type { GalleryQuery } from '../types';
import { ALL_DRAWINGS_QUERY } from '../utils/galleryQuery';

export function GalleryScreen(): ReactElement {
  const artist = useActiveArtist();
  return artist ? <ArtistGallery key={artist.id} artist={artist} /> : <Screen />;
}

interface ArtistGalleryProps {
  artist: Artist;
}

function ArtistGallery({ artist }: ArtistGalleryProps): ReactElement {
  const isReadOnly = useIsArtistReadOnly(artist.id);
  const { query, initialId, setQuery, openResult } = useGalleryRoute(artist.id);
  const results = useGalleryResults(artist, query);
  const ids = results?.ids ?? [];
  const reorder = useReorder(artist.id, ids);
  const selection = useSelection(ids);
  const [gridKey, setGridKey] = useState(0);
  const isBrowsing = !selection.isActive && !reorder.isActive;

  function changeQuery(nextQuery: GalleryQuery): void {
    // A tap on the active tab remounts the grid at its top, where the ages are.
    if (isEqual(nextQuery, query)) setGridKey(gridKey + 1);
    selection.clearSelection();
    setQuery(nextQuery);
  }

  function enterReorderMode(): void {
    setQuery(ALL_DRAWINGS_QUERY);
    reorder.enterMode();
  }

  if (!results) return <Screen />;

  return (
    <Screen hasBottomInset={selection.isActive}>
      {/* The back swipe would compete with a selection swipe, or discard unsaved moves. */}
      <Stack.Screen options={{ gestureEnabled: isBrowsing }} />
      {selection.isActive && <SelectionHeader selection={selection} />}
      {reorder.isActive && <ReorderHeader reorder={reorder} />}
      {isBrowsing && (
        <>
          <NavigationHeader
            title={galleryStrings.formatTitle(artist.name)}
            trailing={
              <TextButton
                label={galleryStrings.select}
                disabled={ids.length === 0}
                onPress={selection.enterMode}
              />
            }
          />
          <FilterBar query={query} counts={results.filterCounts} onQueryChange={changeQuery}>
            <GalleryMenu
              artistId={artist.id}
              drawingCount={results.filterCounts.all}
              onReorder={enterReorderMode}
            />
          </FilterBar>
        </>
      )}
      {isReadOnly && <AccessNotice artistId={artist.id} style={styles.notice} />}
      <GalleryGrid
        key={gridKey}
        results={results}
        birthday={artist.birthday}
        initialId={initialId}
        isReadOnly={isReadOnly}
        selection={selection}
        reorder={reorder}
        onQueryChange={changeQuery}
        onOpenResult={openResult}
      />
      {selection.isActive && <SelectionToolbar artist={artist} selection={selection} />}
      <SavingIndicator />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: sizes.screenMargin, marginVertical: spacing.sm },
});
