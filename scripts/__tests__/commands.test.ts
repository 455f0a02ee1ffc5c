/** The commands as users run them: real processes, on a data folder of their own. */
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { createServer } from 'node:net';
import { basename, dirname, join } from 'node:path';
import { STARTER_PACK_ID } from 'shared';
import { RECIPES } from 'studio';

import {
  makeFolder,
  packFolder,
  packJson
} from '../../packages/studio/src/importer/__fixtures__/packFolder';
import { launch, stopAll, until, whenReady } from '../__fixtures__/launch';

const ROOT = join(__dirname, '../..');
const ALL_PACKS = '/packs?include=arcade';
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
let dataDir;

jest.setTimeout(600_000);
beforeEach(() => (dataDir = join(makeFolder({}), 'data')));
afterEach(stopAll);

const run = (program, args, { env = {}, cwd = ROOT } = {}) =>
  launch(program, args, { cwd, env: { DATA_DIR: dataDir, ...env } });
const direct = (args, options) =>
  run(process.execPath, ['scripts/run.mjs', ...args], options);
const command = (...args) => direct(args).ended;
const started = (server = direct(['start'])) => whenReady(server);

it('says in one line that Node is too old', async () => {
  const pretend =
    "data:text/javascript,Object.defineProperty(process.versions,'node',{value:'20.9.0'})";
  const { code, err } = await run(process.execPath, [
    '--import',
    pretend,
    'scripts/run.mjs',
    'start'
  ]).ended;
  expect(code).toBe(1);
  expect(err).toMatch(/^This needs Node [\d.]+ or newer, and found 20.9.0.\n$/);
});

it('says in one line that the port is busy, before it does anything', async () => {
  const holder = createServer().listen(0, '127.0.0.1');
  await once(holder, 'listening');
  const { port } = holder.address();
  const { code, err } = await direct(['start'], { env: { PORT: `${port}` } })
    .ended;
  holder.close();
  expect([code, err]).toEqual([
    1,
    `Port ${port} is in use on 127.0.0.1. Set PORT to a free one.\n`
  ]);
  expect(existsSync(dataDir)).toBe(false);
});

it('finds a folder from where npm run was typed', async () => {
  const folder = packFolder();
  const args = ['--prefix', ROOT, 'run', 'pack:check', '--', basename(folder)];
  const { out } = await run('npm', args, { cwd: dirname(folder) }).ended;
  expect(out).toContain('night-shift (0.0 MB) is ready to publish');
});

it('publishes, refuses, schedules and withdraws while the backend runs', async () => {
  const { get } = await started();
  const listed = async () =>
    (await get(ALL_PACKS)).find(({ id }) => id === 'night-shift');
  const publish = (fields) =>
    command('pack:publish', packFolder({ ...packJson(), ...fields }));

  expect((await publish()).out).toContain('Published night-shift');
  const first = await listed();
  expect(first.name).toBe('Night Shift');

  expect(await publish({ name: 'Broken', bpm: 0 })).toMatchObject({
    code: 1,
    err: expect.stringContaining('bpm: Must be at least 60')
  });
  expect(await listed()).toEqual(first);

  expect((await publish({ releasedAt: '2999-01-01' })).out).toMatch(
    /Replaced.*from 2999-01-01 00:00 UTC/
  );
  expect(await listed()).toBeUndefined();
  expect((await command('pack:list')).out).toMatch(/night-shift.*scheduled/);

  expect((await command('pack:withdraw', 'night-shift')).code).toBe(0);
  expect((await command('pack:withdraw', 'night-shift')).code).toBe(1);
});

it('publishes and withdraws a tutorial, and warns of a preset that nobody can get', async () => {
  const json = {
    id: 'kicks',
    level: 'beginner',
    kind: 'interactive',
    title: 'Kicks',
    summary: '',
    presetId: 'typo-1',
    chart: [{ timeMs: 0, pad: 0, scene: 0 }]
  };
  const folder = makeFolder({ 'tutorial.json': JSON.stringify(json) });
  expect(await command('tutorial:publish', folder)).toMatchObject({
    code: 0,
    err: expect.stringContaining('"typo-1"')
  });
  await command('tutorial:withdraw', 'kicks');
  expect((await command('tutorial:list')).out).toMatch(/kicks.*withdrawn/);
});

it("resumes an interrupted start, a week apart, and leaves an editor's changes alone", async () => {
  const first = await started();
  expect(await first.get(ALL_PACKS)).toContainEqual(
    expect.objectContaining({ id: STARTER_PACK_ID })
  );
  first.child.kill('SIGINT');
  expect((await first.ended).code).toBe(0);
  expect(readdirSync(join(dataDir, 'scratch'))).toEqual([]);

  const replaced = RECIPES.at(-1).id;
  await command('pack:publish', packFolder({ ...packJson(), id: replaced }));
  await command('pack:withdraw', STARTER_PACK_ID);
  const { get } = await started();
  await until(async () => (await get(ALL_PACKS)).length >= RECIPES.length - 1);

  const packs = await get(ALL_PACKS);
  expect(packs.map(({ id }) => id).sort()).toEqual(
    RECIPES.slice(1)
      .map(({ id }) => id)
      .sort()
  );
  expect(packs.find(({ id }) => id === replaced).name).toBe('Night Shift');
  const launches = RECIPES.slice(1, -1).map(
    ({ id, weeksOld }) =>
      Date.parse(packs.find((pack) => pack.id === id).releasedAt) +
      weeksOld * WEEK_MS
  );
  expect(new Set(launches).size).toBe(1);
});

it('serves every built-in pack in under 10 MB a preset', async () => {
  const { get } = await started();
  await until(async () => (await get(ALL_PACKS)).length === RECIPES.length);
  const heavy = (await get(ALL_PACKS)).filter(
    ({ sizeBytes, presetIds }) => !(sizeBytes / presetIds.length < 10e6)
  );
  expect(heavy).toEqual([]);
});

it('serves demo posts from memory, and stops when npm is killed', async () => {
  const { child, ended, get, url } = await started(
    run('npm', ['run', 'backend:memory'])
  );
  expect(JSON.stringify(await get('/feed?tab=latest'))).toContain(
    '"authorHandle":"demo"'
  );
  expect(existsSync(dataDir)).toBe(false);
  child.kill();
  await ended;
  await expect(fetch(url)).rejects.toThrow();
});
