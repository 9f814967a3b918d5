import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DrawingImage, useDrawing } from '@/features/drawings';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { shadows } from '@/shared/theme/tokens';

interface DragPreviewProps {
  id: string;
  tileSize: number;
}

/** The copy of the dragged thumbnail that follows the pointer. */
export function DragPreview({ id, tileSize }: DragPreviewProps): ReactElement {
  const styles = useStyles();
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

const useStyles = createThemedStyles((colors) => ({
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    transform: [{ scale: 1.06 }, { rotate: '-3deg' }],
  },
  image: { boxShadow: `0 0 0 1px ${colors.imageOutline}, ${shadows.raised}` },
}));
