import { useMutation } from '@tanstack/react-query';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Maximize from 'lucide-react-native/icons/maximize';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { recropDrawing } from '@/features/drawings';
import { FULL_FRAME_CORNERS } from '@/features/scanner';
import type { Drawing } from '@/lib/database/schema/records';
import { useHasFile } from '@/lib/files/useHasFile';
import { useServices } from '@/lib/services/context';
import { AppText } from '@/shared/components/AppText';
import { EmptyState } from '@/shared/components/EmptyState';
import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { Spinner } from '@/shared/components/Spinner';
import { TextButton } from '@/shared/components/TextButton';
import { Toolbar, ToolbarButton } from '@/shared/components/Toolbar';
import { commonStrings } from '@/shared/strings/common';
import { drawingStrings } from '@/shared/strings/drawings';
import { cropStrings } from '@/shared/strings/editor';
import { maxFontScales, sizes, spacing } from '@/shared/theme/tokens';
import { navigateBack } from '@/shared/utils/navigation';

import { useCropState } from '../hooks/useCropState';
import { rotateCorners } from '../utils/cropGeometry';
import { CropCanvas } from './CropCanvas';

interface CropEditorProps {
  drawing: Drawing;
  title: string;
  subtitle?: string;
  onSaved: () => void;
  onSkip?: () => void;
}

export function CropEditor({
  drawing,
  title,
  subtitle,
  onSaved,
  onSkip,
}: CropEditorProps): ReactElement {
  const services = useServices();
  const crop = useCropState(drawing);
  const recropMutation = useMutation({
    mutationFn: () =>
      recropDrawing(services, drawing.id, rotateCorners(crop.corners, 360 - crop.rotation)),
  });
  const isSaving = recropMutation.isPending || recropMutation.isSuccess;
  const hasPhoto = useHasFile(drawing.originalPath) ?? drawing.imagePath !== null;

  function saveCrop(): void {
    recropMutation.mutate(undefined, {
      onSuccess() {
        services.system.playHaptic('success');
        onSaved();
      },
    });
  }

  return (
    <>
      <NavigationHeader
        title={title}
        leading={
          <TextButton
            label={commonStrings.cancel}
            weight="medium"
            disabled={isSaving}
            onPress={navigateBack}
          />
        }
        trailing={
          isSaving ? (
            <Spinner accessibilityLabel={commonStrings.saving} style={styles.spinner} />
          ) : (
            <TextButton label={commonStrings.save} disabled={!hasPhoto} onPress={saveCrop} />
          )
        }
      />
      {subtitle !== undefined && (
        <AppText
          variant="caption"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={maxFontScales.bar}
          style={styles.subtitle}
        >
          {subtitle}
        </AppText>
      )}
      {hasPhoto ? (
        <>
          <CropCanvas drawing={drawing} crop={crop} />
          <AppText
            variant="caption"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={maxFontScales.bar}
            style={styles.hint}
          >
            {drawing.autoCorners ? cropStrings.hint : cropStrings.noPaperHint}
          </AppText>
        </>
      ) : (
        <EmptyState
          icon={CloudDownload}
          title={cropStrings.pendingTitle}
          message={drawingStrings.imagePending}
        />
      )}
      <Toolbar>
        <ToolbarButton
          icon={WandSparkles}
          label={cropStrings.resetToAuto}
          disabled={!hasPhoto || isSaving || drawing.autoCorners === null}
          onPress={() => crop.setCorners(crop.autoCorners)}
        />
        <ToolbarButton
          icon={Maximize}
          label={cropStrings.wholePhoto}
          disabled={!hasPhoto || isSaving}
          onPress={() => crop.setCorners(FULL_FRAME_CORNERS)}
        />
        {onSkip && (
          <ToolbarButton
            icon={SkipForward}
            label={cropStrings.skip}
            disabled={isSaving}
            onPress={onSkip}
          />
        )}
      </Toolbar>
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget },
  subtitle: { marginTop: -spacing.sm, pointerEvents: 'none' },
  hint: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.md },
});
