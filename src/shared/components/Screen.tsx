import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastSlot } from '@/shared/feedback/ToastSlot';
import { viewerColors } from '@/shared/theme/tokens';
import { ColorsContext, useColors } from '@/shared/theme/useColors';

interface ScreenProps {
  /** `viewer` gives `children` the dark photo-viewing colors in both system appearances. */
  appearance?: 'system' | 'viewer';
  /** Pass false when the content scrolls under the home indicator and adds the inset itself. */
  hasBottomInset?: boolean;
  children?: ReactNode;
}

export function Screen({
  appearance = 'system',
  hasBottomInset = true,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const systemColors = useColors();
  const colors = appearance === 'viewer' ? viewerColors : systemColors;

  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingBottom: hasBottomInset ? insets.bottom : 0,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {isFocused && <StatusBar style={appearance === 'viewer' ? 'light' : 'auto'} />}
      <ColorsContext value={colors}>
        {children}
        <ToastSlot priority="fallback" style={!hasBottomInset && { marginBottom: insets.bottom }} />
      </ColorsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
