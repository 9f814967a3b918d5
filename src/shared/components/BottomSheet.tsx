import { Portal } from '@gorhom/portal';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { registerOpenSheet } from '@/shared/feedback/toast';
import { ColorsContext, useColors } from '@/shared/theme/useColors';

import { SheetPanel } from './SheetPanel';

interface BottomSheetProps {
  isOpen: boolean;
  title?: string;
  /** Leaves vertical drags on the content to the content, such as the wheels of a date picker. */
  hasDraggableContent?: boolean;
  /** Called for a drag down or a tap outside. Without it, the user cannot dismiss the sheet. */
  onDismiss?: () => void;
  /** Called when the closing animation has ended. */
  onClosed?: () => void;
  /** Rendered at the app's root, outside the current screen's navigation context. */
  children: ReactNode;
}

export function BottomSheet({
  isOpen,
  onClosed,
  ...panelProps
}: BottomSheetProps): ReactElement | null {
  const colors = useColors();
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    return registerOpenSheet();
  }, [isOpen]);

  function handleClosed(): void {
    setIsMounted(false);
    onClosed?.();
  }

  if (!isMounted) return null;

  return (
    <Portal>
      <ColorsContext value={colors}>
        <SheetPanel isOpen={isOpen} onClosed={handleClosed} {...panelProps} />
      </ColorsContext>
    </Portal>
  );
}
