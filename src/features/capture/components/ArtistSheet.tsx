import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Avatar, setActiveArtist } from '@/features/artists';
import { assertCanEditArtist, canEditArtist, useAccess, useAccessGuard } from '@/features/premium';
import type { Artist } from '@/lib/database/schema/records';
import { useServices } from '@/lib/services/context';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Icon } from '@/shared/components/Icon';
import { ListItem } from '@/shared/components/ListItem';
import { captureStrings } from '@/shared/strings/capture';
import { sizes } from '@/shared/theme/tokens';

interface ArtistSheetProps {
  isOpen: boolean;
  artists: Artist[];
  activeArtistId: string;
  onChanged: () => void;
  onClose: () => void;
}

/** Chooses the sketchbook for the next shots. */
export function ArtistSheet({
  isOpen,
  artists,
  activeArtistId,
  onChanged,
  onClose,
}: ArtistSheetProps): ReactElement {
  const services = useServices();
  const access = useAccess();
  const checkAccess = useAccessGuard();
  const activateMutation = useMutation({
    mutationFn: (artistId: string) => setActiveArtist(services, artistId),
    onSuccess: onChanged,
  });

  async function selectArtist(artistId: string): Promise<void> {
    onClose();
    if (artistId === activeArtistId) return;
    const isAllowed = await checkAccess((current) => assertCanEditArtist(current, artistId));
    if (isAllowed) activateMutation.mutate(artistId);
  }

  function getRowState(artistId: string): { subtitle?: string; trailing?: ReactElement } {
    if (access && !canEditArtist(access, artistId)) {
      const trailing = <Icon icon={Lock} size={sizes.smallIcon} color="textSecondary" />;
      return { subtitle: captureStrings.lockedArtist, trailing };
    }
    if (artistId !== activeArtistId) return {};
    return { subtitle: captureStrings.activeArtist, trailing: <Icon icon={Check} /> };
  }

  return (
    <BottomSheet isOpen={isOpen} title={captureStrings.artistSheetTitle} onDismiss={onClose}>
      {artists.map((artist, index) => (
        <ListItem
          key={artist.id}
          title={artist.name}
          leading={<Avatar artist={artist} size={40} />}
          hasSeparator={index < artists.length - 1}
          onPress={() => selectArtist(artist.id)}
          {...getRowState(artist.id)}
        />
      ))}
    </BottomSheet>
  );
}
