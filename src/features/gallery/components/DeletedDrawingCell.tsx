import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar, useArtists } from '@/features/artists';
import { getDisplayTitle } from '@/features/drawings';
import { AppText } from '@/shared/components/AppText';
import { deletionStrings } from '@/shared/strings/deletion';
import { maxFontScales } from '@/shared/theme/tokens';

import { useDeletedDrawing } from '../hooks/useDeletedDrawing';
import type { CellBehavior } from '../utils/cellBehavior';
import { Thumbnail } from './Thumbnail';

const WARNING_DAY_COUNT = 3;

interface DeletedDrawingCellProps extends CellBehavior {
  id: string;
  tileSize: number;
}

export function DeletedDrawingCell({
  id,
  tileSize,
  ...behavior
}: DeletedDrawingCellProps): ReactElement | null {
  const deletedDrawing = useDeletedDrawing(id);
  const artistCount = useArtists()?.length ?? 0;
  if (!deletedDrawing) return null;

  const { drawing, artist, remainingDayCount } = deletedDrawing;
  const remainingDays = deletionStrings.formatRemainingDays(remainingDayCount);
  const labelParts = [
    getDisplayTitle(drawing),
    artist && deletionStrings.formatArtist(artist.name),
    remainingDays,
  ];

  return (
    <Thumbnail
      drawing={drawing}
      tileSize={tileSize}
      labelParts={labelParts}
      badges={artist && artistCount > 1 && <Avatar artist={artist} size={20} />}
      {...behavior}
    >
      <AppText
        variant="caption"
        weight="medium"
        color={remainingDayCount <= WARNING_DAY_COUNT ? 'destructive' : 'textSecondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.bar}
        style={styles.caption}
      >
        {remainingDays}
      </AppText>
    </Thumbnail>
  );
}

const styles = StyleSheet.create({
  caption: { flexShrink: 1 },
});
