import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useHasLargeText } from '@/shared/hooks/accessibility';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii, spacing } from '@/shared/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface EmptyStateProps {
  icon?: LucideIcon;
  title: string;
  message: string;
  /** The buttons that offer the next step. */
  children?: ReactNode;
}

/** Fills its parent with an empty, denied, locked or failed state. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View style={styles.column}>
        {icon && !hasLargeText && (
          <View style={styles.iconCircle}>
            <Icon icon={icon} size={30} />
          </View>
        )}
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
        <View style={styles.actions}>{children}</View>
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  column: { width: '100%', maxWidth: 320, gap: spacing.sm },
  iconCircle: {
    width: 72,
    height: 72,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceInset,
  },
  actions: { gap: 10, marginTop: spacing.md },
}));
