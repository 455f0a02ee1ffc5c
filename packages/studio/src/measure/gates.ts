/**
 * The ranges that a pad must fall in, by role. They follow measurements of
 * real sample libraries, and catch a broken, dull or unbalanced sound. They
 * cannot show that one is good.
 */
import { framesPerBeat } from 'logic';

import { BEATS_PER_BAR } from '../score/notation';
import type { PlannedPad } from '../score/plan';
import { type Role, ROLES } from '../score/roles';
import type { Figures } from './figures';

type Range = [least: number, most: number];
type Gates = Partial<Record<keyof Figures, Range>>;

const atMost = (most: number): Range => [-Infinity, most];
const atLeast = (least: number): Range => [least, Infinity];

const LUFS_TOLERANCE = 1;
const EVERY_PAD: Gates = {
  truePeakDb: atMost(-1),
  dcPercent: atMost(0.5),
  width: atMost(0.9)
};
const ONE_SHOT: Gates = { onsetMs: atMost(1), lastSample: atMost(0) };
const IN_TUNE: Gates = { centsOff: atMost(10) };

const CYMBAL: Gates = {
  crestDb: [13, 24],
  centroidHz: [6000, 13_000],
  treble: atLeast(85)
};
const BASS: Gates = {
  ...IN_TUNE,
  crestDb: [6, 16],
  centroidHz: [100, 1400],
  sub: [20, 75],
  aboveSub: atLeast(15),
  phoneLossLu: atMost(8),
  width: atMost(0.5)
};
const MELODIC: Gates = {
  ...IN_TUNE,
  crestDb: [9, 19],
  centroidHz: [400, 2500],
  sub: atMost(3)
};
const DRUM_LOOP: Gates = {
  crestDb: [11, 22],
  centroidHz: [200, 2800],
  sub: [30, 85],
  treble: [2, 35],
  width: atMost(0.6)
};
const TRANSITION: Gates = {
  seconds: [0.3, 8],
  crestDb: [10, 20],
  centroidHz: [250, 6000]
};

const BY_ROLE: Record<Role, Gates> = {
  kick: {
    seconds: [0.15, 0.9],
    crestDb: [5, 14],
    centroidHz: [55, 200],
    sub: [60, 95],
    aboveSub: atLeast(3),
    attackMs: atMost(10),
    phoneLossLu: atMost(15),
    width: atMost(0.05)
  },
  hardKick: {
    seconds: [0.15, 0.5],
    crestDb: [4, 11],
    centroidHz: [150, 900],
    aboveSub: atLeast(20),
    attackMs: atMost(10),
    width: atMost(0.2)
  },
  snare: {
    seconds: [0.1, 0.7],
    crestDb: [11, 20],
    centroidHz: [600, 3500],
    sub: atMost(10),
    presence: [6, 50],
    attackMs: atMost(6),
    width: atMost(0.5)
  },
  hat: { ...CYMBAL, seconds: [0.05, 0.5], attackMs: atMost(10) },
  stab: { ...MELODIC, seconds: [0.2, 2], attackMs: atMost(30) },
  bassHit: { ...BASS, seconds: [0.2, 3.5], attackMs: atMost(25) },
  riser: { ...TRANSITION, climbDb: atLeast(1), climbOctaves: atLeast(0.3) },
  impact: { ...TRANSITION, climbDb: atMost(-3) },
  bass: BASS,
  chords: MELODIC,
  lead: MELODIC,
  beat: DRUM_LOOP,
  build: DRUM_LOOP,
  tops: CYMBAL
};

/** A line for each figure that is out of range. */
export function missedGates(
  { role, bars, track, trimDb }: PlannedPad,
  figures: Figures
): string[] {
  const lufs = ROLES[role].lufs + trimDb;
  const frames = (bars ?? 0) * BEATS_PER_BAR * framesPerBeat(track.bpm);
  const gates: Gates = {
    ...EVERY_PAD,
    ...(bars ? { frames: [frames, frames], seamStep: atMost(1.5) } : ONE_SHOT),
    lufs: [lufs - LUFS_TOLERANCE, lufs + LUFS_TOLERANCE],
    ...BY_ROLE[role]
  };
  return Object.entries(gates).flatMap(([name, [least, most]]) => {
    const value = figures[name as keyof Figures];
    if (value >= least && value <= most) return [];
    return `${name} is ${value.toFixed(2)}, ${value < least ? `under ${least}` : `over ${most}`}`;
  });
}
