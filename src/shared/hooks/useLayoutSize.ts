import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/shared/types/geometry';

/** Returns a view's last nonempty size, null before its first layout, and its `onLayout` handler. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return [size, handleLayout];
}
