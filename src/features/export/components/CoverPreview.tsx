import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { DrawingImage, useDrawing } from '@/features/drawings';
import { CornerSun } from '@/shared/components/CornerSun';
import { albumStrings } from '@/shared/strings/album';
import { albumColors, lightColors, shadows, spacing, typefaces } from '@/shared/theme/tokens';

interface CoverPreviewProps {
  artistName: string;
  drawingId: string;
  width: number;
}

/** An illustration of a square album, for the option that opens the album builder. */
export function CoverPreview({ artistName, drawingId, width }: CoverPreviewProps): ReactElement {
  const drawing = useDrawing(drawingId);
  const imageBounds = { width: width * 0.6, height: width * 0.58 };

  return (
    <View style={[styles.cover, { width, height: width }]}>
      <View style={styles.banner}>
        <CornerSun size={width * 0.2} />
        {drawing && <DrawingImage drawing={drawing} resolution="thumbnail" bounds={imageBounds} />}
      </View>
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.title, { fontSize: width * 0.085 }]}
      >
        {albumStrings.formatDefaultTitle(artistName)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { backgroundColor: lightColors.paper, boxShadow: shadows.image },
  banner: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: albumColors.banner,
  },
  title: {
    ...typefaces.title,
    margin: spacing.sm,
    color: lightColors.textPrimary,
    textAlign: 'center',
    writingDirection: 'ltr',
  },
});
