import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { type Colors, darkColors, lightColors } from './tokens';

/** Replaces the system appearance for a subtree. */
export const ColorsContext = createContext<Colors | null>(null);

export function useColors(): Colors {
  const systemColors = useColorScheme() === 'dark' ? darkColors : lightColors;
  return use(ColorsContext) ?? systemColors;
}
