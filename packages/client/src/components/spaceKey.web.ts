/** react-native-web answers Space only on buttons; checkboxes need it too. */
import type { KeyboardEvent } from 'react';

export function spaceKeyProps(onPress: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ' || event.repeat) return;
      event.preventDefault();
      onPress();
    }
  };
}
