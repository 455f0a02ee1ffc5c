/** Lets code outside a screen navigate, as a finished take does to open its review. */
import { createNavigationContainerRef } from '@react-navigation/native';

import type { StackRoutes } from './routes';

export const navigationRef = createNavigationContainerRef<StackRoutes>();
