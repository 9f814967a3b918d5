import { Zoomable } from '@likashefqet/react-native-image-zoom';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Drawing } from '@/lib/database/schema/records';
import { useLayoutSize } from '@/shared/hooks/useLayoutSize';

import { RotatingImage } from './RotatingImage';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableDrawingProps {
  drawing: Drawing;
  /** The minimum space around the drawing before it is zoomed. */
  inset?: number;
  pendingRotation?: number;
  onTap: () => void;
}

/** Fills its parent with the drawing, which a pinch or a double tap zooms. */
export function ZoomableDrawing({
  drawing,
  inset = 0,
  pendingRotation = 0,
  onTap,
}: ZoomableDrawingProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();

  return (
    <View onLayout={handleLayout} style={styles.viewport}>
      {size && (
        <Zoomable
          // A new image or a new viewport resets the zoom.
          key={`${drawing.imagePath} ${size.width}`}
          maxScale={MAX_SCALE}
          doubleTapScale={DOUBLE_TAP_SCALE}
          isDoubleTapEnabled
          isSingleTapEnabled
          onSingleTap={onTap}
          style={styles.content}
        >
          <RotatingImage
            drawing={drawing}
            pendingRotation={pendingRotation}
            bounds={{ width: size.width - 2 * inset, height: size.height - 2 * inset }}
          />
        </Zoomable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { alignItems: 'center', justifyContent: 'center' },
});
