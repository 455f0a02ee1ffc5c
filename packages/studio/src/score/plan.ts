/** Lays a recipe out as pads and as a pack folder's `pack.json`, without rendering a sound. */
import { ARCADE_PACK_ID } from 'shared';

import { LAYOUT, type Slot } from './layout';
import type { Recipe, Stage, Track } from './recipe';
import type { Role } from './roles';

/** The groove's loops sit a little lower, so that the drop lifts. */
const GROOVE_TRIM_DB = -1.5;

export interface PlannedPad {
  track: Track;
  scene: number;
  index: number;
  slot: Slot;
  name: string;
  file: string;
  role: Role;
  /** Its level against its role's. */
  trimDb: number;
  color: string;
  muteGroup: number;
  /** Loops only. */
  bars?: number;
  stages: Stage[];
}

interface PlannedPreset {
  id: string;
  track: Track;
  pads: PlannedPad[];
}

export function planPresets(recipe: Recipe): PlannedPreset[] {
  return recipe.tracks.map((track, n) => {
    const id = `${recipe.id}-${n + 1}`;
    const pads = [track.groove, track.drop].flatMap((recipes, scene) =>
      LAYOUT.map(({ roles, muteGroups = [0], ...place }, index) => ({
        track,
        scene,
        index,
        file: `${id}-${'ab'[scene]}-${place.slot}.wav`,
        role: roles[scene] ?? roles[0]!,
        trimDb: scene === 0 && place.bars ? GROOVE_TRIM_DB : 0,
        muteGroup: muteGroups[scene] ?? muteGroups[0]!,
        ...place,
        ...recipes[place.slot]
      }))
    );
    return { id, track, pads };
  });
}

function describePad(pad: PlannedPad): object {
  const { index, name, file, color, muteGroup, bars } = pad;
  return {
    index,
    name,
    sampleFile: file,
    mode: bars ? 'loop' : 'oneShot',
    color,
    volume: 100,
    muteGroup,
    // One-shots ignore the crossfader, so that finger drumming always sounds.
    inCrossfade: Boolean(bars)
  };
}

export function describePack(recipe: Recipe): object {
  const { id, name, description, genre, priceCoins, tracks } = recipe;
  return {
    id,
    name,
    description,
    genre,
    bpm: tracks[0].bpm,
    priceCoins,
    ...(id === ARCADE_PACK_ID && { sourceType: 'arcade' }),
    presets: planPresets(recipe).map((preset) => ({
      id: preset.id,
      name: preset.track.name,
      bpm: preset.track.bpm,
      scenes: [0, 1].map((index) => ({
        index,
        pads: preset.pads.filter((pad) => pad.scene === index).map(describePad)
      }))
    }))
  };
}
