import { router } from 'expo-router';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Move from 'lucide-react-native/icons/move';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { assertCanEditArtist, useAccessGuard } from '@/features/premium';
import { useServices } from '@/lib/services/context';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { IconButton } from '@/shared/components/IconButton';
import { ListItem } from '@/shared/components/ListItem';
import { deletionStrings } from '@/shared/strings/deletion';
import { galleryStrings } from '@/shared/strings/gallery';

import { useBulkEdit } from '../hooks/useBulkEdit';
import { sortByDrawnDate } from '../services/pageOrder';

interface GalleryMenuProps {
  artistId: string;
  drawingCount: number;
  onReorder: () => void;
}

/** The "More options" button and its sheet. */
export function GalleryMenu({ artistId, drawingCount, onReorder }: GalleryMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const services = useServices();
  const { mutate } = useBulkEdit();
  const checkAccess = useAccessGuard();

  async function startEdit(editPages: () => void): Promise<void> {
    setIsOpen(false);
    if (await checkAccess((access) => assertCanEditArtist(access, artistId))) editPages();
  }

  function sortPages(): void {
    mutate({
      applyEdit: () => sortByDrawnDate(services, artistId),
      formatMessage: () => galleryStrings.sorted,
      unchangedMessage: galleryStrings.alreadySorted,
    });
  }

  function openRecentlyDeleted(): void {
    setIsOpen(false);
    router.navigate('/recently-deleted');
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={galleryStrings.moreOptions}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isOpen={isOpen} onDismiss={() => setIsOpen(false)}>
        <ListItem
          icon={CalendarArrowDown}
          title={galleryStrings.sort}
          disabled={drawingCount < 2}
          onPress={() => startEdit(sortPages)}
        />
        <ListItem
          icon={Move}
          title={galleryStrings.reorder}
          disabled={drawingCount < 2}
          onPress={() => startEdit(onReorder)}
        />
        <ListItem
          icon={Trash}
          title={deletionStrings.title}
          hasSeparator={false}
          onPress={openRecentlyDeleted}
        />
      </BottomSheet>
    </>
  );
}
