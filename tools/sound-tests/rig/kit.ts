/** A preset made of test signals, served as WAV files so that the real decoder runs. */
import { PADS_PER_SCENE, SAMPLE_RATE_HZ, SLOT_COUNT } from 'shared';
import type { PadSettings, Preset } from 'shared';

import type { PresetSource } from '../../../packages/client/src/audio/contract';

export interface TestPad extends Partial<PadSettings> {
  wave: Float32Array;
  /** Makes the sample stereo. */
  right?: Float32Array;
  isLoop?: boolean;
}

export interface Kit {
  /** 120 unless given. */
  bpm?: number;
  /** By slot. The others are silent. */
  pads: Record<number, TestPad>;
}

const channelsOf = ({ wave, right }: TestPad) =>
  right ? [wave, right] : [wave];

function floatWav(channels: Float32Array[]): ArrayBuffer {
  const count = channels.length;
  const dataBytes = 4 * count * channels[0].length;
  const bytes = new ArrayBuffer(44 + dataBytes);
  const tag = (text: string) =>
    new Uint32Array(new TextEncoder().encode(text).buffer)[0];
  const pair = (low: number, high: number) => low + high * 0x10000;
  new Uint32Array(bytes).set([
    ...[tag('RIFF'), 36 + dataBytes, tag('WAVE'), tag('fmt '), 16],
    ...[pair(3, count), SAMPLE_RATE_HZ, SAMPLE_RATE_HZ * 4 * count],
    ...[pair(4 * count, 32), tag('data'), dataBytes]
  ]);
  const data = new Float32Array(bytes, 44);
  channels.forEach((wave, channel) => {
    for (let at = 0; at < wave.length; at++)
      data[at * count + channel] = wave[at];
  });
  return bytes;
}

export function presetSource({ bpm = 120, pads }: Kit): PresetSource {
  const bySlot = Array.from(
    { length: SLOT_COUNT },
    (_, slot): TestPad => pads[slot] ?? { wave: new Float32Array(128) }
  );
  const fileOf = (slot: number) => `${slot}.flac`;
  const presetPads = bySlot.map((pad, slot) => ({
    index: slot % PADS_PER_SCENE,
    name: `Pad ${slot}`,
    sampleFile: fileOf(slot),
    mode: pad.isLoop ? 'loop' : 'oneShot',
    color: '#FFFFFF',
    volume: pad.volume ?? 100,
    muteGroup: pad.muteGroup ?? 0,
    inCrossfade: pad.inCrossfade ?? false
  }));
  const preset = {
    id: 'test',
    packId: 'test',
    name: 'Test',
    bpm,
    sourceType: 'pack',
    scenes: [
      { index: 0, pads: presetPads.slice(0, PADS_PER_SCENE) },
      { index: 1, pads: presetPads.slice(PADS_PER_SCENE) }
    ]
  } as Preset;
  const files = bySlot.map((pad) => floatWav(channelsOf(pad)));
  return {
    preset,
    samples: Object.fromEntries(
      bySlot.map((pad, slot) => [
        fileOf(slot),
        { frames: pad.wave.length, channels: pad.right ? 2 : 1 }
      ])
    ),
    readSample: async (file) => files[parseInt(file)]
  };
}
