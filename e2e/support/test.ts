/** Each test gets a backend of its own, with a small catalogue. */
import { test as base } from '@playwright/test';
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
  /** What `startCatalogue` takes, and `packs` in place of the usual ones. */
  backendOptions: [{}, { option: true }],
  catalogue: async ({ page, backendOptions }, use) => {
    const { packs = PACKS, ...options } = backendOptions;
    const catalogue = await startCatalogue(packs, options);
    await use(catalogue);
    await page.close();
    await catalogue.close();
  }
});
