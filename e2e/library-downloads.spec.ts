import { createServer } from 'node:http';
import { expect } from '@playwright/test';

import { daysAgo, fixturePack } from '../tools/fixturePacks';
import { SPOILT_ARCHIVES } from '../tools/fixturePacks/spoilt';
import {
  download,
  goBack,
  openLibrary,
  storedPaths,
  test as base
} from './support';

const test = base.extend({
  /** Sends archives through a server that stops halfway, until told to finish or drop. */
  slowLine: async ({ page }, use) => {
    const waiting = [];
    const server = createServer(async (request, response) => {
      const source = await fetch(decodeURIComponent(request.url.slice(1)));
      const zip = Buffer.from(await source.arrayBuffer());
      const half = Math.ceil(zip.length / 2);
      response
        .writeHead(200, { 'content-length': zip.length })
        .write(zip.subarray(0, half));
      waiting.push({
        finish: () => response.end(zip.subarray(half)),
        drop: () => response.destroy()
      });
    });
    await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
    const origin = `http://127.0.0.1:${server.address().port}`;
    await page.route('**/*.zip', (route) =>
      route.continue({
        url: `${origin}/${encodeURIComponent(route.request().url())}`
      })
    );
    await use(waiting);
    server.closeAllConnections();
    server.close();
  }
});

const expectHalfway = (page) =>
  expect(page.getByTestId('pack-progress')).toHaveAttribute(
    'aria-valuenow',
    '50'
  );

test.beforeEach(({ page, catalogue }) => openLibrary(page, catalogue.url));

test('Acceptance check 2: a free pack downloads with progress, and Open leads to 12 pads', async ({
  page,
  slowLine
}) => {
  await page.getByTestId('pack-card-first-light').click();
  await page.getByTestId('pack-download').dblclick();
  await expectHalfway(page);
  expect(slowLine).toHaveLength(1);
  slowLine[0].finish();
  await page.getByTestId('pack-open').click();
  await expect(page.getByTestId(/^pad-\d+$/)).toHaveCount(12);
});

test('a download goes on while one browses, and can be cancelled', async ({
  page,
  slowLine
}) => {
  for (const id of ['rollers', 'night-shift']) {
    await page.getByTestId(`pack-card-${id}`).click();
    await page.getByTestId('pack-download').click();
    await expectHalfway(page);
    await goBack(page);
  }
  await expect(page.getByTestId('pack-card-rollers')).toContainText('50%');
  slowLine[0].finish();
  await expect(page.getByTestId('pack-card-rollers')).toContainText(
    'Downloaded'
  );
  await page.getByTestId('pack-card-night-shift').click();
  await page.getByTestId('pack-cancel').click();
  await expect(page.getByTestId('pack-download')).toBeVisible();
  await expect.poll(() => storedPaths(page)).toHaveLength(5);
  await expect(page.getByTestId('toast')).toBeHidden();
});

test('Open returns to the preset last used, through removal and a new download', async ({
  page
}) => {
  await download(page, 'night-shift');
  await page.getByTestId('preset-late').click();
  await expect(page.getByTestId('pad-0')).toBeVisible();
  await page.reload();
  await page.getByTestId('pack-card-night-shift').click();
  await page.getByTestId('pack-remove').click();
  await page.getByTestId('answer-remove').click();
  await expect(page.getByTestId('pack-download')).toBeVisible();
  expect(await storedPaths(page)).toEqual([]);
  await page.getByTestId('pack-download').click();
  await page.getByTestId('pack-open').click();
  await expect(page.getByTestId('pad-0')).toBeVisible();
  await expect(
    page.getByText('Late', { exact: true }).filter({ visible: true })
  ).toBeVisible();
});

test('Retry finds a pack that was republished since it was listed', async ({
  page,
  catalogue
}) => {
  await page.getByTestId('pack-card-rollers').click();
  const { archiveSha256 } = await catalogue.publish(
    fixturePack('Rollers', { hz: 220 })
  );
  await page.route('**/*.zip', (route) => route.fulfill({ status: 404 }), {
    times: 1
  });
  await page.getByTestId('pack-download').click();
  await page.getByTestId('toast-action').click();
  await expect(page.getByTestId('pack-open')).toBeVisible();
  expect((await storedPaths(page))[0]).toContain(archiveSha256);
});

test.describe('an update', () => {
  const update = fixturePack('Rollers', { hz: 220 });
  const zip = Buffer.from(update.bundle.archiveZip);

  /** Downloads the pack, publishes `next` over it, and gives the check that the first is whole. */
  async function offerUpdate(page, catalogue, next = update) {
    // The first download passes by a slow line.
    await page.route('**/*.zip', (route) => route.continue(), { times: 1 });
    await download(page, 'rollers');
    const before = await storedPaths(page);
    await catalogue.publish(next);
    await page.reload();
    await page.getByRole('button', { name: /^Rollers.*Update$/ }).click();
    return async function expectEarlierCopy(toast) {
      await expect(page.getByTestId('toast')).toContainText(toast);
      await expect(page.getByTestId('toast-action')).toHaveText('Retry');
      expect(await storedPaths(page)).toEqual(before);
      await page.getByTestId('pack-open').click();
      await expect(page.getByTestId('pad-11')).toBeVisible();
    };
  }

  test('replaces the earlier copy', async ({ page, catalogue }) => {
    await offerUpdate(page, catalogue);
    await page.getByTestId('pack-update').click();
    await expect(page.getByTestId('pack-detail')).toContainText('Downloaded');
    const paths = await storedPaths(page);
    expect(paths).toEqual(
      Array(5).fill(expect.stringContaining(update.pack.archiveSha256))
    );
  });

  for (const [fault, toast, answer] of [
    ['a 404', /can’t send/, { status: 404 }],
    ['an HTML page', /damaged/, { body: '<html>Sign in to the Wi-Fi</html>' }],
    ['a wrong size', /damaged/, { body: Buffer.concat([zip, zip]) }],
    ['damaged bytes', /damaged/, { body: Buffer.from(zip).fill(0, 2000, 2010) }]
  ]) {
    test(`survives ${fault}`, async ({ page, catalogue }) => {
      const expectEarlierCopy = await offerUpdate(page, catalogue);
      await page.route('**/*.zip', (route) => route.fulfill(answer));
      await page.getByTestId('pack-update').click();
      await expectEarlierCopy(toast);
    });
  }

  for (const [fault, toast, spoil] of SPOILT_ARCHIVES) {
    test(`is refused with ${fault}`, async ({ page, catalogue }) => {
      const expectEarlierCopy = await offerUpdate(
        page,
        catalogue,
        fixturePack('Rollers', { spoil })
      );
      await page.getByTestId('pack-update').click();
      await expectEarlierCopy(toast);
    });
  }

  test('survives a dropped connection, then a stalled one', async ({
    page,
    catalogue,
    slowLine
  }) => {
    await page.clock.install();
    const expectEarlierCopy = await offerUpdate(page, catalogue);
    await page.getByTestId('pack-update').click();
    await expectHalfway(page);
    slowLine[0].drop();
    await page.getByTestId('toast-action').click();
    await expectHalfway(page);
    await page.clock.fastForward(16_000);
    await expectEarlierCopy(/connection was lost/);
  });

  test('survives the app being killed midway', async ({
    page,
    catalogue,
    slowLine
  }) => {
    const expectEarlierCopy = await offerUpdate(page, catalogue);
    await page.getByTestId('pack-update').click();
    await expectHalfway(page);
    await page.reload();
    slowLine[0].drop();
    await page.getByTestId('pack-card-rollers').click();
    await expectEarlierCopy(/app closed while downloading Rollers/);
  });
});

test('a full disk is named as the cause, and costs no other pack', async ({
  page,
  context,
  catalogue
}) => {
  const browser = await context.newCDPSession(page);
  await browser.send('Storage.overrideQuotaForOrigin', {
    origin: catalogue.url,
    quotaSize: 5e6
  });
  await download(page, 'rollers');
  const before = await storedPaths(page);
  const spoil = (all) => (all['filler.flac'] = new Uint8Array(20e6));
  await catalogue.publish(
    fixturePack('Heavy', { spoil, releasedAt: daysAgo(1) })
  );
  await page.reload();
  await page.getByTestId('pack-card-heavy').click();
  await page.getByTestId('pack-download').click();
  await expect(page.getByTestId('toast')).toContainText('isn’t room for Heavy');
  expect(await storedPaths(page)).toEqual(before);
});
