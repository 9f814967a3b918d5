import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Illustration } from '@/shared/components/Illustration';

/** What the rest of the setup screen needs for its button to be visible without scrolling. */
const FORM_HEIGHT = 590;
const MIN_HEIGHT = 80;
const MAX_HEIGHT = 200;
const HEIGHT_TO_WINDOW_WIDTH_RATIO = 0.41;

/** The illustration, at the height that the form below it leaves. */
export function SetupIllustration(): ReactElement {
  const { width, height } = useWindowDimensions();
  const availableHeight = Math.min(height - FORM_HEIGHT, width * HEIGHT_TO_WINDOW_WIDTH_RATIO);

  return <Illustration height={clamp(availableHeight, MIN_HEIGHT, MAX_HEIGHT)} />;
}
