import { expect } from '@playwright/test';
import sharp from 'sharp';

import {
  expectPosts,
  inCard,
  openFeed,
  openProfile,
  test
} from './community/test';
import { goBack } from './support';

async function openOwnProfile(page, catalogue, player) {
  await openFeed(page, catalogue, player);
  await openProfile(page);
}

async function pickPhoto(page, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('profile-change-photo').click();
  await (
    await chooser
  ).setFiles({ name: 'IMG_1.jpg', mimeType: 'image/jpeg', buffer });
}

/** As a camera saves an upright shot: large, on its side, and tagged. Upright, its top is white. */
async function sidewaysPhoto() {
  const size = { width: 6000, height: 4500, channels: 3 };
  const noise = { type: 'gaussian', mean: 60, sigma: 40 };
  const white = { create: { ...size, width: 3000, background: 'white' } };
  return sharp({ create: { ...size, noise } })
    .composite([{ input: white, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 100 })
    .toBuffer();
}

test('a handle that is invalid or taken is explained, and a good one shows on one’s posts', async ({
  page,
  catalogue,
  ana,
  ben
}) => {
  const post = await ben.publish('Friday set');
  await ana.patch('/me', { handle: 'taken' });
  await openOwnProfile(page, catalogue, ben);
  await page.getByTestId('profile-edit-handle').click();
  const field = page.getByTestId('handle-field');
  for (const [typed, problem] of [
    ['dj ben!', 'Use 3 to 20 characters'],
    ['Taken', 'That handle is taken']
  ]) {
    await field.fill(typed);
    await page.getByTestId('handle-save').click();
    await expect(
      page.getByRole('alert').filter({ hasText: problem })
    ).toBeVisible();
    await expect(field).toHaveValue(typed);
  }

  await goBack(page);
  await page.getByTestId('answer-cancel').click();
  await field.fill(' @DJ_Ben ');
  await field.press('Enter');
  await expect(page.getByTestId('profile-handle')).toHaveText('@dj_ben');
  await goBack(page);
  await expect(inCard(page, post, 'author')).toHaveText('@dj_ben');
});

test('a handle that was changed on another device shows on this one', async ({
  page,
  catalogue,
  ben
}) => {
  await openFeed(page, catalogue, ben);
  await ben.patch('/me', { handle: 'big_ben' });
  await page.reload();
  await openProfile(page);
  await expect(page.getByTestId('profile-handle')).toHaveText('@big_ben');
  await page.getByTestId('profile-edit-handle').click();
  await expect(page.getByTestId('handle-field')).toHaveValue('big_ben');
});

test('a camera’s photo becomes an upright avatar, and what is no picture is refused', async ({
  page,
  catalogue,
  ben
}) => {
  await openOwnProfile(page, catalogue, ben);
  await pickPhoto(page, Buffer.from('not a picture'));
  await expect(page.getByTestId('toast')).toContainText('can’t be used');

  const photo = await sidewaysPhoto();
  expect(photo.length).toBeGreaterThan(10_000_000);
  await pickPhoto(page, photo);
  const avatar = page.getByTestId('profile-avatar').locator('img');
  await expect(avatar).toHaveJSProperty('naturalWidth', 256);
  const { body } = await ben.get((await ben.get('/me')).body.avatarUrl);
  const grey = await sharp(body).greyscale().raw().toBuffer();
  const at = (x, y) => grey[y * 256 + x];
  expect(Math.min(at(20, 20), at(235, 20))).toBeGreaterThan(240);
  expect(Math.max(at(20, 235), at(235, 235))).toBeLessThan(120);
});

test('deleting a post asks first, and takes it off the profile and the feed', async ({
  page,
  catalogue,
  ana,
  ben
}) => {
  const [kept, gone] = [await ben.publish('Kept'), await ben.publish('Gone')];
  await ana.post(`/posts/${gone}/like`);
  await openOwnProfile(page, catalogue, ben);
  const totals = page.getByTestId('profile-totals');
  await inCard(page, gone, 'delete').click();
  await page.getByTestId('answer-cancel').click();
  await expect(totals).toHaveText('2 posts · 1 like');

  await inCard(page, gone, 'delete').click();
  await page.getByTestId('answer-delete').click();
  await expect(totals).toHaveText('1 post · 0 likes');
  await expectPosts(page, [kept]);
  await goBack(page);
  await expectPosts(page, [kept]);
});

test('deleting the account signs out and removes its posts', async ({
  page,
  catalogue,
  ben
}) => {
  await ben.publish('Friday set');
  await openOwnProfile(page, catalogue, ben);
  await page.getByTestId('delete-account').click();
  await page.getByTestId('answer-delete').click();
  await expect(page.getByTestId('profile-sign-in')).toBeVisible();
  expect((await ben.get('/me')).status).toBe(401);
  await goBack(page);
  await expect(page.getByText('No posts yet')).toBeVisible();
});

test('another’s profile has no editing, and says when they are blocked or gone', async ({
  page,
  catalogue,
  ana,
  ben
}) => {
  const post = await ana.publish('Friday set');
  await openFeed(page, catalogue, ben);
  await inCard(page, post, 'author').click();
  await expect(page.getByTestId('profile-handle')).toHaveText('@ana');
  await expect(page.getByTestId('profile-edit-handle')).toHaveCount(0);
  await inCard(page, post, 'report').click();
  await page.getByTestId('answer-block').click();
  await expect(page.getByText('You blocked this account')).toBeVisible();

  await ana.delete('/me');
  await page.getByTestId('profile-unblock').click();
  await expect(page.getByText('This account has been deleted')).toBeVisible();
});
