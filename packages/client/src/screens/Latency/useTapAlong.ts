/** Plays the click, gathers the taps, and stores the offset that they show. */
import { findOffsetMs, LATENCY_BPM, LATENCY_TAPS } from 'logic';
import { useEffect, useRef, useState } from 'react';

import { type ClickTrack, sound } from '../../audio';
import { latencyOffsetMs } from '../../data/latency';
import { reportError } from '../../lib/crashReports';

export type Phase =
  'idle' | 'tapping' | 'saved' | 'unsteady' | 'interrupted' | 'unsaved';

export interface TapAlong {
  phase: Phase;
  tapCount: number;
  start: () => void;
  /** `atMs` is `Date.now()` as the finger landed, which is what a pad is judged by too. */
  tap: (atMs: number) => void;
  stop: () => void;
  reset: () => void;
}

export function useTapAlong(): TapAlong {
  const [phase, setPhase] = useState<Phase>('idle');
  const [tapCount, setTapCount] = useState(0);
  const attempt = useRef<{ click: ClickTrack; tapsMs: number[] }>(null);
  useEffect(() => () => attempt.current?.click.stop(), []);

  function end(outcome: Phase): void {
    attempt.current?.click.stop();
    attempt.current = null;
    setPhase(outcome);
  }

  function keep(offsetMs: number, outcome: Phase): void {
    try {
      latencyOffsetMs.set(offsetMs);
      end(outcome);
    } catch (error) {
      reportError(error);
      end('unsaved');
    }
  }

  return {
    phase,
    tapCount,
    start() {
      end('tapping');
      setTapCount(0);
      const click = sound.startClickTrack(LATENCY_BPM, () =>
        end('interrupted')
      );
      attempt.current = { click, tapsMs: [] };
    },
    tap(atMs) {
      const nowMs = attempt.current?.click.positionMs() ?? null;
      if (!attempt.current || nowMs === null) return;
      const { tapsMs } = attempt.current;
      setTapCount(tapsMs.push(nowMs - (Date.now() - atMs)));
      if (tapsMs.length < LATENCY_TAPS) return;
      const offsetMs = findOffsetMs(tapsMs);
      if (offsetMs === null) end('unsteady');
      else keep(offsetMs, 'saved');
    },
    stop: () => end('idle'),
    reset: () => keep(0, 'idle')
  };
}
