import { compact } from 'es-toolkit/array';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { DrawingImage } from '@/features/drawings';
import type { Drawing } from '@/lib/database/schema/records';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii, spacing } from '@/shared/theme/tokens';

import { CAPTION_GAP } from '../grid/gridLayout';
import type { CellBehavior } from '../utils/cellBehavior';
import { Tile } from './Tile';

const TILE_PADDING = 6;

interface ThumbnailProps extends CellBehavior {
  drawing: Drawing;
  tileSize: number;
  /** The strings among these form the accessibility label. */
  labelParts: (string | false | undefined)[];
  /** The caption. */
  children: ReactNode;
}

export function Thumbnail({
  drawing,
  tileSize,
  labelParts,
  children,
  isSelected,
  pageLabel,
  isDragged,
  actions = [],
  onPress,
  onLongPress,
}: ThumbnailProps): ReactElement {
  const styles = useStyles();
  const imageSize = tileSize - 2 * TILE_PADDING;
  const isSelectable = isSelected !== undefined;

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
    >
      <Tile size={tileSize}>
        <DrawingImage
          drawing={drawing}
          resolution="thumbnail"
          bounds={{ width: imageSize, height: imageSize }}
          style={isDragged && styles.hidden}
        />
        {isSelected && <View style={styles.selectionOutline} />}
        {isSelectable && (
          <View style={[styles.checkbox, isSelected && styles.checkedCheckbox]}>
            {isSelected && <Icon icon={Check} size={15} color="paper" />}
          </View>
        )}
      </Tile>
      <View style={[styles.caption, isDragged && styles.hidden]}>{children}</View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  selectionOutline: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.sm,
    borderWidth: 2.5,
    borderColor: colors.textPrimary,
  },
  checkbox: {
    position: 'absolute',
    right: TILE_PADDING,
    bottom: TILE_PADDING,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
    backgroundColor: colors.paper,
  },
  hidden: { opacity: 0 },
  checkedCheckbox: { borderColor: colors.paper, backgroundColor: colors.controlActive },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: CAPTION_GAP },
}));
