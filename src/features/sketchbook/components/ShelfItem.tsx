import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDrawingIds } from '@/features/drawings';
import type { Artist } from '@/lib/database/schema/records';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { IconButton } from '@/shared/components/IconButton';
import { Touchable } from '@/shared/components/Touchable';
import { sketchbookStrings } from '@/shared/strings/sketchbook';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { maxFontScales, radii, sizes, spacing } from '@/shared/theme/tokens';

import { BookCover } from './BookCover';

interface ShelfItemProps {
  artist: Artist;
  coverColor: string;
  isActive: boolean;
  isReadOnly: boolean;
  onSelect: () => void;
  onEdit: () => void;
}

export function ShelfItem({
  artist,
  coverColor,
  isActive,
  isReadOnly,
  onSelect,
  onEdit,
}: ShelfItemProps): ReactElement {
  const styles = useStyles();
  const drawingIds = useDrawingIds(artist.id);

  return (
    <View>
      <Touchable role="radio" aria-checked={isActive} onPress={onSelect}>
        <BookCover artist={artist} color={coverColor} />
        {isActive && (
          <View style={styles.checkmark}>
            <Icon icon={Check} size={16} color="textInverse" />
          </View>
        )}
        <View style={styles.details}>
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={maxFontScales.bar}
          >
            {drawingIds && sketchbookStrings.formatDrawingCount(drawingIds.length)}
            {isReadOnly && `\n${sketchbookStrings.readOnly}`}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon={Pencil}
        label={sketchbookStrings.formatEditLabel(artist.name)}
        onPress={onEdit}
        style={styles.editButton}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  checkmark: {
    position: 'absolute',
    top: -8,
    right: -8,
    padding: 5,
    borderWidth: 2,
    borderRadius: radii.full,
    borderColor: colors.surface,
    backgroundColor: colors.textPrimary,
  },
  details: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginTop: spacing.xs,
    marginRight: sizes.touchTarget - 10,
  },
  editButton: { position: 'absolute', right: -10, bottom: 0 },
}));
