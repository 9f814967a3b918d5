import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { useAnnouncement } from '@/shared/hooks/accessibility';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii, spacing } from '@/shared/theme/tokens';

export const STEP_ICON_SIZE = 28;

interface StepLayoutProps {
  icon: ReactNode;
  title: string;
  message: string;
  /** The step's buttons. */
  children: ReactNode;
}

export function StepLayout({ icon, title, message, children }: StepLayoutProps): ReactElement {
  const styles = useStyles();

  // The step can change without a tap, when a sync ends.
  useAnnouncement(title);

  return (
    <View style={styles.container}>
      <View style={styles.badge}>{icon}</View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.sm },
  badge: {
    width: 64,
    height: 64,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceInset,
  },
  buttons: { gap: spacing.xs, marginTop: spacing.md },
}));
