import Crop from 'lucide-react-native/icons/crop';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import Sun from 'lucide-react-native/icons/sun';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { openCropEditor } from '@/features/drawings';
import { SharePageSheet } from '@/features/export';
import { LightSheet } from '@/features/lighting';
import type { Drawing } from '@/lib/database/schema/records';
import { Toolbar, ToolbarButton } from '@/shared/components/Toolbar';
import { commonStrings } from '@/shared/strings/common';
import { pageDetailStrings } from '@/shared/strings/editor';
import { lightStrings } from '@/shared/strings/lighting';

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
  const [isLightSheetOpen, setIsLightSheetOpen] = useState(false);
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
          icon={Sun}
          label={lightStrings.title}
          disabled={!isEditable || !hasImage}
          onPress={() => setIsLightSheetOpen(true)}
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
      <LightSheet
        drawing={drawing}
        isOpen={isLightSheetOpen}
        onClose={() => setIsLightSheetOpen(false)}
      />
      <SharePageSheet
        drawing={drawing}
        isOpen={isShareSheetOpen}
        onClose={() => setIsShareSheetOpen(false)}
      />
    </>
  );
}
