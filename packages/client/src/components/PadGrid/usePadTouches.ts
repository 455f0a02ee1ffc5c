/** Turns the fingers that land on one pad into hits, slides and a long-press. */
import { useMemo } from 'react';
import type { ManualGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { PADS_PER_SCENE } from 'shared';

import { type TouchHandlers, useTouches } from '../controls/useTouches';
import { type Finger, landFinger, liftFinger, moveFinger } from './fingers';
import { type Grid, padRect } from './geometry';

/** Called on the JavaScript thread, with the time at which the finger arrived. */
export interface PadActions {
  land: (pad: number, atMs: number) => void;
  slide: (pad: number, atMs: number) => void;
  hold: (pad: number) => void;
}

export function usePadTouches(
  pad: number,
  grid: Grid,
  fingers: SharedValue<Finger[]>,
  { land, slide, hold }: PadActions
): ManualGesture {
  const handlers = useMemo<TouchHandlers>(() => {
    const { x: left, y: top } = padRect(pad, grid);
    // Touch ids count from 0 on every pad.
    const idOf = (touchId: number): number => {
      'worklet';
      return touchId * PADS_PER_SCENE + pad;
    };
    return {
      onDown: ({ id, x, y }) => {
        'worklet';
        scheduleOnRN(land, pad, Date.now());
        const at = { x: left + x, y: top + y };
        fingers.set(landFinger(fingers.get(), idOf(id), pad, at));
      },
      onHold: () => {
        if (fingers.get().some(({ isStill }) => isStill)) hold(pad);
      },
      onMove: ({ id, x, y }) => {
        'worklet';
        const to = { x: left + x, y: top + y };
        const move = moveFinger(fingers.get(), idOf(id), to, grid);
        if (move.entered !== null)
          scheduleOnRN(slide, move.entered, Date.now());
        fingers.set(move.fingers);
      },
      onUp: ({ id }) => {
        'worklet';
        fingers.set(liftFinger(fingers.get(), idOf(id)));
      }
    };
  }, [pad, grid, fingers, land, slide, hold]);

  return useTouches(handlers);
}
