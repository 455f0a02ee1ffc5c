/** Plays one script through the app's real audio code, wherever the engine lives. */
import type { Effects } from 'logic';
import type { Command } from 'shared';

import type {
  Instrument,
  PresetSource,
  Sound,
  TakeEnd,
  TakeLog
} from '../../../packages/client/src/audio/contract';
import { createSound } from '../../../packages/client/src/audio/createSound';
import { HandClock, type HandEngine } from './HandClock';
import { presetSource, type Kit } from './kit';

/** After the script, so that the engine can free its samples. */
export const TIDY_UP_MS = 200;

export interface Setup<Input> extends Kit {
  /** The most audio that the script may play. */
  seconds: number;
  /** Output before this frame is not sent back. */
  keepFromFrame?: number;
  effects?: Effects;
  /** Handed to the script, which is sent as text and so can close over nothing. */
  input?: Input;
}

export interface Recording extends TakeLog {
  startFrame: number;
  /** The take's length at each hand-over. */
  handOvers: number[];
  ends: TakeEnd[];
  stop(): void;
}

export interface Props<Input> {
  sound: Sound;
  source: PresetSource;
  /** Already open, with the audio clock at frame 0. */
  pads: Instrument;
  clock: HandClock;
  input: Input;
  record(maxFrames?: number): Recording;
  /** The whole take, chunk by chunk. */
  render(
    log: TakeLog
  ): Promise<{ left: Float32Array; right: Float32Array; borders: number[] }>;
}

export type Script<Input, Value> = (props: Props<Input>) => Promise<Value>;

export interface Heard<Value> {
  left: Float32Array;
  right: Float32Array;
  value: Value;
}

function record(pads: Instrument, startFrame: number, maxFrames = Infinity) {
  const take = {
    startFrame,
    commands: [] as Command[],
    frames: 0,
    handOvers: [] as number[],
    ends: [] as TakeEnd[]
  };
  const { stop } = pads.startTake({
    maxFrames,
    onCommands(commands, frames) {
      take.commands.push(...commands);
      take.handOvers.push((take.frames = frames));
    },
    onEnd: (reason) => take.ends.push(reason)
  });
  // Not enumerable, so that a script can return the recording as plain data.
  return Object.defineProperty(take, 'stop', { value: stop }) as Recording;
}

async function render(sound: Sound, source: PresetSource, log: TakeLog) {
  const take = await sound.loadTake(source, log);
  // Rendering would wait for the player's next hit.
  sound.instrument()?.close();
  const [left, right] = [0, 1].map(() => new Float32Array(log.frames));
  const borders: number[] = [];
  for (let frame = 0; frame < log.frames;) {
    const chunk = await take.renderChunk(frame);
    left.set(chunk.left, frame);
    right.set(chunk.right, frame);
    borders.push((frame += chunk.left.length));
  }
  return { left, right, borders };
}

export async function rehearse(
  engine: HandEngine,
  setup: Setup<unknown>,
  scriptText: string
): Promise<Heard<unknown>> {
  // tsx wraps named functions in `__name`, which the text then refers to.
  const script = new Function('__name', `return ${scriptText}`)((fn) => fn);
  const clock = new HandClock(engine);
  const sound = createSound(clock.platform);
  const source = presetSource(setup);
  const pads = await sound.openPreset(source, setup.effects);
  const value = await script({
    sound,
    source,
    pads,
    clock,
    input: setup.input,
    record: (maxFrames) => record(pads, clock.frame, maxFrames),
    render: (log) => render(sound, source, log)
  } satisfies Props<unknown>);
  const frames = Math.max(0, clock.frame - (setup.keepFromFrame ?? 0));
  sound.instrument()?.close();
  await clock.wait(TIDY_UP_MS);
  const channels = await engine.finish();
  const [left, right] = channels.map((channel) => channel.slice(0, frames));
  return { left, right, value };
}
