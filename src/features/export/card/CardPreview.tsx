import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/shared/theme/createThemedStyles';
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
  const styles = useStyles();
  const size = fitSize(CARD_SIZE, bounds);

  return (
    <View style={[styles.outline, size]}>
      <View style={[styles.card, { transform: [{ scale: size.width / CARD_SIZE.width }] }]}>
        <CardFrame>{children}</CardFrame>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  outline: { boxShadow: `0 0 0 1px ${colors.imageOutline}, ${shadows.image}` },
  card: { ...CARD_SIZE, position: 'absolute', transformOrigin: 'left top' },
}));
