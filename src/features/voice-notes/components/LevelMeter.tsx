import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii } from '@/shared/theme/tokens';

/** Enough for the widest row. A narrower row clips the oldest bars. */
const BAR_COUNT = 100;
const BAR_WIDTH = 3;
const METER_HEIGHT = 28;

interface LevelMeterProps {
  /** From 0 to 1, oldest first. The latest is drawn at the right edge. */
  levels: number[];
}

export function LevelMeter({ levels }: LevelMeterProps): ReactElement {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.meter}>
      {range(-BAR_COUNT, 0).map((offset) => {
        const level = levels.at(offset);
        const height = Math.max(BAR_WIDTH, (level ?? 0) * METER_HEIGHT);
        return (
          <View
            key={offset}
            style={[styles.bar, level !== undefined && styles.recordedBar, { height }]}
          />
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  meter: {
    flex: 1,
    height: METER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: BAR_WIDTH,
    overflow: 'hidden',
  },
  bar: { width: BAR_WIDTH, borderRadius: radii.full, backgroundColor: colors.separator },
  recordedBar: { backgroundColor: colors.destructive },
}));
