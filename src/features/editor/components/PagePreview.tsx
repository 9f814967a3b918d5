import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Drawing } from '@/lib/database/schema/records';
import { pageDetailStrings } from '@/shared/strings/editor';

import type { PageNavigation } from '../types';
import { ZoomableDrawing } from './ZoomableDrawing';

/** Leaves room for the drawing's shadow inside the clipping viewport. */
export const PREVIEW_INSET = 10;

/** Exceeds the activation distance of a zoomed drawing's pan, which therefore takes priority. */
const SWIPE_ACTIVATION_DISTANCE = 20;
const PAGE_CHANGE_DISTANCE = 70;
/** A swipe counts as far as it would travel in this time after its release. */
const PROJECTION_SECONDS = 0.15;

interface PagePreviewProps {
  /** Use its id as the `key`, which resets the swipe and the zoom. */
  drawing: Drawing;
  pendingRotation: number;
  pageNavigation: PageNavigation;
  onOpenViewer: () => void;
}

/** The drawing, which a horizontal swipe exchanges for the previous or the next one. */
export function PagePreview({
  drawing,
  pendingRotation,
  pageNavigation: { showPreviousPage, showNextPage },
  onOpenViewer,
}: PagePreviewProps): ReactElement {
  const { width } = useWindowDimensions();
  const offsetX = useSharedValue(0);

  const swipeGesture = Gesture.Pan()
    .maxPointers(1)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      'worklet';
      offsetX.set(translationX);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      'worklet';
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      const showPage = distance < 0 ? showNextPage : showPreviousPage;
      if (isCompleted && showPage && Math.abs(distance) >= PAGE_CHANGE_DISTANCE) {
        offsetX.set(withTiming(Math.sign(distance) * width));
        scheduleOnRN(showPage);
      } else {
        offsetX.set(withTiming(0));
      }
    });

  const swipeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  return (
    <GestureDetector gesture={swipeGesture}>
      <View
        accessible
        role="button"
        aria-label={pageDetailStrings.viewFullScreen}
        onAccessibilityTap={onOpenViewer}
        style={styles.viewport}
      >
        <Animated.View style={[styles.content, swipeStyle]}>
          <ZoomableDrawing
            drawing={drawing}
            inset={PREVIEW_INSET}
            pendingRotation={pendingRotation}
            onTap={onOpenViewer}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
