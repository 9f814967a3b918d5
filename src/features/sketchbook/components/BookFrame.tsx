import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions, View } from 'react-native';

import { useLayoutSize } from '@/shared/hooks/useLayoutSize';
import { darkPageColors, lightColors, shadows, sizes, spacing } from '@/shared/theme/tokens';
import { ColorsContext } from '@/shared/theme/useColors';

import { type BookLayout, calculateBookLayout, type PageSide } from '../utils/bookLayout';
import { PageSurface } from './PageSurface';
import { SpiralBinding } from './SpiralBinding';

const FOOTER_HEIGHT = 58;

interface BookFrameProps {
  renderPages: (layout: BookLayout) => ReactNode;
  renderFooter?: (layout: BookLayout) => ReactNode;
}

/** Fills the available space with an open spiral-bound book. */
export function BookFrame({ renderPages, renderFooter }: BookFrameProps): ReactElement {
  const pageColors = useColorScheme() === 'dark' ? darkPageColors : lightColors;
  const windowSize = useWindowDimensions();
  const [size, handleLayout] = useLayoutSize();
  const layout =
    size && calculateBookLayout(windowSize, { ...size, height: size.height - FOOTER_HEIGHT });

  return (
    <View onLayout={handleLayout} style={styles.container}>
      {layout && (
        <View style={[styles.book, { width: layout.pageSize.width * layout.sides.length }]}>
          <ColorsContext value={pageColors}>
            <View style={styles.pages}>
              {layout.sides.map((side) => (
                <View key={side} style={layout.pageSize}>
                  <PageEdges side={side} />
                </View>
              ))}
              <View style={styles.openPages}>{renderPages(layout)}</View>
              <SpiralBinding layout={layout} />
            </View>
          </ColorsContext>
          <View style={styles.footer}>{renderFooter?.(layout)}</View>
        </View>
      )}
    </View>
  );
}

interface PageEdgesProps {
  side: PageSide;
}

/** The pages under the open one, which give the book its thickness. */
function PageEdges({ side }: PageEdgesProps): ReactElement {
  const direction = side === 'right' ? 1 : -1;

  return (
    <>
      <PageSurface
        side={side}
        style={{
          transform: [{ translateX: 7 * direction }, { translateY: 5 }],
          boxShadow: shadows.raised,
        }}
      />
      <PageSurface
        side={side}
        style={{ transform: [{ translateX: 3.5 * direction }, { translateY: 2.5 }] }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.sm + spacing.xs,
    marginHorizontal: sizes.screenMargin,
  },
  book: { position: 'absolute', isolation: 'isolate' },
  // A turning page passes over the footer.
  pages: { flexDirection: 'row', zIndex: 1 },
  openPages: { position: 'absolute', inset: 0, flexDirection: 'row', isolation: 'isolate' },
  footer: {
    height: FOOTER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingTop: 10,
  },
});
