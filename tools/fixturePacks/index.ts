/** Packs made by code, whole or spoilt, for unit tests, browser tests and benchmarks. */
import { createHash } from 'node:crypto';
import { zipSync } from 'fflate';
import {
  MANIFEST_FILE,
  MANIFEST_VERSION,
  type Pack,
  type PackBundle,
  PADS_PER_SCENE,
  SAMPLE_RATE_HZ
} from 'shared';

import { toneFlac } from './flac';
import { listing } from './listings';

export { toneFrames } from './flac';
export { daysAgo, listing, manyListings } from './listings';

const PAD_FRAMES = 9600;
const PREVIEW_FRAMES = 10 * SAMPLE_RATE_HZ;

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
