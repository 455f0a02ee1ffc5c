/** The same for a browser's screen readers, and for a control that has the focus. */
import type { KeyboardEvent, MouseEvent, TouchEvent } from 'react';

import type { SecondAction } from './assistive.ts';

const STEPS: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1
};

/** gesture-handler turns these two into a touch, so their click would be a second. */
function preventClick(event: KeyboardEvent): void {
  if (event.key === 'Enter' || event.key === ' ') event.preventDefault();
}

/**
 * A tap ends in a click on whatever is under the finger by then, which may be
 * the next screen. This view may be gone, so React would not hear the lift.
 */
function preventLateClick({ target }: TouchEvent): void {
  target.addEventListener(
    'touchend',
    (event) => event.cancelable && event.preventDefault(),
    { once: true }
  );
}

export function pressProps(onPress: () => void): object {
  return {
    onTouchStart: preventLateClick,
    onKeyDown: preventClick,
    onKeyUp: preventClick,
    onClick({ nativeEvent }: MouseEvent<Element, PointerEvent>): void {
      const isFromScreenReader =
        nativeEvent.detail === 0 && !nativeEvent.pointerType;
      if (isFromScreenReader) onPress();
    }
  };
}

export function selectedProps(isSelected: boolean | undefined): object {
  return { 'aria-pressed': isSelected };
}

export function adjustProps(
  onStep: (direction: number) => void,
  reset: SecondAction
): object {
  return {
    role: 'slider',
    tabIndex: 0,
    onKeyDown(event: KeyboardEvent): void {
      const direction = STEPS[event.key];
      if (direction !== undefined) onStep(direction);
      else if (event.key === 'Backspace') reset.onPress();
    }
  };
}

export function speakState(view: Element, text: string, isOn?: boolean): void {
  view.setAttribute('aria-description', text);
  if (isOn === undefined) view.removeAttribute('aria-pressed');
  else view.setAttribute('aria-pressed', String(isOn));
}
