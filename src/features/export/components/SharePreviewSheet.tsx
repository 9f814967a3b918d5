import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { useActionAfterClose } from '@/shared/hooks/useActionAfterClose';
import { commonStrings } from '@/shared/strings/common';

import { type CaptureCard, useCardCapture } from '../card/useCardCapture';

type ShareHandler = (captureCard: CaptureCard) => Promise<void>;

/** Returns the button that closes the sheet and then calls `onShare`. */
export type RenderShareButton = (onShare: ShareHandler) => ReactElement;

interface SharePreviewSheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  renderContent: (renderShareButton: RenderShareButton) => ReactNode;
}

/** Must stay mounted while closed, because sharing starts when the sheet has closed. */
export function SharePreviewSheet({
  title,
  isOpen,
  onClose,
  renderContent,
}: SharePreviewSheetProps): ReactElement {
  const { captureCard, offscreenCard } = useCardCapture();
  const { closeAndRun, handleClosed } = useActionAfterClose(onClose);
  const { mutate, isPending } = useMutation({
    mutationFn: (onShare: ShareHandler) => onShare(captureCard),
  });

  function renderShareButton(onShare: ShareHandler): ReactElement {
    return (
      <Button
        label={commonStrings.share}
        isBusy={isPending}
        onPress={() => closeAndRun(() => mutate(onShare))}
      />
    );
  }

  return (
    <>
      <BottomSheet isOpen={isOpen} title={title} onDismiss={onClose} onClosed={handleClosed}>
        {renderContent(renderShareButton)}
      </BottomSheet>
      {offscreenCard}
    </>
  );
}
