import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DrawingImage, type LightPreviews } from '@/features/drawings';
import type { LightMode } from '@/features/scanner';
import type { Drawing } from '@/lib/database/schema/records';
import { Spinner } from '@/shared/components/Spinner';
import { useSheetImageBounds } from '@/shared/hooks/useSheetImageBounds';
import { commonStrings } from '@/shared/strings/common';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii, shadows, spacing } from '@/shared/theme/tokens';

/** The sheet's title, controls and margins. */
const RESERVED_HEIGHT = 300;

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
  const bounds = useSheetImageBounds(RESERVED_HEIGHT);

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
