/** The content editor's commands for tutorials. */
import {
  listPacks,
  listTutorials,
  publishTutorial,
  withdrawTutorial
} from 'backend';
import type { Command } from 'commander';
import { readTutorialFolder } from 'studio';

import { printTable, showImport } from '../lib/output';
import { typedPath } from '../lib/paths';
import { withStore } from '../lib/withStore';

async function publish(folder: string): Promise<void> {
  const bundle = await readTutorialFolder(typedPath(folder), showImport);
  const { id, presetId } = bundle.listing;
  const packs = await withStore(async (store) => {
    await publishTutorial(store, bundle);
    return listPacks(store);
  });
  console.log(`Published ${id}.`);
  const canBePlayed = packs.some(
    ({ pack, status }) =>
      status === 'released' && pack.presetIds.includes(presetId)
  );
  if (!canBePlayed)
    console.error(`Note: no pack in Library has its preset, "${presetId}".`);
}

async function list(): Promise<void> {
  const entries = await withStore(listTutorials);
  printTable(
    ['Id', 'Title', 'Level', 'Kind', 'Preset', 'Status'],
    entries.map(
      ({ tutorial: { id, title, level, kind, presetId }, status }) => [
        id,
        title,
        level,
        kind,
        presetId,
        status
      ]
    )
  );
}

async function withdraw(id: string): Promise<void> {
  if (!(await withStore((store) => withdrawTutorial(store, id)))) {
    throw new Error(
      `No listed tutorial has the id "${id}". See tutorial:list.`
    );
  }
  console.log(`Withdrew ${id}.`);
}

export function addTutorialCommands(program: Command): void {
  program
    .command('tutorial:publish <folder>')
    .description('check a tutorial folder and put it into the catalogue')
    .action(publish);
  program
    .command('tutorial:list')
    .description('list every tutorial')
    .action(list);
  program
    .command('tutorial:withdraw <id>')
    .description('take a tutorial off the list')
    .action(withdraw);
}
