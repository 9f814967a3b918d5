import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawingImage, getDisplayTitle, openPage, useDrawing } from '@/features/drawings';
import { Touchable } from '@/shared/components/Touchable';
import { useLayoutSize } from '@/shared/hooks/useLayoutSize';

const MIN_HEIGHT = 200;

interface YearCoverProps {
  id: string;
}

/** Replaces the month grid for a year in which no drawing has a known month. */
export function YearCover({ id }: YearCoverProps): ReactElement {
  const drawing = useDrawing(id);
  const [bounds, handleLayout] = useLayoutSize();

  return (
    <View onLayout={handleLayout} style={styles.area}>
      {drawing && bounds && (
        <Touchable
          aria-label={getDisplayTitle(drawing)}
          onPress={() => openPage(id)}
          style={styles.drawing}
        >
          <DrawingImage drawing={drawing} resolution="full" bounds={bounds} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: MIN_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute' },
});
