import { router } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet, View } from 'react-native';

import { DrawingImage, getDisplayTitle, useDrawing } from '@/features/drawings';
import { useLayoutSize } from '@/shared/hooks/useLayoutSize';
import { sketchbookStrings } from '@/shared/strings/sketchbook';
import { spacing } from '@/shared/theme/tokens';
import type { CalendarDate } from '@/shared/utils/calendarDate';

import { PageCaption } from './PageCaption';
import { MIN_SWIPE_DISTANCE } from './Pager';

/** Keeps the start of a swipe from showing the pressed appearance. */
const PRESS_DELAY_MS = 90;

interface DrawingPageProps {
  drawingId: string;
  birthday: CalendarDate | null;
  resolution: 'full' | 'thumbnail';
  isCurrent: boolean;
}

export function DrawingPage({
  drawingId,
  birthday,
  resolution,
  isCurrent,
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
    if (!isSwipe) router.navigate(`/drawings/${drawingId}`);
  }

  if (!drawing) return null;

  return (
    <Pressable
      testID={isCurrent && drawing.id === drawingId ? 'current-page' : undefined}
      accessible={false}
      unstable_pressDelay={PRESS_DELAY_MS}
      onPressIn={handlePressIn}
      onPress={handlePress}
      style={styles.page}
    >
      {({ pressed }) => (
        <>
          <View
            accessible
            role="button"
            aria-label={sketchbookStrings.formatOpenLabel(getDisplayTitle(drawing))}
            onLayout={handleImageLayout}
            style={styles.imageArea}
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
            key={drawing.id}
            drawing={drawing}
            birthday={birthday}
            isCurrent={isCurrent}
          />
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: spacing.md, marginLeft: 14, padding: '5%' },
  imageArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  image: { position: 'absolute' },
  pressedImage: { transform: [{ scale: 0.985 }] },
});
