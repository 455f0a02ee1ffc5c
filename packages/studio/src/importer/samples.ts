/**
 * A pack's sounds, few at a time so that memory stays small. All are checked
 * before any is converted, which makes a refusal quick.
 */
import { framesPerBeat } from 'logic';
import { MAX_PRESET_DECODED_BYTES, SAMPLE_RATE_HZ } from 'shared';

import { BEATS_PER_BAR } from '../score/notation';
import { normalise, peakOf } from '../synth/signal';
import type { Clip } from './audio/clip';
import { decodeAudio } from './audio/decode';
import { countBeats, fitLoop } from './audio/loop';
import { framesAt48k, resample } from './audio/resample';
import type { Findings } from './findings';
import { readFolderFile } from './folder';
import type { JsonFile } from './jsonFile';
import { keyOfUse, type PresetOutline, type SampleUse } from './outline';

const FLOAT_BYTES = 4;

export interface Sample {
  clip: Clip;
  /** Loops only. */
  loop?: { beats: number; frames: number };
}

async function readSample(
  { file, loopBpm }: SampleUse,
  findings: Findings
): Promise<Sample> {
  const clip = await decodeAudio(await readFolderFile(findings.folder, file));
  if (loopBpm === undefined) return { clip };
  const beats = countBeats(clip, loopBpm);
  if (beats > 2 && beats % BEATS_PER_BAR !== 0) {
    findings.note(
      `${file} is ${beats} beats at ${loopBpm} BPM, which is not whole bars. Check its tempo.`
    );
  }
  return { clip, loop: { beats, frames: beats * framesPerBeat(loopBpm) } };
}

export function distinctUses(uses: SampleUse[]): Map<string, SampleUse> {
  return new Map(uses.map((use) => [keyOfUse(use), use]));
}

/** Records each file that cannot be used, and each preset too large for a phone. */
export async function checkSamples(
  presets: PresetOutline[],
  json: JsonFile,
  findings: Findings
): Promise<void> {
  const all = distinctUses(presets.flatMap(({ uses }) => uses));
  const decodedBytes = new Map<string, number>();
  for (const [at, [key, use]] of [...all].entries()) {
    await findings.about(use.file, async () => {
      const { clip, loop } = await readSample(use, findings);
      const frames = loop?.frames ?? framesAt48k(clip);
      decodedBytes.set(key, frames * clip.channels.length * FLOAT_BYTES);
    });
    findings.options.onProgress?.('Checking', at + 1, all.size);
  }
  for (const { path, uses } of presets) {
    const bytes = [...distinctUses(uses).keys()].reduce(
      (sum, key) => sum + (decodedBytes.get(key) ?? 0),
      0
    );
    if (bytes <= MAX_PRESET_DECODED_BYTES) continue;
    json.problemAt(
      path,
      `Its sounds take ${Math.ceil(bytes / 1e6)} MB of a phone's memory. The limit is ${MAX_PRESET_DECODED_BYTES / 1e6} MB: shorten some, or make them mono`
    );
  }
}

/** The sound as a phone will play it: at 48 kHz and, if a loop, on the beat. */
export async function convertSample(
  use: SampleUse,
  findings: Findings
): Promise<Sample> {
  const { clip, loop } = await readSample(use, findings);
  const peak = peakOf(clip.channels);
  const overDb = 20 * Math.log10(peak);
  if (overDb >= 0.05) {
    findings.note(
      `${use.file} peaks above full scale, so it is turned down by ${overDb.toFixed(1)} dB.`
    );
  }
  if (peak > 1) normalise(clip.channels);
  if (!loop) return { clip: await resample(clip, false) };
  // Fitted first at its own rate, while any padding is still silent.
  const ownFrames = Math.round((loop.frames * clip.rateHz) / SAMPLE_RATE_HZ);
  const converted = await resample(fitLoop(clip, ownFrames), true);
  return { clip: fitLoop(converted, loop.frames), loop };
}
