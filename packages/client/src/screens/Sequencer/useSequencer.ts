/** One scene's pattern: every edit goes to the engine, the screen and the disk. */
import { losesSteps, withLength, withoutSteps, withStepToggled } from 'logic';
import { useCallback, useRef, useState, useSyncExternalStore } from 'react';
import type { Pattern, SceneIndex } from 'shared';
import useLatestCallback from 'use-latest-callback';

import { type Instrument, sound } from '../../audio';
import { ask, showToast } from '../../components';
import { readPattern, writePattern } from '../../data/patterns';
import { t } from '../../i18n';
import { reportError } from '../../lib/crashReports';

export interface Sequencer {
  pattern: Pattern;
  isPlaying: boolean;
  togglePlaying: () => void;
  /** Keeps its identity, so that a tap renders one row. */
  toggleStep: (pad: number, step: number) => void;
  /** While the finger moves: heard, but not yet kept. */
  trySwing: (swing: number) => void;
  setSwing: (swing: number) => void;
  setLength: (length: Pattern['length']) => Promise<void>;
  clear: () => Promise<void>;
}

function askToShorten(length: number): Promise<string | null> {
  return ask({
    title: t('tracks.sequencer.shortenQuestion', { length }),
    message: t('tracks.sequencer.shortenMessage', { length }),
    answers: [{ id: 'shorten', label: t('tracks.sequencer.shorten') }]
  });
}

function askToClear(): Promise<string | null> {
  return ask({
    title: t('tracks.sequencer.clearQuestion'),
    answers: [{ id: 'clear', label: t('tracks.sequencer.clear') }]
  });
}

function keep({ preset }: Instrument, pattern: Pattern): void {
  try {
    writePattern(preset, pattern);
  } catch (error) {
    reportError(error);
    showToast(t('pads.notKept'));
  }
}

export function useSequencer(
  instrument: Instrument,
  scene: SceneIndex
): Sequencer {
  const [pattern, show] = useState(() => readPattern(instrument.preset, scene));
  // Two taps may come before a render.
  const latest = useRef(pattern);
  const isPlaying = useSyncExternalStore(
    useCallback((notify) => instrument.on('lights', notify), [instrument]),
    () => instrument.lights().isSequencerOn
  );

  const edit = (edited: Pattern): void => {
    instrument.setPattern(edited);
    show((latest.current = edited));
    keep(instrument, edited);
  };

  return {
    pattern,
    isPlaying,
    togglePlaying() {
      sound.wake();
      instrument.setSequencer(!instrument.lights().isSequencerOn);
    },
    toggleStep: useLatestCallback((pad: number, step: number) =>
      edit(withStepToggled(latest.current, pad, step))
    ),
    trySwing: (swing) => instrument.setPattern({ ...latest.current, swing }),
    setSwing: (swing) => edit({ ...latest.current, swing }),
    async setLength(length) {
      if (!losesSteps(latest.current, length) || (await askToShorten(length))) {
        edit(withLength(latest.current, length));
      }
    },
    async clear() {
      if (await askToClear()) edit(withoutSteps(latest.current));
    }
  };
}
