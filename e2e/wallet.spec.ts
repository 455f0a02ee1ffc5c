/** One account's wallet on two devices. */
import { expect, type Page } from '@playwright/test';

import { daysAgo, fixturePack } from '../tools/fixturePacks';
import { test as base, goBack, openLibrary, PHONE } from './support';
import { checkOut, expectCoins, signInAs, signOut } from './wallet/steps';

const EMAIL = 'player@example.com';
const NAMES = ['Dub', 'Trap'];
const priced = (name: string, priceCoins = 200) =>
  fixturePack(name, { priceCoins, releasedAt: daysAgo(30) });

const test = base.extend({
  tablet: async ({ browser, catalogue }, use) => {
    const tablet = await browser.newPage(PHONE);
    await openLibrary(tablet, catalogue.url);
    await use(tablet);
    await tablet.close();
  }
});
test.use({ backendOptions: { packs: NAMES.map((name) => priced(name)) } });
test.beforeEach(({ page, catalogue }) => openLibrary(page, catalogue.url));

const card = (page: Page, id: string) => page.getByTestId(`pack-card-${id}`);
const answer = (page: Page, route: string) =>
  page.waitForResponse(`**/wallet/${route}`);

async function signInWithCoins(page: Page, catalogue) {
  await checkOut(page, 'buy-coins-300');
  await Promise.all([answer(page, 'merge'), signInAs(page, catalogue, EMAIL)]);
}

test('a guest’s coins, an unlock and remove-ads reach a second device, and leave with the account', async ({
  page,
  tablet,
  catalogue
}) => {
  await checkOut(page, 'buy-remove-ads');
  await signInWithCoins(page, catalogue);
  await card(page, 'dub').click();
  await Promise.all([
    answer(page, 'unlock'),
    page.getByTestId('pack-unlock').click()
  ]);
  await expect(page.getByTestId('pack-download')).toBeVisible();
  await goBack(page);

  await checkOut(tablet, 'buy-coins-100');
  await Promise.all([
    answer(tablet, 'merge'),
    signInAs(tablet, catalogue, EMAIL)
  ]);
  await expectCoins(tablet, 200);
  await expect(card(tablet, 'dub')).toContainText('Unlocked');
  await page.getByTestId('open-store').click();
  await expect(page.getByTestId('store-balance')).toHaveText('200');
  await tablet.getByTestId('open-store').click();
  await expect(tablet.getByText('Ads removed')).toBeVisible();
  await goBack(tablet);

  await signOut(tablet);
  await expectCoins(tablet, 0);
  await expect(card(tablet, 'dub')).toContainText('200');
});

test('the same coins spent on a device that is cut off keep both packs, and leave no debt', async ({
  page,
  tablet,
  catalogue
}) => {
  await signInWithCoins(page, catalogue);
  await signInAs(tablet, catalogue, EMAIL);
  await expectCoins(tablet, 300);
  await card(page, 'dub').click();
  await page.getByTestId('pack-unlock').click();
  await expect(page.getByTestId('pack-download')).toBeVisible();

  await card(tablet, 'trap').click();
  await tablet.context().setOffline(true);
  await tablet.getByTestId('pack-unlock').click();
  await expect(tablet.getByTestId('pack-download')).toBeVisible();
  await Promise.all([
    answer(tablet, 'merge'),
    tablet.context().setOffline(false)
  ]);
  await goBack(tablet);
  await expectCoins(tablet, 0);
  await Promise.all([
    answer(tablet, 'merge'),
    checkOut(tablet, 'buy-coins-100')
  ]);

  await page.reload();
  for (const device of [page, tablet]) {
    await expectCoins(device, 100);
    await expect(device.getByText('Unlocked')).toHaveCount(2);
  }
});

test('a price that rose since it was shown is not charged', async ({
  page,
  catalogue
}) => {
  await signInWithCoins(page, catalogue);
  await card(page, 'dub').click();
  await expect(page.getByTestId('pack-unlock')).toHaveText(/200/);
  await catalogue.publish(priced('Dub', 250));
  await page.getByTestId('pack-unlock').click();
  await expect(page.getByTestId('toast')).toContainText('No coins were spent');
  await expect(page.getByTestId('pack-unlock')).toHaveText(/250/);
  await goBack(page);
  await expectCoins(page, 300);
});
