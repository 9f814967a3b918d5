import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { setActiveArtist, useArtists } from '@/features/artists';
import {
  assertCanAddArtist,
  canAddArtist,
  canEditArtist,
  useAccess,
  useAccessGuard,
} from '@/features/premium';
import { useServices } from '@/lib/services/context';
import { AppText } from '@/shared/components/AppText';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { useIsWindowWide } from '@/shared/hooks/windowSize';
import { artistStrings } from '@/shared/strings/artists';
import { sketchbookStrings } from '@/shared/strings/sketchbook';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { coverColors, maxFontScales, spacing } from '@/shared/theme/tokens';

import { COVER_SHAPE } from './BookCover';
import { ShelfItem } from './ShelfItem';

interface ArtistSwitcherSheetProps {
  isOpen: boolean;
  activeArtistId: string;
  onClose: () => void;
}

export function ArtistSwitcherSheet({
  isOpen,
  activeArtistId,
  onClose,
}: ArtistSwitcherSheetProps): ReactElement | null {
  const styles = useStyles();
  const hasThreeColumns = useIsWindowWide();
  const cellStyle = [styles.cell, hasThreeColumns && styles.narrowCell];
  const services = useServices();
  const artists = useArtists();
  const access = useAccess();
  const checkAccess = useAccessGuard();
  const activateMutation = useMutation({
    mutationFn: (artistId: string) => setActiveArtist(services, artistId),
  });

  function selectArtist(artistId: string): void {
    onClose();
    services.system.playHaptic('selection');
    activateMutation.mutate(artistId);
  }

  function openEditArtist(artistId: string): void {
    onClose();
    router.navigate(`/artists/${artistId}`);
  }

  async function openAddArtist(): Promise<void> {
    onClose();
    if (await checkAccess(assertCanAddArtist)) router.navigate('/artists/new');
  }

  if (!artists || !access) return null;

  const isAddLocked = !canAddArtist(access);

  return (
    <BottomSheet isOpen={isOpen} title={sketchbookStrings.switcherTitle} onDismiss={onClose}>
      <View style={styles.shelf}>
        {artists.map((artist, index) => (
          <View key={artist.id} style={cellStyle}>
            <ShelfItem
              artist={artist}
              coverColor={coverColors[index % coverColors.length]}
              isActive={artist.id === activeArtistId}
              isReadOnly={!canEditArtist(access, artist.id)}
              onSelect={() => selectArtist(artist.id)}
              onEdit={() => openEditArtist(artist.id)}
            />
          </View>
        ))}
        <View style={cellStyle}>
          <Touchable onPress={openAddArtist} style={styles.addButton}>
            <Icon icon={isAddLocked ? Lock : Plus} />
            <AppText weight="semibold" isCentered maxFontSizeMultiplier={maxFontScales.bar}>
              {artistStrings.addArtist}
            </AppText>
            {isAddLocked && (
              <AppText
                variant="caption"
                color="textSecondary"
                isCentered
                maxFontSizeMultiplier={maxFontScales.bar}
              >
                {sketchbookStrings.addArtistLocked}
              </AppText>
            )}
          </Touchable>
        </View>
      </View>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  shelf: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.sm },
  cell: { width: '50%', paddingHorizontal: 14, paddingTop: 12 },
  narrowCell: { width: '33.3%' },
  addButton: {
    ...COVER_SHAPE,
    gap: spacing.sm,
    padding: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
  },
}));
