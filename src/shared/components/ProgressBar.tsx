import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii } from '@/shared/theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ fraction }: ProgressBarProps): ReactElement {
  const styles = useStyles();

  return (
    <View
      role="progressbar"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 3,
    borderRadius: radii.full,
    backgroundColor: colors.imageOutline,
    overflow: 'hidden',
  },
  fill: { height: '100%', backgroundColor: colors.textPrimary },
}));
