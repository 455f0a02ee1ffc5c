/** Follows one finger on a fader, on the UI thread: a swipe, or a double-tap. */
import { useMemo } from 'react';
import type { ManualGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  type Touch,
  type TouchHandlers,
  useTouches
} from '../controls/useTouches';
import { beginSwipe, type FaderRange, moveSwipe, type Swipe } from './swipe';

/** From the first tap's landing to the second's. */
const DOUBLE_TAP_MS = 450;

export interface SwipeOptions {
  position: SharedValue<number>;
  /** Where the swiping finger is; null without one. */
  finger: SharedValue<Touch | null>;
  range: FaderRange;
  stepPt: number;
  /** Both keep their identity, and are called on the JavaScript thread. */
  change: (value: number) => void;
  settle: (value: number) => void;
}

export function useSwipe(options: SwipeOptions): ManualGesture {
  const { position, finger, range, stepPt, change, settle } = options;
  const swipe = useSharedValue<Swipe | null>(null);
  const tappedAtMs = useSharedValue(0);
  const isSecondTap = useSharedValue(false);

  const handlers = useMemo<TouchHandlers>(
    () => ({
      onDown: (touch) => {
        'worklet';
        // The newest finger takes over, so that two can walk a fader along.
        const last = swipe.get();
        const begun = beginSwipe(touch, position.get(), range, stepPt);
        swipe.set({ ...begun, hasMoved: last !== null });
        isSecondTap.set(Date.now() - tappedAtMs.get() < DOUBLE_TAP_MS);
        tappedAtMs.set(Date.now());
      },
      onMove: (touch) => {
        'worklet';
        const last = swipe.get();
        if (last?.touchId !== touch.id) return;
        const next = moveSwipe(last, touch.x, range, stepPt);
        if (next.value !== last.value) scheduleOnRN(change, next.value);
        swipe.set(next);
        position.set(next.value);
        if (next.hasMoved) finger.set(touch);
      },
      onUp: (touch, isCancelled) => {
        'worklet';
        const last = swipe.get();
        if (last?.touchId !== touch.id) return;
        swipe.set(null);
        finger.set(null);
        const isTap = !last.hasMoved && !isCancelled;
        if (isTap && !isSecondTap.get()) return;
        tappedAtMs.set(0);
        position.set(isTap ? range.neutral : last.value);
        scheduleOnRN(settle, position.get());
      }
    }),
    [
      position,
      finger,
      range,
      stepPt,
      change,
      settle,
      swipe,
      tappedAtMs,
      isSecondTap
    ]
  );
  return useTouches(handlers);
}
