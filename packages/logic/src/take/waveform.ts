/**
 * A take's waveform, worked out from its log and its samples' peaks, so that it
 * shows without rendering any sound. It follows pitch, volume and mix, but not
 * the filter.
 */
import { type Command, SLOT_COUNT } from 'shared';

import { indexReplay } from '../engine/replay';
import { positionAt } from '../engine/tape';

export const WAVEFORM_BARS = 64;

const WINDOW_FRAMES = 2048;
/** Only some frames are looked at. A prime, so that no steady tone hides between them. */
const PROBE_EVERY_FRAMES = 61;

/** The peak of each window of a sample. */
function outlineOf(channels: readonly Float32Array[]): Float32Array {
  const frames = channels[0]?.length ?? 0;
  const outline = new Float32Array(Math.ceil(frames / WINDOW_FRAMES));
  for (const channel of channels) {
    for (let frame = 0; frame < frames; frame += PROBE_EVERY_FRAMES) {
      const window = Math.floor(frame / WINDOW_FRAMES);
      const level = Math.abs(channel[frame] ?? 0);
      if (level > (outline[window] ?? 0)) outline[window] = level;
    }
  }
  return outline;
}

/** Over `length` frames of a sample from `offset`, going round at its end. */
function peakOf(outline: Float32Array, offset: number, length: number): number {
  const first = Math.floor(offset / WINDOW_FRAMES);
  const count = Math.min(outline.length, Math.ceil(length / WINDOW_FRAMES));
  let peak = 0;
  for (let window = first; window < first + count; window++) {
    peak = Math.max(peak, outline[window % outline.length] ?? 0);
  }
  return peak;
}

/** Each slot's gain in the middle of each bar. */
function gainsByBar(
  commands: readonly Command[],
  barFrames: number
): (readonly number[])[] {
  const moves = commands.filter((command) => command.type === 'levels');
  let current = 0;
  return Array.from({ length: WAVEFORM_BARS }, (_, bar) => {
    const middle = (bar + 0.5) * barFrames;
    while ((moves[current + 1]?.frame ?? Infinity) <= middle) current++;
    return moves[current]?.gains ?? [];
  });
}

/** Bar heights from 0 to 1, the loudest being 1. `samples` holds each slot's channels. */
export function takeWaveform(
  { commands, frames }: { commands: readonly Command[]; frames: number },
  samples: readonly (readonly Float32Array[])[]
): number[] {
  const lengths = samples.map((channels) => channels[0]?.length ?? 0);
  const { spans, tape } = indexReplay(commands, lengths, frames);
  const barFrames = frames / WAVEFORM_BARS;
  const outlines: Float32Array[] = [];
  const peaks = new Float32Array(WAVEFORM_BARS * SLOT_COUNT);

  for (const { slot, fromFrame, toFrame, offsetFrames } of spans) {
    const outline = (outlines[slot] ??= outlineOf(samples[slot] ?? []));
    const top = positionAt(tape, fromFrame) - offsetFrames;
    const firstBar = Math.floor(fromFrame / barFrames);
    for (let bar = firstBar; bar * barFrames < toFrame; bar++) {
      const from = positionAt(tape, Math.max(fromFrame, bar * barFrames));
      const to = positionAt(tape, Math.min(toFrame, (bar + 1) * barFrames));
      const offset = (from - top) % (lengths[slot] ?? 1);
      const at = bar * SLOT_COUNT + slot;
      peaks[at] = Math.max(peaks[at] ?? 0, peakOf(outline, offset, to - from));
    }
  }

  // Different pads seldom peak together, so they add by power.
  const heights = gainsByBar(commands, barFrames).map((gains, bar) =>
    Math.hypot(
      ...gains.map((gain, slot) => gain * (peaks[bar * SLOT_COUNT + slot] ?? 0))
    )
  );
  const loudest = Math.max(...heights) || 1;
  return heights.map((height) => Math.round((height / loudest) * 100) / 100);
}
