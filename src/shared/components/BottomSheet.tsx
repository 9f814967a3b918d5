import { Portal } from '@gorhom/portal';
import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { Keyboard, type View } from 'react-native';

import { registerOpenSheet } from '@/shared/feedback/openSheets';
import { ColorsContext, useColors } from '@/shared/theme/useColors';

import { PopoverPanel } from './PopoverPanel';
import { SheetPanel } from './SheetPanel';

interface BottomSheetProps {
  isOpen: boolean;
  title?: string;
  /** Presents the sheet as a popover at this view. */
  anchorRef?: RefObject<View | null>;
  /** Leaves vertical drags on the content to the content, such as the wheels of a date picker. */
  hasDraggableContent?: boolean;
  /** Called for a drag down or a tap outside. Without it, the user cannot dismiss the sheet. */
  onDismiss?: () => void;
  /** Called when the closing animation has ended. */
  onClosed?: () => void;
  /**
   * Rendered at the app's root, outside the current screen's navigation context and one render
   * after the parent. The state of a switch, picker or text field must therefore be inside them.
   */
  children: ReactNode;
}

export function BottomSheet({
  isOpen,
  anchorRef,
  onClosed,
  ...panelProps
}: BottomSheetProps): ReactElement | null {
  const colors = useColors();
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  const handleDismiss = useEffectEvent(() => panelProps.onDismiss?.());

  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    return registerOpenSheet(() => handleDismiss());
  }, [isOpen]);

  function handleClosed(): void {
    setIsMounted(false);
    onClosed?.();
  }

  if (!isMounted) return null;

  return (
    <Portal>
      <ColorsContext value={colors}>
        {anchorRef ? (
          <PopoverPanel
            anchorRef={anchorRef}
            isOpen={isOpen}
            onClosed={handleClosed}
            {...panelProps}
          />
        ) : (
          <SheetPanel isOpen={isOpen} onClosed={handleClosed} {...panelProps} />
        )}
      </ColorsContext>
    </Portal>
  );
}
