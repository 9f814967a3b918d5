import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '@/lib/services/context';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { shadows, spacing } from '@/shared/theme/tokens';

const CARD_SIZE = 124;

/** From the front card to the back one. */
const CARD_TRANSFORMS = [
  [{ rotate: '-1deg' }],
  [{ translateX: -76 }, { translateY: 12 }, { rotate: '-9deg' }, { scale: 0.88 }],
  [{ translateX: 76 }, { translateY: 12 }, { rotate: '8deg' }, { scale: 0.88 }],
];

interface ThumbnailFanProps {
  paths: string[];
}

/** Shows three of the family's drawings without the database, as evidence that they still exist. */
export function ThumbnailFan({ paths }: ThumbnailFanProps): ReactElement {
  const styles = useStyles();
  const { files } = useServices();
  const cards = paths.slice(0, CARD_TRANSFORMS.length).map((path, index) => (
    <View key={path} style={[styles.card, { transform: CARD_TRANSFORMS[index] }]}>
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
    <View aria-hidden style={styles.fan}>
      {cards.reverse()}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fan: { height: CARD_SIZE + spacing.lg, alignItems: 'center' },
  card: {
    position: 'absolute',
    width: CARD_SIZE,
    height: CARD_SIZE,
    padding: spacing.sm,
    borderRadius: 2,
    backgroundColor: colors.paper,
    boxShadow: `0 0 0 0.5px ${colors.imageOutline}, ${shadows.image}`,
  },
  image: { flex: 1 },
}));
