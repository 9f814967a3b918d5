import { chunk } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawingImage } from '@/features/drawings';
import type { Drawing } from '@/lib/database/schema/records';
import { spacing } from '@/shared/theme/tokens';
import type { Size } from '@/shared/types/geometry';

const COLUMN_COUNT = 2;
const GAP = spacing.sm;

interface ThumbnailGridProps {
  drawings: Drawing[];
  bounds: Size;
}

export function ThumbnailGrid({ drawings, bounds }: ThumbnailGridProps): ReactElement {
  const rows = chunk(drawings, COLUMN_COUNT);
  const cellSize = {
    width: (bounds.width + GAP) / Math.min(drawings.length, COLUMN_COUNT) - GAP,
    height: (bounds.height + GAP) / rows.length - GAP,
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
  grid: { gap: GAP },
  row: { flexDirection: 'row', justifyContent: 'center', gap: GAP },
  cell: { alignItems: 'center', justifyContent: 'center' },
});
