/**
 * Cuts a take into pieces that are rendered one by one. Each begins a little
 * early, and that run-up is thrown away: by its end the filters hold what they
 * held live, and any fade that was under way is over.
 */
import { SAMPLE_RATE_HZ, type CommandOf } from 'shared';

import type { ControlCommand, Controls } from './controls';
import { BLOCK_FRAMES, blockStart } from './frames';
import {
  carriedStarts,
  commandIndexAt,
  controlsAt,
  type Replay
} from './replay';

const MAX_CHUNK_FRAMES = 10 * SAMPLE_RATE_HZ;
/** 160 ms, in which a 20 Hz filter forgets its past by 120 dB. */
const RUN_UP_FRAMES = 60 * BLOCK_FRAMES;
/** Any glide from before this has arrived. */
const GLIDE_FRAMES = SAMPLE_RATE_HZ / 2;
/**
 * Starts in the run-up, and again in the chunk. A phone's offline context hangs
 * at 1,024 nodes and connections, and spends time on voices yet to start.
 */
const MAX_STARTS = 48;
/** Each is an event on every voice's rate, where a phone has room for 64. */
const MAX_RATE_CHANGES = 32;

/** Frames count from one block before the run-up, in which carried voices are cued. */
export interface Chunk {
  runUpFrames: number;
  /** With the run-up. */
  frames: number;
  /** As they stood before the first of `controlCommands`. */
  controls: Controls;
  /** From before the run-up too, so that glides under way are right. */
  controlCommands: ControlCommand[];
  voiceCommands: CommandOf<'start' | 'cut'>[];
}

function bordersOf({ spans, tape, frames }: Replay, fromFrame: number) {
  const after = (list: readonly number[], count: number) => {
    const first = list.findIndex((frame) => frame >= fromFrame);
    return list[(first < 0 ? list.length : first) + count];
  };
  const starts = spans.map((span) => span.fromFrame);
  const rateChanges = tape.map((stretch) => stretch.frame);
  const crowdedAt = Math.min(
    after(starts, MAX_STARTS) ?? Infinity,
    after(rateChanges, MAX_RATE_CHANGES) ?? Infinity
  );
  return {
    runUpFrame: blockStart(
      Math.max(fromFrame - RUN_UP_FRAMES, after(starts, -MAX_STARTS) ?? 0)
    ),
    toFrame: Math.min(
      frames,
      fromFrame + MAX_CHUNK_FRAMES,
      Math.max(fromFrame + BLOCK_FRAMES, blockStart(crowdedAt))
    )
  };
}

/** Where the next chunk begins. */
export function chunkEnd(replay: Replay, fromFrame: number): number {
  return bordersOf(replay, fromFrame).toFrame;
}

export function chunkFrom(replay: Replay, fromFrame: number): Chunk {
  const { runUpFrame, toFrame } = bordersOf(replay, fromFrame);
  const zeroFrame = runUpFrame - BLOCK_FRAMES;
  const glideFrame = Math.max(0, runUpFrame - GLIDE_FRAMES);
  const listed = replay.commands.slice(
    commandIndexAt(replay, glideFrame),
    commandIndexAt(replay, toFrame)
  );
  const commands = [...carriedStarts(replay, runUpFrame), ...listed].map(
    (command) => ({ ...command, frame: command.frame - zeroFrame })
  );
  return {
    runUpFrames: fromFrame - zeroFrame,
    frames: toFrame - zeroFrame,
    controls: controlsAt(replay, glideFrame),
    controlCommands: commands.filter(
      (command) => command.type !== 'start' && command.type !== 'cut'
    ),
    voiceCommands: commands
      .filter((command) => command.type === 'start' || command.type === 'cut')
      .filter((command) => command.frame >= BLOCK_FRAMES)
  };
}
