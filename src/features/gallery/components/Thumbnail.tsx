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
const SELECTION_OUTLINE_WIDTH = 2.5;

interface ThumbnailProps extends CellBehavior {
  drawing: Drawing;
  tileSize: number;
  /** The strings among these form the accessibility label. */
  labelParts: (string | false | undefined)[];
  /** Shown at the drawing's bottom right corner. */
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
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScales.content);
  const isSelectable = isSelected !== undefined;
  // The checkbox and the caption take their space from the drawing, so they never cover it.
  const hasCaption = isSelectable || Boolean(children);
  const captionHeight = Math.max(CHECKBOX_SIZE, typography.caption.lineHeight * fontScale);
  const bounds = { width: tileSize, height: hasCaption ? tileSize - captionHeight : tileSize };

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
      <View style={[styles.imageArea, bounds, hasCaption && styles.captionedImageArea]}>
        <View>
          {isSelected && <View style={styles.selectionOutline} />}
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
  selectionOutline: {
    position: 'absolute',
    inset: -SELECTION_OUTLINE_WIDTH,
    borderRadius: 2 * SELECTION_OUTLINE_WIDTH,
    backgroundColor: colors.controlActive,
  },
  badges: { position: 'absolute', right: -spacing.xs, bottom: -spacing.xs, flexDirection: 'row' },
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
