/** Starts a pack folder: a complete `pack.json` in the layout of the built-in packs. */
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { LAYOUT } from '../score/layout';
import { slugOf } from './fields';
import { PACK_JSON_FILE } from './packJson';

const BPM = 128;
const PRICE_COINS = 100;

function templateScene(index: number): object {
  const pads = LAYOUT.map(({ slot, color, muteGroups = [0], bars }, pad) => ({
    index: pad,
    name: slot.charAt(0).toUpperCase() + slot.slice(1),
    sampleFile: `${index === 0 ? 'a' : 'b'}-${slot}.wav`,
    mode: bars ? 'loop' : 'oneShot',
    color,
    volume: 100,
    muteGroup: muteGroups[index] ?? muteGroups[0],
    inCrossfade: bars !== undefined
  }));
  return { index, pads };
}

/** Gives the path of the new `pack.json`. It never replaces one. */
export async function startPackFolder(folder: string): Promise<string> {
  const name = path.basename(folder).slice(0, 60);
  const id = slugOf(name) ?? 'new-pack';
  const pack = {
    id,
    name,
    description: '',
    genre: 'techno',
    bpm: BPM,
    priceCoins: PRICE_COINS,
    presets: [
      { id: `${id}-1`, name, bpm: BPM, scenes: [0, 1].map(templateScene) }
    ]
  };
  const file = path.join(folder, PACK_JSON_FILE);
  await mkdir(folder, { recursive: true });
  await writeFile(file, `${JSON.stringify(pack, null, 2)}\n`, {
    flag: 'wx'
  }).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EEXIST'
      ? new Error(`${file} already exists.`)
      : error;
  });
  return file;
}
