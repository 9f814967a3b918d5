import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '@/shared/hooks/accessibility';
import { spacing } from '@/shared/theme/tokens';

import { AppText } from './AppText';
import { IconIllustration } from './IconIllustration';

const ILLUSTRATION_BOUNDS = { width: 220, height: 104 };

export interface StatusMessageProps {
  icon?: LucideIcon;
  title: string;
  message?: string;
  size?: 'regular' | 'large';
  /** The controls that offer the next step. */
  children?: ReactNode;
}

/**
 * A centered title and message that say what happened. With large text, `icon` and `size` are
 * ignored, so that `children` stay in view.
 */
export function StatusMessage({
  icon,
  title,
  message,
  size = 'regular',
  children,
}: StatusMessageProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const isLarge = size === 'large' && !hasLargeText;

  return (
    <View style={styles.container}>
      {icon && !hasLargeText && (
        <View style={styles.illustration}>
          <IconIllustration icon={icon} bounds={ILLUSTRATION_BOUNDS} />
        </View>
      )}
      <AppText role="heading" variant={isLarge ? 'display' : 'heading'} isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant={isLarge ? 'body' : 'label'} color="textSecondary" isCentered>
          {message}
        </AppText>
      )}
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.sm },
  illustration: { alignItems: 'center', marginBottom: spacing.md },
  controls: { gap: 10, marginTop: spacing.md },
});
