/** Sign-in as a question that any screen can ask and wait for. */
import { navigationRef } from '../navigation/navigationRef';
import { currentAccount } from './session';

const isSignInOpen = (): boolean | undefined =>
  navigationRef.getRootState()?.routes.some(({ name }) => name === 'SignIn');

/** Opens Sign-in if need be. Resolves once it has closed: false if the player backed out. */
export function requireSignIn(): Promise<boolean> {
  if (currentAccount()) return Promise.resolve(true);
  navigationRef.navigate('SignIn');
  return new Promise((resolve) => {
    const stop = navigationRef.addListener('state', () => {
      if (isSignInOpen()) return;
      stop();
      resolve(currentAccount() !== null);
    });
  });
}
