import Crop from 'lucide-react-native/icons/crop';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { openCropEditor } from '@/features/drawings';
import { SharePageSheet } from '@/features/export';
import type { Drawing } from '@/lib/database/schema/records';
import { Toolbar, ToolbarButton } from '@/shared/components/Toolbar';
import { commonStrings } from '@/shared/strings/common';
import { pageDetailStrings } from '@/shared/strings/editor';

interface PageToolbarProps {
  drawing: Drawing;
  isEditable: boolean;
  onRotate: () => void;
  onDelete: () => void;
}

export function PageToolbar({
  drawing,
  isEditable,
  onRotate,
  onDelete,
}: PageToolbarProps): ReactElement {
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  const hasImage = drawing.imagePath !== null;

  return (
    <>
      <Toolbar>
        <ToolbarButton
          icon={Crop}
          label={pageDetailStrings.recrop}
          disabled={!isEditable || !hasImage}
          onPress={() => openCropEditor(drawing.id)}
        />
        <ToolbarButton
          icon={RotateCw}
          label={commonStrings.rotate}
          disabled={!isEditable || !hasImage}
          onPress={onRotate}
        />
        <ToolbarButton
          icon={Share}
          label={commonStrings.share}
          disabled={!hasImage}
          onPress={() => setIsShareSheetOpen(true)}
        />
        <ToolbarButton
          icon={Trash}
          label={commonStrings.delete}
          color="destructive"
          disabled={!isEditable}
          onPress={onDelete}
        />
      </Toolbar>
      <SharePageSheet
        drawing={drawing}
        isOpen={isShareSheetOpen}
        onClose={() => setIsShareSheetOpen(false)}
      />
    </>
  );
}
