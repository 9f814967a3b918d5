import { Image } from 'expo-image';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, Text, type TextStyle, View } from 'react-native';

import { formatDrawnAge, formatDrawnCalendarDate, getImageSize } from '@/features/drawings';
import type { Artist, Drawing } from '@/lib/database/schema/records';
import { useServices } from '@/lib/services/context';
import { CornerSun } from '@/shared/components/CornerSun';
import { useLayoutSize } from '@/shared/hooks/useLayoutSize';
import { exportStrings } from '@/shared/strings/export';
import { fontWeights, lightColors, shadows } from '@/shared/theme/tokens';
import { fitSize } from '@/shared/utils/fitSize';

import type { CaptureHandlers } from '../hooks/useShareCard';

/** In points. A capture is 1,080 × 1,350 pixels on a 2x screen. */
export const CARD_SIZE = { width: 540, height: 675 };

const MAX_LARGE_TITLE_LENGTH = 40;

interface ShareCardProps extends Partial<CaptureHandlers> {
  drawing: Drawing;
  artist: Artist;
  /** Every length scales with it, so the preview and the capture have the same layout. */
  width: number;
  imagePath: string;
}

/** An exported picture: it ignores the system appearance and Dynamic Type. */
export function ShareCard({
  drawing,
  artist,
  width,
  imagePath,
  onReady,
  onError,
}: ShareCardProps): ReactElement {
  const { files } = useServices();
  const cardRef = useRef<View>(null);
  const [imageBounds, handleLayout] = useLayoutSize();
  const { title } = drawing;
  const scale = width / CARD_SIZE.width;
  const titleSize = title.length > MAX_LARGE_TITLE_LENGTH ? 24 : 32;

  return (
    <View
      ref={cardRef}
      collapsable={false}
      style={[styles.card, { width, height: CARD_SIZE.height * scale, padding: 36 * scale }]}
    >
      <CornerSun size={108 * scale} />
      <View
        onLayout={handleLayout}
        style={[styles.imageArea, { marginTop: 8 * scale, marginBottom: 18 * scale }]}
      >
        {imageBounds && (
          <View style={[styles.paper, fitSize(getImageSize(drawing), imageBounds)]}>
            <Image
              source={{ uri: files.getDocumentUri(imagePath) }}
              contentFit="fill"
              cachePolicy="none"
              accessibilityIgnoresInvertColors
              onDisplay={() => cardRef.current && onReady?.(cardRef.current)}
              onError={({ error }) => onError?.(new Error(`failed to load ${imagePath}: ${error}`))}
              style={StyleSheet.absoluteFill}
            />
          </View>
        )}
      </View>
      {title.trim() !== '' && (
        <CardText text={title} fontSize={titleSize * scale} style={styles.title} />
      )}
      <CardText
        text={exportStrings.formatByline(artist.name, formatDrawnAge(drawing, artist.birthday))}
        fontSize={21 * scale}
        style={styles.byline}
      />
      <View style={[styles.footer, { marginTop: 16 * scale, paddingTop: 12 * scale }]}>
        <CardText
          text={formatDrawnCalendarDate(drawing, artist.birthday) ?? ''}
          fontSize={15 * scale}
          style={styles.date}
        />
        <CardText text={exportStrings.appName} fontSize={15 * scale} style={styles.appName} />
      </View>
    </View>
  );
}

interface CardTextProps {
  text: string;
  fontSize: number;
  style: TextStyle;
}

function CardText({ text, fontSize, style }: CardTextProps): ReactElement {
  return (
    <Text allowFontScaling={false} style={[style, { fontSize, lineHeight: fontSize * 1.3 }]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: lightColors.background },
  imageArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  paper: { backgroundColor: lightColors.paper, boxShadow: shadows.image },
  title: { color: lightColors.textPrimary, fontWeight: fontWeights.bold, textAlign: 'center' },
  byline: { color: lightColors.textPrimary, textAlign: 'center' },
  footer: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: lightColors.separator,
  },
  date: { color: lightColors.textSecondary },
  appName: { color: lightColors.textSecondary, fontWeight: fontWeights.semibold },
});
