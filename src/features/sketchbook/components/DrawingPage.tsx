import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useRef, useState } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet, View } from 'react-native';

import {
  DrawingImage,
  FavoriteButton,
  getDisplayTitle,
  getImageSize,
  useDrawing,
} from '@/features/drawings';
import { ListenButton } from '@/features/voice-notes';
import type { Drawing } from '@/lib/database/schema/records';
import { IconButton } from '@/shared/components/IconButton';
import { useLayoutSize } from '@/shared/hooks/useLayoutSize';
import { MIN_SWIPE_DISTANCE } from '@/shared/pager/Pager';
import { commonStrings } from '@/shared/strings/common';
import { sketchbookStrings } from '@/shared/strings/sketchbook';
import { sizes, spacing } from '@/shared/theme/tokens';
import type { Size } from '@/shared/types/geometry';
import type { CalendarDate } from '@/shared/utils/calendarDate';
import { fitSize } from '@/shared/utils/imageSize';

import { PageCaption } from './PageCaption';
import { BINDING_MARGIN } from './PageSurface';

/** Keeps the start of a swipe from showing the pressed appearance. */
const PRESS_DELAY_MS = 90;
const MARGIN_TO_WIDTH_RATIO = 0.045;
const FOOTER_HEIGHT = sizes.touchTarget + spacing.lg;
/** A long story shrinks a tall drawing to this fraction of the height that they share. */
const MIN_IMAGE_HEIGHT_FRACTION = 0.62;

interface DrawingPageProps {
  drawingId: string;
  birthday: CalendarDate | null;
  size: Size;
  resolution: 'full' | 'thumbnail';
  isOpen: boolean;
  onPress: () => void;
  onShare: (drawing: Drawing) => void;
}

/** Centers the drawing and its caption as one group, above the page's buttons. */
export function DrawingPage({
  drawingId,
  birthday,
  size,
  resolution,
  isOpen,
  onPress,
  onShare,
}: DrawingPageProps): ReactElement | null {
  const [imageBounds, handleImageLayout] = useLayoutSize();
  const pressStartX = useRef(0);

  // The previous drawing stays until the next has loaded, so that a jump shows no blank page.
  const loadedDrawing = useDrawing(drawingId);
  const [drawing, setDrawing] = useState(loadedDrawing);
  if (loadedDrawing && loadedDrawing !== drawing) setDrawing(loadedDrawing);

  function handlePressIn({ nativeEvent }: GestureResponderEvent): void {
    pressStartX.current = nativeEvent.pageX;
  }

  function handlePress({ nativeEvent }: GestureResponderEvent): void {
    const isSwipe = Math.abs(nativeEvent.pageX - pressStartX.current) > MIN_SWIPE_DISTANCE;
    if (!isSwipe) onPress();
  }

  if (!drawing) return null;

  const margin = Math.round(size.width * MARGIN_TO_WIDTH_RATIO);
  const bodySize = {
    width: size.width - 2 * margin - BINDING_MARGIN,
    height: size.height - margin - FOOTER_HEIGHT,
  };
  const maxImageHeight = fitSize(getImageSize(drawing), bodySize).height;
  const minImageHeight = Math.min(maxImageHeight, bodySize.height * MIN_IMAGE_HEIGHT_FRACTION);

  return (
    <Pressable
      testID={isOpen && drawing.id === drawingId ? 'current-page' : undefined}
      accessible={false}
      unstable_pressDelay={PRESS_DELAY_MS}
      onPressIn={handlePressIn}
      onPress={handlePress}
      style={{ paddingTop: margin, paddingHorizontal: margin }}
    >
      {({ pressed }) => (
        <>
          <View style={[styles.body, bodySize]}>
            <View
              accessible
              role="button"
              aria-label={sketchbookStrings.formatOpenLabel(getDisplayTitle(drawing))}
              onLayout={handleImageLayout}
              style={[styles.imageArea, { height: maxImageHeight }]}
            >
              {imageBounds && (
                <DrawingImage
                  drawing={drawing}
                  resolution={resolution}
                  bounds={imageBounds}
                  style={[styles.image, pressed && styles.pressedImage]}
                />
              )}
            </View>
            <PageCaption
              drawing={drawing}
              birthday={birthday}
              bounds={{ ...bodySize, height: bodySize.height - minImageHeight - spacing.md }}
            />
          </View>
          <View key={drawing.id} style={styles.footer}>
            <ListenButton drawing={drawing} isActive={isOpen} />
            <IconButton
              icon={Share}
              label={commonStrings.share}
              disabled={drawing.imagePath === null}
              onPress={() => onShare(drawing)}
              style={styles.shareButton}
            />
            <FavoriteButton drawing={drawing} />
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  body: { justifyContent: 'center', gap: spacing.md },
  imageArea: { flexShrink: 1, alignItems: 'center', justifyContent: 'center' },
  image: { position: 'absolute' },
  pressedImage: { transform: [{ scale: 0.985 }] },
  footer: {
    height: FOOTER_HEIGHT,
    flexDirection: 'row',
    paddingVertical: spacing.lg / 2,
    marginRight: -10,
  },
  shareButton: { marginLeft: 'auto' },
});
