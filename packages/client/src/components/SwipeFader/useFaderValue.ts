/** A fader's value while it moves, which is ahead of its `value` prop. */
import { useEffect, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { createStore, type StoreApi } from 'zustand';

export interface FaderValueProps {
  value: number;
  /** Every new value, at once. It should not render. */
  onChange: (value: number) => void;
  /** The finger has lifted: the time to set `value` and to store it. */
  onSettle: (value: number) => void;
}

export interface FaderValue {
  /** On the UI thread, for drawing. */
  position: SharedValue<number>;
  /** On the JavaScript thread, for the figure. */
  heard: StoreApi<number>;
  change: (value: number) => void;
  settle: (value: number) => void;
  /** For a key or a screen reader, which moves it in one go. */
  jumpTo: (value: number) => void;
}

export function useFaderValue({
  value,
  onChange,
  onSettle
}: FaderValueProps): FaderValue {
  const [heard] = useState(() => createStore(() => value));
  const position = useSharedValue(value);

  useEffect(() => {
    if (heard.getState() === value) return;
    heard.setState(value, true);
    position.set(value);
  }, [value, heard, position]);

  const change = useLatestCallback((next: number) => {
    onChange(next);
    heard.setState(next, true);
  });
  const settle = useLatestCallback((next: number) => {
    change(next);
    onSettle(next);
  });
  const jumpTo = (next: number): void => {
    position.set(next);
    settle(next);
  };
  return { position, heard, change, settle, jumpTo };
}
