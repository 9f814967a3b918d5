import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';

import { Avatar, useArtists } from '@/features/artists';
import type { Artist } from '@/lib/database/schema/records';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { ListItem } from '@/shared/components/ListItem';
import { useActionAfterClose } from '@/shared/hooks/useActionAfterClose';
import { galleryStrings } from '@/shared/strings/gallery';
import { lightStrings } from '@/shared/strings/lighting';
import { sizes } from '@/shared/theme/tokens';

interface SelectionMenuProps {
  isOpen: boolean;
  artistId: string;
  selectedIds: string[];
  onOpenLight: () => void;
  onMove: (artist: Artist) => void;
  onClose: () => void;
}

/** The actions on the selected drawings that do not fit in the toolbar. */
export function SelectionMenu({
  isOpen,
  artistId,
  selectedIds,
  onOpenLight,
  onMove,
  onClose,
}: SelectionMenuProps): ReactElement {
  const { closeAndRun, handleClosed } = useActionAfterClose(onClose);
  const otherArtists = useArtists()?.filter(({ id }) => id !== artistId) ?? [];

  return (
    <BottomSheet
      isOpen={isOpen}
      title={galleryStrings.formatSelectedCount(selectedIds.length)}
      onDismiss={onClose}
      onClosed={handleClosed}
    >
      <ListItem
        icon={Sun}
        title={lightStrings.title}
        hasSeparator={otherArtists.length > 0}
        onPress={() => closeAndRun(onOpenLight)}
      />
      {otherArtists.map((artist) => (
        <ListItem
          key={artist.id}
          title={galleryStrings.formatMoveTo(artist.name)}
          leading={<Avatar artist={artist} size={sizes.icon} />}
          hasSeparator={artist !== otherArtists.at(-1)}
          onPress={() => closeAndRun(() => onMove(artist))}
        />
      ))}
    </BottomSheet>
  );
}
