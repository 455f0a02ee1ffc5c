/** A take's WAV file, written piece by piece: 16-bit stereo at the app's rate. */
import { SAMPLE_RATE_HZ } from 'shared';

const HEADER_BYTES = 44;
const CHANNELS = 2;
const SAMPLE_BYTES = 2;
const FRAME_BYTES = CHANNELS * SAMPLE_BYTES;
const FULL_SCALE = 0x7fff;
const PCM_FORMAT = 1;

/** The size of a file of that many frames, and so also where that frame begins. */
export function wavBytes(frames: number): number {
  return HEADER_BYTES + frames * FRAME_BYTES;
}

export function wavHeader(frames: number): Uint8Array {
  const text = (word: string): number[] =>
    Array.from(word, (letter) => letter.charCodeAt(0));
  const short = (value: number): number[] => [value & 0xff, value >>> 8];
  const long = (value: number): number[] => [
    ...short(value & 0xffff),
    ...short(value >>> 16)
  ];
  const format = [
    short(PCM_FORMAT),
    short(CHANNELS),
    long(SAMPLE_RATE_HZ),
    long(SAMPLE_RATE_HZ * FRAME_BYTES),
    short(FRAME_BYTES),
    short(SAMPLE_BYTES * 8)
  ].flat();
  return Uint8Array.from(
    [
      [text('RIFF'), long(wavBytes(frames) - 8), text('WAVE')],
      [text('fmt '), long(format.length), format],
      [text('data'), long(frames * FRAME_BYTES)]
    ].flat(2)
  );
}

/** In the machine's byte order, which on every phone is WAV's own. */
export function wavFrames(left: Float32Array, right: Float32Array): Uint8Array {
  const samples = new Int16Array(left.length * CHANNELS);
  [left, right].forEach((channel, at) => {
    for (let frame = 0; frame < channel.length; frame++, at += CHANNELS) {
      const value = channel[frame] ?? 0;
      const held = value > 1 ? 1 : value < -1 ? -1 : value;
      samples[at] = Math.round(held * FULL_SCALE);
    }
  });
  return new Uint8Array(samples.buffer);
}
