import { clamp } from 'es-toolkit/math';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { maxFontScales, sizes } from '@/shared/theme/tokens';
import type { Size } from '@/shared/types/geometry';

const MIN_IMAGE_HEIGHT = 200;

/**
 * Returns the space for an image in a `BottomSheet`. `reservedHeight` is the height of the sheet's
 * title, controls and margins at the default text size.
 */
export function useSheetImageBounds(reservedHeight: number): Size {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const scaledReservedHeight = reservedHeight * clamp(fontScale, 1, maxFontScales.bar);

  return {
    width: Math.min(width, sizes.maxContentWidth) - 2 * sizes.screenMargin,
    height: Math.max(height - insets.top - insets.bottom - scaledReservedHeight, MIN_IMAGE_HEIGHT),
  };
}
