/** What must stay whole and within a thumb's reach at the widths of common phones. */
import { expect, type Page } from '@playwright/test';
import { GENRES } from 'shared';

import { fixturePack } from '../tools/fixturePacks';
import { openLibrary, test } from './support';

const cutOffTexts = (page: Page) =>
  page
    .locator('[dir=auto]')
    .evaluateAll((texts) =>
      texts
        .filter((text) => text.scrollWidth > text.clientWidth)
        .map((text) => text.textContent)
    );

test.use({
  backendOptions: {
    packs: GENRES.map((genre, at) => fixturePack(`Pack ${at}`, { genre }))
  }
});
test.beforeEach(({ page, catalogue }) => openLibrary(page, catalogue.url));

test('no genre or tab is cut off in Library', async ({ page }) => {
  for (const width of [320, 360, 375, 390, 430]) {
    // Tall enough for every card to be mounted.
    await page.setViewportSize({ width, height: 2400 });
    await page.reload();
    await expect(page.getByTestId(/^pack-card-/)).toHaveCount(GENRES.length);
    await page.evaluate('document.fonts.ready');
    expect(await cutOffTexts(page), `at ${width} pt`).toEqual([]);
  }
});

test('a header’s Back is a thumb wide', async ({ page }) => {
  await page.getByTestId('open-store').tap();
  const { width, height } = await page.getByLabel('Back').boundingBox();
  expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
});
