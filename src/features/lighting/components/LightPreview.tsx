import { clamp } from 'es-toolkit/math';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DrawingImage, type LightPreviews } from '@/features/drawings';
import type { LightMode } from '@/features/scanner';
import type { Drawing } from '@/lib/database/schema/records';
import { Spinner } from '@/shared/components/Spinner';
import { commonStrings } from '@/shared/strings/common';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { maxFontScales, radii, shadows, sizes, spacing } from '@/shared/theme/tokens';

/** The sheet's title, controls and margins. The preview can take the rest of the safe area. */
const RESERVED_HEIGHT = 300;
const MIN_PREVIEW_HEIGHT = 200;

interface LightPreviewProps {
  drawing: Drawing;
  lightMode: LightMode;
  previews: LightPreviews | undefined;
  isLoading: boolean;
}

/** Stacks all `previews` over the current page, so that switching between them never flickers. */
export function LightPreview({
  drawing,
  lightMode,
  previews,
  isLoading,
}: LightPreviewProps): ReactElement {
  const styles = useStyles();
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const reservedHeight = RESERVED_HEIGHT * clamp(fontScale, 1, maxFontScales.bar);
  const bounds = {
    width: Math.min(width, sizes.maxContentWidth) - 2 * sizes.screenMargin,
    height: Math.max(height - insets.top - insets.bottom - reservedHeight, MIN_PREVIEW_HEIGHT),
  };

  return (
    <View style={styles.container}>
      <DrawingImage drawing={drawing} resolution="full" bounds={bounds} />
      {previews &&
        Object.entries(previews).map(([previewMode, { uri }]) => (
          <View
            key={previewMode}
            aria-hidden
            style={[styles.layer, previewMode !== lightMode && styles.hidden]}
          >
            <Image
              source={{ uri }}
              contentFit="fill"
              cachePolicy="none"
              accessibilityIgnoresInvertColors
              style={styles.image}
            />
          </View>
        ))}
      {isLoading && lightMode !== drawing.lightMode && (
        <View style={styles.spinner}>
          <Spinner aria-label={commonStrings.preparing} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute', inset: 0 },
  hidden: { opacity: 0 },
  image: { flex: 1, borderRadius: 2 },
  spinner: {
    position: 'absolute',
    padding: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
}));
