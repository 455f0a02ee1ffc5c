/** The settings that all voices share: rate, levels and filter. */
import type { Command, CommandOf, PadSettings } from 'shared';

import {
  cutoffHz,
  MAX_CUTOFF_HZ,
  MIN_CUTOFF_HZ,
  padGain,
  pitchRate,
  sceneOfSlot,
  type Effects
} from './curves';

export interface Controls {
  rate: number;
  gains: number[];
  /** Null while the filters are bypassed. */
  filter: { lowpassHz: number; highpassHz: number } | null;
}

export type ControlCommand = CommandOf<'rate' | 'levels' | 'filter'>;

/** Keeps a take's log short. The step is far below hearing. */
const rounded = (value: number) => Math.round(value * 1e4) / 1e4;

/**
 * An untouched filter is bypassed, so that samples sound exactly as made. Once
 * used it rests at the edges of hearing: switching it out again would click.
 */
export function controlsFor(
  pads: readonly PadSettings[],
  effects: Effects,
  wasFiltering: boolean
): Controls {
  const hz = rounded(cutoffHz(effects.filterCutoff));
  const lowpassHz = effects.filterType === 'lowpass' ? hz : MAX_CUTOFF_HZ;
  const highpassHz = effects.filterType === 'highpass' ? hz : MIN_CUTOFF_HZ;
  const isOpen = lowpassHz === MAX_CUTOFF_HZ && highpassHz === MIN_CUTOFF_HZ;
  return {
    rate: pitchRate(effects.pitchSemitones),
    gains: pads.map((pad, slot) =>
      rounded(padGain(pad, sceneOfSlot(slot), effects.crossfade))
    ),
    filter: isOpen && !wasFiltering ? null : { lowpassHz, highpassHz }
  };
}

/** The commands that lead from one setting to another; from null, all of them. */
export function controlCommands(
  from: Controls | null,
  { rate, gains, filter }: Controls,
  frame: number
): ControlCommand[] {
  const commands: ControlCommand[] = [];
  if (rate !== from?.rate) commands.push({ type: 'rate', frame, rate });
  if (gains.some((gain, slot) => gain !== from?.gains[slot])) {
    commands.push({ type: 'levels', frame, gains });
  }
  if (
    filter &&
    (filter.lowpassHz !== from?.filter?.lowpassHz ||
      filter.highpassHz !== from.filter.highpassHz)
  ) {
    commands.push({ type: 'filter', frame, ...filter });
  }
  return commands;
}

export function controlsAfter(
  controls: Controls,
  commands: readonly Command[]
): Controls {
  let { rate, gains, filter } = controls;
  for (const command of commands) {
    if (command.type === 'rate') rate = command.rate;
    else if (command.type === 'levels') gains = command.gains;
    else if (command.type === 'filter') {
      filter = { lowpassHz: command.lowpassHz, highpassHz: command.highpassHz };
    }
  }
  return { rate, gains, filter };
}
