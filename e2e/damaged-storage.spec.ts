/** Whatever is damaged in storage, the app starts, and the rest is still there. */
import { expect, type Page } from '@playwright/test';

import { STORED_SAMPLES } from '../packages/client/src/testing/storedSamples';
import { PACK, reopenPads, test as onPads } from './pads/test';
import {
  download,
  goBack,
  openLibrary,
  storedPaths,
  storeFile,
  test
} from './support';
import { recordTake, rows, saveTake } from './tracks/steps';

const DAMAGE = '{"v":1,"da\u0000';
const SECRET_KEYS = ['session', 'socialAttempt'];
const TABS = ['arcade', 'tutorials', 'tracks', 'community', 'library'];

const SAMPLES = Object.fromEntries(
  STORED_SAMPLES.map(({ key, text }) => [
    `${SECRET_KEYS.includes(key) ? 'session' : 'beats'}\\${key}`,
    text
  ])
);

const storedValues = (page: Page) => page.evaluate(() => ({ ...localStorage }));

/** Stores `values` while the app is not running, and starts it. */
async function relaunchWith(page: Page, values: Record<string, string>) {
  const url = new URL('/', page.url()).href;
  await page.goto(`${url}icon.svg`);
  await page.evaluate((all) => {
    localStorage.clear();
    Object.assign(localStorage, all);
  }, values);
  await openLibrary(page, url);
}

async function visitTabs(page: Page) {
  for (const name of TABS) {
    const tab = page.getByTestId(`tab-${name}`);
    await tab.click();
    await expect(tab).toHaveAttribute('aria-selected', 'true');
  }
}

test('a damaged value of each kind leaves every other as it was', async ({
  page,
  catalogue
}) => {
  test.slow();
  const errors = [];
  page.on('pageerror', (error) => errors.push(error));
  await openLibrary(page, catalogue.url);
  // Answers would renew the caches and end the sample's session.
  await page.route(/\/(packs|tutorials|feed|wallet|me)\b[^.]*$/, (route) =>
    route.abort()
  );
  const { 'beats\\waitingShare': _spentAtLaunch, ...lasting } = SAMPLES;
  for (const key of Object.keys(SAMPLES)) {
    await relaunchWith(page, { ...SAMPLES, [key]: DAMAGE });
    const { [key]: _damaged, ...others } = lasting;
    expect(await storedValues(page), key).toMatchObject(others);
  }
  expect(errors).toEqual([]);
});

onPads(
  'with every value damaged, each screen opens, and packs and takes are found again',
  async ({ page, fingers }) => {
    await recordTake(page, fingers);
    await saveTake(page);
    const preset = [PACK.pack.id, PACK.pack.presetIds[0]];
    const readOnTheWay = [
      'beats\\wallet/guest',
      `beats\\effects/${preset.join('%3A')}`,
      `beats\\pad-settings/${preset.join('%3A')}`,
      `beats\\patterns/${preset.join('.')}.0`
    ];
    const keys = [
      ...Object.keys({ ...SAMPLES, ...(await storedValues(page)) }),
      ...readOnTheWay
    ];
    await relaunchWith(
      page,
      Object.fromEntries(keys.map((key) => [key, DAMAGE]))
    );

    await visitTabs(page);
    await page.getByRole('button', { name: /^Store/ }).click();
    await expect(page.getByTestId('store-balance')).toBeVisible();
    await goBack(page);
    await page.getByTestId('tab-tracks').click();
    await rows(page).click();
    await expect(page.getByTestId('take-play')).toBeEnabled();
    await reopenPads(page);
    await fingers.tap('open-sequencer');
    await expect(page.getByTestId('step-0-0')).toBeVisible();

    const stored = await storedValues(page);
    for (const key of readOnTheWay) {
      expect(stored[key.replace('\\', '\\unreadable:')], key).toBe(DAMAGE);
    }
  }
);

for (const file of ['listing.json', 'manifest.json', 'cover.jpg', 'a.flac']) {
  test(`a pack’s damaged ${file} costs no other pack`, async ({
    page,
    catalogue
  }) => {
    await openLibrary(page, catalogue.url);
    for (const id of ['night-shift', 'rollers']) {
      await download(page, id);
      await goBack(page);
    }
    const path = (await storedPaths(page)).find(
      (one) => one.startsWith('packs/night-shift.') && one.endsWith(file)
    );
    await storeFile(page, path, [DAMAGE]);
    await openLibrary(page, catalogue.url);
    await page.getByTestId('pack-card-rollers').click();
    await page.getByTestId('pack-open').click();
    await expect(page.getByTestId('pad-11')).toBeVisible();
  });
}

onPads(
  'a take with a damaged log and WAV costs no other take',
  async ({ page, fingers }) => {
    await recordTake(page, fingers);
    await saveTake(page);
    const damaged = await storedPaths(page);
    const damagedRow = await rows(page).getAttribute('data-testid');
    await reopenPads(page);
    await recordTake(page, fingers);
    await saveTake(page);
    for (const path of new Set(damaged)) {
      if (path.startsWith('takes/')) await storeFile(page, path, [DAMAGE]);
    }
    await relaunchWith(page, await storedValues(page));

    await page.getByTestId('tab-tracks').click();
    await expect(rows(page)).toHaveCount(2);
    await page.getByTestId(damagedRow).click();
    await goBack(page);
    await rows(page).first().click();
    await expect(page.getByTestId('take-play')).toBeEnabled();
  }
);
