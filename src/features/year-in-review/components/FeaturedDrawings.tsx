import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { DrawingImage, getDisplayTitle, openPage } from '@/features/drawings';
import type { Drawing } from '@/lib/database/schema/records';
import { Touchable } from '@/shared/components/Touchable';
import { useLayoutSize } from '@/shared/hooks/useLayoutSize';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii } from '@/shared/theme/tokens';

/** Leaves enough height for the totals and the chart, so that the summary fits without scrolling. */
const PANEL_TO_WINDOW_HEIGHT_RATIO = 0.27;

/** One layout per drawing count, front to back. Lengths are fractions of the panel's size. */
const LAYOUTS = [
  [{ offsetX: 0, rotate: '-1.5deg', width: 0.7, height: 0.78 }],
  [
    { offsetX: -0.17, rotate: '-4deg', width: 0.5, height: 0.72 },
    { offsetX: 0.19, rotate: '6deg', width: 0.46, height: 0.68 },
  ],
  [
    { offsetX: 0, rotate: '-1deg', width: 0.54, height: 0.76 },
    { offsetX: -0.25, rotate: '-8deg', width: 0.38, height: 0.66 },
    { offsetX: 0.25, rotate: '8deg', width: 0.38, height: 0.66 },
  ],
];

interface FeaturedDrawingsProps {
  /** One to three drawings. */
  drawings: Drawing[];
}

export function FeaturedDrawings({ drawings }: FeaturedDrawingsProps): ReactElement {
  const styles = useStyles();
  const panelHeight = useWindowDimensions().height * PANEL_TO_WINDOW_HEIGHT_RATIO;
  const [panelSize, handleLayout] = useLayoutSize();

  return (
    <View onLayout={handleLayout} style={[styles.panel, { height: panelHeight }]}>
      {panelSize &&
        drawings.map((drawing, index) => {
          const { offsetX, rotate, width, height } = LAYOUTS[drawings.length - 1][index];
          const transform = [{ translateX: offsetX * panelSize.width }, { rotate }];
          return (
            <Touchable
              key={drawing.id}
              aria-label={getDisplayTitle(drawing)}
              onPress={() => openPage(drawing.id)}
              style={[styles.drawing, { zIndex: drawings.length - index, transform }]}
            >
              <DrawingImage
                drawing={drawing}
                resolution="full"
                bounds={{ width: width * panelSize.width, height: height * panelSize.height }}
              />
            </Touchable>
          );
        })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.surfaceInset,
  },
  drawing: { position: 'absolute' },
}));
