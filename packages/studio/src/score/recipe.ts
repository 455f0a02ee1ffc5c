/** What a recipe says: a pack, its tracks, and how each pad is played and treated. */
import type { Genre } from 'shared';

import type { CoverDesign } from '../covers';
import type { Random } from '../synth/random';
import type { Sound } from '../synth/signal';
import type { Slot } from './layout';
import type { Feel } from './notation';
import type { Role } from './roles';

/** What a pad's stages know of the track around them. */
export interface Setting extends Feel {
  beatS: number;
  /** The length of a loop. A one-shot has none. */
  bars?: number;
  random: Random;
}

/** Adds a part to the sound so far, or treats all of it: a pad reads like a channel strip. */
export type Stage = (sound: Sound, setting: Setting) => Sound;

export interface PadRecipe {
  name: string;
  stages: Stage[];
  /** Only where it differs from its slot's. */
  role?: Role;
}

export type SceneRecipe = Record<Slot, PadRecipe>;

/** One preset. Both scenes share its tempo, key, swing and progression. */
export interface Track extends Feel {
  name: string;
  bpm: number;
  groove: SceneRecipe;
  drop: SceneRecipe;
}

export interface Recipe {
  /** Also the start of the names of its source files. */
  id: string;
  name: string;
  description: string;
  genre: Genre;
  priceCoins: number;
  /** Weeks between its release and the catalogue's first launch. */
  weeksOld: number;
  cover: CoverDesign;
  tracks: [Track, ...Track[]];
}
