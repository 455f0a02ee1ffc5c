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
import { scheduleOnRN } from 'react-native-worklets';

import { noteLanding, noteLift } from './longPress';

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
  onUp: (touch: Touch, isCancelled: boolean) => void;
  /** A long-press. This one is no worklet, and runs on the JavaScript thread. */
  onHold?: () => void;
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
    const noteDown = (tag: number, fingers: number): void =>
      noteLanding(tag, fingers, onHold);
    return {
      onTouchesDown: (event: GestureTouchEvent): void => {
        'worklet';
        // First, since a sound waits for it.
        for (const touch of event.changedTouches) onDown(touch);
        scheduleOnRN(noteDown, event.handlerTag, event.numberOfTouches);
      },
      onTouchesMove: (event: GestureTouchEvent): void => {
        'worklet';
        for (const touch of event.changedTouches) onMove?.(touch);
      },
      onTouchesUp: (event: GestureTouchEvent): void => {
        'worklet';
        scheduleOnRN(noteLift, event.handlerTag, event.numberOfTouches);
        for (const touch of event.changedTouches) onUp(touch, false);
        // A manual gesture never ends by itself.
        if (event.numberOfTouches === 0) {
          GestureStateManager.fail(event.handlerTag);
        }
      },
      onTouchesCancel: (event: GestureTouchEvent): void => {
        'worklet';
        scheduleOnRN(noteLift, event.handlerTag, 0);
        for (const touch of event.changedTouches) onUp(touch, true);
      }
    };
  }, [handlers]);

  const gesture = useManualGesture(config);
  const { handlerTag } = gesture;
  useEffectsBeforePaint();
  // A control that goes away under a finger never hears it lift.
  useEffect(() => () => noteLift(handlerTag, 0), [handlerTag]);
  return gesture;
}
