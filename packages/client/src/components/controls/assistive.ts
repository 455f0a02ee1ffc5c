/**
 * What a screen reader needs from a control built on raw touches, which has no
 * press or adjust behaviour of its own.
 */
import type { View, ViewProps } from 'react-native';

export interface SecondAction {
  label: string;
  onPress: () => void;
}

export function pressProps(
  onPress: () => void,
  second?: SecondAction
): ViewProps {
  return {
    accessible: true,
    accessibilityActions: [
      { name: 'activate' },
      ...(second ? [{ name: 'longpress', label: second.label }] : [])
    ],
    onAccessibilityTap: onPress,
    onAccessibilityAction: ({ nativeEvent }) =>
      nativeEvent.actionName === 'activate' ? onPress() : second?.onPress()
  };
}

export function selectedProps(isSelected: boolean | undefined): ViewProps {
  return { 'aria-selected': isSelected };
}

/** `onStep` gets 1 or -1. */
export function adjustProps(
  onStep: (direction: number) => void,
  reset: SecondAction
): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityActions: [
      { name: 'increment' },
      { name: 'decrement' },
      { name: 'reset', label: reset.label }
    ],
    onAccessibilityAction: ({ nativeEvent: { actionName } }) =>
      actionName === 'reset'
        ? reset.onPress()
        : onStep(actionName === 'increment' ? 1 : -1)
  };
}

/** Sets a state that changes with the music, without a React render. */
export function speakState(view: View, text: string, isOn?: boolean): void {
  view.setNativeProps({
    accessibilityValue: { text },
    accessibilityState: { selected: isOn }
  });
}
