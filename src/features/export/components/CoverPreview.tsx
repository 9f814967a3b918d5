import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { DrawingImage } from '@/features/drawings';
import type { Drawing } from '@/lib/database/schema/records';
import { CornerSun } from '@/shared/components/CornerSun';
import { albumStrings } from '@/shared/strings/export';
import { fontWeights, lightColors, shadows } from '@/shared/theme/tokens';
import type { Size } from '@/shared/types/geometry';
import { fitSize } from '@/shared/utils/fitSize';

import { layOutCoverImages } from '../album/coverLayout';
import { PAPER_SIZES, type PaperFormat } from '../album/paper';

interface CoverPreviewProps {
  artistName: string;
  drawings: Drawing[];
  paperFormat: PaperFormat;
  bounds: Size;
}

export function CoverPreview({
  artistName,
  drawings,
  paperFormat,
  bounds,
}: CoverPreviewProps): ReactElement {
  const { width, height } = fitSize(PAPER_SIZES[paperFormat], bounds);
  const collageLength = width * 0.88;

  return (
    <View aria-hidden style={[styles.cover, { width, height }]}>
      <CornerSun size={width * 0.3} />
      <View style={{ width: collageLength, height: collageLength }}>
        {layOutCoverImages(drawings, collageLength).map(({ drawing, frame, angle }) => (
          <DrawingImage
            key={drawing.id}
            drawing={drawing}
            resolution="thumbnail"
            bounds={frame}
            style={[styles.image, frame, { transform: [{ rotate: `${angle}deg` }] }]}
          />
        ))}
      </View>
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.title, { fontSize: width * 0.085 }]}
      >
        {albumStrings.formatCoverTitle(artistName)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: lightColors.background,
    boxShadow: shadows.image,
  },
  image: { position: 'absolute' },
  title: {
    width: '88%',
    color: lightColors.textPrimary,
    fontFamily: 'Palatino',
    fontWeight: fontWeights.bold,
    textAlign: 'center',
  },
});
