import { clamp } from 'es-toolkit/math';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { shadows, spacing } from '@/shared/theme/tokens';

/** What the rest of the setup screen needs for its button to be visible without scrolling. */
const FORM_HEIGHT = 590;
const MIN_HEIGHT = 80;
const MAX_HEIGHT = 200;
const HEIGHT_TO_WINDOW_WIDTH_RATIO = 0.41;

/** Three drawings that overlap. */
export function SetupIllustration(): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const availableHeight = Math.min(height - FORM_HEIGHT, width * HEIGHT_TO_WINDOW_WIDTH_RATIO);

  return (
    <View
      aria-hidden
      accessibilityIgnoresInvertColors
      style={[styles.container, { height: clamp(availableHeight, MIN_HEIGHT, MAX_HEIGHT) }]}
    >
      <View style={[styles.paper, styles.side, styles.left]}>
        <Image source={require('@assets/images/setup/whale.jpg')} style={styles.image} />
      </View>
      <View style={[styles.paper, styles.side, styles.right]}>
        <Image source={require('@assets/images/setup/rainbow.jpg')} style={styles.image} />
      </View>
      <View style={[styles.paper, styles.center]}>
        <Image source={require('@assets/images/setup/cat.jpg')} style={styles.image} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { aspectRatio: 2.08, alignSelf: 'center', marginTop: spacing.sm, marginBottom: 20 },
  paper: {
    position: 'absolute',
    backgroundColor: colors.paper,
    boxShadow: `0 0 0 0.5px ${colors.imageOutline}, ${shadows.image}`,
  },
  side: { bottom: '5%', height: '72%', aspectRatio: 4 / 3 },
  left: { left: 0, transform: [{ rotate: '-8deg' }] },
  right: { right: 0, transform: [{ rotate: '8deg' }] },
  center: {
    alignSelf: 'center',
    height: '100%',
    aspectRatio: 3 / 4,
    transform: [{ rotate: '1deg' }],
  },
  image: { flex: 1 },
}));
