import type { LucideIcon } from 'lucide-react-native';
import Crop from 'lucide-react-native/icons/crop';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { galleryStrings } from '@/shared/strings/gallery';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { maxFontScales, sizes, spacing } from '@/shared/theme/tokens';

import type { GalleryFilter } from '../types';

const TAB_PADDING = spacing.sm;
/** The window widths, at the default text size, that the three tabs need with both or one label. */
const MIN_WIDTH_FOR_TWO_LABELS = 440;
const MIN_WIDTH_FOR_ONE_LABEL = 375;

interface FilterTabsProps {
  counts: Record<GalleryFilter, number>;
  activeFilter: GalleryFilter;
  onSelect: (filter: GalleryFilter) => void;
}

export function FilterTabs({ counts, activeFilter, onSelect }: FilterTabsProps): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / Math.min(fontScale, maxFontScales.bar);
  const hasReviewTab = counts.needsReview > 0 || activeFilter === 'needsReview';

  /** `icon` replaces the tab's label. */
  function renderTab(filter: GalleryFilter, icon: LucideIcon | null): ReactElement {
    const isActive = filter === activeFilter;
    const color = isActive ? 'textPrimary' : 'textSecondary';
    const count = counts[filter].toLocaleString();
    const label = `${galleryStrings.filters[filter]} ${count}`;

    // The role stays `button`, because iOS has no trait for `tab`.
    return (
      <Touchable
        aria-label={label}
        aria-selected={isActive}
        onPress={() => onSelect(filter)}
        style={styles.tab}
      >
        <View style={[styles.label, isActive && styles.activeLabel]}>
          {icon && <Icon icon={icon} size={sizes.smallIcon} color={color} />}
          <AppText
            weight={isActive ? 'semibold' : 'regular'}
            color={color}
            maxFontSizeMultiplier={maxFontScales.bar}
          >
            {icon ? count : label}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <ScrollView
      testID="filter-tabs"
      horizontal
      scrollsToTop={false}
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.tabs}
    >
      {renderTab('all', null)}
      {renderTab('favorites', hasReviewTab && scaledWidth < MIN_WIDTH_FOR_TWO_LABELS ? Star : null)}
      {hasReviewTab &&
        renderTab('needsReview', scaledWidth < MIN_WIDTH_FOR_ONE_LABEL ? Crop : null)}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tabs: { paddingLeft: sizes.screenMargin - TAB_PADDING },
  tab: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: TAB_PADDING },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: 2,
    paddingVertical: 5,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  activeLabel: { borderBottomColor: colors.textPrimary },
}));
