/** In a browser the navigator's own is 30 pt, too small for a thumb. */
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { BackButton } from '../components/BackButton';

export const BACK_BUTTON: NativeStackNavigationOptions = {
  headerLeft: () => <BackButton />
};
