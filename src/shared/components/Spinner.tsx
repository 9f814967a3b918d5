import type { ReactElement } from 'react';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

import type { ColorName } from '@/shared/theme/tokens';
import { useColors } from '@/shared/theme/useColors';

interface SpinnerProps extends ActivityIndicatorProps {
  color?: ColorName;
}

export function Spinner({ color = 'textPrimary', ...indicatorProps }: SpinnerProps): ReactElement {
  const colors = useColors();

  return <ActivityIndicator color={colors[color]} {...indicatorProps} />;
}
