import { type ReactElement, useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles } from '@/shared/theme/createThemedStyles';

interface ShutterFlashProps {
  /** The flash plays each time this turns true. */
  isExposing: boolean;
}

export function ShutterFlash({ isExposing }: ShutterFlashProps): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(0);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isExposing) return;
    opacity.set(withSequence(withTiming(0.85, { duration: 40 }), withTiming(0, { duration: 320 })));
  }, [isExposing, opacity]);

  return <Animated.View style={[styles.flash, opacityStyle]} />;
}

const useStyles = createThemedStyles((colors) => ({
  flash: { position: 'absolute', inset: 0, backgroundColor: colors.paper },
}));
