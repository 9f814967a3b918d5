import { isSubset } from 'es-toolkit/array';
import Calendar from 'lucide-react-native/icons/calendar';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import Trash from 'lucide-react-native/icons/trash';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useArtists } from '@/features/artists';
import { useShareDrawings } from '@/features/export';
import { assertCanEditArtist, useAccessGuard } from '@/features/premium';
import { Toolbar, ToolbarButton } from '@/shared/components/Toolbar';
import { commonStrings } from '@/shared/strings/common';
import { galleryStrings } from '@/shared/strings/gallery';
import { sizes } from '@/shared/theme/tokens';

import { useBulkActions } from '../hooks/useBulkActions';
import { useMatches } from '../hooks/useGalleryQueries';
import type { Selection } from '../hooks/useSelection';
import { SelectionDateSheet } from './SelectionDateSheet';
import { MoveToArtistSheet } from './MoveToArtistSheet';

interface SelectionToolbarProps {
  artistId: string;
  selection: Selection;
}

export function SelectionToolbar({ artistId, selection }: SelectionToolbarProps): ReactElement {
  const { selectedIds } = selection;
  const [openSheet, setOpenSheet] = useState<'date' | 'artist' | null>(null);
  const actions = useBulkActions(selection);
  const shareDrawings = useShareDrawings();
  const checkAccess = useAccessGuard();
  const otherArtists = useArtists()?.filter(({ id }) => id !== artistId) ?? [];
  const favoriteIds = useMatches(artistId, { filter: 'favorites', searchText: null })?.ids ?? [];
  const areAllFavorites = selectedIds.length > 0 && isSubset(favoriteIds, selectedIds);
  const buttonProps = {
    disabled: selectedIds.length === 0 || actions.isPending,
    style: styles.button,
  };

  async function startEdit(editSelection: () => void): Promise<void> {
    if (await checkAccess((access) => assertCanEditArtist(access, artistId))) editSelection();
  }

  return (
    <Toolbar>
      <ToolbarButton
        icon={Calendar}
        label={galleryStrings.date}
        onPress={() => startEdit(() => setOpenSheet('date'))}
        {...buttonProps}
      />
      {otherArtists.length > 0 && (
        <ToolbarButton
          icon={UsersRound}
          label={galleryStrings.move}
          onPress={() => startEdit(() => setOpenSheet('artist'))}
          {...buttonProps}
        />
      )}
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
      <SelectionDateSheet
        artistId={artistId}
        isOpen={openSheet === 'date'}
        selectedIds={selectedIds}
        onSelect={actions.setDrawnDate}
        onClose={() => setOpenSheet(null)}
      />
      <MoveToArtistSheet
        isOpen={openSheet === 'artist'}
        artists={otherArtists}
        onSelect={actions.moveToArtist}
        onClose={() => setOpenSheet(null)}
      />
    </Toolbar>
  );
}

const styles = StyleSheet.create({
  // Equal widths keep the buttons in place when a label changes.
  button: { flex: 1, minWidth: sizes.touchTarget },
});
