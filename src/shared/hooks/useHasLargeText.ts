import { useWindowDimensions } from 'react-native';

import { maxFontScales } from '@/shared/theme/tokens';

/** Returns whether Dynamic Type scales text by more than `maxFontScales.bar`. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > maxFontScales.bar;
}
