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
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Icon } from '@/shared/components/Icon';
import { ListItem } from '@/shared/components/ListItem';
import { artistStrings } from '@/shared/strings/artists';
import { sketchbookStrings } from '@/shared/strings/sketchbook';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii, sizes } from '@/shared/theme/tokens';

import { ArtistRow, AVATAR_SIZE } from './ArtistRow';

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

  return (
    <BottomSheet isOpen={isOpen} title={sketchbookStrings.artists} onDismiss={onClose}>
      {artists.map((artist) => (
        <ArtistRow
          key={artist.id}
          artist={artist}
          isActive={artist.id === activeArtistId}
          isReadOnly={!canEditArtist(access, artist.id)}
          onSelect={() => selectArtist(artist.id)}
          onEdit={() => openEditArtist(artist.id)}
        />
      ))}
      <ListItem
        title={artistStrings.addArtist}
        subtitle={canAddArtist(access) ? undefined : sketchbookStrings.addArtistLocked}
        leading={
          <View style={styles.addIcon}>
            <Icon icon={Plus} />
          </View>
        }
        trailing={
          !canAddArtist(access) && <Icon icon={Lock} size={sizes.smallIcon} color="textSecondary" />
        }
        hasSeparator={false}
        onPress={openAddArtist}
      />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  addIcon: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: 10,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceInset,
  },
}));
