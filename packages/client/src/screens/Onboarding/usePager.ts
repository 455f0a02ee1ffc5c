/** Keeps the current card in step with swipes, presses of Next, and a turned phone. */
import { type RefObject, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

interface Pager {
  index: number;
  showNext: () => void;
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
}

export function usePager(width: number): Pager {
  const ref = useRef<ScrollView>(null);
  const [index, setIndex] = useState(0);
  // The cards that pass by on the way to this one do not count as shown.
  const heading = useRef<number | null>(null);
  const laidOutWidth = useRef(0);

  const scrollTo = (target: number, animated: boolean): void => {
    heading.current = target;
    setIndex(target);
    ref.current?.scrollTo({ x: target * width, animated });
  };

  return {
    index,
    showNext: () => scrollTo(index + 1, true),
    scrollProps: {
      ref,
      horizontal: true,
      pagingEnabled: true,
      showsHorizontalScrollIndicator: false,
      scrollEventThrottle: 16,
      onContentSizeChange: () => {
        laidOutWidth.current = width;
        scrollTo(index, false);
      },
      onTouchStart: () => (heading.current = null),
      onScroll: ({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
        // In mid-turn, the offset still belongs to the other width.
        if (Math.abs(layoutMeasurement.width - laidOutWidth.current) > 1)
          return;
        const nearest = Math.round(contentOffset.x / width);
        if (heading.current === nearest) heading.current = null;
        if (heading.current === null) setIndex(nearest);
      }
    }
  };
}
