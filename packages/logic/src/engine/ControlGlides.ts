/** Every control as a glide, moved by the commands that set it. */
import { SAMPLE_RATE_HZ } from 'shared';

import type { ControlCommand, Controls } from './controls';
import { MIN_CUTOFF_HZ } from './curves';
import { Glide } from './Glide';

/** A low-pass set this high changes nothing. Its cutoff glides in cents from here. */
export const LOWPASS_BYPASS_HZ = SAMPLE_RATE_HZ / 2;

/** Time constants: 8 ms for a level, 20 ms for a cutoff, which clicks more easily. */
const LEVEL_FRAMES = 384;
const CUTOFF_FRAMES = 960;

function centsFromOpen(filter: Controls['filter']): [number, number] {
  if (!filter) return [0, 0];
  return [
    1200 * Math.log2(filter.lowpassHz / LOWPASS_BYPASS_HZ),
    1200 * Math.log2(filter.highpassHz / MIN_CUTOFF_HZ)
  ];
}

export class ControlGlides {
  readonly rate: Glide;
  /** By slot. */
  readonly levels: Glide[];
  readonly lowpassCents: Glide;
  readonly highpassCents: Glide;

  constructor({ rate, gains, filter }: Controls) {
    const [low, high] = centsFromOpen(filter);
    this.rate = new Glide(rate, 0);
    this.levels = gains.map((gain) => new Glide(gain, LEVEL_FRAMES));
    this.lowpassCents = new Glide(low, CUTOFF_FRAMES);
    this.highpassCents = new Glide(high, CUTOFF_FRAMES);
  }

  /** Returns the glides that it moved. */
  apply(command: ControlCommand): Glide[] {
    const moved: Glide[] = [];
    const move = (glide: Glide | undefined, to: number) => {
      if (!glide || glide.target === to) return;
      glide.moveTo(to, command.frame);
      moved.push(glide);
    };
    if (command.type === 'rate') move(this.rate, command.rate);
    else if (command.type === 'levels') {
      command.gains.forEach((gain, slot) => move(this.levels[slot], gain));
    } else {
      const [low, high] = centsFromOpen(command);
      move(this.lowpassCents, low);
      move(this.highpassCents, high);
    }
    return moved;
  }
}
