/** The Store and the ad, as a player meets them. */
import { expect } from '@playwright/test';

import { expectCards, goBack, LISTED, openLibrary, test } from './support';
import {
  checkOut,
  expectCoins,
  shown,
  signInAs,
  signOut
} from './wallet/steps';

test.beforeEach(({ page, catalogue }) => openLibrary(page, catalogue.url));

test('the ad is labelled, leads to its pack, and stays out of results', async ({
  page
}) => {
  const ad = page.getByTestId('ad-slot');
  await expect(ad).toHaveAccessibleName('Ad, Concrete, Techno · 200 coins');
  await expectCards(page, LISTED);
  await expect(page.getByTestId('pack-count')).toHaveText('5 packs');
  await page.getByTestId('library-search').fill('e');
  await expect(ad).toHaveCount(0);
  await page.getByTestId('clear-filters').click();
  await ad.click();
  await expect(page.getByTestId('pack-unlock')).toBeVisible();
});

test('a double tap buys once, though the Store is left at once', async ({
  page
}) => {
  await page.getByTestId('open-store').click();
  await expect(page.getByText('No money is charged')).toBeVisible();
  await page.getByTestId('buy-coins-100').dblclick();
  await goBack(page);
  await expectCoins(page, 100);
  await checkOut(page, 'buy-coins-300');
  await page.reload();
  await expectCoins(page, 400);
});

test('remove ads hides the ad at once, and restore brings that back without the coins', async ({
  page,
  catalogue
}) => {
  const ad = page.getByTestId('ad-slot');
  await signInAs(page, catalogue, 'player@example.com');
  await checkOut(page, 'restore-purchases');
  await expect(page.getByTestId('toast')).toContainText('Nothing to restore');
  await checkOut(page, 'buy-coins-100');
  await expect(ad).toBeVisible();

  await shown(page, 'open-store').click();
  await page.getByTestId('buy-remove-ads').click();
  await expect(page.getByTestId('product-remove-ads')).toHaveText(
    'Ads removed'
  );
  expect(await ad.count()).toBe(0);
  await goBack(page);

  await signOut(page);
  await expect(ad).toBeVisible();
  await checkOut(page, 'restore-purchases');
  await expect(ad).toHaveCount(0);
  await page.reload();
  await expectCards(page, LISTED);
  await expectCoins(page, 0);
  await expect(ad).toHaveCount(0);
});

test('offline, the Store shows the balance and sells nothing', async ({
  page,
  context
}) => {
  await checkOut(page, 'buy-coins-100');
  await page.getByTestId('open-store').click();
  await context.setOffline(true);
  await expect(shown(page, 'offline-banner')).toBeVisible();
  await expect(page.getByTestId('store-balance')).toHaveText('100');
  const buttons = await page.getByTestId(/^buy-|^restore-/).all();
  expect(buttons).toHaveLength(5);
  for (const button of buttons) await expect(button).toBeDisabled();
  await context.setOffline(false);
  await expect(page.getByTestId('buy-remove-ads')).toBeEnabled();
});
