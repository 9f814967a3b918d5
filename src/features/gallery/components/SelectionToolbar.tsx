import { isSubset } from 'es-toolkit/array';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calendar from 'lucide-react-native/icons/calendar';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import Sun from 'lucide-react-native/icons/sun';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar, useOtherArtists } from '@/features/artists';
import { openAlbumBuilder, useShareDrawings } from '@/features/export';
import { BulkLightSheet } from '@/features/lighting';
import { assertCanEditArtist, useAccessGuard } from '@/features/premium';
import type { Artist } from '@/lib/database/schema/records';
import { Menu, type MenuItem } from '@/shared/components/Menu';
import { Toolbar, ToolbarButton } from '@/shared/components/Toolbar';
import { albumStrings } from '@/shared/strings/album';
import { commonStrings } from '@/shared/strings/common';
import { galleryStrings } from '@/shared/strings/gallery';
import { lightStrings } from '@/shared/strings/lighting';
import { sizes } from '@/shared/theme/tokens';

import { useBulkActions } from '../hooks/useBulkActions';
import { useGalleryResults } from '../hooks/useGalleryQueries';
import type { Selection } from '../hooks/useSelection';
import { ALL_DRAWINGS_QUERY } from '../utils/galleryQuery';
import { SelectionDateSheet } from './SelectionDateSheet';

interface SelectionToolbarProps {
  artist: Artist;
  selection: Selection;
}

export function SelectionToolbar({ artist, selection }: SelectionToolbarProps): ReactElement {
  const { selectedIds } = selection;
  const [openSheet, setOpenSheet] = useState<'date' | 'light' | null>(null);
  const actions = useBulkActions(artist, selection);
  const shareDrawings = useShareDrawings();
  const checkAccess = useAccessGuard();
  const otherArtists = useOtherArtists(artist.id);
  const favoriteIds =
    useGalleryResults(artist, { ...ALL_DRAWINGS_QUERY, filter: 'favorites' })?.ids ?? [];
  const areAllFavorites = selectedIds.length > 0 && isSubset(favoriteIds, selectedIds);
  const buttonProps = {
    disabled: selectedIds.length === 0 || actions.isPending,
    style: styles.button,
  };

  async function startEdit(editSelection: () => void): Promise<void> {
    if (await checkAccess((access) => assertCanEditArtist(access, artist.id))) editSelection();
  }

  const menuItems: MenuItem[] = [
    { icon: Sun, title: lightStrings.title, onPress: () => startEdit(() => setOpenSheet('light')) },
    {
      icon: BookOpen,
      title: albumStrings.make,
      onPress: () => openAlbumBuilder({ ids: selectedIds }),
    },
    ...otherArtists.map((otherArtist) => ({
      leading: <Avatar artist={otherArtist} size={sizes.icon} />,
      title: galleryStrings.formatMoveTo(otherArtist.name),
      onPress: () => startEdit(() => actions.moveToArtist(otherArtist)),
    })),
  ];

  return (
    <Toolbar>
      <ToolbarButton
        icon={Calendar}
        label={galleryStrings.date}
        onPress={() => startEdit(() => setOpenSheet('date'))}
        {...buttonProps}
      />
      <ToolbarButton
        icon={RotateCw}
        label={commonStrings.rotate}
        onPress={() => startEdit(actions.rotateSelection)}
        {...buttonProps}
      />
      <ToolbarButton
        icon={areAllFavorites ? StarOff : Star}
        label={areAllFavorites ? galleryStrings.unfavorite : galleryStrings.favorite}
        onPress={() => startEdit(() => actions.setFavorite(!areAllFavorites))}
        {...buttonProps}
      />
      <ToolbarButton
        icon={Share}
        label={commonStrings.share}
        onPress={() => shareDrawings(selectedIds)}
        {...buttonProps}
      />
      <ToolbarButton
        icon={Trash}
        label={commonStrings.delete}
        color="destructive"
        onPress={actions.deleteSelection}
        {...buttonProps}
      />
      <Menu
        items={menuItems}
        renderButton={(openMenu) => (
          <ToolbarButton
            icon={Ellipsis}
            label={galleryStrings.moreActions}
            onPress={openMenu}
            {...buttonProps}
          />
        )}
      />
      <SelectionDateSheet
        artistId={artist.id}
        isOpen={openSheet === 'date'}
        selectedIds={selectedIds}
        onSelect={actions.setDrawnDate}
        onClose={() => setOpenSheet(null)}
      />
      <BulkLightSheet
        isOpen={openSheet === 'light'}
        drawingIds={selectedIds}
        onSelect={actions.setLightMode}
        onClose={() => setOpenSheet(null)}
      />
    </Toolbar>
  );
}

const styles = StyleSheet.create({
  // Six buttons must fit in a window of 320 points.
  button: { minWidth: 52 },
});
