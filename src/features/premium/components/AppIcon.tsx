import { Image } from 'expo-image';
import type { ReactElement } from 'react';

interface AppIconProps {
  size: number;
}

export function AppIcon({ size }: AppIconProps): ReactElement {
  return (
    <Image
      aria-hidden
      source={require('@assets/images/splash.png')}
      style={{ width: size, height: size }}
    />
  );
}
