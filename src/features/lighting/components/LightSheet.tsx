import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { editPage } from '@/features/drawings';
import type { LightMode } from '@/features/scanner';
import type { Drawing } from '@/lib/database/schema/records';
import { useServices } from '@/lib/services/context';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { lightStrings } from '@/shared/strings/lighting';

import { LightForm } from './LightForm';

interface LightSheetProps {
  drawing: Drawing;
  isOpen: boolean;
  onClose: () => void;
}

/** Changes the light mode of one drawing. Dismissing the sheet keeps the current mode. */
export function LightSheet({ drawing, isOpen, onClose }: LightSheetProps): ReactElement {
  const services = useServices();
  const mutation = useMutation({
    mutationFn: (lightMode: LightMode) => editPage(services, drawing.id, { lightMode }),
    onSuccess: () => onClose(),
  });

  function handleSubmit(lightMode: LightMode): void {
    if (lightMode === drawing.lightMode) onClose();
    else mutation.mutate(lightMode);
  }

  return (
    <BottomSheet isOpen={isOpen} title={lightStrings.title} onDismiss={onClose}>
      <LightForm
        drawing={drawing}
        initialMode={drawing.lightMode}
        formatSubmitLabel={lightStrings.formatUseMode}
        isSubmitting={mutation.isPending}
        onSubmit={handleSubmit}
      />
    </BottomSheet>
  );
}
