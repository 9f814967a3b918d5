import { compact } from 'es-toolkit/array';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { commonStrings } from '@/shared/strings/common';
import { galleryStrings } from '@/shared/strings/gallery';
import type { CalendarDate } from '@/shared/utils/calendarDate';
import { navigateBack } from '@/shared/utils/navigation';

import type { GalleryQuery } from '../types';
import { ALL_DRAWINGS_QUERY, formatDates, hasSearchWords, isFiltered } from '../utils/galleryQuery';

const FILTER_ICONS = { all: LayoutGrid, favorites: Star, needsReview: CircleCheck };

interface GalleryEmptyStateProps {
  query: GalleryQuery;
  birthday: CalendarDate | null;
  keyboardHeight: number;
  onQueryChange: (query: GalleryQuery) => void;
}

export function GalleryEmptyState({
  query,
  birthday,
  keyboardHeight,
  onQueryChange,
}: GalleryEmptyStateProps): ReactElement {
  const isNarrowedSearch = hasSearchWords(query) && isFiltered({ ...query, searchText: null });
  const searchText = isNarrowedSearch ? query.searchText : null;

  return (
    <View style={[styles.container, { paddingBottom: keyboardHeight }]}>
      <EmptyState {...describeEmptyResult(query, birthday)}>
        {isFiltered(query) ? (
          <Button
            variant="outlined"
            label={isNarrowedSearch ? galleryStrings.searchAll : galleryStrings.showAll}
            onPress={() => onQueryChange({ ...ALL_DRAWINGS_QUERY, searchText })}
          />
        ) : (
          <Button label={commonStrings.backToSketchbook} onPress={navigateBack} />
        )}
      </EmptyState>
    </View>
  );
}

function describeEmptyResult(
  query: GalleryQuery,
  birthday: CalendarDate | null,
): ComponentProps<typeof EmptyState> {
  const { filter, dates, searchText } = query;
  const title = galleryStrings.noMatchesTitle;
  const scope = compact([
    filter !== 'all' && galleryStrings.filters[filter],
    dates && formatDates(dates, birthday),
  ]).join(' · ');

  if (searchText && hasSearchWords(query)) {
    return {
      icon: Search,
      title,
      message: galleryStrings.formatNoMatches(searchText.trim(), scope),
    };
  }
  const icon = FILTER_ICONS[filter];
  if (dates) return { icon, title, message: galleryStrings.formatEmptyScope(scope) };
  return { icon, ...galleryStrings.empty[filter] };
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
