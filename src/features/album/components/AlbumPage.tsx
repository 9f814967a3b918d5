import { mapValues } from 'es-toolkit/object';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextStyle, View } from 'react-native';

import { DrawingImage } from '@/features/drawings';
import { CornerSun } from '@/shared/components/CornerSun';
import { albumColors, lightColors, typefaces } from '@/shared/theme/tokens';
import type { Size } from '@/shared/types/geometry';

import type { Frame, PageLayout, TextBox } from '../types';

/** On a wider page, a thumbnail is visibly blurred. */
const MAX_THUMBNAIL_PAGE_WIDTH = 200;

interface AlbumPageProps {
  page: PageLayout;
  trimSize: Size;
  /** The width on screen. */
  width: number;
}

/** Draws `page` to scale, in its printed colors in both appearances. */
export function AlbumPage({ page, trimSize, width }: AlbumPageProps): ReactElement {
  const scale = width / trimSize.width;

  return (
    <View style={[styles.page, { width, height: trimSize.height * scale }]}>
      {page.banner && (
        <View style={[styles.banner, { height: page.banner.height * scale }]}>
          <CornerSun size={page.banner.sunSize * scale} />
        </View>
      )}
      {page.images.map(({ drawing, frame }) => (
        <DrawingImage
          key={drawing.id}
          drawing={drawing}
          resolution={width > MAX_THUMBNAIL_PAGE_WIDTH ? 'full' : 'thumbnail'}
          bounds={scaleFrame(frame, scale)}
          style={[styles.image, scaleFrame(frame, scale)]}
        />
      ))}
      {page.texts.map((textBox, index) => (
        <Text key={index} allowFontScaling={false} style={getTextStyle(textBox, scale)}>
          {textBox.text}
        </Text>
      ))}
    </View>
  );
}

function scaleFrame(frame: Frame, scale: number): Frame {
  return mapValues(frame, (length) => length * scale);
}

function getTextStyle({ frame, style }: TextBox, scale: number): TextStyle {
  const { left, top, width } = scaleFrame(frame, scale);
  return {
    ...typefaces[style.typeface],
    position: 'absolute',
    left,
    top,
    width,
    color: style.color,
    fontSize: style.fontSize * scale,
    lineHeight: style.lineHeight * scale,
    textAlign: style.isCentered ? 'center' : 'auto',
    writingDirection: style.direction,
  };
}

const styles = StyleSheet.create({
  page: { backgroundColor: lightColors.paper },
  banner: { backgroundColor: albumColors.banner },
  image: { position: 'absolute', boxShadow: `0 0 0 0.5px ${albumColors.imageOutline}` },
});
