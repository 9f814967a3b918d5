import { Easing, type WithTimingConfig } from 'react-native-reanimated';

import { POLL_INTERVAL_MS } from '../services/watchFrames';

/** Outlasts one poll and its analysis, so an animation is still running when the next frame arrives. */
export const FRAME_TIMING: WithTimingConfig = {
  duration: POLL_INTERVAL_MS * 1.5,
  easing: Easing.linear,
};
