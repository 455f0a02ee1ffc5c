import { listTutorials, openMemoryStore, withdrawTutorial } from 'backend';
import { STARTER_PACK_ID } from 'shared';

import { LAYOUT } from '../../../packages/studio/src/score/layout';
import { seedTutorials } from '../seed';

let store;

const tutorials = async () =>
  (await listTutorials(store)).map(({ tutorial }) => tutorial);

beforeEach(async () => {
  store = await openMemoryStore();
  await seedTutorials(store);
});
afterEach(() => store.close());

it('seeds lessons of both levels, which ask for one-shots over the starter’s loops', async () => {
  const lessons = (await tutorials()).filter(({ chart }) => chart);
  const isLoop = ({ pad }) => 'bars' in LAYOUT[pad];
  expect(lessons.length).toBeGreaterThanOrEqual(4);
  expect(new Set(lessons.map(({ level }) => level)).size).toBe(2);
  for (const { presetId, chart, backing } of lessons) {
    expect(presetId).toBe(`${STARTER_PACK_ID}-1`);
    expect(chart.filter(isLoop)).toEqual([]);
    expect(backing.map(isLoop)).toEqual([true, true, true]);
  }
});

it('leaves a withdrawn tutorial withdrawn at the next start', async () => {
  const [{ id }] = await tutorials();
  await withdrawTutorial(store, id);
  const before = await listTutorials(store);
  await seedTutorials(store);
  expect(await listTutorials(store)).toEqual(before);
  expect(before[0].status).toBe('withdrawn');
});
