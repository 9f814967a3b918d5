import { chunk } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawingImage } from '@/features/drawings';
import type { Drawing } from '@/lib/database/schema/records';
import { spacing } from '@/shared/theme/tokens';
import type { Size } from '@/shared/types/geometry';

const COLUMN_COUNT = 2;
const CELL_GAP = spacing.sm;

interface ThumbnailGridProps {
  drawings: Drawing[];
  bounds: Size;
}

export function ThumbnailGrid({ drawings, bounds }: ThumbnailGridProps): ReactElement {
  const rows = chunk(drawings, COLUMN_COUNT);
  const cellSize = {
    width: (bounds.width + CELL_GAP) / Math.min(drawings.length, COLUMN_COUNT) - CELL_GAP,
    height: (bounds.height + CELL_GAP) / rows.length - CELL_GAP,
  };

  return (
    <View style={styles.grid}>
      {rows.map((row) => (
        <View key={row[0].id} style={styles.row}>
          {row.map((drawing) => (
            <View key={drawing.id} style={[styles.cell, cellSize]}>
              <DrawingImage drawing={drawing} resolution="thumbnail" bounds={cellSize} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: CELL_GAP },
  row: { flexDirection: 'row', justifyContent: 'center', gap: CELL_GAP },
  cell: { alignItems: 'center', justifyContent: 'center' },
});
