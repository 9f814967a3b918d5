import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';

import { useServices } from '@/lib/services/context';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { shadows, sizes, spacing } from '@/shared/theme/tokens';

const PHONE_CARD_SIZE = 124;
const IPAD_CARD_SIZE = 240;

/** From the front card to the back one. `x` and `y` are fractions of the card's size. */
const CARD_TRANSFORMS = [
  { x: 0, y: 0, rotate: '-1deg', scale: 1 },
  { x: -0.61, y: 0.1, rotate: '-9deg', scale: 0.88 },
  { x: 0.61, y: 0.1, rotate: '8deg', scale: 0.88 },
];

interface ThumbnailFanProps {
  paths: string[];
}

/** Shows three of the family's drawings without the database, as evidence that they still exist. */
export function ThumbnailFan({ paths }: ThumbnailFanProps): ReactElement {
  const styles = useStyles();
  const { files } = useServices();
  const isWindowWide = useWindowDimensions().width > sizes.maxContentWidth;
  const cardSize = isWindowWide ? IPAD_CARD_SIZE : PHONE_CARD_SIZE;
  const cards = paths.slice(0, CARD_TRANSFORMS.length).map((path, index) => (
    <View key={path} style={[styles.card, getCardStyle(index, cardSize)]}>
      <Image
        source={{ uri: files.getDocumentUri(path) }}
        contentFit="contain"
        cachePolicy="memory"
        accessibilityIgnoresInvertColors
        style={styles.image}
      />
    </View>
  ));

  return (
    <View aria-hidden style={[styles.fan, { height: 1.2 * cardSize }]}>
      {cards.reverse()}
    </View>
  );
}

function getCardStyle(index: number, cardSize: number): ViewStyle {
  const { x, y, rotate, scale } = CARD_TRANSFORMS[index];
  return {
    width: cardSize,
    height: cardSize,
    transform: [{ translateX: x * cardSize }, { translateY: y * cardSize }, { rotate }, { scale }],
  };
}

const useStyles = createThemedStyles((colors) => ({
  fan: { alignItems: 'center' },
  card: {
    position: 'absolute',
    padding: spacing.sm,
    borderRadius: 2,
    backgroundColor: colors.paper,
    boxShadow: `0 0 0 0.5px ${colors.imageOutline}, ${shadows.image}`,
  },
  image: { flex: 1 },
}));
