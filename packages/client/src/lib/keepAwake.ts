/** The door to the library that keeps the screen from sleeping. */
import {
  activateKeepAwake,
  deactivateKeepAwake
} from '@sayem314/react-native-keep-awake';

/** The library has one switch, which pads and transfers share. */
const holders = new Set<() => void>();

/** Returns the way to let it sleep again, which it does once nobody holds it. */
export function keepAwake(): () => void {
  const release = (): void => {
    if (holders.delete(release) && holders.size === 0) deactivateKeepAwake();
  };
  holders.add(release);
  activateKeepAwake();
  return release;
}
