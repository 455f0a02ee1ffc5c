/** Keyboard shortcuts are for the browser preview; a phone has none. */
import type { Shortcut } from './shortcuts';

export const HAS_KEYBOARD: boolean = false;

export function useShortcut(
  _shortcut: Shortcut | undefined,
  _onPress: (isShifted: boolean) => void
): void {}
