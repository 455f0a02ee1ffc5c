/** The trip to a provider's page in the phone's browser, and the link that comes back. */
import { Linking } from 'react-native';
import { APP_SIGN_IN_URL, type SocialStart } from 'shared';

export const CLIENT: SocialStart['client'] = 'app';

/** A browser may add a slash, and a provider's fragment survives our redirect. */
const RETURN_LINK = new RegExp(`^${APP_SIGN_IN_URL}/?\\?([^#]*)`);

const queryOf = (link?: string | null): string =>
  link?.match(RETURN_LINK)?.[1] ?? '';

export async function openBrowser(url: string): Promise<void> {
  await Linking.openURL(url);
}

/** The query of the link that started the app, if one did. */
export async function launchQuery(): Promise<string> {
  return queryOf(await Linking.getInitialURL());
}

export function onReturn(listener: (query: string) => void): void {
  Linking.addEventListener('url', ({ url }) => listener(queryOf(url)));
}
