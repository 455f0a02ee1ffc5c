/** Lets code outside a screen navigate, as a 401 does to open Sign-in. */
import { createNavigationContainerRef } from '@react-navigation/native';

import type { StackRoutes } from './routes';

export const navigationRef = createNavigationContainerRef<StackRoutes>();
