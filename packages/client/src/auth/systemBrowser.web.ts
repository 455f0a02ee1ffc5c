/** The preview leaves for the provider's page, so every return is a launch. */
import type { SocialStart } from 'shared';

export const CLIENT: SocialStart['client'] = 'web';

export function openBrowser(url: string): Promise<void> {
  return Promise.resolve(location.assign(url));
}

/** Also takes the code out of the address bar and the history. */
export function launchQuery(): Promise<string> {
  const { pathname, search } = location;
  if (search.startsWith('?signIn')) history.replaceState(null, '', pathname);
  return Promise.resolve(search);
}

export function onReturn(): void {}
