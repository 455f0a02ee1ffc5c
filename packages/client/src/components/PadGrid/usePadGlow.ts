/** One pad's light, as the few changing numbers that its face is drawn from. */
import { sceneOfSlot } from 'logic';
import {
  type DerivedValue,
  Easing,
  useAnimatedReaction,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withTiming
} from 'react-native-reanimated';

import type { Board } from './useBoard';

/** A one-shot's glow sinks to this as it plays out, so a second hit shows. */
const SPENT_GLOW = 0.8;
const LONGEST_SINK_MS = 450;
/** A hit's time shifts a little from one snapshot to the next. */
const SAME_HIT_MS = 40;
const AFTERGLOW_MS = 140;
const SILENCED_GLOW = 0.24;
const BRIGHT_FROM = 0.55;

export interface PadGlow {
  /** 0 to 1: how much of the pad's colour fills it. */
  fill: DerivedValue<number>;
  /** Bright enough to need dark ink. */
  isBright: DerivedValue<boolean>;
  /** Switched on, and waiting for a beat or for a free voice. */
  isWaiting: DerivedValue<boolean>;
  isSilenced: DerivedValue<boolean>;
}

export function usePadGlow({ lights }: Board, slot: number): PadGlow {
  const glow = useSharedValue(0);

  useAnimatedReaction(
    () => {
      const light = lights.get().pads[slot];
      const isPlaying = light?.state === 'playing';
      return {
        startedAtMs: isPlaying ? light.startedAtMs : null,
        lengthMs: isPlaying ? light.endsAtMs - light.startedAtMs : 0
      };
    },
    (now, last) => {
      const before = last?.startedAtMs ?? null;
      if (now.startedAtMs === null) {
        if (before !== null)
          glow.set(withTiming(0, { duration: AFTERGLOW_MS }));
        return;
      }
      if (Math.abs(now.startedAtMs - (before ?? Infinity)) < SAME_HIT_MS)
        return;
      glow.set(1);
      if (now.lengthMs === 0) return;
      const duration = Math.min(now.lengthMs, LONGEST_SINK_MS);
      glow.set(withTiming(SPENT_GLOW, { duration, easing: Easing.linear }));
    }
  );

  const isSilenced = useDerivedValue(
    () => lights.get().pads[slot]?.isSilenced === true
  );
  const isWaiting = useDerivedValue(() => {
    const state = lights.get().pads[slot]?.state;
    return state === 'queued' || state === 'stolen';
  });
  const fill = useDerivedValue(
    () => glow.get() * (isSilenced.get() ? SILENCED_GLOW : 1)
  );
  const isBright = useDerivedValue(() => fill.get() > BRIGHT_FROM);
  return { fill, isBright, isWaiting, isSilenced };
}

/** 0 to 1 through a playing loop in view, else 0. With reduced motion it steps by beats. */
export function useLoopProgress(
  { lights, nowMs, drawnScene }: Board,
  slot: number
): DerivedValue<number> {
  const isStepped = useReducedMotion();
  const scene = sceneOfSlot(slot);
  return useDerivedValue(() => {
    if (drawnScene.get() !== scene) return 0;
    const { pads, clock } = lights.get();
    const light = pads[slot];
    if (!clock || light?.state !== 'playing' || light.loopMs === 0) return 0;
    const intoLoopMs = Math.max(0, nowMs.get() - clock.originMs) % light.loopMs;
    const shownMs = isStepped
      ? Math.ceil(intoLoopMs / clock.beatMs) * clock.beatMs
      : intoLoopMs;
    return shownMs / light.loopMs;
  });
}
