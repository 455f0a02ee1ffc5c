/** A sign-in that is away at a provider. It is kept on disk, since the app may be closed meanwhile. */
import {
  CommonActions,
  getFocusedRouteNameFromRoute
} from '@react-navigation/native';
import { z } from 'zod';

import { storedValue } from '../data/keyValue';
import { navigationRef } from '../navigation/navigationRef';
import { secretArea } from './session';

const placeSchema = z.object({
  name: z.string(),
  params: z.record(z.string(), z.unknown())
});
type Place = z.infer<typeof placeSchema>;

const attemptSchema = z.object({
  secret: z.string(),
  /** The screen that asked for the sign-in. */
  askedAt: placeSchema
});
export type Attempt = z.infer<typeof attemptSchema>;

const stored = storedValue(
  { key: 'socialAttempt', version: 1, schema: attemptSchema, isCache: true },
  secretArea
);

/** Call it with Sign-in in front. */
export function placeUnderSignIn(): Place {
  const route = navigationRef.getRootState()?.routes.at(-2) ?? { name: 'Tabs' };
  const screen = getFocusedRouteNameFromRoute(route);
  const { name, params }: { name: string; params?: object } = route;
  return { name, params: screen ? { screen } : { ...params } };
}

export async function goBackTo({ name, params }: Place): Promise<void> {
  if (!navigationRef.isReady()) {
    await new Promise((resolve) => navigationRef.addListener('ready', resolve));
  }
  navigationRef.dispatch(CommonActions.navigate(name, params));
}

export const keepAttempt = stored.write;

/** An attempt is answered once: Android hands the same link over again at a relaunch. */
export function takeAttempt(): Attempt | undefined {
  const attempt = stored.read();
  stored.remove();
  return attempt;
}
