import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawingImage, useDrawing } from '@/features/drawings';
import { shadows } from '@/shared/theme/tokens';

interface DragPreviewProps {
  id: string;
  tileSize: number;
}

/** The copy of the dragged thumbnail that follows the pointer. */
export function DragPreview({ id, tileSize }: DragPreviewProps): ReactElement {
  const drawing = useDrawing(id);
  const size = { width: tileSize, height: tileSize };

  return (
    <View testID="drag-preview" style={[styles.preview, size]}>
      {drawing && (
        <DrawingImage drawing={drawing} resolution="thumbnail" bounds={size} style={styles.image} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    transform: [{ scale: 1.06 }, { rotate: '-3deg' }],
  },
  image: { boxShadow: `${shadows.paper}, ${shadows.raised}` },
});
