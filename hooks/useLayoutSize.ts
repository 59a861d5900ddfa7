import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface Size {
  width: number;
  height: number;
}

/** Returns `estimate` until the view that receives the returned `onLayout` has been measured. */
export function useLayoutSize(estimate: Size): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(estimate);
  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is covered by another one can report an empty size.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }
  return [size, updateSize];
}
