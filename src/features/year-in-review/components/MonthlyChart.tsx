import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { commonStrings } from '@/shared/strings/common';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { maxFontScales, radii, spacing } from '@/shared/theme/tokens';

import type { MonthSummary } from '../types';

const MIN_CHART_HEIGHT = 92;
const EMPTY_BAR_HEIGHT = 2;

interface MonthlyChartProps {
  months: MonthSummary[];
  busiestIndex: number;
}

/** Hidden from VoiceOver, because the month grid has the same counts. */
export function MonthlyChart({ months, busiestIndex }: MonthlyChartProps): ReactElement {
  const styles = useStyles();
  const maxCount = months[busiestIndex].drawingCount;

  return (
    <View aria-hidden style={styles.chart}>
      {months.map(({ drawingCount }, monthIndex) => (
        <View key={monthIndex} style={styles.column}>
          <View style={{ flexGrow: maxCount - drawingCount }} />
          {drawingCount > 0 && <ChartLabel text={String(drawingCount)} />}
          <View
            style={[
              styles.bar,
              monthIndex === busiestIndex && styles.busiestBar,
              { flexGrow: drawingCount },
            ]}
          />
          <ChartLabel text={commonStrings.monthNames[monthIndex][0]} />
        </View>
      ))}
    </View>
  );
}

interface ChartLabelProps {
  text: string;
}

function ChartLabel({ text }: ChartLabelProps): ReactElement {
  return (
    <AppText
      variant="caption"
      color="textSecondary"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={maxFontScales.bar}
    >
      {text}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: {
    flexGrow: 1,
    minHeight: MIN_CHART_HEIGHT,
    flexDirection: 'row',
    marginHorizontal: -spacing.xs,
  },
  column: { flex: 1, alignItems: 'center' },
  bar: {
    width: '72%',
    height: EMPTY_BAR_HEIGHT,
    marginBottom: spacing.xs,
    borderRadius: radii.sm / 2,
    backgroundColor: colors.controlBorder,
  },
  busiestBar: { backgroundColor: colors.highlight },
}));
