import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSheetImageBounds } from '@/shared/hooks/useSheetImageBounds';
import { spacing } from '@/shared/theme/tokens';
import type { Size } from '@/shared/types/geometry';
import { fitSize } from '@/shared/utils/imageSize';

import { CARD_SIZE } from '../card/CardFrame';

const RESERVED_HEIGHT = 320;

interface PreviewAreaProps {
  renderPreview: (bounds: Size) => ReactNode;
}

/** The part of a sheet that shows the picture to be shared. It has the height of a card. */
export function PreviewArea({ renderPreview }: PreviewAreaProps): ReactElement {
  const bounds = useSheetImageBounds(RESERVED_HEIGHT);
  const { height } = fitSize(CARD_SIZE, bounds);

  return (
    <View style={[styles.area, { height }]}>{renderPreview({ width: bounds.width, height })}</View>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'center', justifyContent: 'center', marginVertical: spacing.md },
});
