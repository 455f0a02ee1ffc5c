/** The community's tests: other people on the test's backend, and the steps that they share. */
import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';

import { callerOf } from '../../backend/src/__tests__/support/backend';
import { takeForm, wav } from '../../backend/src/__tests__/support/media';
import { apiSession, signIn } from '../account/signIn';
import { goBack, openLibrary, test as base } from '../support';

/** Somebody who acts through the API. The player can sign in as them by their `email`. */
async function person(catalogue, handle: string) {
  const email = `${handle}@example.com`;
  const { token, user } = await apiSession(catalogue, email);
  const api = callerOf(catalogue.url, token);
  await api.patch('/me', { handle });

  async function publish(name: string, parts = {}) {
    const form = takeForm({
      recordingId: randomUUID(),
      name,
      packId: 'night-shift',
      audio: wav(),
      ...parts
    });
    return (await api.post('/recordings', form)).body.id;
  }

  /** Copies one post's row, since encoding so many would be slow. Newest first. */
  async function publishMany(count: number, parts = {}) {
    const { db } = catalogue.store;
    const first = await publish('Set', parts);
    const row = await db
      .selectFrom('posts')
      .selectAll()
      .where('id', '=', first)
      .executeTakeFirst();
    const copies = Array.from({ length: count - 1 }, (_, at) => ({
      ...row,
      id: `copy-${at}`,
      recording_id: `copy-${at}`,
      created_at: row.created_at - 1 - at
    }));
    await db.insertInto('posts').values(copies).execute();
    return [first, ...copies.map(({ id }) => id)];
  }

  return { ...api, id: user.id, email, publish, publishMany };
}

export const test = base.extend({
  ana: async ({ catalogue }, use) => use(await person(catalogue, 'ana')),
  ben: async ({ catalogue }, use) => use(await person(catalogue, 'ben'))
});

/** Screens beneath the one in front stay in the page. */
export const shown = (page: Page, testId: string | RegExp) =>
  page.getByTestId(testId).filter({ visible: true });

export const inCard = (page: Page, postId: string, part: string) =>
  shown(page, `post-card-${postId}`).getByTestId(`post-${part}`);

export const postIds = (page: Page): Promise<string[]> =>
  shown(page, /^post-card-/).evaluateAll((cards) =>
    cards.map((card) => card.dataset.testid.slice('post-card-'.length))
  );

export const expectPosts = (page: Page, ids: string[]) =>
  expect.poll(() => postIds(page)).toEqual(ids);

export async function expectLike(page, postId, count: number, checked) {
  await expect(inCard(page, postId, 'like-count')).toHaveText(`${count}`);
  await expect(inCard(page, postId, 'like')).toBeChecked({ checked });
}

export const openProfile = (page: Page) =>
  page.getByRole('button', { name: 'Profile', exact: true }).click();

/** From a tab, signed out. Ends on the player's profile. */
export async function signInAs(page: Page, catalogue, { email }) {
  await openProfile(page);
  await page.getByTestId('profile-sign-in').click();
  await signIn(page, catalogue, email);
}

/** As `player`, or as a guest. */
export async function openFeed(page: Page, catalogue, player?) {
  await openLibrary(page, catalogue.url);
  if (player) {
    await signInAs(page, catalogue, player);
    await goBack(page);
  }
  await page.getByTestId('tab-community').click();
}
