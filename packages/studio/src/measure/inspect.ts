/** Measures a rendered pack folder, as its files are on disk. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { planPresets } from '../score/plan';
import type { Recipe } from '../score/recipe';
import { silence, type Sound } from '../synth/signal';
import { measure } from './figures';
import { missedGates } from './gates';
import { playingPeak } from './headroom';
import { fingerprint } from './likeness';

export interface PresetReport {
  id: string;
  /** Of scene A, then of B. */
  playingPeaks: number[];
  pads: { file: string; missed: string[]; fingerprint: number[] }[];
}

function readSample(path: string): Sound {
  const file = readFileSync(path);
  const channels = file.readUInt16LE(22);
  const sound = silence((file.length - 44) / 2 / channels, channels);
  sound.forEach((channel, side) => {
    for (let i = 0; i < channel.length; i++)
      channel[i] = file.readInt16LE(44 + 2 * (i * channels + side)) / 32768;
  });
  return sound;
}

export function inspectPack(recipe: Recipe, folder: string): PresetReport[] {
  return planPresets(recipe).map(({ id, track, pads }) => {
    const rendered = pads.map((pad) => ({
      ...pad,
      sound: readSample(join(folder, pad.file))
    }));
    return {
      id,
      playingPeaks: [0, 1].map((scene) => playingPeak(rendered, scene)),
      pads: rendered.map((pad) => ({
        file: pad.file,
        missed: missedGates(pad, measure(pad.sound, track.key)),
        fingerprint: fingerprint(pad.sound, Boolean(pad.bars))
      }))
    };
  });
}
