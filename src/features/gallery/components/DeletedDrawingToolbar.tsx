import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { useShareDrawings } from '@/features/export';
import { Toolbar, ToolbarButton } from '@/shared/components/Toolbar';
import { commonStrings } from '@/shared/strings/common';
import { deletionStrings } from '@/shared/strings/deletion';

import { useDeletedDrawingActions } from '../hooks/useDeletedDrawingActions';

interface DeletedDrawingToolbarProps {
  ids: string[];
  /** Called when the drawings have been undeleted or purged. */
  onRemoved: () => void;
}

export function DeletedDrawingToolbar({
  ids,
  onRemoved,
}: DeletedDrawingToolbarProps): ReactElement {
  const { isPending, undeleteDrawings, confirmPurge } = useDeletedDrawingActions(onRemoved);
  const shareDrawings = useShareDrawings();
  const isDisabled = ids.length === 0 || isPending;

  return (
    <Toolbar>
      <ToolbarButton
        icon={Undo2}
        label={deletionStrings.undelete}
        disabled={isDisabled}
        onPress={() => undeleteDrawings(ids)}
      />
      <ToolbarButton
        icon={Share}
        label={commonStrings.share}
        disabled={isDisabled}
        onPress={() => shareDrawings(ids)}
      />
      <ToolbarButton
        icon={Trash}
        label={deletionStrings.purge}
        color="destructive"
        disabled={isDisabled}
        onPress={() => confirmPurge(ids)}
      />
    </Toolbar>
  );
}
