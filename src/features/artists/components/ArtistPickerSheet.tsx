import type { ReactElement } from 'react';

import type { Artist } from '@/lib/database/schema/records';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { ListItem } from '@/shared/components/ListItem';

import { Avatar } from './Avatar';

interface ArtistPickerSheetProps {
  isOpen: boolean;
  title: string;
  artists: Artist[];
  onSelect: (artist: Artist) => void;
  onClose: () => void;
}

export function ArtistPickerSheet({
  isOpen,
  title,
  artists,
  onSelect,
  onClose,
}: ArtistPickerSheetProps): ReactElement {
  function handleSelect(artist: Artist): void {
    onSelect(artist);
    onClose();
  }

  return (
    <BottomSheet isOpen={isOpen} title={title} onDismiss={onClose}>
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
