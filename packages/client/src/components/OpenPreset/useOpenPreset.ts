/** Opens a downloaded preset for as long as a screen is mounted. */
import { useFocusEffect } from '@react-navigation/native';
import type { Effects } from 'logic';
import { useCallback, useEffect, useState } from 'react';
import type { Preset } from 'shared';
import useLatestCallback from 'use-latest-callback';

import { DamagedSampleError, type Instrument, sound } from '../../audio';
import { loadPreset, PackMissingError } from '../../data/packs';
import { describeFailure } from '../../lib/describeFailure';
import { stayAwake } from './stayAwake';

export type Fault =
  | { kind: 'missing' }
  | { kind: 'damaged'; padName: string }
  | { kind: 'failed'; message: string };

export type Opening =
  { kind: 'loading' } | { kind: 'open'; instrument: Instrument } | Fault;

export type EffectsOf = (preset: Preset) => Effects;

function faultOf(error: unknown): Fault {
  if (error instanceof PackMissingError) return { kind: 'missing' };
  if (error instanceof DamagedSampleError) {
    return { kind: 'damaged', padName: error.padName };
  }
  return { kind: 'failed', message: describeFailure(error) };
}

/** The state, and the way to try again. `effectsOf` must keep its identity. */
export function useOpenPreset(
  packId: string,
  presetId: string,
  effectsOf?: EffectsOf
): [Opening, () => void] {
  const [opening, setOpening] = useState<Opening>({ kind: 'loading' });
  const [attempt, setAttempt] = useState(0);
  const reopen = useCallback(() => setAttempt((count) => count + 1), []);

  useEffect(() => {
    let hasLeft = false;
    let close: (() => void) | undefined;
    async function open(): Promise<void> {
      const source = await loadPreset(packId, presetId);
      if (hasLeft) return;
      const effects = effectsOf?.(source.preset);
      const instrument = await sound.openPreset(source, effects);
      if (hasLeft) return instrument.close();
      const stopWatching = stayAwake(instrument);
      close = () => {
        instrument.close();
        stopWatching();
      };
      setOpening({ kind: 'open', instrument });
    }
    setOpening({ kind: 'loading' });
    open().catch((error: unknown) => hasLeft || setOpening(faultOf(error)));
    return () => {
      hasLeft = true;
      close?.();
    };
  }, [packId, presetId, effectsOf, attempt]);

  // A screen above this one may have opened a preset of its own.
  useFocusEffect(
    useLatestCallback(() => {
      if (opening.kind === 'open' && opening.instrument.status() === 'closed') {
        reopen();
      }
    })
  );
  return [opening, reopen];
}
