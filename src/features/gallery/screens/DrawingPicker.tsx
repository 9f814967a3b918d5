import { type ReactElement, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDrawingIds } from '@/features/drawings';
import type { Artist } from '@/lib/database/schema/records';
import { Chip } from '@/shared/components/Chip';
import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { Screen } from '@/shared/components/Screen';
import { TextButton } from '@/shared/components/TextButton';
import { commonStrings } from '@/shared/strings/common';
import { galleryStrings } from '@/shared/strings/gallery';

import { useGalleryResults } from '../hooks/useGalleryQueries';
import { useSelection } from '../hooks/useSelection';
import { FilterBar } from '../results/FilterBar';
import { ResultsGrid } from '../results/ResultsGrid';
import { getSelectionBehavior } from '../utils/cellBehavior';
import { ALL_DRAWINGS_QUERY } from '../utils/galleryQuery';

interface DrawingPickerProps {
  artist: Artist;
  /** The initial selection. */
  selectedIds: string[];
  /** Receives the selection in page order, including the drawings that a filter hides. */
  onDone: (ids: string[]) => void;
  onCancel: () => void;
}

/** A full screen that selects drawings with the filters of All. */
export function DrawingPicker({
  artist,
  selectedIds,
  onDone,
  onCancel,
}: DrawingPickerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState(ALL_DRAWINGS_QUERY);
  const results = useGalleryResults(artist, query);
  const selection = useSelection(results?.ids ?? [], selectedIds);
  const pickedIds = useDrawingIds(artist.id)?.filter(selection.isSelected);
  if (!results || !pickedIds) return <Screen />;

  return (
    <Screen hasBottomInset={false}>
      <NavigationHeader
        title={galleryStrings.formatSelectedCount(pickedIds.length)}
        leading={<TextButton label={commonStrings.cancel} weight="medium" onPress={onCancel} />}
        trailing={
          <TextButton
            label={commonStrings.done}
            disabled={pickedIds.length === 0}
            onPress={() => onDone(pickedIds)}
          />
        }
      />
      <FilterBar query={query} counts={results.filterCounts} onQueryChange={setQuery} />
      <ResultsGrid
        results={results}
        birthday={artist.birthday}
        headingAction={
          <Chip
            label={selection.isAllSelected ? galleryStrings.deselectAll : galleryStrings.selectAll}
            onPress={selection.toggleAll}
          />
        }
        bottomInset={insets.bottom}
        dragHandler={selection.dragHandler}
        getBehavior={(item) => getSelectionBehavior(selection, item)}
        onQueryChange={setQuery}
      />
    </Screen>
  );
}
