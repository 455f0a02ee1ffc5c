/**
 * Renders one chunk of a take on an offline context, through the same voices
 * and master chain as live. Only the glides differ: a phone's parameter holds
 * 64 events, so each is given as one curve, and a pad's voices share a level.
 */
import {
  chunkFrom,
  ControlGlides,
  FADE_FRAMES,
  type Chunk,
  type Glide,
  type Replay
} from 'logic';
import type {
  AudioBuffer,
  AudioNode,
  AudioParam,
  OfflineAudioContext
} from 'react-native-audio-api';
import { SAMPLE_RATE_HZ } from 'shared';

import type { RenderedChunk } from '../contract';
import { followFrom } from '../graph/follow';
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

function buildGraph(
  context: OfflineAudioContext,
  samples: readonly AudioBuffer[],
  { controls, controlCommands, voiceCommands, frames }: Chunk
): void {
  const master = new MasterChain(context);
  const glides = new ControlGlides(controls);
  if (controls.filter) master.engageFilters(0);
  for (const command of controlCommands) {
    if (command.type === 'filter') master.engageFilters(command.frame);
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
    followFrom(voice.source.playbackRate, glides.rate, 0);
    voice.start(command.frame, command);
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
