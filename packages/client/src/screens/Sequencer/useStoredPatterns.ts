/** Gives a newly opened preset the patterns that were saved to it. */
import { useEffect } from 'react';

import type { Instrument } from '../../audio';
import { readPattern } from '../../data/patterns';

export function useStoredPatterns(instrument: Instrument): void {
  useEffect(() => {
    for (const { index } of instrument.preset.scenes) {
      instrument.setPattern(readPattern(instrument.preset, index));
    }
  }, [instrument]);
}
