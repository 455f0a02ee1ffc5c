/** The door to the library that keeps the screen from sleeping. */
import {
  activateKeepAwake,
  deactivateKeepAwake
} from '@sayem314/react-native-keep-awake';

/** Returns the way to let it sleep again. */
export function keepAwake(): () => void {
  activateKeepAwake();
  return deactivateKeepAwake;
}
