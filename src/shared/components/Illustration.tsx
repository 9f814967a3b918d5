import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { shadows, spacing } from '@/shared/theme/tokens';

import { CornerSun } from './CornerSun';

interface IllustrationProps {
  /** Without it, the illustration takes its parent's width. */
  height?: number;
}

/** Three decorative drawings that overlap. */
export function Illustration({ height }: IllustrationProps): ReactElement {
  const styles = useStyles();

  return (
    <View
      aria-hidden
      accessibilityIgnoresInvertColors
      style={[styles.container, height === undefined ? styles.fullWidth : { height }]}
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

/** The side panel's content on a screen that has no picture of its own. */
export function PanelIllustration(): ReactElement {
  return (
    <>
      <CornerSun size={160} />
      <Illustration />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { aspectRatio: 2.08, alignSelf: 'center', marginTop: spacing.sm, marginBottom: 20 },
  fullWidth: { width: '100%' },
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
