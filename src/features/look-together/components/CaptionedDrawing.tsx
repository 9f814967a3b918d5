import { Zoomable } from '@likashefqet/react-native-image-zoom';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';

import { DrawingImage, getImageSize } from '@/features/drawings';
import type { Drawing } from '@/lib/database/schema/records';
import { AppText } from '@/shared/components/AppText';
import { useLayoutSize } from '@/shared/hooks/useLayoutSize';
import { spacing } from '@/shared/theme/tokens';
import type { Size } from '@/shared/types/geometry';
import { formatStory } from '@/shared/utils/formatStory';
import { fitSize } from '@/shared/utils/imageSize';

/** A long story shrinks a tall drawing to this fraction of the height, and then scrolls. */
const MIN_IMAGE_HEIGHT_FRACTION = 0.55;
const SIDE_CAPTION_WIDTH_FRACTION = 0.3;

interface CaptionedDrawingProps {
  drawing: Drawing;
  /** The size of the parent. */
  size: Size;
}

/** A drawing with its title and whole story. A pinch zooms the drawing until the fingers lift. */
export function CaptionedDrawing({ drawing, size }: CaptionedDrawingProps): ReactElement {
  const [imageBounds, handleImageLayout] = useLayoutSize();
  const title = drawing.title.trim();
  const story = formatStory(drawing.note);
  const hasCaption = title !== '' || story !== null;
  const bounds = { width: size.width - 2 * spacing.md, height: size.height - 2 * spacing.sm };
  const calculateLayout = hasCaption && size.width > size.height ? calculateRow : calculateColumn;
  const layout = calculateLayout(getImageSize(drawing), bounds);

  return (
    <View style={[styles.container, layout.container]}>
      <View onLayout={handleImageLayout} style={[styles.imageArea, layout.image]}>
        <Zoomable style={styles.zoomable}>
          {imageBounds && (
            <DrawingImage
              drawing={drawing}
              resolution="full"
              bounds={imageBounds}
              allowDownscaling={false}
              style={styles.image}
            />
          )}
        </Zoomable>
      </View>
      {hasCaption && (
        <ScrollView
          alwaysBounceVertical={false}
          style={[styles.caption, layout.caption]}
          contentContainerStyle={styles.captionContent}
        >
          {title !== '' && (
            <AppText role="heading" variant="display" typeface="title" isCentered>
              {title}
            </AppText>
          )}
          {story !== null && (
            <AppText variant="largeStory" typeface="story" isCentered>
              {story}
            </AppText>
          )}
        </ScrollView>
      )}
    </View>
  );
}

type LayoutStyles = Record<'container' | 'image' | 'caption', ViewStyle>;

function calculateRow(imageSize: Size, { width, height }: Size): LayoutStyles {
  const captionWidth = width * SIDE_CAPTION_WIDTH_FRACTION;
  return {
    container: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
    image: fitSize(imageSize, { width: width - captionWidth - spacing.xl, height }),
    caption: { width: captionWidth, maxHeight: height },
  };
}

function calculateColumn(imageSize: Size, bounds: Size): LayoutStyles {
  const { height } = fitSize(imageSize, bounds);
  const minImageHeight = Math.min(height, bounds.height * MIN_IMAGE_HEIGHT_FRACTION);
  return {
    container: { gap: spacing.md },
    image: { height, flexShrink: 1 },
    caption: { maxHeight: bounds.height - minImageHeight - spacing.md },
  };
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    isolation: 'isolate',
  },
  // A zoomed drawing passes over the caption.
  imageArea: { zIndex: 1 },
  zoomable: { alignItems: 'center', justifyContent: 'center' },
  image: { position: 'absolute' },
  caption: { flexGrow: 0, flexShrink: 0 },
  captionContent: { gap: spacing.sm },
});
