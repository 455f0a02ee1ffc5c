import { expect } from '@playwright/test';

import {
  download,
  expectCards,
  goBack,
  LISTED,
  openLibrary,
  pull,
  test
} from './support';

test.beforeEach(async ({ page, catalogue }) => {
  await openLibrary(page, catalogue.url);
  for (const id of ['night-shift', 'rollers']) {
    await download(page, id);
    await goBack(page);
  }
});

const banner = (page) =>
  page.getByTestId('offline-banner').filter({ visible: true });

async function expectToOpen(page, id) {
  await page.getByTestId(`pack-card-${id}`).click();
  await page.getByTestId('pack-open').click();
  await expect(page.getByTestId('pad-11')).toBeVisible();
}

test('offline, the downloaded packs show with their covers and can be searched', async ({
  page,
  context
}) => {
  await page.reload();
  await expectCards(page, LISTED);
  await context.setOffline(true);
  await expect(banner(page)).toBeVisible();
  await expectCards(page, ['night-shift', 'rollers']);
  await expect(page.getByTestId('downloaded-only')).not.toBeChecked();
  const cover = page.getByTestId('pack-card-rollers').locator('img');
  await expect(cover).toHaveAttribute('src', /^blob:/);
  await expect(cover).toHaveJSProperty('naturalWidth', 1);
  await page.getByTestId('library-search').fill('dnb');
  await expectCards(page, ['rollers']);
  await page.getByTestId('clear-filters').click();
  await page.getByTestId('genre-techno').click();
  await expectCards(page, ['night-shift']);
  await expectToOpen(page, 'night-shift');
});

test('Download is disabled offline, and comes back with the connection', async ({
  page,
  context
}) => {
  await page.getByTestId('pack-card-first-light').click();
  await context.setOffline(true);
  await expect(page.getByTestId('pack-download')).toBeDisabled();
  await expect(banner(page)).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByTestId('pack-download')).toBeEnabled();
  await goBack(page);
  await expectCards(page, LISTED);
});

test('a backend that is gone counts as offline, and the app recovers by itself', async ({
  page,
  catalogue
}) => {
  await catalogue.stop();
  await pull(page);
  await expect(banner(page)).toBeVisible();
  await expectCards(page, ['night-shift', 'rollers']);
  await catalogue.restart();
  await expectCards(page, LISTED);
  await expect(banner(page)).toBeHidden();
});

test('a pack that is withdrawn stays playable', async ({ page, catalogue }) => {
  await catalogue.withdraw('rollers');
  await catalogue.withdraw('concrete');
  await page.reload();
  await expectCards(
    page,
    LISTED.filter((id) => id !== 'concrete')
  );
  await expectToOpen(page, 'rollers');
});
