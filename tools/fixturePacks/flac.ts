/** The plainest valid FLAC: 16-bit mono at 48 kHz, with every sample stored as it is. */
import { SAMPLE_RATE_HZ } from 'shared';

const BLOCK_FRAMES = 4096;
const HEADER_BYTES = 42;
/** A block's header, its subframe's header and its two checksums. */
const BLOCK_OVERHEAD_BYTES = 11;

function crc(bytes: Uint8Array, bits: number, polynomial: number) {
  let sum = 0;
  for (const byte of bytes) {
    sum ^= byte << (bits - 8);
    for (let bit = 0; bit < 8; bit++) {
      const carries = sum & (1 << (bits - 1));
      sum = ((sum << 1) ^ (carries ? polynomial : 0)) & ((1 << bits) - 1);
    }
  }
  return sum;
}

function block(number: number, frames: number, hz: number) {
  const bytes = Buffer.alloc(BLOCK_OVERHEAD_BYTES + 2 * frames);
  bytes.set([0xff, 0xf8, 0x7a, 0x08, number]);
  bytes.writeUInt16BE(frames - 1, 5);
  bytes.set([crc(bytes.subarray(0, 7), 8, 0x07), 0x02], 7);
  for (let frame = 0; frame < frames; frame++) {
    const seconds = (number * BLOCK_FRAMES + frame) / SAMPLE_RATE_HZ;
    const level = 8000 * Math.sin(2 * Math.PI * hz * seconds);
    bytes.writeInt16BE(Math.round(level), 9 + 2 * frame);
  }
  bytes.writeUInt16BE(crc(bytes.subarray(0, -2), 16, 0x8005), bytes.length - 2);
  return bytes;
}

/** A sine of up to 10 seconds. */
export function toneFlac(hz: number, frames: number) {
  const header = Buffer.alloc(HEADER_BYTES);
  header.write('fLaC');
  header.set([0x80, 0, 0, 34, 0x10, 0, 0x10, 0], 4);
  const format = (BigInt(SAMPLE_RATE_HZ) << 44n) | (15n << 36n);
  header.writeBigUInt64BE(format | BigInt(frames), 18);
  const blocks = Array.from(
    { length: Math.ceil(frames / BLOCK_FRAMES) },
    (_, at) => block(at, Math.min(BLOCK_FRAMES, frames - at * BLOCK_FRAMES), hz)
  );
  return Buffer.concat([header, ...blocks]);
}

/** The frames in the whole blocks of such a file, as a decoder would give them. */
export function toneFrames(flac: Uint8Array) {
  const bytes = Buffer.from(flac);
  if (bytes.toString('latin1', 0, 4) !== 'fLaC') throw new Error('Not FLAC');
  let frames = 0;
  for (let at = HEADER_BYTES; at + 7 <= bytes.length;) {
    const length = bytes.readUInt16BE(at + 5) + 1;
    at += BLOCK_OVERHEAD_BYTES + 2 * length;
    if (at <= bytes.length) frames += length;
  }
  return frames;
}
