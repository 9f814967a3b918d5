import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Crop from 'lucide-react-native/icons/crop';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { rotateDrawing } from '@/features/drawings';
import { SharePageSheet } from '@/features/export';
import type { Drawing } from '@/lib/database/schema/records';
import { useServices } from '@/lib/services/context';
import { Toolbar, ToolbarButton } from '@/shared/components/Toolbar';
import { commonStrings } from '@/shared/strings/common';
import { pageDetailStrings } from '@/shared/strings/editor';

interface PageToolbarProps {
  drawing: Drawing;
  isEditable: boolean;
  onDelete: () => void;
}

export function PageToolbar({ drawing, isEditable, onDelete }: PageToolbarProps): ReactElement {
  const services = useServices();
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  const rotation = useMutation({ mutationFn: () => rotateDrawing(services, drawing.id) });
  const hasImage = drawing.imagePath !== null;

  function openCropEditor(): void {
    router.navigate({ pathname: '/drawings/[id]/crop', params: { id: drawing.id } });
  }

  // Taps during a rotation are queued, so that three quick taps turn the page 270°.
  function rotatePage(): void {
    services.system.playHaptic('lightImpact');
    rotation.mutate();
  }

  return (
    <>
      <Toolbar>
        <ToolbarButton
          icon={Crop}
          label={pageDetailStrings.recrop}
          disabled={!isEditable || !hasImage}
          onPress={openCropEditor}
        />
        <ToolbarButton
          icon={RotateCw}
          label={pageDetailStrings.rotate}
          disabled={!isEditable || !hasImage}
          aria-busy={rotation.isPending}
          onPress={rotatePage}
        />
        <ToolbarButton
          icon={Share}
          label={pageDetailStrings.share}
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
