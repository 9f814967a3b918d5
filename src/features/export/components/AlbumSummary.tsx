import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { albumStrings } from '@/shared/strings/export';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii, spacing } from '@/shared/theme/tokens';

import type { AlbumOptions } from '../album/types';
import type { AlbumPreview } from '../hooks/useExportPreviews';
import { CoverPreview } from './CoverPreview';

const COVER_BOUNDS = { width: 102, height: 132 };

interface AlbumSummaryProps {
  options: AlbumOptions;
  preview: AlbumPreview;
}

export function AlbumSummary({ options, preview }: AlbumSummaryProps): ReactElement {
  const styles = useStyles();
  const { drawingCount, volumeCount, firstVolumeDrawings } = preview;
  // The other scopes are offered only when they have drawings.
  const hasNoFavorites = drawingCount === 0;

  return (
    <View accessible style={styles.summary}>
      <View style={[styles.cover, COVER_BOUNDS]}>
        <CoverPreview
          artistName={options.artist.name}
          drawings={firstVolumeDrawings}
          paperFormat={options.paperFormat}
          bounds={COVER_BOUNDS}
        />
      </View>
      <View style={styles.text}>
        <AppText variant="body" weight="bold">
          {hasNoFavorites
            ? albumStrings.noFavorites
            : albumStrings.formatDrawingCount(drawingCount)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {hasNoFavorites ? albumStrings.noFavoritesHint : albumStrings.layoutHint}
        </AppText>
        {volumeCount > 1 && (
          <AppText variant="caption" weight="semibold">
            {albumStrings.formatVolumeCount(volumeCount)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceInset,
  },
  cover: { alignItems: 'center' },
  text: { flex: 1, gap: spacing.xs },
}));
