import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { DrawingImage } from '@/features/drawings';
import { Touchable } from '@/shared/components/Touchable';
import { captureStrings } from '@/shared/strings/capture';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii, spacing } from '@/shared/theme/tokens';

import type { SavedShot } from '../types';
import { DefectBadge } from './DefectBadge';

const THUMBNAIL_BOUNDS = { width: 54, height: 54 };

interface ShotStripProps {
  shots: SavedShot[];
  selectedId: string;
  onSelect: (id: string) => void;
}

/** A row of thumbnails, the newest first. */
export function ShotStrip({ shots, selectedId, onSelect }: ShotStripProps): ReactElement {
  const styles = useStyles();

  return (
    <FlatList
      horizontal
      role="radiogroup"
      data={[...shots].reverse()}
      extraData={selectedId}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
      renderItem={({ item: { id, drawing, defect }, index }) => (
        <Touchable
          role="radio"
          aria-checked={id === selectedId}
          aria-label={captureStrings.formatShotLabel(shots.length - index)}
          accessibilityHint={defect ? captureStrings.warnings[defect] : undefined}
          onPress={() => onSelect(id)}
          style={[styles.cell, id === selectedId && styles.selectedCell]}
        >
          <DrawingImage drawing={drawing} resolution="thumbnail" bounds={THUMBNAIL_BOUNDS} />
          {defect && <DefectBadge />}
        </Touchable>
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs },
  cell: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.sm,
    borderColor: 'transparent',
  },
  selectedCell: { borderColor: colors.highlight },
}));
