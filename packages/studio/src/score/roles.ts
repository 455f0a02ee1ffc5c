/**
 * Each pad's place in the mix. Pads are matched by loudness, not by peak, so
 * that any handful of them balances, in any pack.
 */
interface Placement {
  lufs: number;
  ceilingDb: number;
  /** Only the drums, the bass and the impact keep their lows. */
  lowCutHz: number;
  /** The most that the sides may have of the middle's level. 0 is mono. */
  width: number;
}

export const ROLES = {
  kick: { lufs: -16.5, ceilingDb: -8, lowCutHz: 22, width: 0 },
  hardKick: { lufs: -15, ceilingDb: -7, lowCutHz: 22, width: 0 },
  snare: { lufs: -19, ceilingDb: -7.5, lowCutHz: 130, width: 0.3 },
  hat: { lufs: -24.5, ceilingDb: -9, lowCutHz: 400, width: 0.4 },
  stab: { lufs: -19, ceilingDb: -11.5, lowCutHz: 160, width: 0.6 },
  bassHit: { lufs: -17, ceilingDb: -9, lowCutHz: 22, width: 0 },
  riser: { lufs: -19, ceilingDb: -12, lowCutHz: 160, width: 0.7 },
  impact: { lufs: -18, ceilingDb: -9, lowCutHz: 22, width: 0.6 },
  bass: { lufs: -18, ceilingDb: -12, lowCutHz: 22, width: 0 },
  chords: { lufs: -20, ceilingDb: -13, lowCutHz: 160, width: 0.65 },
  lead: { lufs: -20, ceilingDb: -13, lowCutHz: 180, width: 0.55 },
  beat: { lufs: -16, ceilingDb: -6.5, lowCutHz: 22, width: 0.25 },
  build: { lufs: -17, ceilingDb: -7, lowCutHz: 22, width: 0.35 },
  tops: { lufs: -25, ceilingDb: -13, lowCutHz: 200, width: 0.6 }
} satisfies Record<string, Placement>;

export type Role = keyof typeof ROLES;
