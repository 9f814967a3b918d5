import { partition } from 'es-toolkit/array';
import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';

import { DrawingImage, getDisplayTitle } from '@/features/drawings';
import type { Drawing } from '@/lib/database/schema/records';
import { Touchable } from '@/shared/components/Touchable';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii, spacing } from '@/shared/theme/tokens';

const ITEM_LENGTH = 76;
const IMAGE_BOUNDS = { width: 62, height: 62 };

interface CoverDrawingListProps {
  drawings: Drawing[];
  selectedDrawing: Drawing;
  onSelect: (id: string) => void;
}

/** Starts with the drawing that was selected on mount. The latest drawings follow. */
export function CoverDrawingList({
  drawings,
  selectedDrawing,
  onSelect,
}: CoverDrawingListProps): ReactElement {
  const styles = useStyles();
  const [firstId] = useState(selectedDrawing.id);
  const [first, others] = partition(drawings, ({ id }) => id === firstId);

  return (
    <FlatList
      horizontal
      role="radiogroup"
      data={[...first, ...others.reverse()]}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      renderItem={({ item }) => (
        <Touchable
          role="radio"
          aria-label={getDisplayTitle(item)}
          aria-checked={item.id === selectedDrawing.id}
          onPress={() => onSelect(item.id)}
          style={[styles.item, item.id === selectedDrawing.id && styles.selected]}
        >
          <DrawingImage drawing={item} resolution="thumbnail" bounds={IMAGE_BOUNDS} />
        </Touchable>
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { marginTop: spacing.xs },
  item: { width: ITEM_LENGTH, height: ITEM_LENGTH, alignItems: 'center', justifyContent: 'center' },
  selected: { borderRadius: radii.sm, borderWidth: 2, borderColor: colors.textPrimary },
}));
