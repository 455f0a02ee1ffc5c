/** Moves the keyboard's focus, which a screen reader follows, to a view. */
import type { View } from 'react-native';

export function refocus(view: View): void {
  view.focus();
}
