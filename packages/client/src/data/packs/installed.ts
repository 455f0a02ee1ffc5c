/**
 * The downloaded packs, always as the disk has them: a restored backup brings
 * back stored values, but not packs. Every change ends in the same tidying, so
 * whatever a crash left behind goes at the next start.
 */
import type { Pack } from 'shared';
import { z } from 'zod';
import { create } from 'zustand';

import { reportError } from '../../lib/crashReports';
import { files, type OpenFile } from '../files';
import { storedCollection } from '../keyValue';
import {
  COVER_FILE,
  type Edition,
  isEdition,
  LISTING_FILE,
  listPackFolders,
  type PackFolder,
  PACKS_FOLDER,
  readListing
} from './folders';

export const STAGING_FOLDER = `${PACKS_FOLDER}/staging`;

export interface InstalledPack {
  /** As it was listed when it was downloaded. */
  pack: Pack;
  folder: PackFolder;
  cover?: OpenFile;
}

type Installed = ReadonlyMap<string, InstalledPack>;

const holds = storedCollection<Edition>({
  key: 'pack-holds',
  version: 1,
  schema: z.object({ packId: z.string(), archiveSha256: z.string() })
});

const useInstalled = create<Installed | null>(() => null);
/** What the pads may be playing. A take can still begin on it after an update. */
let lastOpened: Edition | undefined;
let lastTurn: Promise<unknown> = Promise.resolve();

/** By pack id. Null for the moment that the first look at the disk takes. */
export function useInstalledPacks(): Installed | null {
  return useInstalled();
}

/** Whether the backend lists another edition than the downloaded one. */
export function hasUpdate(listed: Pack, installed?: InstalledPack): boolean {
  return !!installed && installed.pack.archiveSha256 !== listed.archiveSha256;
}

function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  const turn = lastTurn.then(work);
  lastTurn = turn.catch(() => undefined);
  return turn;
}

async function describe(folder: PackFolder): Promise<InstalledPack | null> {
  const pack = await readListing(folder.path);
  if (!pack) return null;
  const known = useInstalled.getState()?.get(pack.id);
  if (known?.folder.path === folder.path) return known;
  const cover = await files
    .open(`${folder.path}/${COVER_FILE}`, 'image/jpeg')
    .catch(() => undefined);
  return { pack, folder, cover };
}

async function discard(folder: PackFolder, isHeld: boolean): Promise<void> {
  await files.remove(`${folder.path}/${LISTING_FILE}`);
  if (!isHeld) await files.remove(folder.path);
}

async function tidy(): Promise<void> {
  const installed = new Map<string, InstalledPack>();
  const folders = await listPackFolders();
  for (const folder of folders) {
    try {
      const found = !installed.has(folder.packId) && (await describe(folder));
      if (found) {
        installed.set(folder.packId, found);
        continue;
      }
      const isLatestCopy = folders.find((f) => isEdition(f, folder)) === folder;
      const isWanted = [...holds.readAll(), lastOpened].some(
        (edition) => edition && isEdition(edition, folder)
      );
      await discard(folder, isLatestCopy && isWanted);
    } catch (error) {
      reportError(error);
    }
  }
  for (const [id, old] of useInstalled.getState() ?? []) {
    if (installed.get(id) !== old) old.cover?.close();
  }
  useInstalled.setState(installed, true);
}

/** Changes the folders, while nothing else does, and shows the result. */
export function changePacks(change: () => Promise<void>): Promise<void> {
  return inTurn(() => change().finally(tidy));
}

/** The first look at the disk. Answers with the downloads that a crash cut short. */
export async function scanDisk(): Promise<Pack[]> {
  const begun: Pack[] = [];
  files.unbackedFolder(PACKS_FOLDER);
  await changePacks(async () => {
    for (const name of await files.list(STAGING_FOLDER)) {
      const pack = await readListing(`${STAGING_FOLDER}/${name}`);
      if (pack) begun.push(pack);
    }
    await files.remove(STAGING_FOLDER);
  }).finally(() => {
    if (!useInstalled.getState()) useInstalled.setState(new Map(), true);
  });
  return begun.filter((pack) => {
    const installed = useInstalled.getState()?.get(pack.id);
    return !installed || hasUpdate(pack, installed);
  });
}

/** Frees its space, but for an edition that is held. Touches nothing else. */
export function removePack(packId: string): Promise<void> {
  return changePacks(async () => {
    if (lastOpened?.packId === packId) lastOpened = undefined;
    for (const folder of (await listPackFolders()).reverse()) {
      if (folder.packId === packId) await discard(folder, true);
    }
  });
}

/** The downloaded edition's folder, or that of the edition asked for. */
export function findFolder(
  packId: string,
  archiveSha256?: string
): Promise<PackFolder | undefined> {
  return inTurn(async () => {
    if (archiveSha256 !== undefined) {
      const edition = { packId, archiveSha256 };
      return (await listPackFolders()).find((f) => isEdition(f, edition));
    }
    const folder = useInstalled.getState()?.get(packId)?.folder;
    if (folder) lastOpened = { packId, archiveSha256: folder.archiveSha256 };
    return folder;
  });
}

/** The edition that the pads are playing, even if an update has arrived since. */
export function openedEdition(): Edition | undefined {
  return lastOpened;
}

/** Keeps an edition's files through removal, updates and restarts. */
export function holdEdition(holderId: string, edition: Edition): void {
  const { packId, archiveSha256 } = edition;
  holds.at(holderId).write({ packId, archiveSha256 });
}

/** Harmless when nothing is held. */
export function releaseEdition(holderId: string): Promise<void> {
  holds.at(holderId).remove();
  return inTurn(tidy);
}
