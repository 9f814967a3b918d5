import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { useIsWindowWide } from '@/shared/hooks/windowSize';
import { avatarColors, radii } from '@/shared/theme/tokens';

const PIECE_COUNT = 32;
const COLORS = Object.values(avatarColors);

/** Consecutive pieces alternate between these distances from the center. */
const RADIUS_PERCENTAGES = [49, 42, 46];

/** Draws a ring of crayon marks that fills its parent. */
export function Confetti(): ReactElement {
  const scale = useIsWindowWide() ? 1.7 : 1;

  return (
    <Animated.View aria-hidden entering={ZoomIn.duration(500)} style={StyleSheet.absoluteFill}>
      {range(PIECE_COUNT).map((index) => (
        <View key={index} style={[styles.piece, getPieceStyle(index, scale)]} />
      ))}
    </Animated.View>
  );
}

function getPieceStyle(index: number, scale: number): ViewStyle {
  const angle = (2 * Math.PI * index) / PIECE_COUNT;
  const radius = RADIUS_PERCENTAGES[index % RADIUS_PERCENTAGES.length];
  return {
    left: `${50 + radius * Math.cos(angle)}%`,
    top: `${50 + radius * Math.sin(angle)}%`,
    width: index % 2 === 0 ? 15 : 6,
    backgroundColor: COLORS[index % COLORS.length],
    transform: [{ translateX: '-50%' }, { rotate: `${index * 67}deg` }, { scale }],
  };
}

const styles = StyleSheet.create({
  piece: { position: 'absolute', height: 6, borderRadius: radii.full },
});
