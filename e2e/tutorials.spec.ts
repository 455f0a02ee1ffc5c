import { expect, type Page } from '@playwright/test';
import { listTutorials, publishTutorial } from 'backend';
import { STARTER_PACK_ID } from 'shared';

import { recipeBundle } from '../scripts/catalogue/recipeBundle';
import { seedTutorials } from '../scripts/catalogue/seed';
import { playChart } from './arcade/play';
import { test as base, download, goBack, openLibrary } from './support';

const test = base.extend({
  /** The built-in tutorials by id, over the real starter pack. */
  tutorials: async ({ catalogue }, use) => {
    await catalogue.publish({ bundle: await recipeBundle(STARTER_PACK_ID) });
    await seedTutorials(catalogue.store);
    const entries = await listTutorials(catalogue.store);
    await use(new Map(entries.map(({ tutorial }) => [tutorial.id, tutorial])));
  }
});

const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });

async function openTutorial(page: Page, id: string) {
  await page.getByTestId('tab-tutorials').click();
  await page.getByTestId(`tutorial-${id}`).click();
}

test('the list has every tutorial under its level', async ({
  page,
  catalogue,
  tutorials
}) => {
  await openLibrary(page, catalogue.url);
  await page.getByTestId('tab-tutorials').click();
  const rowsOf = (level, name) => [
    name,
    ...[...tutorials.values()]
      .filter((tutorial) => tutorial.level === level)
      .map(({ title }) => title)
  ];
  await expect(
    page.getByTestId('tutorials-list').locator('[role=heading], [role=button]')
  ).toContainText([
    ...rowsOf('beginner', 'Beginner'),
    ...rowsOf('advanced', 'Advanced')
  ]);
});

test('a failed list and an empty one each offer to try again', async ({
  page,
  catalogue
}) => {
  await openLibrary(page, catalogue.url);
  await page.route('**/tutorials', (route) => route.fulfill({ status: 500 }));
  await page.getByTestId('tab-tutorials').click();
  await expect(page.getByText('The tutorials didn’t load')).toBeVisible();
  await page.unrouteAll();
  await page.getByTestId('tutorials-retry').click();
  await expect(page.getByText('No tutorials yet')).toBeVisible();
  await seedTutorials(catalogue.store);
  await page.getByTestId('tutorials-retry').click();
  await expect(page.getByTestId('tutorial-backbeat')).toBeVisible();
});

test('a lesson fetches its pack, scores timed touches and leads on', async ({
  page,
  catalogue,
  tutorials
}) => {
  await openLibrary(page, catalogue.url);
  await openTutorial(page, 'four-on-the-floor');
  await page.getByTestId('preset-download').click();
  const { chart } = tutorials.get('four-on-the-floor');
  await playChart(page, chart, { lateMs: 250 });
  await expect(page.getByTestId('run-percent')).toHaveText('0%');

  await playChart(page, chart.slice(0, -1), { button: 'lesson-again' });
  await expect(page.getByTestId('run-score')).toHaveText(/^(100|96)%$/);
  await expect(page.getByTestId('run-percent')).toHaveText('96%');

  await page.getByTestId('tutorial-next').click();
  await expect(heading(page, 'The backbeat')).toBeVisible();
  await expect(page.getByTestId('run-start')).toBeVisible();
});

test('a lesson on a locked pack leads to that pack', async ({
  page,
  catalogue,
  tutorials
}) => {
  const listing = { ...tutorials.get('backbeat'), presetId: 'concrete-1' };
  await publishTutorial(catalogue.store, { listing });
  await openLibrary(page, catalogue.url);
  await openTutorial(page, 'backbeat');
  await expect(page.getByText('This lesson needs Concrete')).toBeVisible();
  await page.getByTestId('lesson-see-pack').click();
  await expect(page.getByTestId('pack-unlock')).toBeVisible();
});

for (const id of ['ten-second-beat', 'scenes-and-effects']) {
  test(`the video ${id} plays with sound, and leads to a lesson`, async ({
    page,
    catalogue,
    tutorials
  }) => {
    await openLibrary(page, catalogue.url);
    await openTutorial(page, id);
    await expect(heading(page, tutorials.get(id).title)).toBeVisible();
    const video = page.getByTestId('tutorial-video').locator('video');
    const read = (name) => video.evaluate((player, key) => player[key], name);
    await expect.poll(() => read('currentTime')).toBeGreaterThan(1);
    expect(await read('videoWidth')).toBeGreaterThan(0);
    expect(await read('webkitAudioDecodedByteCount')).toBeGreaterThan(0);
    expect(await read('muted')).toBe(false);
    await page.getByTestId('tutorial-next').click();
    await expect(page.getByTestId('preset-download')).toBeVisible();
    await expect(page.locator('video')).toHaveCount(0);
  });
}

test('a video that fails says so, and plays at the next try', async ({
  page,
  catalogue
}) => {
  await seedTutorials(catalogue.store);
  await openLibrary(page, catalogue.url);
  await page.route('**/*.mp4', (route) => route.fulfill({ status: 404 }));
  await openTutorial(page, 'ten-second-beat');
  await expect(page.getByText('This video didn’t play')).toBeVisible();
  await page.unrouteAll();
  await page.getByTestId('tutorial-video-retry').click();
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
});

test('after a restart without the backend, videos ask for it and a two-scene lesson is passed', async ({
  page,
  catalogue,
  tutorials
}) => {
  await openLibrary(page, catalogue.url);
  await download(page, STARTER_PACK_ID);
  await goBack(page);
  await page.getByTestId('tab-tutorials').click();
  await expect(page.getByTestId('tutorials-list')).toBeVisible();
  await page.route(/\/(tutorials|packs|media)\b/, (route) => route.abort());
  await page.reload();

  await page.getByTestId('tab-tutorials').click();
  const video = page.getByTestId('tutorial-ten-second-beat');
  await expect(video).toContainText('needs a connection');
  await video.click();
  await expect(page.getByText('Videos need a connection')).toBeVisible();
  await goBack(page);

  await page.getByTestId('tutorial-build-and-drop').click();
  await playChart(page, tutorials.get('build-and-drop').chart);
  await expect(page.getByTestId('run-stars')).toHaveAccessibleName(/^3 /);
  await expect(page.getByTestId('tutorial-next')).toHaveCount(0);
  await page.getByTestId('lesson-list').click();
  await expect(page.getByTestId('tutorials-list')).toBeVisible();
});
