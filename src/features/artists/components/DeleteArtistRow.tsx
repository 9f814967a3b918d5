import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import type { Artist } from '@/lib/database/schema/records';
import { useServices } from '@/lib/services/context';
import { ListItem } from '@/shared/components/ListItem';
import { artistStrings } from '@/shared/strings/artists';
import { commonStrings } from '@/shared/strings/common';

import { useDeletionBlocker } from '../hooks/useArtists';
import { deleteArtist } from '../services/artistMutations';

interface DeleteArtistRowProps {
  artist: Artist;
}

export function DeleteArtistRow({ artist }: DeleteArtistRowProps): ReactElement | null {
  const services = useServices();
  const blocker = useDeletionBlocker(artist.id);
  const deleteMutation = useMutation({
    async mutationFn() {
      const isConfirmed = await services.system.requestConfirmation({
        title: artistStrings.formatDeleteTitle(artist.name),
        message: artistStrings.deleteMessage,
        confirmLabel: commonStrings.delete,
        cancelLabel: commonStrings.cancel,
        isDestructive: true,
      });
      if (isConfirmed) await deleteArtist(services, artist.id);
    },
  });

  if (blocker === undefined || blocker === 'lastArtist') return null;

  return (
    <ListItem
      icon={Trash}
      title={artistStrings.deleteArtist}
      subtitle={blocker ? artistStrings.deletionBlockers[blocker] : undefined}
      color={blocker ? 'textSecondary' : 'destructive'}
      hasSeparator={false}
      onPress={blocker ? undefined : deleteMutation.mutate}
    />
  );
}
