/** The ways from one feature to another. */
import { expect } from '@playwright/test';

import { test } from './account/test';
import { openLibrary } from './support';

test('the browser’s Back goes back one screen at a time, and leaves only from Library', async ({
  page,
  onPads: _onPads
}) => {
  await page.getByTestId('open-sequencer').tap();
  await expect(page.getByTestId('sequencer-play')).toBeVisible();
  for (const testId of ['pad-0', 'pack-open', 'library-search']) {
    await page.goBack();
    await expect(page.getByTestId(testId)).toBeVisible();
  }
  await page.goBack();
  await expect(page).toHaveURL('about:blank');
});

test('the browser’s Back asks about an unsaved take, and then closes the question', async ({
  page,
  onReview: _onReview
}) => {
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByTestId('question')).toBeHidden();
  await expect(page.getByTestId('take-save')).toBeVisible();
});

test('after a restart, one tap in Library reopens the last preset', async ({
  page,
  onPads: _onPads
}) => {
  await page.reload();
  await page.getByTestId('library-continue').tap();
  await expect(page.getByTestId('pad-0')).toBeVisible();
  await expect(page.getByTestId('tap-to-start')).toBeHidden();
});

test('an empty feed leads to My tracks, and the Store to Arcade', async ({
  page,
  catalogue
}) => {
  await openLibrary(page, catalogue.url);
  await page.getByTestId('open-store').tap();
  await page.getByTestId('store-open-arcade').tap();
  await expect(page.getByTestId('level-1')).toBeVisible();
  await expect(page.getByTestId('store-balance')).toHaveCount(0);

  await page.getByTestId('tab-community').tap();
  await page.getByTestId('posts-open-tracks').tap();
  await expect(page.getByText('Record your first track')).toBeVisible();
});
