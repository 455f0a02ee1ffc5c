/** Makes a live audio parameter do what a glide does. Events are only ever appended. */
import type { Course } from 'logic';
import type { AudioParam } from 'react-native-audio-api';
import { SAMPLE_RATE_HZ } from 'shared';

import { paramTime } from './time';

export function moveParam(
  param: AudioParam,
  timeConstantFrames: number,
  to: number,
  frame: number
): void {
  const timeConstant = timeConstantFrames / SAMPLE_RATE_HZ;
  if (timeConstant === 0) param.setValueAtTime(to, paramTime(frame));
  else param.setTargetAtTime(to, paramTime(frame), timeConstant);
}

/** Brings a parameter that has been at rest up to date, moves to come included. */
export function follow(
  param: AudioParam,
  { frame, value, moves, timeConstantFrames }: Course,
  resting = param.defaultValue
): void {
  if (value !== resting) {
    param.setValueAtTime(value, paramTime(frame));
  }
  for (const move of moves) {
    moveParam(param, timeConstantFrames, move.to, move.frame);
  }
}

/**
 * `rates` must begin at the voice's start: given earlier changes too, Chromium
 * plays the first block at a stale rate. The first is set ahead, at `frame`,
 * since a rate is read once, at the top of a block.
 */
export function followRates(
  param: AudioParam,
  rates: Course,
  frame: number
): void {
  follow(param, { ...rates, frame });
}
