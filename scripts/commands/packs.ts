/** The content editor's commands for packs. */
import { listPacks, publishPack, withdrawPack } from 'backend';
import type { Command } from 'commander';
import type { Pack } from 'shared';
import { importPack, startPackFolder } from 'studio';

import { printTable, showImport } from '../lib/output';
import { typedPath } from '../lib/paths';
import { withStore } from '../lib/withStore';

const megabytes = (bytes: number): string => `${(bytes / 1e6).toFixed(1)} MB`;
const releaseTime = ({ releasedAt }: Pack): string =>
  `${releasedAt.slice(0, 16).replace('T', ' ')} UTC`;

async function publish(folder: string): Promise<void> {
  const bundle = await importPack(folder, showImport);
  await withStore(async (store) => {
    const { id } = bundle.listing;
    const old = (await listPacks(store)).find((entry) => entry.pack.id === id);
    const pack = await publishPack(store, bundle);
    if (!pack) return;
    const verb = old && old.status !== 'withdrawn' ? 'Replaced' : 'Published';
    const isAhead = Date.parse(pack.releasedAt) > store.now();
    const when = isAhead ? `from ${releaseTime(pack)}` : 'now';
    console.log(
      `${verb} ${id} (${megabytes(pack.sizeBytes)}). It is in Library ${when}.`
    );
  });
}

async function check(folder: string): Promise<void> {
  const { listing, archiveZip } = await importPack(folder, showImport);
  console.log(
    `${listing.id} (${megabytes(archiveZip.length)}) is ready to publish.`
  );
}

async function list(): Promise<void> {
  const entries = await withStore(listPacks);
  printTable(
    ['Id', 'Name', 'Genre', 'BPM', 'Coins', 'Size', 'Release', 'Status'],
    entries.map(({ pack, status }) => [
      pack.id,
      pack.name,
      pack.genre,
      pack.bpm,
      pack.priceCoins,
      megabytes(pack.sizeBytes),
      releaseTime(pack),
      status
    ])
  );
}

async function withdraw(id: string): Promise<void> {
  if (!(await withStore((store) => withdrawPack(store, id)))) {
    throw new Error(`No listed pack has the id "${id}". See pack:list.`);
  }
  console.log(`Withdrew ${id}. Phones that have it keep it.`);
}

async function startFolder(folder: string): Promise<void> {
  const file = await startPackFolder(folder);
  console.log(
    `Wrote ${file}. Add the sounds that it names, then run pack:publish.`
  );
}

export function addPackCommands(program: Command): void {
  const onFolder = (
    name: string,
    description: string,
    action: typeof check
  ): Command =>
    program
      .command(`${name} <folder>`)
      .description(description)
      .action((folder: string) => action(typedPath(folder)));
  onFolder('pack:new', 'start a pack folder from a template', startFolder);
  onFolder('pack:check', 'check a pack folder, and change nothing', check);
  onFolder(
    'pack:publish',
    'check a pack folder and put it into the catalogue',
    publish
  );
  program.command('pack:list').description('list every pack').action(list);
  program
    .command('pack:withdraw <id>')
    .description('take a pack out of Library')
    .action(withdraw);
}
