/** Packs made by code, whole or spoilt, for unit tests, browser tests and benchmarks. */
import { createHash } from 'node:crypto';
import { zipSync } from 'fflate';
import {
  GENRES,
  MANIFEST_FILE,
  MANIFEST_VERSION,
  type Pack,
  type PackBundle,
  PADS_PER_SCENE,
  SAMPLE_RATE_HZ
} from 'shared';

import { toneFlac } from './flac';

export { toneFrames } from './flac';

export const PAD_FRAMES = 9600;
const PREVIEW_FRAMES = 10 * SAMPLE_RATE_HZ;
const DAY_MS = 86_400_000;

export type Contents = Record<string, Uint8Array>;

export interface FixturePack {
  /** As a backend that serves `bundle` under `/media/<id>.*` would list it. */
  pack: Pack;
  /** For `publishPack`. */
  bundle: PackBundle;
}

export interface FixtureOptions extends Partial<Pack> {
  /** The pitch of the pads and the preview. Another pitch is another edition. */
  hz?: number;
  /** Changes the archive's files before they are zipped and hashed. */
  spoil?: (contents: Contents) => void;
}

export const daysAgo = (days: number) =>
  new Date(Date.now() - days * DAY_MS).toJSON();

/** A listing alone, for whatever needs no files. */
export function listing(name: string, changes: Partial<Pack> = {}): Pack {
  const id =
    changes.id ??
    name
      .toLowerCase()
      .match(/[a-z0-9]+/g)
      .join('-');
  return {
    id,
    name,
    description: `${name} is a pack of test tones.`,
    genre: 'techno',
    bpm: 120,
    coverUrl: `/media/${id}.jpg`,
    previewUrl: `/media/${id}.mp3`,
    archiveUrl: `/media/${id}.zip`,
    archiveSha256: '0'.repeat(64),
    sizeBytes: 1,
    releasedAt: '2025-01-06T00:00:00.000Z',
    priceCoins: 0,
    sourceType: 'pack',
    presetIds: [`${id}-1`],
    presetNames: [name],
    ...changes
  };
}

/** Each scene's pads share one tone: `a.flac`, and `b.flac` an octave above. */
function manifestOf({ id: packId, bpm, sourceType, ...pack }: Pack) {
  const scenes = ['a.flac', 'b.flac'].map((sampleFile, index) => ({
    index,
    pads: Array.from({ length: PADS_PER_SCENE }, (_, at) => ({
      index: at,
      name: `Tone ${at + 1}`,
      sampleFile,
      mode: 'oneShot',
      color: '#FD8863',
      volume: 100,
      muteGroup: 0,
      inCrossfade: false
    }))
  }));
  const sample = { frames: PAD_FRAMES, channels: 1 };
  return {
    formatVersion: MANIFEST_VERSION,
    packId,
    presets: pack.presetIds.map((id, at) => {
      const name = pack.presetNames[at];
      return { id, packId, name, bpm, sourceType, scenes };
    }),
    samples: { 'a.flac': sample, 'b.flac': sample }
  };
}

/** One pixel in a colour of the pack's own. Decoders go by content, so a BMP will do. */
function coverOf(id: string) {
  const header = '424d1e000000000000001a0000000c0000000100010001001800';
  const pixel = createHash('sha256').update(id).digest().subarray(0, 4);
  return Buffer.concat([Buffer.from(header, 'hex'), pixel]);
}

export function fixturePack(
  name: string,
  { hz = 440, spoil, ...changes }: FixtureOptions = {}
): FixturePack {
  const listed = listing(name, changes);
  const contents: Contents = {
    [MANIFEST_FILE]: Buffer.from(JSON.stringify(manifestOf(listed))),
    'a.flac': toneFlac(hz, PAD_FRAMES),
    'b.flac': toneFlac(2 * hz, PAD_FRAMES)
  };
  spoil?.(contents);
  const archiveZip = zipSync(contents, { level: 1, mtime: listed.releasedAt });
  return {
    pack: {
      ...listed,
      archiveSha256: createHash('sha256').update(archiveZip).digest('hex'),
      sizeBytes: archiveZip.length
    },
    bundle: {
      listing: listed,
      archiveZip,
      coverJpeg: coverOf(listed.id),
      get previewMp3() {
        return toneFlac(hz, PREVIEW_FRAMES);
      }
    }
  };
}

const OPENINGS =
  'bla cry dee ech fla glo hyp lun mid neo pul rav sol tur vel wav'.split(' ');
const ENDINGS =
  'ck stal per o re ria no ar night n se er ace bo vet é form line'.split(' ');
const NOUNS =
  'Shift Tides Engine Garden Signal Bunker Horizon Ritual City Dreams Circuit'.split(
    ' '
  );

/** Any number of listings over all genres and tempos, the same every time. */
export function manyListings(count: number): Pack[] {
  return Array.from({ length: count }, (_, at) => {
    const dice = createHash('sha256').update(`${at}`).digest();
    const pick = <Item>(items: readonly Item[], die: number) =>
      items[dice[die] % items.length];
    const coined = pick(OPENINGS, 0) + pick(ENDINGS, 1) + pick(ENDINGS, 2);
    const name = `${coined[0].toUpperCase()}${coined.slice(1)} ${pick(NOUNS, 3)}`;
    return listing(dice[4] < 64 ? `${name} Vol. ${dice[4]}` : name, {
      id: `pack-${at}`,
      genre: GENRES[at % GENRES.length],
      bpm: 85 + (dice[5] % 90),
      priceCoins: 50 * (1 + (dice[6] % 6)),
      releasedAt: new Date(Date.UTC(2025, 0, 6) - at * DAY_MS).toJSON()
    });
  });
}
