/** A pack whose every pad is a sine of its own pitch, so the output tells who sounded. */
import { MASTER_GAIN } from 'logic';
import { MANIFEST_FILE, SAMPLE_RATE_HZ, SLOT_COUNT } from 'shared';

import { type Contents, fixturePack } from '../../tools/fixturePacks';
import { toneFlac } from '../../tools/fixturePacks/flac';
import { envelope } from './Ears';

const FIRST_LOOP = 6;
/** The one loop of each scene that the mix leaves alone. */
export const UNMIXED_LOOP = 11;
const SLOTS = Array.from({ length: SLOT_COUNT }, (_, slot) => slot);

/** A bar at the pack's 120 BPM. */
const LOOP = { frames: 2 * SAMPLE_RATE_HZ, channels: 1, beats: 4 };
const COLORS = ['#FD8863', '#FFD166', '#6897FF', '#74DCFD', '#EF8DFF'];

export const hzOf = (slot: number) => 400 + 100 * slot;

function fillPads(contents: Contents, oneShotS: number, loopVolume: number) {
  const oneShot = { frames: oneShotS * SAMPLE_RATE_HZ, channels: 1 };
  const manifest = JSON.parse(contents[MANIFEST_FILE].toString());
  manifest.samples = {};
  for (const slot of SLOTS) {
    const pad = manifest.presets[0].scenes[slot < 12 ? 0 : 1].pads[slot % 12];
    const isLoop = pad.index >= FIRST_LOOP;
    const sample = isLoop ? LOOP : oneShot;
    Object.assign(pad, {
      name: `${hzOf(slot)} Hz`,
      sampleFile: `${slot}.flac`,
      mode: isLoop ? 'loop' : 'oneShot',
      color: COLORS[slot % COLORS.length],
      volume: isLoop ? loopVolume : 50,
      inCrossfade: pad.index !== UNMIXED_LOOP
    });
    manifest.samples[pad.sampleFile] = sample;
    contents[pad.sampleFile] = toneFlac(hzOf(slot), sample.frames);
  }
  contents[MANIFEST_FILE] = Buffer.from(JSON.stringify(manifest));
}

export function tonePack({
  oneShotS = 0.25,
  loopVolume = 50,
  ...listing
} = {}) {
  return fixturePack('Test Tones', {
    ...listing,
    spoil: (contents) => fillPads(contents, oneShotS, loopVolume)
  });
}

/** A pad's amplitude at the output, as the pack has it. */
const PAD_LEVEL = 0.5 * (8000 / 32_768) * MASTER_GAIN;

/** How loud a pad's sine gets: 1 is as the pack has it. */
export function levelOf(heard: Float32Array, slot: number, rate = 1) {
  return Math.max(...envelope(heard, hzOf(slot) * rate)) / PAD_LEVEL;
}

/** Each slot as often as its sine set in, in slot order. */
export function slotsIn(heard: Float32Array): number[] {
  return SLOTS.flatMap((slot) =>
    envelope(heard, hzOf(slot))
      .map((level) => level > 0.6 * PAD_LEVEL)
      .filter((isOn, at, all) => isOn && !all[at - 1])
      .map(() => slot)
  );
}
