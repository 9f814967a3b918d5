import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '@/shared/hooks/useLayoutSize';
import { shadows, sizes, spacing } from '@/shared/theme/tokens';
import type { Size } from '@/shared/types/geometry';

import { PageSurface } from './PageSurface';
import { SpiralBinding } from './SpiralBinding';

/** The range of a page's width divided by its height. */
const MIN_ASPECT_RATIO = 0.5;
const MAX_ASPECT_RATIO = 0.8;
const FOOTER_HEIGHT = 52;

interface BookFrameProps {
  renderPages: (pageSize: Size) => ReactNode;
  footer?: ReactNode;
}

/** Centers a spiral-bound book in the available space. */
export function BookFrame({ renderPages, footer }: BookFrameProps): ReactElement {
  const [availableSize, handleLayout] = useLayoutSize();
  const pageSize = availableSize && calculatePageSize(availableSize);

  return (
    <View onLayout={handleLayout} style={styles.container}>
      {pageSize && (
        <View style={styles.book}>
          <View style={[styles.pages, pageSize]}>
            <PageSurface style={styles.bottomPage} />
            <PageSurface style={styles.middlePage} />
            {renderPages(pageSize)}
            <SpiralBinding height={pageSize.height} />
          </View>
          <View style={styles.footer}>{footer}</View>
        </View>
      )}
    </View>
  );
}

function calculatePageSize(availableSize: Size): Size {
  const maxHeight = availableSize.height - FOOTER_HEIGHT;
  return {
    width: Math.floor(Math.min(availableSize.width, maxHeight * MAX_ASPECT_RATIO)),
    height: Math.floor(Math.min(maxHeight, availableSize.width / MIN_ASPECT_RATIO)),
  };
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
  pages: { zIndex: 1 },
  bottomPage: { transform: [{ translateX: 7 }, { translateY: 5 }], boxShadow: shadows.raised },
  middlePage: { transform: [{ translateX: 3.5 }, { translateY: 2.5 }] },
  footer: { height: FOOTER_HEIGHT, justifyContent: 'flex-end' },
});
