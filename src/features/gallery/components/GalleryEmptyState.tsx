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
import { navigateBack } from '@/shared/utils/navigation';

import { type GalleryQuery, isFiltered } from '../utils/galleryQuery';

const FILTER_ICONS = { all: LayoutGrid, favorites: Star, needsReview: CircleCheck };

interface GalleryEmptyStateProps {
  query: GalleryQuery;
  keyboardHeight: number;
  onShowAll: () => void;
}

export function GalleryEmptyState({
  query,
  keyboardHeight,
  onShowAll,
}: GalleryEmptyStateProps): ReactElement {
  return (
    <View style={[styles.container, { paddingBottom: keyboardHeight }]}>
      <EmptyState {...describeEmptyResult(query)}>
        {isFiltered(query) ? (
          <Button variant="outlined" label={galleryStrings.showAll} onPress={onShowAll} />
        ) : (
          <Button label={commonStrings.backToSketchbook} onPress={navigateBack} />
        )}
      </EmptyState>
    </View>
  );
}

function describeEmptyResult(query: GalleryQuery): ComponentProps<typeof EmptyState> {
  const searchText = query.searchText?.trim();
  if (!searchText)
    return { icon: FILTER_ICONS[query.filter], ...galleryStrings.empty[query.filter] };

  return {
    icon: Search,
    title: galleryStrings.noMatchesTitle,
    message: galleryStrings.formatNoMatches(searchText),
  };
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
