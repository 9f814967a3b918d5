import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/shared/components/IconButton';
import { TextButton } from '@/shared/components/TextButton';
import { commonStrings } from '@/shared/strings/common';
import { galleryStrings } from '@/shared/strings/gallery';
import { spacing } from '@/shared/theme/tokens';

import { BAR_HEIGHT } from '../components/HintBar';
import type { GalleryFilter, GalleryQuery } from '../types';
import { FilterTabs } from './FilterTabs';
import { SearchField } from './SearchField';

interface FilterBarProps {
  query: GalleryQuery;
  counts: Record<GalleryFilter, number>;
  onQueryChange: (query: GalleryQuery) => void;
  /** Follows the Search button. */
  children?: ReactNode;
}

/** The filter tabs, or the search field in their place. */
export function FilterBar({
  query,
  counts,
  onQueryChange,
  children,
}: FilterBarProps): ReactElement {
  const isFavorites = query.filter === 'favorites';

  function setFilter(filter: GalleryFilter): void {
    onQueryChange({ ...query, filter });
  }

  function setSearchText(searchText: string | null): void {
    onQueryChange({ ...query, searchText });
  }

  if (query.searchText === null) {
    return (
      <View style={styles.bar}>
        <FilterTabs counts={counts} activeFilter={query.filter} onSelect={setFilter} />
        <IconButton icon={Search} label={galleryStrings.search} onPress={() => setSearchText('')} />
        {children}
      </View>
    );
  }

  return (
    <View style={styles.bar}>
      <SearchField value={query.searchText} onChange={setSearchText} />
      <IconButton
        icon={Star}
        label={galleryStrings.favoritesOnly}
        variant={isFavorites ? 'filled' : 'plain'}
        aria-selected={isFavorites}
        onPress={() => setFilter(isFavorites ? 'all' : 'favorites')}
      />
      <TextButton
        label={commonStrings.cancel}
        weight="medium"
        onPress={() => setSearchText(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
});
