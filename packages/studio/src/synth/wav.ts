/** Writes sound as a 16-bit WAV file. */
import { SAMPLE_RATE_HZ } from 'shared';

const HEADER_BYTES = 44;
const SAMPLE_BYTES = 2;
const FULL_SCALE = 32_768;

export function encodeWav(
  channels: Float32Array[],
  sampleRateHz = SAMPLE_RATE_HZ
): Uint8Array {
  const frameBytes = channels.length * SAMPLE_BYTES;
  const dataBytes = channels[0]!.length * frameBytes;
  const file = Buffer.alloc(HEADER_BYTES + dataBytes);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20);
  file.writeUInt16LE(channels.length, 22);
  file.writeUInt32LE(sampleRateHz, 24);
  file.writeUInt32LE(sampleRateHz * frameBytes, 28);
  file.writeUInt16LE(frameBytes, 32);
  file.writeUInt16LE(8 * SAMPLE_BYTES, 34);
  file.write('data', 36);
  file.writeUInt32LE(dataBytes, 40);

  const data = new DataView(file.buffer, file.byteOffset + HEADER_BYTES);
  channels.forEach((channel, side) => {
    for (let i = 0; i < channel.length; i++) {
      const level = Math.round(channel[i]! * FULL_SCALE);
      const held = Math.max(-FULL_SCALE, Math.min(FULL_SCALE - 1, level));
      data.setInt16(i * frameBytes + side * SAMPLE_BYTES, held, true);
    }
  });
  return file;
}
