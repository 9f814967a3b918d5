import { Image } from 'expo-image';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { Drawing } from '@/lib/database/schema/records';
import { useServices } from '@/lib/services/context';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { drawingStrings } from '@/shared/strings/drawings';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { maxFontScales, shadows, spacing } from '@/shared/theme/tokens';
import type { Size } from '@/shared/types/geometry';
import { fitSize } from '@/shared/utils/imageSize';

import { preparePages } from '../pipeline/preparePages';
import { getDisplayTitle, getImageSize } from '../utils/drawingFields';

interface DrawingImageProps {
  drawing: Drawing;
  resolution: 'full' | 'thumbnail';
  /** The drawing is shown whole, as large as fits in this size. */
  bounds: Size;
  /** Pass false when the image can be zoomed beyond `bounds`. */
  allowDownscaling?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function DrawingImage({
  drawing,
  resolution,
  bounds,
  allowDownscaling = true,
  style,
}: DrawingImageProps): ReactElement {
  const styles = useStyles();
  const services = useServices();
  const { files } = services;
  const { imagePath, thumbPath } = drawing;
  const size = fitSize(getImageSize(drawing), bounds);

  if (imagePath === null || thumbPath === null) {
    return (
      <View style={[styles.placeholder, size, style]}>
        <Icon icon={CloudDownload} color="textSecondary" />
        {resolution === 'full' && (
          <AppText
            variant="caption"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={maxFontScales.bar}
          >
            {drawingStrings.imagePending}
          </AppText>
        )}
      </View>
    );
  }

  const thumbnail = { uri: files.getDocumentUri(thumbPath) };
  return (
    <View style={[styles.paper, size, style]}>
      <Image
        source={resolution === 'full' ? { uri: files.getDocumentUri(imagePath) } : thumbnail}
        placeholder={resolution === 'full' ? thumbnail : undefined}
        placeholderContentFit="fill"
        contentFit="fill"
        allowDownscaling={allowDownscaling}
        // By default, iOS caches the full-size bitmap and downscales it on the main thread.
        enforceEarlyResizing={allowDownscaling}
        cachePolicy="memory"
        recyclingKey={imagePath}
        // Renders a missing page or thumbnail again.
        onError={() => void preparePages(services, [drawing.id]).catch(console.warn)}
        accessibilityLabel={getDisplayTitle(drawing)}
        accessibilityIgnoresInvertColors
        style={styles.image}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  paper: {
    borderRadius: 2,
    backgroundColor: colors.surfaceInset,
    boxShadow: shadows.paper,
    pointerEvents: 'none',
  },
  image: { flex: 1, borderRadius: 2 },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    overflow: 'hidden',
    borderRadius: 2,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surfaceInset,
  },
}));
