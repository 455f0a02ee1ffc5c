import { expect } from '@playwright/test';
import { GENRES } from 'shared';

import { daysAgo, fixturePack, manyListings } from '../tools/fixturePacks';
import {
  cardIds,
  download,
  expectCards,
  goBack,
  LISTED,
  openLibrary,
  pull,
  test
} from './support';

test.beforeEach(({ page, catalogue }) => openLibrary(page, catalogue.url));

test('Acceptance check 1: packs are listed, and Techno shows only techno packs', async ({
  page
}) => {
  await expectCards(page, LISTED);
  await page.getByTestId('genre-techno').click();
  await expectCards(page, ['night-shift', 'concrete']);
  await expect(page.getByTestId('pack-count')).toHaveText('2 packs');
  await page.getByTestId('genre-trance').click();
  await expectCards(page, ['night-shift', 'rave-s-end', 'concrete']);
});

test('a card says what the pack is and where it stands', async ({ page }) => {
  await expect(page.getByTestId('pack-card-night-shift')).toHaveAccessibleName(
    'Night Shift, Techno, 128 BPM, New, Free'
  );
  await expect(page.getByTestId('pack-card-concrete')).toHaveAccessibleName(
    'Concrete, Techno, 134 BPM, Locked, 200 coins'
  );
  await expect(page.getByTestId('pack-card-rave-s-end')).not.toContainText(
    'New'
  );
});

test("search: rave's finds Rave’s End", async ({ page }) => {
  await page.getByTestId('library-search').pressSequentially("rave's");
  await expectCards(page, ['rave-s-end']);
  await expect(page.getByTestId('genre-trance')).toHaveAccessibleName(
    'Trance, 1 pack'
  );
  await expect(page.getByTestId('genre-techno')).toHaveAccessibleName(
    'Techno, 0 packs'
  );
  await page.getByTestId('library-search').fill('concerte');
  await expectCards(page, ['concrete']);
  await expect(page.getByTestId('pack-count')).toHaveText('1 close match');
});

test('when nothing matches, one tap clears every filter', async ({ page }) => {
  await page.getByTestId('genre-trap').click();
  await page.getByTestId('downloaded-only').click();
  await page.getByTestId('library-search').fill('.*');
  await expect(
    page.getByText('No packs match — clear filters', { exact: true })
  ).toBeVisible();
  await page.getByTestId('clear-filters').click();
  await expectCards(page, LISTED);
  await expect(page.getByTestId('library-search')).toHaveValue('');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  await expect(page.getByTestId('downloaded-only')).not.toBeChecked();
});

test('tempo and order are set in a sheet, and a range stays in sight', async ({
  page
}) => {
  await page.getByTestId('refine').click();
  await page.getByTestId('sort-bpm').click();
  await page.getByTestId('tempo-minBpm').fill('128');
  await page.getByTestId('tempo-maxBpm').fill('999');
  await expect(page.getByRole('alert')).toHaveText('Use 60 to 200.');
  await page.getByTestId('tempo-maxBpm').fill('138');
  await page.getByRole('button', { name: 'Show 3 packs' }).click();
  await expectCards(page, ['night-shift', 'concrete', 'rave-s-end']);
  await page.getByRole('checkbox', { name: '128–138 BPM' }).click();
  await expect(page.getByTestId('pack-count')).toHaveText('5 packs');
});

test('on a small phone, all genres show at once and the chosen stay in sight', async ({
  page
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const expectInSight = async (genres) => {
    for (const genre of genres) {
      await expect(page.getByTestId(`genre-${genre}`)).toBeInViewport({
        ratio: 0.98
      });
    }
  };
  await page.getByTestId('all-genres').click();
  await expectInSight(GENRES);
  const chosen = GENRES.slice(-5);
  for (const genre of chosen) await page.getByTestId(`genre-${genre}`).click();
  await page.getByTestId('all-genres').click();
  await expectInSight(chosen);
});

test('the filter works from a keyboard, and a chip keeps the focus as it moves', async ({
  page
}) => {
  await expectCards(page, LISTED);
  const trance = page.getByTestId('genre-trance');
  await page.getByTestId('library-search').focus();
  for (let presses = 0; presses < 4; presses++)
    await page.keyboard.press('Tab');
  await expect(trance).toBeFocused();
  await page.keyboard.press('Space');
  await expect(trance).toBeChecked();
  await expect(trance).toBeFocused();
  await page.getByTestId('pack-card-rave-s-end').press('Enter');
  await expect(page.getByRole('heading', { name: 'Rave’s End' })).toBeVisible();
});

test('the starter leads until it is downloaded, and filters survive a restart', async ({
  page
}) => {
  await download(page, 'first-light');
  await goBack(page);
  await expectCards(page, [...LISTED.slice(1), 'first-light']);
  await page.getByTestId('downloaded-only').click();
  await expectCards(page, ['first-light']);
  await page.getByTestId('genre-deep-house').click();
  await page.getByTestId('library-search').fill('light');
  await page.reload();
  await expectCards(page, ['first-light']);
  await expect(page.getByTestId('downloaded-only')).toBeChecked();
  await expect(page.getByTestId('genre-deep-house')).toBeChecked();
  await expect(page.getByTestId('library-search')).toHaveValue('light');
});

test('a long list mounts few cards, and keeps its place after Back', async ({
  page
}) => {
  await page.route('**/packs?*', (route) =>
    route.fulfill({ json: manyListings(2000) })
  );
  await page.reload();
  await expect(page.getByTestId('pack-count')).toHaveText('2000 packs');
  const grid = page.getByTestId('pack-grid');
  await grid.evaluate((list) => (list.scrollTop = 100_000));
  await expect
    .poll(() => cardIds(page))
    .toContainEqual(expect.stringMatching(/^pack-8\d\d$/));
  expect((await cardIds(page)).length).toBeLessThan(40);
  await page.mouse.click(60, 500);
  await expect(page.getByTestId('pack-detail')).toBeVisible();
  await goBack(page);
  await expect(grid).toBeVisible();
  await expect
    .poll(() => grid.evaluate((list) => list.scrollTop))
    .toBe(100_000);
});

test('a pull brings a pack that has just been released', async ({
  page,
  catalogue
}) => {
  await expectCards(page, LISTED);
  await catalogue.publish(fixturePack('Fresh', { releasedAt: daysAgo(0.1) }));
  await pull(page);
  await expect(page.getByTestId('pack-card-fresh')).toBeVisible();
});

test('a warm start paints before the backend answers, which is with a 304', async ({
  page,
  catalogue
}) => {
  await expectCards(page, LISTED);
  const held = new Promise((resolve) => page.route('**/packs?*', resolve));
  await page.reload();
  await expectCards(page, LISTED);
  await (await held).continue();
  await expect.poll(() => catalogue.listStatuses).toEqual([200, 304]);
});

test('a first load shows placeholders, and offers Retry when it fails', async ({
  page
}) => {
  await expectCards(page, LISTED);
  await page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) =>
      name.endsWith('packs')
    );
    localStorage.setItem(key, '{"v":1,"data":{"pa');
  });
  const held = new Promise((resolve) =>
    page.route('**/packs?*', resolve, { times: 1 })
  );
  await page.reload();
  await expect(page.getByTestId('pack-placeholders')).toBeVisible();
  await (await held).fulfill({ status: 500 });
  await page.getByTestId('library-retry').click();
  await expectCards(page, LISTED);
});

test('a malformed pack, or one of an unknown genre, hides no other', async ({
  page
}) => {
  const [good, odd] = manyListings(2);
  const json = [{ id: 'broken' }, { ...odd, genre: 'polka' }, good];
  await page.route('**/packs?*', (route) => route.fulfill({ json }));
  await page.reload();
  await expectCards(page, [good.id]);
});

test('Acceptance check 11: above the balance, Unlock is disabled and a Store link shows', async ({
  page
}) => {
  await page.getByTestId('pack-card-concrete').click();
  await expect(page.getByTestId('pack-unlock')).toHaveText(
    'Unlock for 200 coins'
  );
  await expect(page.getByTestId('pack-unlock')).toBeDisabled();
  await expect(page.getByRole('link', { name: /Store/ })).toBeVisible();
  await expect(page.getByTestId('pack-download')).toBeHidden();
});

test('coins from the Store unlock a pack once, and for good', async ({
  page
}) => {
  await page.getByTestId('pack-card-concrete').click();
  await page.getByTestId('pack-store-link').click();
  await page.getByTestId('buy-coins-300').click();
  await expect(page.getByTestId('store-balance')).toHaveText('300');
  await goBack(page);
  await page.getByTestId('pack-unlock').click();
  await expect(page.getByTestId('pack-download')).toBeVisible();

  await page.reload();
  await expect(page.getByTestId('open-store')).toHaveText('100');
  await download(page, 'concrete');
});
