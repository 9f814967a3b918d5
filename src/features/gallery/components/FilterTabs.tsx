import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Touchable } from '@/shared/components/Touchable';
import { galleryStrings } from '@/shared/strings/gallery';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { maxFontScales, sizes, spacing } from '@/shared/theme/tokens';

import { useFilterCount } from '../hooks/useGalleryQueries';
import type { GalleryFilter } from '../utils/galleryQuery';

const TAB_PADDING = spacing.sm;

interface FilterTabsProps {
  artistId: string;
  drawingCount: number;
  activeFilter: GalleryFilter;
  onSelect: (filter: GalleryFilter) => void;
}

export function FilterTabs({
  artistId,
  drawingCount,
  activeFilter,
  onSelect,
}: FilterTabsProps): ReactElement {
  const styles = useStyles();
  const favoriteCount = useFilterCount(artistId, 'favorites');
  const reviewCount = useFilterCount(artistId, 'needsReview') ?? 0;

  function renderTab(filter: GalleryFilter, count: number | undefined): ReactElement {
    const isActive = filter === activeFilter;

    // The role stays `button`, because iOS has no trait for `tab`.
    return (
      <Touchable aria-selected={isActive} onPress={() => onSelect(filter)} style={styles.tab}>
        <View style={[styles.label, isActive && styles.activeLabel]}>
          <AppText
            weight={isActive ? 'semibold' : 'regular'}
            color={isActive ? 'textPrimary' : 'textSecondary'}
            maxFontSizeMultiplier={maxFontScales.bar}
          >
            {galleryStrings.filters[filter]} {count?.toLocaleString()}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <ScrollView
      testID="filter-tabs"
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.tabs}
    >
      {renderTab('all', drawingCount)}
      {renderTab('favorites', favoriteCount)}
      {(reviewCount > 0 || activeFilter === 'needsReview') && renderTab('needsReview', reviewCount)}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tabs: { paddingLeft: sizes.screenMargin - TAB_PADDING },
  tab: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: TAB_PADDING },
  label: {
    marginTop: 2,
    paddingVertical: 5,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  activeLabel: { borderBottomColor: colors.textPrimary },
}));
