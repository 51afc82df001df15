import type { Size } from '@duru/core/map/projection';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's size, null until it is measured. A hidden view keeps its last size. */
export function useLayoutSize() {
  const [size, setSize] = useState<Size | null>(null);
  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0 && (width !== size?.width || height !== size.height)) {
      setSize({ width, height });
    }
  }
  return { size, handleLayout };
}
