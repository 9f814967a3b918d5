import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useRef } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { IconButton } from '@/shared/components/IconButton';
import { Pager, type PagerHandle } from '@/shared/pager/Pager';
import { albumStrings } from '@/shared/strings/album';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { lightColors, maxFontScales, shadows, spacing } from '@/shared/theme/tokens';
import type { Size } from '@/shared/types/geometry';
import { fitSize } from '@/shared/utils/imageSize';

import { BLANK_PAGE } from '../layout/layOutAlbum';
import type { AlbumLayout, PageLayout } from '../types';
import { AlbumPage } from './AlbumPage';

interface AlbumPagerProps {
  layout: AlbumLayout;
  /** The area above the controls. It is the same for every shape, so the form does not move. */
  size: Size;
  /** The open spread. An index beyond the last spread opens the last one. */
  selectedIndex: number;
  onSelect: (spreadIndex: number) => void;
  style?: StyleProp<ViewStyle>;
}

/** Spread 0 is the cover. Spread 1 is the inside of the cover and page 1. */
export function AlbumPager({
  layout,
  size,
  selectedIndex,
  onSelect,
  style,
}: AlbumPagerProps): ReactElement {
  const styles = useStyles();
  const pagerRef = useRef<PagerHandle>(null);
  const spreadCount = 2 + Math.floor(layout.pages.length / 2);
  const spreadIndex = Math.min(selectedIndex, spreadCount - 1);

  function renderSpread(index: number): ReactElement {
    const isCurrent = index === spreadIndex;
    const pages = getSpreadPages(layout, index);
    const pageSize = fitSize(layout.trimSize, {
      width: (size.width - 2 * spacing.lg) / pages.length,
      height: size.height - 2 * spacing.lg,
    });
    return (
      <View
        aria-hidden={!isCurrent}
        testID={isCurrent ? 'current-spread' : undefined}
        style={styles.slide}
      >
        <View style={styles.spread}>
          {pages.map((page, side) => (
            <AlbumPage key={side} page={page} trimSize={layout.trimSize} width={pageSize.width} />
          ))}
          {index > 0 && <View style={[styles.gutter, { left: pageSize.width }]} />}
        </View>
      </View>
    );
  }

  return (
    <View style={[styles.container, style]}>
      <Pager
        key={size.width}
        ref={pagerRef}
        size={size}
        pageIndex={spreadIndex}
        pageCount={spreadCount}
        renderPage={renderSpread}
        onPageChange={onSelect}
      />
      <View style={styles.controls}>
        <IconButton
          icon={ChevronLeft}
          label={albumStrings.previousPages}
          disabled={spreadIndex === 0}
          onPress={() => pagerRef.current?.turnPage(-1)}
        />
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={maxFontScales.bar}
          isCentered
          style={styles.label}
        >
          {formatSpreadLabel(spreadIndex, layout.pages.length)}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label={albumStrings.nextPages}
          disabled={spreadIndex === spreadCount - 1}
          onPress={() => pagerRef.current?.turnPage(1)}
        />
      </View>
    </View>
  );
}

function getPageNumbers(spreadIndex: number): [number, number] {
  return [2 * spreadIndex - 2, 2 * spreadIndex - 1];
}

function getSpreadPages({ cover, pages }: AlbumLayout, spreadIndex: number): PageLayout[] {
  if (spreadIndex === 0) return [cover];
  return getPageNumbers(spreadIndex).map((pageNumber) => pages[pageNumber - 1] ?? BLANK_PAGE);
}

function formatSpreadLabel(spreadIndex: number, pageCount: number): string {
  if (spreadIndex === 0) return albumStrings.cover;
  const [left, right] = getPageNumbers(spreadIndex);
  return albumStrings.formatPageRange(Math.max(left, 1), Math.min(right, pageCount), pageCount);
}

const useStyles = createThemedStyles((colors) => ({
  container: { justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.surfaceInset },
  slide: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  spread: { flexDirection: 'row', overflow: 'hidden', boxShadow: shadows.raised },
  gutter: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: lightColors.separator,
    boxShadow: shadows.gutter,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    marginTop: -spacing.md,
  },
  label: { minWidth: 140 },
}));
