/** Puts the parts together, and keeps to one open preset and one playback at a time. */
import {
  createDeckState,
  indexReplay,
  NEUTRAL_EFFECTS,
  wholeSample,
  type Effects,
  type Replay
} from 'logic';
import type { AudioBuffer } from 'react-native-audio-api';

import type {
  Instrument,
  LoadedTake,
  PresetSource,
  Sound,
  TakeLog,
  TakePlayer
} from './contract';
import { startClickTrack } from './live/clickTrack';
import { LiveInstrument } from './live/LiveInstrument';
import { Output } from './Output';
import type { AudioPlatform } from './platform';
import { decode, loadSamples, padsBySlot } from './samples';
import { chunkRenderer } from './take/chunkRenderer';
import { ReplayPlayer } from './take/ReplayPlayer';

const REST_CHECK_MS = 250;

export function createSound(platform: AudioPlatform): Sound {
  const output = new Output(platform);
  const nowMs = () => platform.nowMs();
  let opened: LiveInstrument | null = null;
  let latestOpening = 0;
  let stopPlayback: (() => void) | null = null;

  function instrument(): LiveInstrument | null {
    // A closed one is let go, and its samples with it.
    if (opened?.status() === 'closed') opened = null;
    return opened;
  }

  function takeOverPlayback(stop: (() => void) | null): void {
    const stopOther = stopPlayback;
    stopPlayback = stop;
    if (stopOther !== stop) stopOther?.();
  }

  async function openPreset(
    source: PresetSource,
    effects: Effects = NEUTRAL_EFFECTS
  ): Promise<Instrument> {
    const opening = ++latestOpening;
    const release = output.hold({ onInterrupted: () => undefined });
    try {
      void output.reclaim();
      takeOverPlayback(null);
      instrument()?.close();
      const samples = await loadSamples(platform, source);
      await output.settled();

      const { preset } = source;
      const pads = padsBySlot(preset).map((pad, slot) => ({
        ...pad,
        frames: samples[slot]?.length ?? 0
      }));
      const state = createDeckState(preset.bpm, pads, effects);
      const made = new LiveInstrument(output, nowMs, preset, samples, state);
      if (opening !== latestOpening) made.close();
      else {
        opened = made;
        made.on('status', instrument);
      }
      return made;
    } finally {
      release();
    }
  }

  function createPlayer(
    samples: readonly AudioBuffer[],
    replay: Replay,
    onPlaying: (isPlaying: boolean) => void
  ): TakePlayer {
    const player = new ReplayPlayer(output, samples, replay, (isPlaying) => {
      if (isPlaying) takeOverPlayback(player.pause);
      else if (stopPlayback === player.pause) stopPlayback = null;
      onPlaying(isPlaying);
    });
    return player;
  }

  async function loadTake(
    source: PresetSource,
    { commands, frames }: TakeLog
  ): Promise<LoadedTake> {
    const open = instrument();
    const samples =
      open?.preset.id === source.preset.id
        ? open.samples
        : await loadSamples(platform, source);
    const lengths = samples.map((sample) => sample.length);
    const replay = indexReplay(commands, lengths, frames);
    const render = chunkRenderer(platform, samples, replay);
    return {
      channels(slot) {
        const sample = samples[slot];
        if (!sample) return [];
        return Array.from({ length: sample.numberOfChannels }, (_, channel) =>
          sample.getChannelData(channel)
        );
      },
      createPlayer: (onPlaying) => createPlayer(samples, replay, onPlaying),
      async renderChunk(fromFrame) {
        while (instrument()?.isBeingPlayed) {
          await new Promise<void>((go) => platform.setTimer(go, REST_CHECK_MS));
        }
        return render(fromFrame);
      }
    };
  }

  function playPreview(
    bytes: ArrayBuffer,
    onEnd: (error?: Error) => void
  ): () => void {
    let player: TakePlayer | undefined;
    let isOver = false;
    const end = (error?: Error) => {
      if (isOver) return;
      isOver = true;
      player?.close();
      onEnd(error);
    };
    const stop = () => end();
    takeOverPlayback(stop);
    decode(platform, bytes).then(
      (sample) => {
        if (isOver) return;
        stopPlayback = null;
        player = createPlayer([sample], wholeSample(sample.length), (isOn) => {
          if (!isOn) end();
        });
        player.play();
      },
      (cause: unknown) => end(new Error('The preview is not audio', { cause }))
    );
    return stop;
  }

  return {
    wake: () => void output.wake(),
    videoClosed: () => output.reclaimSoon(),
    openPreset,
    instrument,
    loadTake,
    startClickTrack: (bpm, onInterrupted) =>
      startClickTrack(output, bpm, onInterrupted),
    async measureSample(bytes) {
      const { length, numberOfChannels } = await decode(platform, bytes);
      return { frames: length, channels: numberOfChannels };
    },
    playPreview
  };
}
