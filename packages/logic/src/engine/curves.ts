/**
 * How the controls map to sound. The screens call these on the UI thread too,
 * so each is a worklet, defined before any other that calls it.
 */
import {
  PADS_PER_SCENE,
  type EffectState,
  type PadSettings,
  type SceneIndex
} from 'shared';

export const MIN_CUTOFF_HZ = 20;
export const MAX_CUTOFF_HZ = 20_000;

export type Effects = Omit<EffectState, 'presetId' | 'metronomeOn'>;
export type FilterSetting = Pick<Effects, 'filterType' | 'filterCutoff'>;

export const NEUTRAL_EFFECTS: Effects = {
  pitchSemitones: 0,
  filterType: 'lowpass',
  filterCutoff: 1,
  crossfade: 0.5
};

/** A pad's place among both scenes' pads, 0 to 23. */
export function slotOf(scene: SceneIndex, pad: number): number {
  'worklet';
  return scene * PADS_PER_SCENE + pad;
}

export function sceneOfSlot(slot: number): SceneIndex {
  'worklet';
  return slot < PADS_PER_SCENE ? 0 : 1;
}

/** Rounded as audio engines round it, so the clock moves exactly as the loops do. */
export function pitchRate(semitones: number): number {
  'worklet';
  return Math.fround(2 ** (semitones / 12));
}

export function pitchedBpm(bpm: number, semitones: number): number {
  'worklet';
  return Math.round(bpm * pitchRate(semitones));
}

export function cutoffHz(filterCutoff: number): number {
  'worklet';
  return MIN_CUTOFF_HZ * (MAX_CUTOFF_HZ / MIN_CUTOFF_HZ) ** filterCutoff;
}

/** From the one filter control: -1 is a closed low-pass, 0 open, 1 a full high-pass. */
export function filterAtSweep(sweep: number): FilterSetting {
  'worklet';
  return sweep > 0
    ? { filterType: 'highpass', filterCutoff: sweep }
    : { filterType: 'lowpass', filterCutoff: 1 + sweep };
}

export function sweepOfFilter(filter: FilterSetting): number {
  'worklet';
  return filter.filterCutoff - (filter.filterType === 'lowpass' ? 1 : 0);
}

/** Full level from a scene's own end to the centre, then down to exactly 0. */
export function mixGain(crossfade: number, scene: SceneIndex): number {
  'worklet';
  const nearness = scene === 0 ? 1 - crossfade : crossfade;
  return Math.sin(Math.min(nearness, 0.5) * Math.PI);
}

export function padGain(
  settings: PadSettings,
  scene: SceneIndex,
  crossfade: number
): number {
  const mix = settings.inCrossfade ? mixGain(crossfade, scene) : 1;
  return (settings.volume / 100) * mix;
}
