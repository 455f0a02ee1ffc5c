/**
 * How packs lie on the disk: `packs/<pack id>.<archive's SHA-256>.<serial>/`
 * holds the unpacked archive, the cover and the listing. A folder arrives
 * whole, by a rename. It counts as downloaded for as long as it has its
 * listing, and of two such folders of one pack, the higher serial does.
 */
import { type Pack, packSchema } from 'shared';
import { z } from 'zod';

import { files } from '../files';

export const PACKS_FOLDER = 'packs';
export const COVER_FILE = 'cover.jpg';
export const LISTING_FILE = 'listing.json';

const LISTING_VERSION = 1;
const FOLDER_NAME = /^([^.]+)\.([0-9a-f]{64})\.(\d+)$/;

const listingSchema = z.object({
  v: z.literal(LISTING_VERSION),
  data: packSchema
});

/** One published form of a pack. */
export interface Edition {
  packId: string;
  archiveSha256: string;
}

export interface PackFolder extends Edition {
  path: string;
  serial: number;
}

export function isEdition(a: Edition, b: Edition): boolean {
  return a.packId === b.packId && a.archiveSha256 === b.archiveSha256;
}

/** The latest first. */
export async function listPackFolders(): Promise<PackFolder[]> {
  return (await files.list(PACKS_FOLDER))
    .flatMap((name) => {
      const [, packId, archiveSha256, serial] = FOLDER_NAME.exec(name) ?? [];
      if (!packId || !archiveSha256) return [];
      const path = `${PACKS_FOLDER}/${name}`;
      return { packId, archiveSha256, serial: Number(serial), path };
    })
    .sort((a, b) => b.serial - a.serial);
}

export function writeListing(folder: string, pack: Pack): Promise<void> {
  const listing = JSON.stringify({ v: LISTING_VERSION, data: pack });
  return files.write(`${folder}/${LISTING_FILE}`, listing);
}

export async function moveIntoPlace(staged: string, pack: Pack): Promise<void> {
  await writeListing(staged, pack);
  const [latest] = await listPackFolders();
  const name = [pack.id, pack.archiveSha256, (latest?.serial ?? 0) + 1];
  await files.move(staged, `${PACKS_FOLDER}/${name.join('.')}`);
}

/** Nothing if it is missing or damaged. A disk that cannot be read rejects. */
export async function readListing(folder: string): Promise<Pack | undefined> {
  const path = `${folder}/${LISTING_FILE}`;
  if ((await files.size(path)) === null) return undefined;
  const text = await files.readText(path);
  try {
    return listingSchema.parse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}
