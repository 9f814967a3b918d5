import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { Spinner } from '@/shared/components/Spinner';
import { TextButton } from '@/shared/components/TextButton';
import { ToastSlot } from '@/shared/feedback/ToastSlot';
import { commonStrings } from '@/shared/strings/common';
import { sizes } from '@/shared/theme/tokens';

interface CaptureHeaderProps {
  leading?: ReactNode;
  isFinishing: boolean;
  onDone: () => void;
  children?: ReactNode;
}

export function CaptureHeader({
  leading = null,
  isFinishing,
  onDone,
  children,
}: CaptureHeaderProps): ReactElement {
  const trailing = isFinishing ? (
    <Spinner accessibilityLabel={commonStrings.saving} style={styles.spinner} />
  ) : (
    <TextButton label={commonStrings.done} onPress={onDone} />
  );

  return (
    <>
      <NavigationHeader leading={leading} trailing={trailing}>
        {children}
      </NavigationHeader>
      <ToastSlot />
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget },
});
