/** A run as a screen sees it: the machine, its controls, and its time on the UI thread. */
import { useFocusEffect } from '@react-navigation/native';
import { useActorRef } from '@xstate/react';
import {
  hitTimesFrom,
  type Piece,
  playerTimeMs,
  type Score,
  type Tally
} from 'logic';
import { useCallback, useEffect, useMemo } from 'react';
import {
  type SharedValue,
  useAnimatedReaction,
  useSharedValue
} from 'react-native-reanimated';
import type { ActorRefFrom } from 'xstate';

import type { Instrument } from '../../audio';
import { latencyOffsetMs } from '../../data/latency';
import { type Board, useBoard } from '../PadGrid';
import { runMachine } from './runMachine';

/** The audio clock moves a buffer at a time, so small corrections are eased in. */
const EASE_WITHIN_MS = 60;
const EASE_SHARE = 0.1;
/** Until the clock first runs, nothing is near. */
const BEFORE_START_MS = -60_000;

export interface Run {
  piece: Piece;
  board: Board;
  actor: ActorRefFrom<typeof runMachine>;
  /** The player's time at each frame. It stands still while the run does. */
  timeMs: SharedValue<number>;
  hitAtMs: SharedValue<Tally['hitAtMs']>;
  /** From the top, also for a replay. */
  start: () => void;
  pause: () => void;
  resume: () => void;
  /** For `PadGrid`'s `onHit`. */
  judge: (slot: number, atMs: number) => void;
}

function useFrameTime({ lights, nowMs }: Board): SharedValue<number> {
  const offsetMs = latencyOffsetMs.useValue();
  const timeMs = useSharedValue(BEFORE_START_MS);
  const originMs = useSharedValue(0);
  useAnimatedReaction(
    () => nowMs.get(),
    (now) => {
      const { clock } = lights.get();
      if (!clock) return;
      const errorMs = clock.originMs - originMs.get();
      const share = Math.abs(errorMs) < EASE_WITHIN_MS ? EASE_SHARE : 1;
      originMs.set(originMs.get() + errorMs * share);
      timeMs.set(playerTimeMs(now - originMs.get(), offsetMs));
    }
  );
  return timeMs;
}

/** Shown at the next reading of the clock, so never between the fingers of a chord. */
function useHitTimes(actor: Run['actor']): Run['hitAtMs'] {
  const hitAtMs = useSharedValue(actor.getSnapshot().context.tally.hitAtMs);
  useEffect(() => {
    let shown = actor.getSnapshot().context;
    const subscription = actor.subscribe(({ context }) => {
      if (context.timeMs === shown.timeMs) return;
      const { piece, tally, fromMs } = context;
      if (tally !== shown.tally || fromMs !== shown.fromMs) {
        hitAtMs.set(hitTimesFrom(piece.chart, tally, fromMs));
      }
      shown = context;
    });
    return () => subscription.unsubscribe();
  }, [actor, hitAtMs]);
  return hitAtMs;
}

/** Keeps its first `piece`: give the component a `key` to play another. */
export function useRun(
  instrument: Instrument,
  piece: Piece,
  onFinish?: (score: Score) => void
): Run {
  const actor = useActorRef(
    runMachine.provide({
      actions: { announceScore: (_, score) => onFinish?.(score) }
    }),
    { input: { instrument, piece } }
  );
  const board = useBoard(instrument);
  const timeMs = useFrameTime(board);
  const hitAtMs = useHitTimes(actor);

  const run = useMemo((): Run => {
    const play = (type: 'START' | 'RESUME'): void =>
      actor.send({ type, offsetMs: latencyOffsetMs.get() });
    const { piece: played } = actor.getSnapshot().context;
    return {
      piece: played,
      board,
      actor,
      timeMs,
      hitAtMs,
      start() {
        board.showScene(played.chart[0]?.scene ?? 0);
        play('START');
      },
      pause: () => actor.send({ type: 'PAUSE' }),
      resume: () => play('RESUME'),
      judge(slot, atMs) {
        const nowMs = board.instrument.positionMs();
        if (nowMs === null) return;
        actor.send({ type: 'TAP', slot, clockMs: nowMs - (Date.now() - atMs) });
      }
    };
  }, [actor, board, timeMs, hitAtMs]);

  useFocusEffect(useCallback(() => run.pause, [run]));
  return run;
}
