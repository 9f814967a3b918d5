import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Spinner } from '@/shared/components/Spinner';
import { TextButton } from '@/shared/components/TextButton';
import { captureStrings } from '@/shared/strings/capture';
import { commonStrings } from '@/shared/strings/common';
import { sizes, spacing } from '@/shared/theme/tokens';

interface CaptureHeaderProps {
  leading?: ReactNode;
  isFinishing: boolean;
  onDone: () => void;
  children?: ReactNode;
}

export function CaptureHeader({
  leading,
  isFinishing,
  onDone,
  children,
}: CaptureHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.side}>{leading}</View>
      {children}
      <View style={[styles.side, styles.trailing]}>
        {isFinishing ? (
          <Spinner accessibilityLabel={captureStrings.hints.saving} style={styles.spinner} />
        ) : (
          <TextButton label={commonStrings.done} onPress={onDone} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.headerHeight,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  side: { flex: 1, minWidth: 64 },
  trailing: { alignItems: 'flex-end' },
  spinner: { width: sizes.touchTarget },
});
