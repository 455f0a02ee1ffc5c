/**
 * How every control on a playing screen hears fingers. The gesture is manual and
 * never activates, so it cancels no other and waits for none: pads, faders and
 * buttons all work at once, and each finger is reported as it lands.
 */
import { useEffect, useLayoutEffect, useMemo, useReducer } from 'react';
import {
  GestureStateManager,
  type GestureTouchEvent,
  type ManualGesture,
  useManualGesture
} from 'react-native-gesture-handler';
import { makeMutable } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

const LONG_PRESS_MS = 600;

/** In the control's own coordinates. The id is unique only within that control. */
export interface Touch {
  id: number;
  x: number;
  y: number;
}

/** Worklets. A new object rebuilds the gesture, so keep it in `useMemo`. */
export interface TouchHandlers {
  onDown: (touch: Touch) => void;
  onMove?: (touch: Touch) => void;
  /** A finger has stayed for a long-press, with no other on any control in that time. */
  onHold?: () => void;
  onUp: (touch: Touch, isCancelled: boolean) => void;
}

/** Across all controls: a gesture's tag for each finger down, and a count of landings. */
const fingerTags = makeMutable<number[]>([]);
const landings = makeMutable(0);

/** Names the only finger on any control; null if there are more, or none. */
function loneTouch(): number | null {
  'worklet';
  return fingerTags.get().length === 1 ? landings.get() : null;
}

/** Timed on the JavaScript thread: the UI thread's timers poll on every frame. */
function holdTimer(onHold: () => void): (touch: number) => void {
  const check = (touch: number): void => {
    'worklet';
    if (loneTouch() === touch) onHold();
  };
  return (touch) => setTimeout(() => scheduleOnUI(check, touch), LONG_PRESS_MS);
}

function countFingers(tag: number, count: number): void {
  'worklet';
  const others = fingerTags.get().filter((other) => other !== tag);
  fingerTags.set(others.concat(new Array<number>(count).fill(tag)));
}

/**
 * gesture-handler starts to listen in a passive effect, which React leaves until
 * after the control is drawn, unless a layout effect has asked for a render.
 */
function useEffectsBeforePaint(): void {
  const [, render] = useReducer(() => true, false);
  useLayoutEffect(render, [render]);
}

export function useTouches(handlers: TouchHandlers): ManualGesture {
  const config = useMemo(() => {
    const { onDown, onMove, onHold, onUp } = handlers;
    const startHold = onHold && holdTimer(onHold);
    return {
      onTouchesDown: (event: GestureTouchEvent): void => {
        'worklet';
        // First, since a sound waits for it.
        for (const touch of event.changedTouches) onDown(touch);
        countFingers(event.handlerTag, event.numberOfTouches);
        landings.set(landings.get() + 1);
        const touch = loneTouch();
        if (startHold && touch !== null) scheduleOnRN(startHold, touch);
      },
      onTouchesMove: (event: GestureTouchEvent): void => {
        'worklet';
        for (const touch of event.changedTouches) onMove?.(touch);
      },
      onTouchesUp: (event: GestureTouchEvent): void => {
        'worklet';
        countFingers(event.handlerTag, event.numberOfTouches);
        for (const touch of event.changedTouches) onUp(touch, false);
        // A manual gesture never ends by itself.
        if (event.numberOfTouches === 0) {
          GestureStateManager.fail(event.handlerTag);
        }
      },
      onTouchesCancel: (event: GestureTouchEvent): void => {
        'worklet';
        countFingers(event.handlerTag, 0);
        for (const touch of event.changedTouches) onUp(touch, true);
      }
    };
  }, [handlers]);

  const gesture = useManualGesture(config);
  const { handlerTag } = gesture;
  useEffectsBeforePaint();
  // A control that goes away under a finger never hears it lift.
  useEffect(
    () => () => scheduleOnUI(countFingers, handlerTag, 0),
    [handlerTag]
  );
  return gesture;
}
