/** A header's way back. On a phone it is the system's own. */
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

export const BACK_BUTTON: NativeStackNavigationOptions = {
  headerBackButtonDisplayMode: 'minimal'
};
