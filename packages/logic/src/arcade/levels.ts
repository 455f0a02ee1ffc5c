/** The arcade's levels, and which of them a player may enter. They ship with the app. */
import { ARCADE_PRESET_IDS, type SceneIndex, type Wallet } from 'shared';

import type { LevelReward } from '../wallet';
import { type Bar, chartOf, type Piece } from './chart';
import * as parts from './parts';

/** The starter preset's. Every level plays on it. */
export const LEVEL_BPM = 122;
/** Two stars on each of the first two levels buy the cheapest packs. */
const COINS_PER_STAR = 25;

const loop = (scene: SceneIndex, pad: number): Piece['backing'][number] => ({
  scene,
  pad
});
const [DEEP_BASS, WARM_KEYS, BELLS, SHAKER] = [
  loop(0, 6),
  loop(0, 7),
  loop(0, 8),
  loop(0, 11)
];
const [ORGAN_BASS, PIANO, VOCAL_HOOK, RIDE] = [
  loop(1, 6),
  loop(1, 7),
  loop(1, 8),
  loop(1, 11)
];

export interface ArcadeLevel<Id extends string = LevelId>
  extends Piece, LevelReward {
  id: Id;
  /** Counted from 1. */
  order: number;
}

function level<const Order extends number>(
  order: Order,
  bars: Bar[],
  backing: Piece['backing'],
  prizePresetId?: string
): ArcadeLevel<`level-${Order}`> {
  return {
    id: `level-${order}`,
    order,
    chart: chartOf(LEVEL_BPM, bars),
    backing,
    rewardCoinsPerStar: COINS_PER_STAR,
    prizePresetId
  };
}

const [FIRST_PRIZE, LAST_PRIZE] = ARCADE_PRESET_IDS;

/** Wallets hold stars by level id, so a level keeps its number for good. */
export const LEVELS = [
  level(1, parts.FOUR_ON_THE_FLOOR, [DEEP_BASS, WARM_KEYS, SHAKER]),
  level(2, parts.BACK_BEAT, [DEEP_BASS, WARM_KEYS, BELLS, SHAKER]),
  level(3, parts.OPEN_HATS, [ORGAN_BASS, PIANO, SHAKER]),
  level(4, parts.KEYS, [DEEP_BASS, BELLS, SHAKER], FIRST_PRIZE),
  level(5, parts.BOTH_THUMBS, [ORGAN_BASS, WARM_KEYS, BELLS, SHAKER]),
  level(6, parts.FLIP_SIDE, [ORGAN_BASS, PIANO, VOCAL_HOOK, SHAKER]),
  level(7, parts.BROKEN_BEAT, [DEEP_BASS, WARM_KEYS, SHAKER]),
  level(8, parts.CALL_AND_ANSWER, [ORGAN_BASS, BELLS, RIDE]),
  level(9, parts.THE_DROP, [ORGAN_BASS, WARM_KEYS, VOCAL_HOOK, RIDE]),
  level(10, parts.SUNRISE, [ORGAN_BASS, PIANO, VOCAL_HOOK, RIDE], LAST_PRIZE)
] as const;

export type LevelId = (typeof LEVELS)[number]['id'];

export function levelAfter({ order }: ArcadeLevel): ArcadeLevel | undefined {
  return LEVELS[order];
}

/** One star passes a level, and opens the next. */
export function isLevelOpen(
  { order }: ArcadeLevel,
  starsByLevel: Wallet['arcadeProgress']
): boolean {
  const before = LEVELS[order - 2];
  return !before || (starsByLevel[before.id] ?? 0) > 0;
}

export function levelThatWins(presetId: string): ArcadeLevel | undefined {
  return LEVELS.find(({ prizePresetId }) => prizePresetId === presetId);
}
