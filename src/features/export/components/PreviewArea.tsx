import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLayoutSize } from '@/shared/hooks/useLayoutSize';
import { spacing } from '@/shared/theme/tokens';
import type { Size } from '@/shared/types/geometry';

/** Leaves the smallest phone enough height for the sheet's controls. */
const WINDOW_HEIGHT_FRACTION = 0.46;

interface PreviewAreaProps {
  renderPreview: (bounds: Size) => ReactNode;
}

/** The part of a sheet that shows the picture to be shared. */
export function PreviewArea({ renderPreview }: PreviewAreaProps): ReactElement {
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const [bounds, handleLayout] = useLayoutSize();

  return (
    <View onLayout={handleLayout} style={[styles.area, { height }]}>
      {bounds && renderPreview(bounds)}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'center', justifyContent: 'center', marginVertical: spacing.md },
});
