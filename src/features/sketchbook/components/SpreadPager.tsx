import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { type SharedValue, useReducedMotion } from 'react-native-reanimated';

import { Pager } from '@/shared/pager/Pager';

import type { BookLayout } from '../utils/bookLayout';
import { PAGE_CORNERS, PageSurface } from './PageSurface';
import { TurningPage } from './TurningPage';

interface SpreadPagerProps {
  layout: BookLayout;
  /** Any page of the open spread. */
  pageIndex: number;
  pageCount: number;
  /** `pageIndex` equals `pageCount` for the page that completes the last spread of an odd count. */
  renderPage: (pageIndex: number, isOpen: boolean) => ReactNode;
  onPageChange: (pageIndex: number) => void;
}

/** Turns a book one spread at a time. With Reduce Motion, the spreads slide instead. */
export function SpreadPager({
  layout,
  pageIndex,
  pageCount,
  renderPage,
  onPageChange,
}: SpreadPagerProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const { pageSize, sides } = layout;
  const pagesPerSpread = sides.length;
  const openSpreadIndex = Math.floor(pageIndex / pagesPerSpread);

  /** Stacks the spreads, with the one whose page is lifted on top. */
  function getSpreadStyle(relativeProgress: number): ViewStyle {
    'worklet';
    if (Math.abs(relativeProgress) >= 0.999) return { opacity: 0, zIndex: 0 };
    const isOnTop = pagesPerSpread === 1 ? relativeProgress <= 0 : Math.abs(relativeProgress) < 0.5;
    return { opacity: 1, zIndex: isOnTop ? 2 : 1 };
  }

  function renderSpread(spreadIndex: number, relativeProgress: SharedValue<number>): ReactElement {
    const isOpen = spreadIndex === openSpreadIndex;

    return (
      <View style={styles.spread}>
        {sides.map((side, sideIndex) => {
          const content = renderPage(spreadIndex * pagesPerSpread + sideIndex, isOpen);
          // iOS sorts sibling layers by depth. As the only child of a native view, the rotated
          // layer is flattened into that view and cannot intersect other pages or the binding.
          return (
            <View key={side} collapsable={false} style={styles.page}>
              {isMotionReduced ? (
                <PageSurface side={side}>{content}</PageSurface>
              ) : (
                <TurningPage layout={layout} side={side} relativeProgress={relativeProgress}>
                  {content}
                </TurningPage>
              )}
            </View>
          );
        })}
      </View>
    );
  }

  return (
    <Pager
      key={`${pagesPerSpread} ${pageSize.width}`}
      size={{ width: pageSize.width * pagesPerSpread, height: pageSize.height }}
      pageIndex={openSpreadIndex}
      pageCount={Math.ceil(pageCount / pagesPerSpread)}
      renderPage={renderSpread}
      getPageStyle={isMotionReduced ? undefined : getSpreadStyle}
      style={isMotionReduced ? sides.map((side) => PAGE_CORNERS[side]) : styles.unclipped}
      onPageChange={(spreadIndex) => onPageChange(spreadIndex * pagesPerSpread)}
    />
  );
}

const styles = StyleSheet.create({
  spread: { flex: 1, flexDirection: 'row' },
  page: { flex: 1 },
  unclipped: { overflow: 'visible' },
});
