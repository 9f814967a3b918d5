import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii } from '@/shared/theme/tokens';

interface TileProps {
  size: number;
  children?: ReactNode;
}

/** The square behind a thumbnail. Without `children`, it is the loading placeholder. */
export function Tile({ size, children }: TileProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.tile, { width: size, height: size }]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceInset,
  },
}));
