import { useIsMutating } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn, ReduceMotion } from 'react-native-reanimated';

import { AppText } from '@/shared/components/AppText';
import { Spinner } from '@/shared/components/Spinner';
import { useIsTaskRunning } from '@/shared/feedback/progress';
import { commonStrings } from '@/shared/strings/common';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii, shadows, spacing } from '@/shared/theme/tokens';

import { galleryQueryKeys } from '../queryKeys';

/** The delay hides the indicator for a short write, and Reduce Motion must not skip it. */
const DELAYED_FADE_IN = FadeIn.delay(500).reduceMotion(ReduceMotion.Never);

/** Appears over the grid while a write to many drawings is in progress. */
export function SavingIndicator(): ReactElement | null {
  const styles = useStyles();
  const isSaving = useIsMutating({ mutationKey: galleryQueryKeys.bulkWrite }) > 0;
  const hasProgressSheet = useIsTaskRunning();
  if (!isSaving || hasProgressSheet) return null;

  return (
    <View style={styles.container}>
      <Animated.View entering={DELAYED_FADE_IN} style={styles.panel}>
        <Spinner />
        <AppText weight="medium">{commonStrings.saving}</AppText>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
}));
