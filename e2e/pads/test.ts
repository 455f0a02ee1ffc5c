/** The pad screen's tests each start on the open tone pack, with fingers and ears. */
import path from 'node:path';
import { test as base, expect, type Page } from '@playwright/test';

import { download, openLibrary, startCatalogue } from '../support';
import { Ears } from './Ears';
import { Fingers } from './Fingers';
import { tonePack } from './tonePack';

export const PACK = tonePack();

export function countWork(page: Page) {
  return page.addInitScript({ path: path.join(__dirname, 'countWork.js') });
}

export async function openPads(page: Page) {
  await page.getByTestId('pack-open').click();
  await expect(page.getByTestId('pad-0')).toBeVisible();
}

export async function reopenPads(page: Page) {
  await page.reload();
  await page.getByTestId(`pack-card-${PACK.pack.id}`).click();
  await openPads(page);
}

/** The layer of a pad that shows one state, by its opacity. */
export const light = (
  page: Page,
  pad: number,
  state: 'playing' | 'waiting' | 'silenced'
) =>
  page
    .getByTestId(`pad-${pad}`)
    .getByTestId('shown-face')
    .getByTestId(`light-${state}`);

export const test = base.extend({
  page: async ({ page }, use) => {
    const catalogue = await startCatalogue([PACK]);
    const errors = [];
    page.on('pageerror', (error) => errors.push(error));
    await Ears.install(page);
    await countWork(page);
    await openLibrary(page, catalogue.url);
    await download(page, PACK.pack.id);
    await openPads(page);
    await use(page);
    await page.close();
    await catalogue.close();
    expect(errors).toEqual([]);
  },
  device: async ({ page, context }, use) =>
    use(await context.newCDPSession(page)),
  fingers: ({ device }, use) => use(new Fingers(device)),
  ears: ({ device }, use) => use(new Ears(device))
});
