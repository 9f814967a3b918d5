import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { shadows } from '@/shared/theme/tokens';
import type { Size } from '@/shared/types/geometry';
import { fitSize } from '@/shared/utils/imageSize';

import { CARD_SIZE, CardFrame } from './CardFrame';

interface CardPreviewProps {
  bounds: Size;
  children: ReactNode;
}

/** Lays a card out at full size and scales it to `bounds`, so its lines break as in the capture. */
export function CardPreview({ bounds, children }: CardPreviewProps): ReactElement {
  const size = fitSize(CARD_SIZE, bounds);

  return (
    <View style={[styles.outline, size]}>
      <View style={[styles.card, { transform: [{ scale: size.width / CARD_SIZE.width }] }]}>
        <CardFrame>{children}</CardFrame>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { boxShadow: shadows.paper },
  card: { ...CARD_SIZE, position: 'absolute', transformOrigin: 'left top' },
});
