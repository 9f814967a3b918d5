import { memoize } from 'es-toolkit/function';
import { StyleSheet } from 'react-native';

import type { Colors } from './tokens';
import { useColors } from './useColors';

/** Returns a hook that gives the style sheet for the current colors. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const getStyles = memoize((colors: Colors) => StyleSheet.create(defineStyles(colors)));

  return function useStyles() {
    return getStyles(useColors());
  };
}
