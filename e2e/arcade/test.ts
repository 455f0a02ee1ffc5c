/** The arcade's tests each start as a new player on Arcade, who has just got the real starter there. */
import { expect, type Page } from '@playwright/test';
import { ARCADE_PACK_ID, ARCADE_PRESET_IDS, STARTER_PACK_ID } from 'shared';

import { recipeBundle } from '../../scripts/catalogue/recipeBundle';
import { fixturePack } from '../../tools/fixturePacks';
import { openLibrary, test as base } from '../support';

/** A level lasts up to a minute, and a loaded machine slows the audio clock. */
const PATIENCE = { timeout: 120_000 };

const PRIZES = fixturePack('High Score', {
  id: ARCADE_PACK_ID,
  sourceType: 'arcade',
  presetIds: [...ARCADE_PRESET_IDS],
  presetNames: ['First prize', 'Last prize']
});

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  backendOptions: async ({}, use) => {
    base.setTimeout(400_000);
    const starter = { bundle: await recipeBundle(STARTER_PACK_ID) };
    await use({ packs: [starter, PRIZES] });
  },
  arcade: [
    async ({ page, catalogue }, use) => {
      const errors = [];
      page.on('pageerror', (error) => errors.push(error));
      await openLibrary(page, catalogue.url);
      await page.getByTestId('tab-arcade').click();
      await page.getByTestId('starter-download').click();
      await expect(page.getByTestId('arcade-starter')).toBeHidden(PATIENCE);
      await use();
      expect(errors).toEqual([]);
    },
    { auto: true }
  ]
});

export async function expectResult(page: Page, percent: number, stars: number) {
  await expect(page.getByTestId('run-result')).toBeVisible(PATIENCE);
  await expect(page.getByTestId('run-percent')).toHaveText(`${percent}%`);
  await expect(page.getByTestId('run-stars')).toHaveAccessibleName(
    `${stars} of 3 stars`
  );
}

export const expectCoins = (page: Page, coins: number) =>
  expect(page.getByRole('button', { name: 'Store. Coins' })).toHaveText(
    String(coins)
  );
