import type { ReactElement } from 'react';

import { Avatar } from '@/features/artists';
import type { Artist } from '@/lib/database/schema/records';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { ListItem } from '@/shared/components/ListItem';
import { galleryStrings } from '@/shared/strings/gallery';

interface MoveToArtistSheetProps {
  isOpen: boolean;
  artists: Artist[];
  onSelect: (artist: Artist) => void;
  onClose: () => void;
}

export function MoveToArtistSheet({
  isOpen,
  artists,
  onSelect,
  onClose,
}: MoveToArtistSheetProps): ReactElement {
  function handleSelect(artist: Artist): void {
    onSelect(artist);
    onClose();
  }

  return (
    <BottomSheet isOpen={isOpen} title={galleryStrings.moveTitle} onDismiss={onClose}>
      {artists.map((artist) => (
        <ListItem
          key={artist.id}
          title={artist.name}
          leading={<Avatar artist={artist} size={36} />}
          hasSeparator={artist !== artists.at(-1)}
          onPress={() => handleSelect(artist)}
        />
      ))}
    </BottomSheet>
  );
}
