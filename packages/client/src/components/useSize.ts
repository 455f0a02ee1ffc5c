/**
 * A view's own size. Layouts adapt to this and never to the window, which in
 * the browser preview and in split screen is larger than the app.
 */
import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Null until the first layout. Pass the callback as `onLayout`. */
export function useSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback((event: LayoutChangeEvent): void => {
    const { width, height } = event.nativeEvent.layout;
    // A covered screen measures 0 in a browser; it keeps its last layout.
    if (width === 0) return;
    setSize((last) =>
      last?.width === width && last.height === height ? last : { width, height }
    );
  }, []);
  return [size, handleLayout];
}
