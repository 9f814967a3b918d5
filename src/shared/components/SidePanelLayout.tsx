import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii, sizes, spacing } from '@/shared/theme/tokens';

/** True in a landscape iPad window. */
export function useHasTwoColumns(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && width >= sizes.minTwoColumnWindowWidth;
}

interface SidePanelLayoutProps {
  /** Rendered only in a window with two columns. */
  panel: ReactNode;
  children: ReactNode;
}

/** Fills its parent with `children`, beside `panel` in a window with two columns. */
export function SidePanelLayout({ panel, children }: SidePanelLayoutProps): ReactElement {
  const styles = useStyles();
  const hasTwoColumns = useHasTwoColumns();

  return (
    <View style={styles.row}>
      {hasTwoColumns && (
        <View style={styles.column}>
          <View style={styles.panel}>{panel}</View>
        </View>
      )}
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  panel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: sizes.screenMargin,
    marginRight: 0,
    padding: spacing.xl,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceInset,
    overflow: 'hidden',
  },
}));
