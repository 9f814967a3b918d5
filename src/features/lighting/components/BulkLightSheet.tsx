import type { ReactElement } from 'react';

import { useDrawing } from '@/features/drawings';
import type { LightMode } from '@/features/scanner';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { useActionAfterClose } from '@/shared/hooks/useActionAfterClose';
import { lightStrings } from '@/shared/strings/lighting';

import { LightForm } from './LightForm';

interface BulkLightFormProps {
  drawingIds: string[];
  onSelect: (lightMode: LightMode) => void;
}

interface BulkLightSheetProps extends BulkLightFormProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Asks for one light mode for `drawingIds`, and calls `onSelect` when the sheet has closed. */
export function BulkLightSheet({
  drawingIds,
  isOpen,
  onSelect,
  onClose,
}: BulkLightSheetProps): ReactElement {
  const { closeAndRun, handleClosed } = useActionAfterClose(onClose);

  return (
    <BottomSheet
      isOpen={isOpen}
      title={lightStrings.title}
      onDismiss={onClose}
      onClosed={handleClosed}
    >
      {drawingIds.length > 0 && (
        <BulkLightForm
          drawingIds={drawingIds}
          onSelect={(lightMode) => closeAndRun(() => onSelect(lightMode))}
        />
      )}
    </BottomSheet>
  );
}

function BulkLightForm({ drawingIds, onSelect }: BulkLightFormProps): ReactElement | null {
  const firstDrawing = useDrawing(drawingIds[0]);
  if (!firstDrawing) return null;

  return (
    <LightForm
      drawing={firstDrawing}
      initialMode="clean"
      formatSubmitLabel={() => lightStrings.formatApplyTo(drawingIds.length)}
      onSubmit={onSelect}
    />
  );
}
