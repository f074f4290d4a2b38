import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface LayoutWidth {
  width: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Tracks the width of the view that receives `onLayout`; `initialWidth` applies until then. */
export function useLayoutWidth(initialWidth = 0): LayoutWidth {
  const [width, setWidth] = useState(initialWidth);

  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A view on an inactive screen can report a width of 0.
    if (layout.width > 0) setWidth(layout.width);
  }, []);

  return { width, onLayout };
}
