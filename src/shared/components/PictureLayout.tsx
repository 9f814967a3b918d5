import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';

import { useLayoutSize } from '@/shared/hooks/useLayoutSize';
import { useHasTwoColumns, useIsWindowWide } from '@/shared/hooks/windowSize';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii, sizes, spacing } from '@/shared/theme/tokens';
import type { Size } from '@/shared/types/geometry';

import { CornerSun } from './CornerSun';
import { ScrollContent } from './ScrollContent';

const MIN_PICTURE_HEIGHT = 88;
const MIN_PANEL_HEIGHT = 240;
const MAX_HEIGHT_FRACTION = 0.6;
const SUN_SIZE = 140;

interface PictureLayoutProps {
  renderPicture: (bounds: Size) => ReactNode;
  /**
   * The fraction of the window's height that a picture above `children` takes, in a narrow and in a
   * wide window. By default, the picture takes the height that `children` leave.
   */
  heightFractions?: { narrow: number; wide: number };
  /** Draws the corner sun on the panel. */
  hasSun?: boolean;
  children: ReactNode;
}

/**
 * Fills its parent with a picture above a scrolling column of `children`, or beside it in a window
 * with two columns. In a wide window, the picture lies on a panel.
 */
export function PictureLayout({
  renderPicture,
  heightFractions,
  hasSun = false,
  children,
}: PictureLayoutProps): ReactElement {
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const isWindowWide = useIsWindowWide();
  const hasTwoColumns = useHasTwoColumns();
  const [bounds, handleLayout] = useLayoutSize();
  const heightFraction = heightFractions?.[isWindowWide ? 'wide' : 'narrow'];
  const heightStyle: ViewStyle = heightFraction
    ? { height: heightFraction * windowHeight }
    : { flexGrow: 1, maxHeight: MAX_HEIGHT_FRACTION * windowHeight };

  const picture = heightFraction !== 0 && (
    <View
      style={[isWindowWide ? styles.panel : styles.area, hasTwoColumns ? styles.side : heightStyle]}
    >
      {isWindowWide && hasSun && <CornerSun size={SUN_SIZE} />}
      <View onLayout={handleLayout} style={[styles.picture, isWindowWide && styles.insetPicture]}>
        {bounds && renderPicture(bounds)}
      </View>
    </View>
  );

  return (
    <View style={styles.row}>
      {hasTwoColumns && picture}
      <ScrollContent style={styles.scrollView} contentContainerStyle={styles.content}>
        {!hasTwoColumns && picture}
        <View style={[styles.column, isWindowWide && styles.wideColumn]}>{children}</View>
      </ScrollContent>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flex: 1, flexDirection: 'row' },
  area: { minHeight: MIN_PICTURE_HEIGHT, marginTop: spacing.sm },
  panel: {
    minHeight: MIN_PANEL_HEIGHT,
    marginVertical: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceInset,
    overflow: 'hidden',
  },
  side: { flex: 1, marginLeft: sizes.screenMargin, marginBottom: sizes.screenMargin },
  picture: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  insetPicture: { inset: spacing.xl },
  scrollView: { flex: 1 },
  content: { maxWidth: '100%', paddingBottom: spacing.sm },
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth - 2 * sizes.screenMargin,
    alignSelf: 'center',
  },
  wideColumn: { marginVertical: 'auto', paddingVertical: spacing.md },
}));
