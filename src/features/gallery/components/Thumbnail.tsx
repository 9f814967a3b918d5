import { compact } from 'es-toolkit/array';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { DrawingImage } from '@/features/drawings';
import type { Drawing } from '@/lib/database/schema/records';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { maxFontScales, radii, spacing, typography } from '@/shared/theme/tokens';

import type { CellBehavior } from '../utils/cellBehavior';

const CHECKBOX_SIZE = 20;
const RING_WIDTH = 2;
/** Holds the selection ring and a gap, which separates the ring from paper of the same color. */
const RING_OFFSET = 2 * RING_WIDTH;
const BADGE_OVERHANG = 7;

interface ThumbnailProps extends CellBehavior {
  drawing: Drawing;
  tileSize: number;
  /** The strings among these form the accessibility label. */
  labelParts: (string | false | undefined)[];
  /** The first is shown at the drawing's bottom right corner, and the second at its top right. */
  badges?: ReactNode;
  /** The caption. */
  children?: ReactNode;
}

export function Thumbnail({
  drawing,
  tileSize,
  labelParts,
  badges,
  children,
  isSelected,
  pageLabel,
  isDragged,
  actions = [],
  onPress,
  onLongPress,
}: ThumbnailProps): ReactElement {
  const styles = useStyles();
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScales.bar);
  const isSelectable = isSelected !== undefined;
  // The checkbox and the caption take their space from the drawing, so they never cover it.
  const hasCaption = isSelectable || Boolean(children);
  const captionHeight = Math.max(CHECKBOX_SIZE, typography.caption.lineHeight * fontScale);
  const areaHeight = hasCaption ? tileSize - captionHeight : tileSize;
  const inset = isSelectable ? RING_OFFSET : 0;
  const bounds = { width: tileSize - 2 * inset, height: areaHeight - inset };

  return (
    <Touchable
      testID="thumbnail"
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={compact([...labelParts, pageLabel]).join(', ')}
      accessibilityActions={actions.map((action) => ({ name: action.label, label: action.label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find((action) => action.label === nativeEvent.actionName)?.onSelect()
      }
      onPress={onPress}
      onLongPress={onLongPress}
      style={isDragged && styles.dragged}
    >
      <View
        style={[styles.imageArea, { height: areaHeight }, hasCaption && styles.captionedImageArea]}
      >
        <View style={{ marginBottom: inset }}>
          {isSelected && <View style={styles.selectionRing} />}
          <DrawingImage drawing={drawing} resolution="thumbnail" bounds={bounds} />
          <View style={styles.badges}>{badges}</View>
        </View>
      </View>
      {hasCaption && (
        <View style={styles.caption}>
          {isSelectable && (
            <View style={[styles.checkbox, isSelected && styles.checkedCheckbox]}>
              {isSelected && <Icon icon={Check} size={14} color="textInverse" />}
            </View>
          )}
          {children}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dragged: { opacity: 0.2 },
  imageArea: { alignItems: 'center', justifyContent: 'center' },
  captionedImageArea: { justifyContent: 'flex-end' },
  selectionRing: {
    position: 'absolute',
    inset: -RING_OFFSET,
    borderWidth: RING_WIDTH,
    borderRadius: RING_OFFSET + RING_WIDTH,
    borderColor: colors.textPrimary,
  },
  badges: {
    position: 'absolute',
    inset: -BADGE_OVERHANG,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginTop: spacing.xs,
    marginHorizontal: -spacing.xs,
  },
  checkbox: {
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  checkedCheckbox: { borderColor: colors.textPrimary, backgroundColor: colors.textPrimary },
}));
