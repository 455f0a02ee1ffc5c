/** Makes a live audio parameter do what a glide does. Events are only ever appended. */
import type { Glide } from 'logic';
import type { AudioParam } from 'react-native-audio-api';
import { SAMPLE_RATE_HZ } from 'shared';

import { paramTime } from './time';

export function moveParam(
  param: AudioParam,
  { timeConstantFrames }: Glide,
  to: number,
  frame: number
): void {
  const timeConstant = timeConstantFrames / SAMPLE_RATE_HZ;
  if (timeConstant === 0) param.setValueAtTime(to, paramTime(frame));
  else param.setTargetAtTime(to, paramTime(frame), timeConstant);
}

/** Brings a parameter that is still at its default up to date, moves to come included. */
export function followFrom(
  param: AudioParam,
  glide: Glide,
  frame: number
): void {
  const { value, moves } = glide.from(frame);
  if (value !== param.defaultValue) {
    param.setValueAtTime(value, paramTime(frame));
  }
  for (const move of moves) moveParam(param, glide, move.to, move.frame);
}
