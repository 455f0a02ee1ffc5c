/** Decodes a preset's files, each once, and checks them against the manifest. */
import type { AudioBuffer } from 'react-native-audio-api';
import type { Pad, Preset } from 'shared';

import type { PresetSource } from './contract';
import { DamagedSampleError } from './DamagedSampleError';
import { keptAlive } from './keptAlive';
import type { AudioPlatform } from './platform';

export function padsBySlot(preset: Preset): Pad[] {
  return preset.scenes.flatMap((scene) => scene.pads);
}

/** From a copy, since a browser takes the bytes away from whoever holds them. */
export function decode(
  platform: AudioPlatform,
  bytes: ArrayBuffer
): Promise<AudioBuffer> {
  return keptAlive(bytes.slice(0), (copy) => platform.decode(copy));
}

async function loadSample(
  platform: AudioPlatform,
  source: PresetSource,
  { name, sampleFile }: Pad
): Promise<AudioBuffer> {
  try {
    const buffer = await decode(platform, await source.readSample(sampleFile));
    // A file that was cut short decodes without complaint.
    const frames = source.samples[sampleFile]?.frames;
    if (buffer.length === frames) return buffer;
    throw new Error(`${sampleFile} has ${buffer.length} frames, not ${frames}`);
  } catch (cause) {
    throw new DamagedSampleError(name, cause);
  }
}

/** By slot. */
export function loadSamples(
  platform: AudioPlatform,
  source: PresetSource
): Promise<AudioBuffer[]> {
  const byFile = new Map<string, Promise<AudioBuffer>>();
  return Promise.all(
    padsBySlot(source.preset).map((pad) => {
      const sample =
        byFile.get(pad.sampleFile) ?? loadSample(platform, source, pad);
      byFile.set(pad.sampleFile, sample);
      return sample;
    })
  );
}
