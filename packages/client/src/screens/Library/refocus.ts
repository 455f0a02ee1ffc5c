/** Moves the screen reader to a view. */
import { AccessibilityInfo, type View } from 'react-native';

export function refocus(view: View): void {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
