/** Library's tests each get a small catalogue, and the steps that they share. */
import { test as base, expect, type Page } from '@playwright/test';
import { STARTER_PACK_ID } from 'shared';

import { daysAgo, fixturePack } from '../../tools/fixturePacks';
import { startCatalogue } from './catalogue';

const PACKS = [
  fixturePack('First Light', {
    id: STARTER_PACK_ID,
    genre: 'deep-house',
    bpm: 122,
    releasedAt: daysAgo(90)
  }),
  fixturePack('Night Shift', {
    bpm: 128,
    releasedAt: daysAgo(6),
    presetIds: ['early', 'late'],
    presetNames: ['Early', 'Late']
  }),
  fixturePack('Rave’s End', {
    genre: 'trance',
    bpm: 138,
    hz: 660,
    releasedAt: daysAgo(8)
  }),
  fixturePack('Concrete', {
    bpm: 134,
    priceCoins: 200,
    releasedAt: daysAgo(20)
  }),
  fixturePack('Rollers', {
    genre: 'drum-and-bass',
    bpm: 174,
    releasedAt: daysAgo(30)
  }),
  fixturePack('Prize', { sourceType: 'arcade' }),
  fixturePack('Next Week', { releasedAt: daysAgo(-7) })
];

export const LISTED = [
  'first-light',
  'night-shift',
  'rave-s-end',
  'concrete',
  'rollers'
];

export const test = base.extend({
  catalogue: async ({ page }, use) => {
    const catalogue = await startCatalogue(PACKS);
    await use(catalogue);
    await page.close();
    await catalogue.close();
  }
});

export async function openLibrary(page: Page, url: string) {
  await page.goto(url);
  await expect(page.getByTestId('library-search')).toBeVisible();
}

export function cardIds(page: Page) {
  return page
    .getByTestId(/^pack-card-/)
    .evaluateAll((cards) =>
      cards.map((card) => card.dataset.testid.slice('pack-card-'.length))
    );
}

export const expectCards = (page: Page, ids: string[]) =>
  expect.poll(() => cardIds(page)).toEqual(ids);

export const goBack = (page: Page) =>
  page
    .getByLabel(/\bback$/i)
    .filter({ visible: true })
    .click();

/** Ends on Pack detail. */
export async function download(page: Page, id: string) {
  await page.getByTestId(`pack-card-${id}`).click();
  await page.getByTestId('pack-download').click();
  await expect(page.getByTestId('pack-open')).toBeVisible();
}

/** Drags a finger down the grid. */
export async function pull(page: Page) {
  const grid = page.getByTestId('pack-grid');
  await expect(grid).toBeVisible();
  await grid.evaluate((list) => (list.scrollTop = 0));
  const { x, y } = await grid.boundingBox();
  const device = await page.context().newCDPSession(page);
  const touch = (type, ...drops) =>
    device.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: drops.map((drop) => ({ x: x + 8, y: y + drop }))
    });
  await touch('touchStart', 10);
  for (const drop of [50, 100, 150, 200]) await touch('touchMove', drop);
  await expect(page.getByRole('progressbar')).toHaveCSS('opacity', '1');
  await touch('touchEnd');
}

/** The paths in the browser's file store. */
export function storedPaths(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const settled = (request) =>
      new Promise(
        (resolve) => (request.onsuccess = () => resolve(request.result))
      );
    const db = await settled(indexedDB.open('files'));
    const keys = await settled(
      db.transaction('parts').objectStore('parts').getAllKeys()
    );
    db.close();
    return keys.map(([path]) => path);
  });
}
