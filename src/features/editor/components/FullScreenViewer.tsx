import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import type { Drawing } from '@/lib/database/schema/records';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { commonStrings } from '@/shared/strings/common';
import { spacing } from '@/shared/theme/tokens';

import { ZoomableDrawing } from './ZoomableDrawing';

const FADE_DURATION_MS = 180;

interface FullScreenViewerProps {
  drawing: Drawing;
  onClose: () => void;
}

export function FullScreenViewer({ drawing, onClose }: FullScreenViewerProps): ReactElement {
  return (
    <Animated.View
      role="dialog"
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      entering={FadeIn.duration(FADE_DURATION_MS)}
      exiting={FadeOut.duration(FADE_DURATION_MS)}
      style={StyleSheet.absoluteFill}
    >
      <Screen appearance="viewer">
        <View style={styles.content}>
          <ZoomableDrawing drawing={drawing} onTap={onClose} />
          <IconButton
            icon={X}
            label={commonStrings.close}
            variant="surface"
            onPress={onClose}
            style={styles.closeButton}
          />
        </View>
      </Screen>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  closeButton: { position: 'absolute', top: spacing.sm, right: spacing.md },
});
