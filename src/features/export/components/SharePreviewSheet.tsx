import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { useActionAfterClose } from '@/shared/hooks/useActionAfterClose';
import { commonStrings } from '@/shared/strings/common';

import { type CaptureCard, useCardCapture } from '../card/useCardCapture';

interface SharePreviewSheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Called when the sheet has closed, so the sheet must stay mounted while closed. */
  onShare: (captureCard: CaptureCard) => Promise<void>;
  /** The preview and options above the Share button. */
  children: ReactNode;
}

export function SharePreviewSheet({
  title,
  isOpen,
  onClose,
  onShare,
  children,
}: SharePreviewSheetProps): ReactElement {
  const { captureCard, offscreenCard } = useCardCapture();
  const { closeAndRun, handleClosed } = useActionAfterClose(onClose);
  const { mutate, isPending } = useMutation({ mutationFn: () => onShare(captureCard) });

  return (
    <>
      <BottomSheet isOpen={isOpen} title={title} onDismiss={onClose} onClosed={handleClosed}>
        {children}
        <Button
          label={commonStrings.share}
          isBusy={isPending}
          onPress={() => closeAndRun(mutate)}
        />
      </BottomSheet>
      {offscreenCard}
    </>
  );
}
