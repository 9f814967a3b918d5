import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/shared/components/IconButton';
import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { TextButton } from '@/shared/components/TextButton';
import { commonStrings } from '@/shared/strings/common';
import { galleryStrings } from '@/shared/strings/gallery';
import { spacing } from '@/shared/theme/tokens';

import { ALL_DRAWINGS_QUERY, type GalleryQuery } from '../utils/galleryQuery';
import { FilterTabs } from './FilterTabs';
import { GalleryMenu } from './GalleryMenu';
import { BAR_HEIGHT } from './HintBar';
import { SearchField } from './SearchField';

interface BrowseHeaderProps {
  artistId: string;
  drawingCount: number;
  query: GalleryQuery;
  canSelect: boolean;
  onQueryChange: (query: GalleryQuery) => void;
  onSelect: () => void;
  onReorder: () => void;
}

export function BrowseHeader({
  artistId,
  drawingCount,
  query,
  canSelect,
  onQueryChange,
  onSelect,
  onReorder,
}: BrowseHeaderProps): ReactElement {
  /** The field hides the tabs, so a search always covers every drawing. */
  function setSearchText(searchText: string): void {
    onQueryChange({ filter: 'all', searchText });
  }

  return (
    <>
      <NavigationHeader
        title={galleryStrings.title}
        trailing={
          <TextButton label={galleryStrings.select} disabled={!canSelect} onPress={onSelect} />
        }
      />
      {query.searchText === null ? (
        <View style={styles.bar}>
          <FilterTabs
            artistId={artistId}
            drawingCount={drawingCount}
            activeFilter={query.filter}
            onSelect={(filter) => onQueryChange({ filter, searchText: null })}
          />
          <IconButton
            icon={Search}
            label={galleryStrings.search}
            onPress={() => setSearchText('')}
          />
          <GalleryMenu artistId={artistId} drawingCount={drawingCount} onReorder={onReorder} />
        </View>
      ) : (
        <View style={styles.bar}>
          <SearchField value={query.searchText} onChange={setSearchText} />
          <TextButton
            label={commonStrings.cancel}
            weight="medium"
            onPress={() => onQueryChange(ALL_DRAWINGS_QUERY)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
});
