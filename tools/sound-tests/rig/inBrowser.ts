/**
 * The page in which scripts run on Chromium's engine, through the library's web
 * build. An offline context, suspended between steps, plays the part of the live one.
 */
import { decodeAudioData } from 'react-native-audio-api/src/web-core/AudioDecoder.web';
import OfflineAudioContext from 'react-native-audio-api/src/web-core/OfflineAudioContext.web';
import { SAMPLE_RATE_HZ } from 'shared';

import type { HandEngine } from './HandClock';
import { rehearse, TIDY_UP_MS, type Setup } from './rehearse';

function createEngine({ seconds, keepFromFrame = 0 }: Setup<unknown>) {
  const length = Math.ceil((seconds + TIDY_UP_MS / 1000) * SAMPLE_RATE_HZ);
  const context = new OfflineAudioContext(2, length, SAMPLE_RATE_HZ);
  const raw = context.context;
  let state = 'suspended';
  Object.defineProperty(context, 'state', { get: () => state });
  context.resume = async () => void (state = 'running');
  context.suspend = async () => void (state = 'suspended');

  let rendering: Promise<AudioBuffer> | undefined;
  let rendered = 0;
  const goOn = () => {
    if (rendering) void raw.resume();
    return (rendering ??= raw.startRendering());
  };
  return {
    context,
    createOfflineContext: (frames: number) =>
      new OfflineAudioContext(2, frames, SAMPLE_RATE_HZ),
    decode: (bytes: ArrayBuffer) => decodeAudioData(bytes, SAMPLE_RATE_HZ),
    async render(frames: number) {
      rendered += frames;
      const stopped = raw.suspend((rendered - 0.5) / SAMPLE_RATE_HZ);
      void goOn();
      await stopped;
    },
    async finish() {
      const buffer = await goOn();
      return [0, 1].map((channel) =>
        buffer.getChannelData(channel).slice(keepFromFrame, rendered)
      );
    }
  } as unknown as HandEngine;
}

globalThis.rehearse = (setup: Setup<unknown>, script: string) =>
  rehearse(createEngine(setup), setup, script);
