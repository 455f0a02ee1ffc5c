/** The door to react-native-permissions. */
import { Platform } from 'react-native';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

/** Asks if the system still may, and tells whether the camera can be used. */
export async function requestCamera(): Promise<boolean> {
  const { CAMERA } = PERMISSIONS[Platform.OS === 'ios' ? 'IOS' : 'ANDROID'];
  return (await request(CAMERA)) === RESULTS.GRANTED;
}
