import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsWindowWide } from '@/shared/hooks/windowSize';
import { spacing } from '@/shared/theme/tokens';

import { IconIllustration } from './IconIllustration';
import { PictureLayout } from './PictureLayout';
import { StatusMessage, type StatusMessageProps } from './StatusMessage';

type EmptyStateProps = Omit<StatusMessageProps, 'size'>;

/** Fills its parent with an empty, denied, locked or failed state. */
export function EmptyState({ icon, ...messageProps }: EmptyStateProps): ReactElement {
  const isWindowWide = useIsWindowWide();

  if (icon && isWindowWide) {
    return (
      <PictureLayout renderPicture={(bounds) => <IconIllustration icon={icon} bounds={bounds} />}>
        <StatusMessage size="large" {...messageProps} />
      </PictureLayout>
    );
  }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View style={styles.column}>
        <StatusMessage icon={icon} size={isWindowWide ? 'large' : 'regular'} {...messageProps} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  column: { width: '100%', maxWidth: 420 },
});
