import { readFileSync } from 'node:fs';

import { fixturePack } from '../../../../../../tools/fixturePacks';
import { disk, DOCUMENTS } from '../../../testing/disk';
import storedValues from '../__fixtures__/stored-v1.json';
import { filesOnDisk, launch, newPhone, serve } from './phone';

const first = fixturePack('Night Shift');
const second = fixturePack('Night Shift', { hz: 330 });
const other = fixturePack('Skyline');

let app;

async function install(fixture) {
  serve(fixture);
  await app.downloadPack(fixture.pack);
}

const load = (sha256?) =>
  app.loadPreset('night-shift', 'night-shift-1', sha256);
const installedIds = () => [...app.useInstalledPacks().keys()];
const pathOf = (pattern) =>
  [...disk.files.keys()].find((path) => pattern.test(path));

beforeEach(async () => {
  newPhone('ios');
  app = await launch();
  await install(first);
});

test('downloads are read from the disk, so a restored backup has none', async () => {
  app = await launch();
  expect(installedIds()).toEqual(['night-shift']);
  disk.delete(`${DOCUMENTS}/packs`);
  app = await launch();
  expect(installedIds()).toEqual([]);
  await expect(load()).rejects.toThrow(app.PackMissingError);
});

test('removal frees the space of that pack and touches no stored value', async () => {
  await install(other);
  await load();
  app.notePresetUsed('night-shift-1');
  const keys = app.storage.getAllKeys();
  await app.removePack('night-shift');
  expect(installedIds()).toEqual(['skyline']);
  expect(pathOf(/night-shift/)).toBeUndefined();
  expect(app.storage.getAllKeys()).toEqual(keys);
});

test('a damaged listing costs only its own pack', async () => {
  await install(other);
  disk.write(pathOf(/night-shift.*listing/), Buffer.from('{"v":1,"da'));
  app = await launch();
  expect(installedIds()).toEqual(['skyline']);
});

test('downloading again mends a damaged copy', async () => {
  disk.delete(pathOf(/manifest/));
  await expect(load()).rejects.toThrow(app.PackMissingError);
  await install(first);
  expect((await load()).preset.name).toBe('Night Shift');
  expect(filesOnDisk()).toHaveLength(5);
});

test.each([
  ['removal', () => app.removePack('night-shift'), []],
  ['an update', () => install(second), ['night-shift']]
])('a held edition outlives %s and a restart', async (_, change, ids) => {
  const { edition } = await load();
  app.holdEdition('take-1', edition);
  app.holdEdition('take-2', edition);
  await change();
  app = await launch();
  expect(installedIds()).toEqual(ids);
  await app.releaseEdition('take-1');
  expect((await load(edition.archiveSha256)).edition).toEqual(edition);
  await app.releaseEdition('take-2');
  await expect(load(edition.archiveSha256)).rejects.toThrow(
    app.PackMissingError
  );
  expect(filesOnDisk()).toHaveLength(5 * ids.length);
});

test('the edition on the pads can still be held after an update arrives', async () => {
  const { edition } = await load();
  await install(second);
  expect(app.openedEdition()).toEqual(edition);
  expect((await load(edition.archiveSha256)).edition).toEqual(edition);
});

test('a listing and a hold of version 1 open', async () => {
  const { packId, archiveSha256 } = storedValues['pack-holds/take'].data;
  const folder = `${DOCUMENTS}/packs/${packId}.${archiveSha256}.7`;
  disk.makeFolder(folder);
  disk.write(`${folder}/a.flac`, Buffer.from('sound'));
  disk.write(
    `${folder}/listing.json`,
    readFileSync(require.resolve('../__fixtures__/listing-v1.json'))
  );
  app.storage.set(
    'pack-holds/take',
    JSON.stringify(storedValues['pack-holds/take'])
  );
  app = await launch();
  expect(app.useInstalledPacks().get(packId).pack.name).toBe('Afterglow');
  await app.removePack(packId);
  expect(disk.has(`${folder}/a.flac`)).toBe(true);
});
