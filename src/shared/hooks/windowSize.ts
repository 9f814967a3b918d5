import { useWindowDimensions } from 'react-native';

import { sizes } from '@/shared/theme/tokens';

/** True on an iPad, unless the window is as narrow as a phone. */
export function useIsWindowWide(): boolean {
  return useWindowDimensions().width >= sizes.minWideWindowWidth;
}

/** True in a landscape iPad window. */
export function useHasTwoColumns(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && width >= sizes.minTwoColumnWindowWidth;
}
