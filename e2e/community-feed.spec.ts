import { expect } from '@playwright/test';
import { listReports } from 'backend';

import { flashAt, made, wav } from '../backend/src/__tests__/support/media';
import {
  expectLike,
  expectPosts,
  inCard,
  openFeed,
  openProfile,
  postIds,
  shown,
  test
} from './community/test';
import { Ears, envelope } from './pads/Ears';
import { download, goBack, pull } from './support';

const player = (page) => page.locator('video');

const scrollBy = (page, pixels: number) =>
  shown(page, 'post-list').evaluate(
    (list, by) => (list.scrollTop += by),
    pixels
  );

const expectToPlay = (page) =>
  expect
    .poll(() =>
      player(page).evaluate(
        (video) =>
          !video.paused &&
          video.currentTime > 0.2 &&
          video.webkitAudioDecodedByteCount > 0
      )
    )
    .toBe(true);

/** From Pack detail. A fixture pack's first pad is a 440 Hz tone. */
async function expectPadsToSound(page) {
  await page.getByTestId('pack-open').click();
  await expect(page.getByTestId('pad-11')).toBeVisible();
  const ears = new Ears(await page.context().newCDPSession(page));
  await ears.heard();
  await page.getByTestId('pad-0').tap();
  expect(Math.max(...envelope(await ears.heard(), 440))).toBeGreaterThan(0.05);
}

test('Acceptance check 12: in airplane mode the cached feed shows with a banner and no liking, and the pads play', async ({
  page,
  context,
  catalogue,
  ana,
  ben
}) => {
  const post = await ana.publish('Friday set');
  await Ears.install(page);
  await openFeed(page, catalogue, ben);
  const answered = page.waitForResponse('**/like');
  await inCard(page, post, 'like').tap();
  await answered;
  await page.getByTestId('tab-library').click();
  await download(page, 'night-shift');

  // A restart, so that the feed can come from nowhere but the disk.
  await page.reload();
  await expect(page.getByTestId('pack-card-night-shift')).toBeVisible();
  await context.setOffline(true);
  await page.getByTestId('tab-community').click();
  await expect(page.getByRole('status')).toContainText('You’re offline');
  await expectLike(page, post, 1, true);
  await expect(inCard(page, post, 'like')).toBeDisabled();

  await page.getByTestId('tab-library').click();
  await page.getByTestId('pack-card-night-shift').click();
  await expectPadsToSound(page);
});

test('with nothing cached it says that it is offline, and loads by itself once back', async ({
  page,
  context,
  catalogue,
  ana
}) => {
  const post = await ana.publish('Friday set');
  await openFeed(page, catalogue);
  await expectPosts(page, [post]);
  await context.setOffline(true);
  await page.getByTestId('feed-top').click();
  await expect(page.getByText('Posts load when you’re back')).toBeVisible();
  await context.setOffline(false);
  await expectPosts(page, [post]);
  await expect(inCard(page, post, 'like')).toBeEnabled();
});

test('a pull brings new posts, Top ranks them by likes, and each feed has one ad', async ({
  page,
  catalogue,
  ana,
  ben
}) => {
  await openFeed(page, catalogue);
  await expect(page.getByText('No posts yet')).toBeVisible();
  const [older, newer] = [await ana.publish('A'), await ana.publish('B')];
  await ben.post(`/posts/${older}/like`);
  await pull(page, 'post-list');
  await expectPosts(page, [newer, older]);
  await page.getByTestId('feed-top').click();
  await expectPosts(page, [older, newer]);
  await expect(
    page.getByTestId('post-list').getByTestId('ad-slot')
  ).toHaveCount(1);
});

test('scrolling shows every post once, also when one drops to a later page', async ({
  page,
  catalogue,
  ana,
  ben
}) => {
  const ids = await ana.publishMany(45);
  await ben.post(`/posts/${ids[44]}/like`);
  await openFeed(page, catalogue);
  await page.getByTestId('feed-top').click();
  await expectLike(page, ids[44], 1, false);
  await ben.delete(`/posts/${ids[44]}/like`);

  const seen = new Set();
  await expect(async () => {
    await scrollBy(page, 700);
    for (const id of await postIds(page)) seen.add(id);
    expect(seen.size).toBe(45);
  }).toPass({ intervals: [50] });
  await scrollBy(page, 5000);
  await expect.poll(async () => (await postIds(page)).at(-1)).toBe(ids[43]);
});

test('a page that fails to load can be asked for again', async ({
  page,
  catalogue,
  ana
}) => {
  const ids = await ana.publishMany(21);
  await page.route(/\/feed.*page=/, (route) => route.fulfill({ status: 500 }), {
    times: 1
  });
  await openFeed(page, catalogue);
  const retry = page.getByRole('button', { name: 'Retry' });
  await expect(async () => {
    await scrollBy(page, 1500);
    expect(await retry.count()).toBe(1);
  }).toPass({ intervals: [50] });
  await retry.click();
  await expect.poll(() => postIds(page)).toContain(ids[20]);
});

test('one post plays at a time, and stops out of sight, leaving the pads their sound', async ({
  page,
  catalogue,
  ana
}) => {
  const [first, second] = await ana.publishMany(8, { audio: wav(60) });
  await Ears.install(page);
  await openFeed(page, catalogue);
  await expect(player(page)).toHaveCount(0);

  await inCard(page, first, 'play').tap();
  await expectToPlay(page);
  await expect(inCard(page, first, 'play').locator('img')).toHaveCount(1);
  await inCard(page, first, 'play').tap();
  await expect(player(page)).toHaveJSProperty('paused', true);

  await inCard(page, second, 'play').tap();
  await expect(inCard(page, second, 'play').locator('video')).toHaveCount(1);
  await expect(player(page)).toHaveCount(1);
  await expectToPlay(page);
  await scrollBy(page, 1100);
  await expect(player(page)).toHaveCount(0);

  await inCard(page, first, 'play').tap();
  await expectToPlay(page);
  await page.getByTestId('tab-library').click();
  await expect(player(page)).toHaveCount(0);
  await page.getByTestId('tab-community').click();
  await expect(inCard(page, first, 'time')).toHaveText('1:00');
  await page.getByTestId('tab-library').click();
  await download(page, 'night-shift');
  await expectPadsToSound(page);
});

test('a video replaces the cover while it plays, and gives it back at its end', async ({
  page,
  catalogue,
  ana
}) => {
  const video = made(`${flashAt(1, 6)} video.mp4`);
  const post = await ana.publish('Filmed', { audio: wav(6), video });
  await openFeed(page, catalogue);
  const cover = inCard(page, post, 'play').locator('img');
  await inCard(page, post, 'play').tap();
  await expect(player(page)).toHaveJSProperty('videoWidth', 160);
  await expect(cover).toHaveCount(0);
  await expect(player(page)).toHaveCount(0);
  await expect(cover).toHaveCount(1);
});

test('a post can be paused before it has loaded', async ({
  page,
  catalogue,
  ana
}) => {
  const post = await ana.publish('Friday set');
  await page.route('**/media/posts/*', () => {});
  await openFeed(page, catalogue);
  for (const paused of [false, true, false]) {
    await inCard(page, post, 'play').tap();
    await expect(player(page)).toHaveJSProperty('paused', paused);
  }
  expect(await page.pageErrors()).toEqual([]);
});

test('a post whose file is gone says that it cannot be played', async ({
  page,
  catalogue,
  ana
}) => {
  const post = await ana.publish('Friday set');
  await openFeed(page, catalogue);
  await expectPosts(page, [post]);
  await ana.delete(`/posts/${post}`);
  await inCard(page, post, 'play').tap();
  await expect(page.getByTestId('toast')).toContainText('couldn’t be played');
});

test('a report reaches the operator, and a block can be undone at once or from one’s profile', async ({
  page,
  catalogue,
  ana,
  ben
}) => {
  const post = await ana.publish('Friday set');
  await openFeed(page, catalogue, ben);
  const choose = async (answer) => {
    await inCard(page, post, 'report').click();
    await page.getByTestId(`answer-${answer}`).click();
  };
  await choose('spam');
  await expect(page.getByTestId('toast')).toContainText('reported');
  expect(await listReports(catalogue.store)).toMatchObject([
    { postId: post, reasons: { spam: 1 } }
  ]);

  await choose('block');
  await expectPosts(page, []);
  await page.getByTestId('toast-action').click();
  await expectPosts(page, [post]);

  await choose('block');
  await openProfile(page);
  await page.getByTestId('profile-blocked').click();
  await page.getByLabel('Unblock ana').click();
  await expect(page.getByTestId('profile-blocked')).toHaveCount(0);
  await goBack(page);
  await expectPosts(page, [post]);
});
