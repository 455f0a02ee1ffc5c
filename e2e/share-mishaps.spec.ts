import { expect, type Page, type Route } from '@playwright/test';

import { signIn } from './account/signIn';
import {
  endSessions,
  expectPublished,
  latestPosts,
  share,
  test
} from './account/test';
import { goBack } from './support';
import { relaunchToTracks, rows } from './tracks/steps';

const fault = (page: Page) => page.getByTestId('take-share-fault');

/** Signs in and shares. Answers with the upload, which waits until it is let through. */
async function heldUpload(page: Page, catalogue): Promise<Route> {
  const held = new Promise<Route>(
    (hold) => void page.route('**/recordings', hold, { times: 1 })
  );
  await share(page);
  await signIn(page, catalogue);
  return held;
}

test.beforeEach(({ onReview }) => onReview);

test('backing out of Sign-in shares nothing', async ({ page, catalogue }) => {
  await share(page);
  await expect(page.getByTestId('sign-in')).toBeVisible();
  await goBack(page);
  await expect(page.getByTestId('take-share')).toHaveText(/Share to/);
  await relaunchToTracks(page);
  await expect(rows(page)).toContainText('Not saved');
  await expect(page.getByTestId('toast')).toHaveCount(0);
  expect(await latestPosts(catalogue)).toEqual([]);
});

test('offline, Share is disabled under a banner', async ({ page, context }) => {
  await context.setOffline(true);
  await expect(page.getByTestId('offline-banner').last()).toHaveText(/Sharing/);
  await expect(page.getByTestId('take-share')).toBeDisabled();
  await context.setOffline(false);
  await expect(page.getByTestId('take-share')).toBeEnabled();
});

test('a slow upload shows its progress, and carries on away from Review', async ({
  page,
  context,
  catalogue
}) => {
  const device = await context.newCDPSession(page);
  const throttle = (uploadThroughput: number) =>
    device.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput
    });
  await throttle(10_000);
  await share(page);
  await signIn(page, catalogue);
  await expect(page.getByTestId('take-upload')).toHaveText(/ [1-9]\d?%/);
  await page.getByTestId('take-open-tracks').click();
  await expect(rows(page)).toContainText(/Uploading [1-9]\d?%/);
  await throttle(1e9);
  await expect(page.getByTestId('toast')).toContainText('is published');
  await expect(rows(page)).toContainText('Published');
});

test('an upload whose answer was lost fails, and its retry makes no second post', async ({
  page,
  catalogue
}) => {
  // The real upload goes through, and only the page's end of it is broken.
  await page.evaluate(`{
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (body instanceof FormData) {
        this.onloadend = this.onerror;
        XMLHttpRequest.prototype.send = send;
      }
      send.call(this, body);
    };
  } 0`);
  await share(page);
  await signIn(page, catalogue);
  await expect(fault(page)).toContainText('didn’t finish');
  const posts = await latestPosts(catalogue);
  expect(posts).toHaveLength(1);
  await share(page);
  await expectPublished(page);
  expect(await latestPosts(catalogue)).toEqual(posts);
});

test('an upload that the app’s death cut off shows as failed, and can be retried', async ({
  page,
  catalogue
}) => {
  await heldUpload(page, catalogue);
  await relaunchToTracks(page);
  await expect(rows(page)).toContainText('Upload failed');
  await rows(page).click();
  await expect(fault(page)).toContainText('didn’t finish');
  await share(page);
  await expectPublished(page);
});

test('a 401 fails the upload and opens Sign-in, which returns to its Retry', async ({
  page,
  catalogue
}) => {
  const upload = await heldUpload(page, catalogue);
  await endSessions(catalogue);
  await upload.continue();
  await signIn(page, catalogue);
  await expect(page.getByTestId('take-share')).toHaveText('Retry upload');
  await share(page);
  await expectPublished(page);
});

test('deleting a take stops its upload', async ({ page, catalogue }) => {
  const upload = await heldUpload(page, catalogue);
  const stopped = page.waitForEvent('requestfailed');
  await page.getByTestId('take-delete').click();
  await expect(page.getByTestId('question')).toContainText('upload will stop');
  await page.getByTestId('answer-delete').click();
  expect(await stopped).toBe(upload.request());
  await expect(page.getByTestId('pad-0')).toBeVisible();
  await expect(page.getByTestId('toast')).toHaveCount(0);
});

test('a share that was left waiting for its sign-in is told of at the next launch', async ({
  page
}) => {
  await share(page);
  await expect(page.getByTestId('sign-in')).toBeVisible();
  await page.reload();
  await expect(page.getByTestId('toast')).toContainText('wasn’t shared');
});
