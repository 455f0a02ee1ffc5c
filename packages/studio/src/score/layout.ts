/** Where each sound sits. It is the same in every scene of every pack, so hands learn it once. */
import type { Role } from './roles';

const COLORS = {
  drums: '#FD8863',
  cymbals: '#FFD166',
  bass: '#EF8DFF',
  harmony: '#6897FF',
  melody: '#74DCFD',
  transition: '#7CFF86'
};

interface Place {
  slot: string;
  color: string;
  /** In scene A, then in B where that differs. So too the mute groups. */
  roles: readonly Role[];
  muteGroups?: readonly number[];
  /** Loops only. */
  bars?: number;
}

/** In pad order, from the bottom left. */
const PLACES = [
  { slot: 'kick', color: COLORS.drums, roles: ['kick'] },
  { slot: 'snare', color: COLORS.drums, roles: ['snare'] },
  { slot: 'hat', color: COLORS.cymbals, roles: ['hat'], muteGroups: [3] },
  { slot: 'stab', color: COLORS.harmony, roles: ['stab'] },
  { slot: 'voice', color: COLORS.melody, roles: ['stab'] },
  {
    slot: 'fx',
    color: COLORS.transition,
    roles: ['riser', 'impact'],
    muteGroups: [4]
  },
  { slot: 'bass', color: COLORS.bass, roles: ['bass'], bars: 4 },
  { slot: 'chords', color: COLORS.harmony, roles: ['chords'], bars: 4 },
  { slot: 'lead', color: COLORS.melody, roles: ['lead'], bars: 4 },
  {
    slot: 'beat',
    color: COLORS.drums,
    roles: ['beat'],
    muteGroups: [1, 2],
    bars: 4
  },
  {
    slot: 'beat2',
    color: COLORS.drums,
    roles: ['beat'],
    muteGroups: [1, 2],
    bars: 4
  },
  { slot: 'tops', color: COLORS.cymbals, roles: ['tops'], bars: 2 }
] as const satisfies Place[];

export type Slot = (typeof PLACES)[number]['slot'];
export const LAYOUT: readonly (Place & { slot: Slot })[] = PLACES;
