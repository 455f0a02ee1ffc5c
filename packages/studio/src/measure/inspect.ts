/** Measures a rendered pack folder, as its files are on disk. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { decodeWav } from '../importer/audio/wav';
import { planPresets } from '../score/plan';
import type { Recipe } from '../score/recipe';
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

export function inspectPack(recipe: Recipe, folder: string): PresetReport[] {
  return planPresets(recipe).map(({ id, track, pads }) => {
    const rendered = pads.map((pad) => ({
      ...pad,
      sound: decodeWav(readFileSync(join(folder, pad.file))).channels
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
