import { expect, type Page } from '@playwright/test';
import { removePost } from 'backend';

import { leftChannelOf, likeness } from './account/postSound';
import { signIn } from './account/signIn';
import {
  test as base,
  expectPublished,
  latestPosts,
  openProfile,
  share
} from './account/test';
import { slotsIn } from './pads/tonePack';
import { goBack } from './support';
import { FAKE_CAMERA } from './tracks/camera';
import {
  recordedFor,
  recordTake,
  relaunchToTracks,
  rows,
  sharedWav,
  startTake,
  stopTake
} from './tracks/steps';

const test = base.extend(FAKE_CAMERA);

async function publish(page: Page, catalogue) {
  await share(page);
  await signIn(page, catalogue);
  await expectPublished(page);
}

/** The post has the take's sound: the same pads, to the frame, but for what AAC loses. */
async function expectSameSound(page: Page, url: string, slots: number[]) {
  const { left } = await sharedWav(page);
  const heard = await leftChannelOf(url);
  const { lagFrames, snrDb } = likeness(left, heard);
  test.info().annotations.push({ type: 'SNR', description: `${snrDb} dB` });
  expect(slotsIn(heard)).toEqual(slots);
  expect(lagFrames).toBe(0);
  expect(snrDb).toBeGreaterThan(30);
  expect(Math.abs(heard.length - left.length)).toBeLessThan(2048);
}

/** Ends on Review of the only take. */
async function leaveAccount(page: Page, how: 'sign-out' | 'delete-account') {
  await page.getByTestId('take-open-tracks').click();
  await openProfile(page);
  await page.getByTestId(how).click();
  if (how === 'delete-account') await page.getByTestId('answer-delete').click();
  await expect(page.getByTestId('profile-sign-in')).toBeVisible();
  await goBack(page);
  await rows(page).click();
}

async function deleteTake(page: Page, answer: 'delete' | 'delete-post') {
  await page.getByTestId('take-delete').click();
  await expect(page.getByTestId('question')).toContainText('post');
  await page.getByTestId(`answer-${answer}`).click();
}

test('Acceptance check 8: Share asks for a sign-in, returns, publishes, and the post is in Latest', async ({
  page,
  catalogue,
  fingers,
  onPads: _
}) => {
  await startTake(page, fingers);
  for (const [second, pad] of [0, 3, 5].entries()) {
    await fingers.tap(`pad-${pad}`);
    await recordedFor(page, second + 1);
  }
  await stopTake(page, fingers);
  const name = 'Été "à" 東京 <b>🎧';
  await page.getByTestId('take-name').fill(name);
  await publish(page, catalogue);

  const [post, ...others] = await latestPosts(catalogue);
  expect(others).toEqual([]);
  await expectSameSound(page, catalogue.url + post.videoUrl, [0, 3, 5]);
  await page.getByTestId('take-open-community').click();
  await expect(page.getByTestId(`post-card-${post.id}`)).toContainText(name);
  await relaunchToTracks(page);
  await expect(rows(page)).toContainText('Published');
});

test('a filmed take is published with its video and the pads’ sound', async ({
  page,
  context,
  catalogue,
  fingers,
  onPads: _
}) => {
  await context.grantPermissions(['camera']);
  await fingers.tap('camera');
  await expect(page.getByTestId('camera').locator('video')).toBeVisible();
  await recordTake(page, fingers, 3);
  await publish(page, catalogue);
  const [post] = await latestPosts(catalogue);
  expect(post.hasVideo).toBe(true);
  await expectSameSound(page, catalogue.url + post.videoUrl, [0]);
});

test.describe('a published take', () => {
  test.beforeEach(({ page, catalogue, onReview: _ }) =>
    publish(page, catalogue)
  );

  test('can be deleted and leave its post', async ({ page, catalogue }) => {
    await deleteTake(page, 'delete');
    await expect(page.getByTestId('pad-0')).toBeVisible();
    expect(await latestPosts(catalogue)).toHaveLength(1);
  });

  test('takes its post with it, or stays if the post cannot go', async ({
    page,
    catalogue
  }) => {
    await catalogue.stop();
    await deleteTake(page, 'delete-post');
    await expect(page.getByTestId('toast')).toContainText('can’t be reached');
    await catalogue.restart();
    await deleteTake(page, 'delete-post');
    await expect(page.getByTestId('pad-0')).toBeVisible();
    expect(await latestPosts(catalogue)).toEqual([]);
  });

  test('can be shared again once its post is deleted', async ({ page }) => {
    await page.getByTestId('take-open-community').click();
    await page.getByTestId('post-delete').click();
    await page.getByTestId('answer-delete').click();
    await page.getByTestId('tab-tracks').click();
    await expect(rows(page)).toContainText('On this device');
    await rows(page).click();
    await share(page);
    await expectPublished(page);
  });

  test('can be shared again once its post was deleted elsewhere', async ({
    page,
    catalogue
  }) => {
    const [post] = await latestPosts(catalogue);
    await relaunchToTracks(page);
    await removePost(catalogue.store, post.id);
    await rows(page).click();
    await share(page);
    await expectPublished(page);
    expect(await latestPosts(catalogue)).toHaveLength(1);
  });

  test('is local again once its account is deleted', async ({ page }) => {
    await leaveAccount(page, 'delete-account');
    await expect(page.getByTestId('take-share')).toHaveText(/Share to/);
  });

  test('keeps its post when another account on the phone tries to delete it, or is deleted', async ({
    page,
    catalogue
  }) => {
    await leaveAccount(page, 'sign-out');
    await deleteTake(page, 'delete-post');
    await signIn(page, catalogue);
    await expect(page.getByTestId('toast')).toContainText('Another account');
    await leaveAccount(page, 'delete-account');
    await expectPublished(page);
    expect(await latestPosts(catalogue)).toHaveLength(1);
  });
});
