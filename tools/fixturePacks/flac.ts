/** Tones as FLAC, made at once, so that a test file can have its packs as it loads. */
import { SAMPLE_RATE_HZ } from 'shared';
import { createSyncFn } from 'synckit';

const LEVEL = 8000 / 32_768;
/** Without it, a worker that fails to load is waited for for ever. */
const TIMEOUT_MS = 120_000;

const made = new Map<string, Buffer>();

const inWorker = (job: 'encode' | 'countFrames', input: object) =>
  createSyncFn(require.resolve('./flacWorker'), TIMEOUT_MS)(job, input);

function encodeTone(hz: number, frames: number) {
  const sine = new Float32Array(frames);
  const step = (2 * Math.PI * hz) / SAMPLE_RATE_HZ;
  for (let at = 0; at < frames; at++) sine[at] = LEVEL * Math.sin(step * at);
  const clip = { rateHz: SAMPLE_RATE_HZ, channels: [sine] };
  return Buffer.from(inWorker('encode', clip));
}

export function toneFlac(hz: number, frames: number): Buffer {
  const key = `${hz} ${frames}`;
  if (!made.has(key)) made.set(key, encodeTone(hz, frames));
  return made.get(key);
}

/** Throws on a file that is cut off or is not FLAC. */
export const toneFrames = (flac: Uint8Array): number =>
  inWorker('countFrames', flac);
