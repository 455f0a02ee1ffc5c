/** The tests of accounts and sharing: a backend with the tone pack, and their steps. */
import { expect, type Page } from '@playwright/test';
import type { Post } from 'shared';

import { startProvider } from '../../backend/src/__tests__/support/provider';
import { Fingers } from '../pads/Fingers';
import { openPads, PACK } from '../pads/test';
import { test as base, download, openLibrary } from '../support';
import { recordTake } from '../tracks/steps';

const PEOPLE = { ada: { email: 'ada@example.com', email_verified: true } };

export const test = base.extend({
  backendOptions: { packs: [PACK] },
  fingers: async ({ page, context }, use) =>
    use(new Fingers(await context.newCDPSession(page))),
  /** A real provider, `club`. It signs in whoever `x-person` names, and else refuses. */
  provider: async ({ catalogue }, use) => {
    const callback = `${catalogue.url}/auth/social/callback`;
    const provider = await startProvider(PEOPLE, callback);
    await catalogue.stop();
    await catalogue.restart({ ...provider.env, OIDC_CLUB_NAME: 'Club' });
    await use(provider);
    await provider.stop();
  },
  /** Starts on the pads. */
  onPads: async ({ page, catalogue }, use) => {
    await openLibrary(page, catalogue.url);
    await download(page, PACK.pack.id);
    await openPads(page);
    await use(undefined);
  },
  /** Starts on Review, signed out, with a take that is not saved. */
  onReview: async ({ page, fingers, onPads }, use) => {
    await recordTake(page, fingers);
    await use(onPads);
  }
});

export const openProfile = (page: Page) =>
  page.getByRole('button', { name: 'Profile', exact: true }).click();

export const share = (page: Page) => page.getByTestId('take-share').click();

export const expectPublished = (page: Page) =>
  expect(page.getByTestId('take-published')).toBeVisible({ timeout: 60_000 });

export async function latestPosts({ url }): Promise<Post[]> {
  return (await (await fetch(`${url}/feed`)).json()).posts;
}

/** As when a session has run out. */
export const endSessions = ({ store }) =>
  store.db.deleteFrom('sessions').execute();
