/** One pad's settings while they are edited: heard at once, and kept. */
import { useState } from 'react';
import type { PadSettings } from 'shared';
import { shallow } from 'zustand/shallow';

import type { Instrument } from '../../audio';
import type { Tuning } from './tuning';

export interface PadEditor {
  settings: PadSettings;
  isChanged: boolean;
  /** Heard, but neither shown nor kept: for a finger that is still moving. */
  audition: (change: Partial<PadSettings>) => void;
  edit: (change: Partial<PadSettings>) => void;
  reset: () => void;
}

export function usePadSettings(
  instrument: Instrument,
  tuning: Tuning,
  slot: number,
  { volume, muteGroup, inCrossfade }: PadSettings
): PadEditor {
  const packs = { volume, muteGroup, inCrossfade };
  const [changed, setChanged] = useState(tuning.changedPad(slot));
  // Not from `changed`: a second finger may edit before the first is rendered.
  const latest = (): PadSettings => tuning.changedPad(slot) ?? packs;
  const apply = (next: PadSettings): void => {
    instrument.setPadSettings(slot, next);
    const kept = shallow(next, packs) ? undefined : next;
    tuning.keepPad(slot, kept);
    setChanged(kept);
  };
  return {
    settings: changed ?? packs,
    isChanged: changed !== undefined,
    audition: (change) =>
      instrument.setPadSettings(slot, { ...latest(), ...change }),
    edit: (change) => apply({ ...latest(), ...change }),
    reset: () => apply(packs)
  };
}
