import fc from 'fast-check';

import { MAX_TAKE_FRAMES, roomToRenderBytes } from '../limits';
import { wavBytes, wavFrames, wavHeader } from '../wav';

test('the header says 48 kHz, 16-bit stereo, and the length of ten minutes', () => {
  const header = Buffer.from(wavHeader(MAX_TAKE_FRAMES));
  expect(header).toHaveLength(wavBytes(0));
  expect(header.toString('latin1')).toMatch(/^RIFF.{4}WAVEfmt .{20}data/s);
  expect([4, 16, 24, 28, 40].map((at) => header.readUInt32LE(at))).toEqual([
    115_200_036, 16, 48_000, 192_000, 115_200_000
  ]);
  expect([20, 22, 32, 34].map((at) => header.readUInt16LE(at))).toEqual([
    1, 2, 4, 16
  ]);
});

test('samples alternate left and right, within half a step, and never wrap round', () => {
  const sample = fc.float({ min: -2, max: 2, noNaN: true });
  fc.assert(
    fc.property(fc.array(fc.tuple(sample, sample)), (frames) => {
      const [left, right] = [0, 1].map((side) =>
        Float32Array.from(frames, (frame) => frame[side])
      );
      const bytes = Buffer.from(wavFrames(left, right));
      return frames.flat().every((value, at) => {
        const wanted = Math.max(-1, Math.min(1, value)) * 32_767;
        return Math.abs(bytes.readInt16LE(2 * at) - wanted) <= 0.5;
      });
    })
  );
});

test('only the part that is still to be written needs room', () => {
  expect(roomToRenderBytes(MAX_TAKE_FRAMES, 0)).toBe(120_200_000);
  expect(roomToRenderBytes(MAX_TAKE_FRAMES, MAX_TAKE_FRAMES / 2)).toBe(
    62_600_000
  );
});
