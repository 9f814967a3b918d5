import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { sizes, spacing } from '@/shared/theme/tokens';

interface ScrollContentProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** A scrolling column with the screen margins, centered on an iPad and clear of the keyboard. */
export function ScrollContent({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollContentProps): ReactElement {
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: spacing.xl,
  },
});
