import { Image } from 'expo-image';
import { createContext, type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { getImageSize } from '@/features/drawings';
import type { Drawing } from '@/lib/database/schema/records';
import { useServices } from '@/lib/services/context';
import { lightColors, shadows, sizes } from '@/shared/theme/tokens';
import type { Size } from '@/shared/types/geometry';
import { fitSize } from '@/shared/utils/imageSize';

interface ImageObserver {
  onDisplay: (drawingId: string) => void;
  onError: (error: Error) => void;
}

/** Null in a preview, which no capture waits for. */
export const ImageObserverContext = createContext<ImageObserver | null>(null);

interface CardImageProps {
  drawing: Drawing;
  /** The drawing is shown whole, as large as fits in this size. */
  bounds: Size;
}

export function CardImage({ drawing, bounds }: CardImageProps): ReactElement {
  const { files } = useServices();
  const observer = use(ImageObserverContext);
  const size = fitSize(getImageSize(drawing), bounds);
  const isLarge = Math.max(size.width, size.height) > sizes.maxThumbnailLength;
  const path = isLarge ? drawing.imagePath : drawing.thumbPath;

  return (
    <View style={[styles.paper, size]}>
      <Image
        source={path === null ? null : { uri: files.getDocumentUri(path) }}
        contentFit="fill"
        cachePolicy="none"
        accessibilityIgnoresInvertColors
        onDisplay={() => observer?.onDisplay(drawing.id)}
        onError={({ error }) => observer?.onError(new Error(`failed to load ${path}: ${error}`))}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: lightColors.paper, boxShadow: shadows.paper },
});
