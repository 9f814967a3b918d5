import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ToastSlot } from '@/shared/feedback/ToastSlot';
import { useKeyboardHeight } from '@/shared/hooks/useKeyboardHeight';
import { commonStrings } from '@/shared/strings/common';
import { sizes, spacing } from '@/shared/theme/tokens';
import { navigateBack } from '@/shared/utils/navigation';

import { AppText } from './AppText';
import { TextButton } from './TextButton';

interface NavigationHeaderProps {
  title?: string;
  /** Replaces the Back button. Null removes it. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A control in the center, for a header with no `title`. */
  children?: ReactNode;
}

export function NavigationHeader({
  title,
  leading,
  trailing,
  children,
}: NavigationHeaderProps): ReactElement {
  const isKeyboardVisible = useKeyboardHeight() > 0;
  const sideStyle = [styles.side, title !== undefined && styles.titleSide];

  return (
    <>
      <View style={styles.header}>
        <View style={sideStyle}>{leading === undefined ? <BackButton /> : leading}</View>
        {title !== undefined && (
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.title}
          >
            {title}
          </AppText>
        )}
        {children}
        <View style={[sideStyle, styles.trailing]}>{trailing}</View>
      </View>
      {/* The keyboard hides the slots at the bottom of the screen. */}
      {isKeyboardVisible && <ToastSlot />}
    </>
  );
}

function BackButton(): ReactElement {
  return (
    <TextButton
      icon={ChevronLeft}
      label={commonStrings.back}
      weight="medium"
      onPress={navigateBack}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.headerHeight,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  side: { flex: 1, minWidth: 64, flexDirection: 'row', alignItems: 'center' },
  titleSide: { minWidth: 88 },
  trailing: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
