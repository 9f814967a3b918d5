import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Touchable } from '@/shared/components/Touchable';
import { type ColorName, spacing } from '@/shared/theme/tokens';

import { useRowStyles } from '../hooks/useRowStyles';
import { CircleIcon } from './CircleIcon';

interface TransportRowProps {
  button: { icon: LucideIcon; label: string; color: ColorName; onPress: () => void };
  title: string;
  time: string;
  /** The progress bar or the level meter. */
  indicator: ReactNode;
  /** The icon buttons at the end of the row. */
  children?: ReactNode;
}

/** The layout that playback and recording share. */
export function TransportRow({
  button,
  title,
  time,
  indicator,
  children,
}: TransportRowProps): ReactElement {
  const rowStyles = useRowStyles();

  return (
    <View style={rowStyles.row}>
      <Touchable aria-label={button.label} onPress={button.onPress}>
        <CircleIcon icon={button.icon} fill={button.color} />
      </Touchable>
      <View style={styles.body}>
        <View style={styles.labels}>
          <AppText weight="medium">{title}</AppText>
          <AppText variant="caption" color="textSecondary" style={styles.time}>
            {time}
          </AppText>
        </View>
        {indicator}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: 6 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  time: { fontVariant: ['tabular-nums'] },
  // Aligns the last icon, not its touch target, with the screen margin.
  actions: { flexDirection: 'row', marginHorizontal: -11 },
});
