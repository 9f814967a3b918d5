import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/features/artists';
import { useDrawingIds } from '@/features/drawings';
import type { Artist } from '@/lib/database/schema/records';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { TextButton } from '@/shared/components/TextButton';
import { Touchable } from '@/shared/components/Touchable';
import { sketchbookStrings } from '@/shared/strings/sketchbook';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii, spacing } from '@/shared/theme/tokens';

export const AVATAR_SIZE = 48;

interface ArtistRowProps {
  artist: Artist;
  isActive: boolean;
  isReadOnly: boolean;
  onSelect: () => void;
  onEdit: () => void;
}

export function ArtistRow({
  artist,
  isActive,
  isReadOnly,
  onSelect,
  onEdit,
}: ArtistRowProps): ReactElement {
  const styles = useStyles();
  const drawingIds = useDrawingIds(artist.id);

  return (
    <View style={styles.row}>
      <Touchable role="radio" aria-checked={isActive} onPress={onSelect} style={styles.artist}>
        <View>
          <Avatar artist={artist} size={AVATAR_SIZE} />
          {isActive && (
            <View style={styles.checkmark}>
              <Icon icon={Check} size={13} color="textInverse" />
            </View>
          )}
        </View>
        <View style={styles.text}>
          <AppText variant="body" weight="semibold" numberOfLines={2}>
            {artist.name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {drawingIds && sketchbookStrings.formatDrawingCount(drawingIds.length)}
            {isReadOnly && ` · ${sketchbookStrings.readOnly}`}
          </AppText>
        </View>
      </Touchable>
      <TextButton
        icon={isReadOnly ? Lock : undefined}
        label={sketchbookStrings.edit}
        aria-label={sketchbookStrings.formatEditLabel(artist.name)}
        color={isReadOnly ? 'textSecondary' : 'textPrimary'}
        onPress={onEdit}
        style={styles.editButton}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.separator,
  },
  artist: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  checkmark: {
    position: 'absolute',
    right: -4,
    bottom: -3,
    padding: 3,
    borderWidth: 2,
    borderRadius: radii.full,
    borderColor: colors.surface,
    backgroundColor: colors.textPrimary,
  },
  text: { flex: 1 },
  editButton: { gap: spacing.xs, marginRight: -spacing.sm },
}));
