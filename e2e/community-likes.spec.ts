import { expect } from '@playwright/test';

import { signIn } from './account/signIn';
import {
  expectLike,
  expectPosts,
  inCard,
  openFeed,
  openProfile,
  signInAs,
  test
} from './community/test';
import { goBack } from './support';

const onServer = (viewer) =>
  expect.poll(async () => (await viewer.get('/feed')).body.posts[0]);

test('Acceptance check 9: a tap on another user’s post adds a like, and the next takes it back', async ({
  page,
  catalogue,
  ana,
  ben
}) => {
  const post = await ana.publish('Friday set');
  await openFeed(page, catalogue, ben);
  await expectLike(page, post, 0, false);

  await inCard(page, post, 'like').tap();
  await expectLike(page, post, 1, true);
  await onServer(ben).toMatchObject({ likeCount: 1, likedByMe: true });

  await inCard(page, post, 'like').tap();
  await expectLike(page, post, 0, false);
  await onServer(ben).toMatchObject({ likeCount: 0, likedByMe: false });
});

test('a like shows before the answer, and goes again if that is a failure', async ({
  page,
  catalogue,
  ana,
  ben
}) => {
  const post = await ana.publish('Friday set');
  await openFeed(page, catalogue, ben);
  const held = new Promise((resolve) => page.route('**/like', resolve));
  await inCard(page, post, 'like').tap();
  await expectLike(page, post, 1, true);

  const json = { code: 'server_error', message: '' };
  await (await held).fulfill({ status: 500, json });
  await expectLike(page, post, 0, false);
  await expect(page.getByTestId('toast')).toContainText('went wrong');
});

test('a like shows in both feeds and on the author’s profile', async ({
  page,
  catalogue,
  ana,
  ben
}) => {
  const post = await ana.publish('Friday set');
  await openFeed(page, catalogue, ben);
  await page.getByTestId('feed-top').click();
  await inCard(page, post, 'like').tap();
  await page.getByTestId('feed-latest').click();
  await expectLike(page, post, 1, true);

  await inCard(page, post, 'author').click();
  await expect(page.getByTestId('profile-handle')).toHaveText('@ana');
  await expect(page.getByTestId('profile-totals')).toHaveText(
    '1 post · 1 like'
  );
  await inCard(page, post, 'like').tap();
  await expect(page.getByTestId('profile-totals')).toContainText('0 likes');
  await goBack(page);
  await expectLike(page, post, 0, false);
});

test('a guest’s like waits for sign-in, and is dropped without it', async ({
  page,
  catalogue,
  ana,
  ben
}) => {
  const post = await ana.publish('Friday set');
  await openFeed(page, catalogue);
  await inCard(page, post, 'like').tap();
  await goBack(page);
  await expectLike(page, post, 0, false);

  await inCard(page, post, 'like').tap();
  await signIn(page, catalogue, ben.email);
  await expectLike(page, post, 1, true);
  await onServer(ben).toMatchObject({ likeCount: 1, likedByMe: true });
});

test('one’s own post cannot be liked, even by tapping first and signing in after', async ({
  page,
  catalogue,
  ana
}) => {
  const post = await ana.publish('Friday set');
  await openFeed(page, catalogue);
  await inCard(page, post, 'like').tap();
  await signIn(page, catalogue, ana.email);
  await expect(page.getByTestId('toast')).toContainText('your own post');
  await expect(inCard(page, post, 'like')).toBeDisabled();
  await expectLike(page, post, 0, false);
});

test('liking a post that has been deleted says so, and removes it', async ({
  page,
  catalogue,
  ana,
  ben
}) => {
  const post = await ana.publish('Friday set');
  await openFeed(page, catalogue, ben);
  await expectPosts(page, [post]);
  await ana.delete(`/posts/${post}`);
  await inCard(page, post, 'like').tap();
  await expect(page.getByTestId('toast')).toContainText('has been deleted');
  await expectPosts(page, []);
});

test('one account’s likes and blocks never show to the next', async ({
  page,
  context,
  catalogue,
  ana,
  ben
}) => {
  const [anas, bens] = [await ana.publish('A'), await ben.publish('B')];
  await openFeed(page, catalogue, { email: 'cat@example.com' });
  await inCard(page, anas, 'like').tap();
  await inCard(page, bens, 'report').click();
  await page.getByTestId('answer-block').click();
  await expectPosts(page, [anas]);

  await context.setOffline(true);
  await openProfile(page);
  await page.getByTestId('sign-out').click();
  await goBack(page);
  await expectPosts(page, []);

  await context.setOffline(false);
  await expectPosts(page, [bens, anas]);
  await signInAs(page, catalogue, ben);
  await goBack(page);
  await expectPosts(page, [bens, anas]);
  await expectLike(page, anas, 1, false);
});
