import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useServices } from '@/lib/services/context';
import { Chip } from '@/shared/components/Chip';
import { lookTogetherStrings } from '@/shared/strings/sketchbook';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii, spacing } from '@/shared/theme/tokens';

const HOLD_TIMING = { duration: 1500, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

interface LeaveButtonProps {
  onLeave: () => void;
}

/** Takes a long press, whose progress it shows, or VoiceOver's double tap. */
export function LeaveButton({ onLeave }: LeaveButtonProps): ReactElement {
  const styles = useStyles();
  const { system } = useServices();
  const holdFraction = useSharedValue(0);
  const progressStyle = useAnimatedStyle(() => ({ width: `${holdFraction.get() * 100}%` }));

  function handleLongPress(): void {
    system.playHaptic('mediumImpact');
    onLeave();
  }

  return (
    <View>
      <Chip
        icon={Lock}
        label={lookTogetherStrings.holdToLeave}
        aria-label={lookTogetherStrings.leave}
        delayLongPress={HOLD_TIMING.duration}
        onPressIn={() => holdFraction.set(withTiming(1, HOLD_TIMING))}
        onPressOut={() => holdFraction.set(withTiming(0))}
        onLongPress={handleLongPress}
        onAccessibilityTap={onLeave}
      />
      <View style={styles.track}>
        <Animated.View style={[styles.progress, progressStyle]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Above the chip, where the finger does not hide it.
  track: {
    position: 'absolute',
    top: -2,
    left: spacing.md,
    right: spacing.md,
    pointerEvents: 'none',
  },
  progress: { height: 4, borderRadius: radii.full, backgroundColor: colors.textPrimary },
}));
