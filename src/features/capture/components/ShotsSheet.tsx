import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { deleteDrawings, DrawingImage, rotateDrawing } from '@/features/drawings';
import { useServices } from '@/lib/services/context';
import { AppText } from '@/shared/components/AppText';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Toolbar, ToolbarButton } from '@/shared/components/Toolbar';
import { useSheetImageBounds } from '@/shared/hooks/useSheetImageBounds';
import { captureStrings } from '@/shared/strings/capture';
import { commonStrings } from '@/shared/strings/common';
import { maxFontScales, spacing } from '@/shared/theme/tokens';

import type { SavedShot, Shot } from '../types';
import { isKeptShot } from '../utils/shots';
import { ShotStrip } from './ShotStrip';

/** The sheet's title, warning, thumbnails, toolbar and margins. */
const RESERVED_HEIGHT = 330;

interface ShotsSheetProps {
  shots: Shot[];
  initialShot: SavedShot;
  /** Absent while the camera is unavailable. */
  onRetake?: (shot: SavedShot) => void;
  onClosed: () => void;
}

/** The session's shots. It opens when it mounts. */
export function ShotsSheet({
  shots,
  initialShot,
  onRetake,
  onClosed,
}: ShotsSheetProps): ReactElement {
  const services = useServices();
  const bounds = useSheetImageBounds(RESERVED_HEIGHT);
  const [isOpen, setIsOpen] = useState(true);
  const [selectedId, setSelectedId] = useState(initialShot.id);
  const savedShots = shots.filter((shot) => shot.status === 'saved');
  const selectedShot = savedShots.find(({ id }) => id === selectedId) ?? initialShot;
  // A discarded shot stays listed while the sheet closes, so that the layout does not change.
  const listedShots = savedShots.filter((shot) => shot.id === selectedId || isKeptShot(shot));
  const { drawing } = selectedShot;
  const warning = getWarning(selectedShot);

  const closeSheet = (): void => setIsOpen(false);
  const rotateMutation = useMutation({ mutationFn: (id: string) => rotateDrawing(services, id) });
  const discardMutation = useMutation({
    mutationFn: (id: string) => deleteDrawings(services, [id]),
    onSuccess: closeSheet,
  });

  function retakeShot(): void {
    onRetake?.(selectedShot);
    closeSheet();
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={captureStrings.shotsTitle}
      onDismiss={closeSheet}
      onClosed={onClosed}
    >
      <View style={styles.content}>
        {warning && (
          <AppText color="highlight" maxFontSizeMultiplier={maxFontScales.bar}>
            {warning}
          </AppText>
        )}
        <DrawingImage drawing={drawing} resolution="full" bounds={bounds} style={styles.image} />
        {listedShots.length > 1 && (
          <ShotStrip shots={listedShots} selectedId={selectedId} onSelect={setSelectedId} />
        )}
        <Toolbar>
          <ToolbarButton
            icon={RotateCw}
            label={commonStrings.rotate}
            onPress={() => rotateMutation.mutate(drawing.id)}
          />
          {onRetake && (
            <ToolbarButton icon={Camera} label={captureStrings.retake} onPress={retakeShot} />
          )}
          <ToolbarButton
            icon={Trash}
            label={commonStrings.discard}
            color="destructive"
            disabled={discardMutation.isPending}
            onPress={() => discardMutation.mutate(drawing.id)}
          />
        </Toolbar>
      </View>
    </BottomSheet>
  );
}

function getWarning({ defect, drawing }: SavedShot): string | null {
  if (defect) return captureStrings.warnings[defect];
  return drawing.needsReview ? captureStrings.warnings.uncropped : null;
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  image: { alignSelf: 'center' },
});
