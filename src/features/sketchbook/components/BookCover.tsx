import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Avatar } from '@/features/artists';
import { DrawingImage } from '@/features/drawings';
import type { Artist } from '@/lib/database/schema/records';
import { useDatabaseQuery } from '@/lib/query/useDatabaseQuery';
import { AppText } from '@/shared/components/AppText';
import { useLayoutSize } from '@/shared/hooks/useLayoutSize';
import { lightColors, radii, shadows, spacing } from '@/shared/theme/tokens';
import { ColorsContext, useColors } from '@/shared/theme/useColors';

import { sketchbookQueryKeys } from '../queryKeys';
import { findCoverDrawing } from '../services/findCoverDrawing';

const RING_COUNT = 9;

export const COVER_SHAPE = {
  aspectRatio: 3 / 4,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: 3,
  borderTopRightRadius: radii.md,
  borderBottomRightRadius: radii.md,
} satisfies ViewStyle;

interface BookCoverProps {
  artist: Artist;
  color: string;
}

/** A closed sketchbook with one of the artist's drawings, or their avatar if they have none. */
export function BookCover({ artist, color }: BookCoverProps): ReactElement {
  const ringColor = useColors().controlActive;
  const [imageBounds, handleImageLayout] = useLayoutSize();
  const drawing = useDatabaseQuery({
    queryKey: sketchbookQueryKeys.cover(artist.id),
    dependencies: [{ table: 'drawings' }],
    read: (context) => findCoverDrawing(context, artist.id),
  });

  // A cover has the same colors in both appearances.
  return (
    <ColorsContext value={lightColors}>
      <View style={[styles.cover, { backgroundColor: color }]}>
        <View style={styles.content}>
          <View aria-hidden onLayout={handleImageLayout} style={styles.imageArea}>
            {drawing === null && <Avatar artist={artist} size={80} />}
            {drawing && imageBounds && (
              <DrawingImage
                drawing={drawing}
                resolution="thumbnail"
                bounds={imageBounds}
                style={styles.image}
              />
            )}
          </View>
          <View style={styles.label}>
            <AppText typeface="title" isCentered numberOfLines={2} allowFontScaling={false}>
              {artist.name}
            </AppText>
          </View>
        </View>
        <View style={styles.binding}>
          {range(RING_COUNT).map((ringIndex) => (
            <View key={ringIndex} style={[styles.ring, { backgroundColor: ringColor }]} />
          ))}
        </View>
      </View>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  cover: { ...COVER_SHAPE, boxShadow: `3px 3px 0 ${lightColors.surfaceInset}, ${shadows.raised}` },
  content: {
    position: 'absolute',
    top: 20,
    right: spacing.sm,
    bottom: 20,
    left: spacing.md,
    gap: 12,
  },
  imageArea: { flex: 1, alignItems: 'center', justifyContent: 'center', marginHorizontal: 10 },
  image: {
    position: 'absolute',
    boxShadow: `0 0 0 3px ${lightColors.paper}, ${shadows.raised}`,
    transform: [{ rotate: '-2deg' }],
  },
  label: {
    maxWidth: '100%',
    alignSelf: 'center',
    paddingHorizontal: 12,
    paddingVertical: 3,
    borderRadius: 3,
    backgroundColor: lightColors.surface,
  },
  binding: { position: 'absolute', top: 14, bottom: 14, left: -7, justifyContent: 'space-between' },
  ring: { width: 18, height: 3, borderRadius: radii.full },
});
