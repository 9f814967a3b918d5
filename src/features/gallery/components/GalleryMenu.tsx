import { router } from 'expo-router';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Move from 'lucide-react-native/icons/move';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { assertCanEditArtist, useAccessGuard } from '@/features/premium';
import { useServices } from '@/lib/services/context';
import { IconButton } from '@/shared/components/IconButton';
import { Menu } from '@/shared/components/Menu';
import { deletionStrings } from '@/shared/strings/deletion';
import { galleryStrings } from '@/shared/strings/gallery';

import { useBulkEdit } from '../hooks/useBulkEdit';
import { sortByDrawnDate } from '../services/pageOrder';

interface GalleryMenuProps {
  artistId: string;
  drawingCount: number;
  onReorder: () => void;
}

/** The "More options" button and its menu. */
export function GalleryMenu({ artistId, drawingCount, onReorder }: GalleryMenuProps): ReactElement {
  const services = useServices();
  const { mutate } = useBulkEdit();
  const checkAccess = useAccessGuard();

  async function startEdit(editPages: () => void): Promise<void> {
    if (await checkAccess((access) => assertCanEditArtist(access, artistId))) editPages();
  }

  function sortPages(): void {
    mutate({
      applyEdit: () => sortByDrawnDate(services, artistId),
      formatMessage: () => galleryStrings.sorted,
      unchangedMessage: galleryStrings.alreadySorted,
    });
  }

  const disabled = drawingCount < 2;

  return (
    <Menu
      items={[
        {
          icon: CalendarArrowDown,
          title: galleryStrings.sort,
          disabled,
          onPress: () => startEdit(sortPages),
        },
        {
          icon: Move,
          title: galleryStrings.reorder,
          disabled,
          onPress: () => startEdit(onReorder),
        },
        {
          icon: Trash,
          title: deletionStrings.title,
          onPress: () => router.navigate('/recently-deleted'),
        },
      ]}
      renderButton={(openMenu) => (
        <IconButton icon={Ellipsis} label={galleryStrings.moreOptions} onPress={openMenu} />
      )}
    />
  );
}
