/**
 * Renders one chunk of a take on an offline context, through the same voices
 * and master chain as live. Only the glides differ: a phone's parameter holds
 * 64 events, so each is given as one curve, and a pad's voices share a level.
 */
import {
  BLOCK_FRAMES,
  chunkFrom,
  ControlGlides,
  FADE_FRAMES,
  type Chunk,
  type Course,
  type Glide,
  type Replay
} from 'logic';
import type {
  AudioBuffer,
  AudioNode,
  AudioParam,
  OfflineAudioContext
} from 'react-native-audio-api';
import { SAMPLE_RATE_HZ, type CommandOf } from 'shared';

import type { RenderedChunk } from '../contract';
import { followRates } from '../graph/follow';
import { MasterChain } from '../graph/MasterChain';
import { sourceTime } from '../graph/time';
import { Voice } from '../graph/Voice';
import { keptAlive } from '../keptAlive';
import type { AudioPlatform } from '../platform';

/** Straight lines this short follow a glide to within -70 dB. */
const CURVE_GAP_FRAMES = 16;

function trace(param: AudioParam, glide: Glide, frames: number): void {
  const { value, moves } = glide.from(0);
  if (moves.length === 0) {
    param.value = value;
    return;
  }
  const gaps = Math.ceil(frames / CURVE_GAP_FRAMES);
  const seconds = (gaps * CURVE_GAP_FRAMES) / SAMPLE_RATE_HZ;
  param.setValueCurveAtTime(
    glide.trace(CURVE_GAP_FRAMES, gaps + 1),
    0,
    seconds
  );
}

/**
 * A voice carried into a chunk is between two frames of its sample, and browsers
 * round an offset. So it starts a block early, and creeps over the fraction.
 */
function startExactly(
  voice: Voice,
  start: CommandOf<'start'>,
  rates: Course
): void {
  const { playbackRate } = voice.source;
  const fraction = start.offsetFrames % 1;
  if (fraction === 0) {
    followRates(playbackRate, rates, 0);
    voice.start(start.frame, start);
    return;
  }
  const frame = start.frame - BLOCK_FRAMES;
  const moves = [{ frame: start.frame, to: rates.value }, ...rates.moves];
  const value = fraction / BLOCK_FRAMES;
  followRates(playbackRate, { ...rates, value, moves }, 0);
  voice.start(frame, { ...start, offsetFrames: start.offsetFrames - fraction });
}

function buildGraph(
  context: OfflineAudioContext,
  samples: readonly AudioBuffer[],
  { controls, controlCommands, voiceCommands, frames }: Chunk
): void {
  const master = new MasterChain(context);
  const glides = new ControlGlides(controls);
  if (controls.filter) master.engageHighpass(0);
  for (const command of controlCommands) {
    if (command.type === 'filter') master.engageHighpass(command.frame);
    glides.apply(command);
  }
  trace(master.lowpass.detune, glides.lowpassCents, frames);
  trace(master.highpass.detune, glides.highpassCents, frames);

  const levels = new Map<Glide, AudioNode>();
  const levelOf = (glide: Glide) => {
    const level = context.createGain();
    trace(level.gain, glide, frames);
    level.connect(master.lowpass);
    levels.set(glide, level);
    return level;
  };

  const voices = new Map<number, Voice>();
  for (const command of voiceCommands) {
    if (command.type === 'cut') {
      const voice = voices.get(command.voice);
      voice?.cut(command.frame);
      voice?.source.stop(sourceTime(command.frame + FADE_FRAMES));
      continue;
    }
    const [sample, glide] = [
      samples[command.slot],
      glides.levels[command.slot]
    ];
    if (!sample || !glide) continue;
    const voice = new Voice(
      context,
      sample,
      levels.get(glide) ?? levelOf(glide)
    );
    startExactly(voice, command, glides.rate.from(command.frame));
    voices.set(command.voice, voice);
  }
}

export async function renderChunk(
  platform: AudioPlatform,
  samples: readonly AudioBuffer[],
  replay: Replay,
  fromFrame: number
): Promise<RenderedChunk> {
  const chunk = chunkFrom(replay, fromFrame);
  const context = platform.createOfflineContext(chunk.frames);
  buildGraph(context, samples, chunk);
  const rendered = await keptAlive(context, () => context.startRendering());
  const channel = (index: number) =>
    rendered.getChannelData(index).slice(chunk.runUpFrames);
  return { fromFrame, left: channel(0), right: channel(1) };
}
