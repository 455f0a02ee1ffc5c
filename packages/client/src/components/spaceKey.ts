/** A phone activates any focused control from a keyboard by itself. */
export function spaceKeyProps(_onPress: () => void): object {
  return {};
}
