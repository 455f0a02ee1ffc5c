import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';

import { encodeWav } from '../../synth/wav';
import {
  decodeWithFfmpeg,
  ffmpeg,
  importSound,
  levelAt,
  makeFolder,
  problemsOf,
  sine,
  wav
} from '../__fixtures__/packFolder';
import { decodeAudio } from '../audio/decode';
import { FileProblem } from '../findings';

const STEREO = encodeWav(
  [sine(440, 9000, 44_100), sine(700, 9000, 44_100, 0.25)],
  44_100
);

function exported(name, args = '', source = STEREO) {
  const file = join(makeFolder({}), name);
  ffmpeg(source, ...args.split(' ').filter(Boolean), file);
  return readFileSync(file);
}

describe('decoding', () => {
  it.each([
    ['a.wav', '-c:a pcm_u8'],
    ['a.wav', '-c:a pcm_s16le -write_bext 1'],
    ['a.wav', '-c:a pcm_s24le'],
    ['a.wav', '-c:a pcm_s32le'],
    ['a.wav', '-c:a pcm_f32le'],
    ['a.wav', '-c:a pcm_f64le -ar 96000'],
    ['a.wav', '-rf64 always'],
    ['a.aiff', '-c:a pcm_s8'],
    ['a.aiff', '-c:a pcm_s16le'],
    ['a.aiff', '-c:a pcm_s24be -write_id3v2 1'],
    ['a.aiff', '-c:a pcm_f32be'],
    ['a.flac', '-sample_fmt s16'],
    ['a.flac', '-sample_fmt s32']
  ])('reads %s made with %s exactly as ffmpeg does', async (name, args) => {
    const bytes = exported(name, args);
    const { channels } = await decodeAudio(bytes);
    expect(channels).toHaveLength(2);
    expect([...channels[0]]).toEqual([...decodeWithFfmpeg(bytes)]);
    expect(Math.max(...channels[1])).toBeCloseTo(0.25, 1);
  });

  it.each(['wav', 'flac'])('reads %s that states no length', async (format) => {
    const { channels } = await decodeAudio(ffmpeg(STEREO, '-f', format, '-'));
    expect(channels[0]).toHaveLength(9000);
  });

  it.each(['odd\0', 'odd'])('steps over the extra chunk %j', async (body) => {
    const plain = Buffer.from(STEREO);
    const extra = Buffer.from(`JUNK\x03\0\0\0${body}`, 'latin1');
    const bytes = Buffer.concat([
      plain.subarray(0, 12),
      extra,
      plain.subarray(12)
    ]);
    expect((await decodeAudio(bytes)).channels[0]).toHaveLength(9000);
  });

  it.each(['a.wav', 'a.aiff', 'a.flac'])(
    'refuses %s cut off at any point',
    async (name) => {
      const bytes = exported(name);
      await fc.assert(
        fc.asyncProperty(
          fc.oneof(fc.nat(100), fc.nat(bytes.length - 1)),
          (end) =>
            expect(decodeAudio(bytes.subarray(0, end))).rejects.toThrow(
              FileProblem
            )
        )
      );
    }
  );

  it('refuses FLAC with one wrong byte', async () => {
    const bytes = exported('a.flac');
    bytes[bytes.length - 500] ^= 0xff;
    await expect(decodeAudio(bytes)).rejects.toThrow('damaged');
  });

  it.each([
    ['a.mp3', '', 'is not WAV, AIFF or FLAC'],
    ['a.wav', '-c:a pcm_mulaw', 'is compressed'],
    ['a.wav', '-ac 6', 'has 6 channels'],
    ['a.wav', '-ar 4000', 'a sample rate of 4000 Hz'],
    ['a.flac', '-af apad=whole_dur=33', 'lasts 33 s. The limit is 32 s'],
    ['a.wav', '-t 0', 'holds no sound']
  ])('says why it refuses %s made with "%s"', (name, args, reason) =>
    expect(decodeAudio(exported(name, args))).rejects.toThrow(reason)
  );
});

describe('converting', () => {
  it('keeps 16-bit, 48 kHz sound exactly', async () => {
    const bytes = wav(sine(440, 70_001, 48_000, 1));
    const { info, samples } = await importSound(bytes);
    expect(info).toEqual({ frames: 70_001, channels: 1 });
    expect(
      Buffer.from(samples.buffer).equals(
        Buffer.from(decodeWithFfmpeg(bytes).buffer)
      )
    ).toBe(true);
  });

  it.each([
    [8000, 3000],
    [22_050, 1000],
    [44_100, 19_000],
    [192_000, 10_000]
  ])('keeps pitch, level and timing from %i Hz', async (rateHz, hz) => {
    const { samples } = await importSound(
      wav(sine(hz, rateHz / 5, rateHz), rateHz)
    );
    expect(samples).toHaveLength(9600);
    const errors = sine(hz, 9600).map((ideal, i) =>
      Math.abs(ideal - samples[i])
    );
    expect(Math.max(...errors.subarray(1000, -1000))).toBeLessThan(1e-4);
  });

  it('folds nothing above 24 kHz back down', async () => {
    const { samples } = await importSound(
      wav(sine(30_000, 19_200, 96_000), 96_000)
    );
    expect(levelAt(18_000, samples.subarray(1000, -1000))).toBeLessThan(1e-4);
  });

  it('goes by content, and turns an over-loud float file down with a note', async () => {
    const onNote = jest.fn();
    const loud = exported(
      'a.aiff',
      '-af volume=4 -c:a pcm_f32be',
      wav(sine(1000, 4800))
    );
    const { samples } = await importSound(loud, 'oneShot', { onNote });
    expect(levelAt(1000, samples)).toBeCloseTo(1, 3);
    expect(onNote).toHaveBeenCalledWith(expect.stringContaining('by 6.0 dB'));
  });
});

describe('loops', () => {
  const largestStep = (samples) =>
    samples.reduce(
      (most, value, i) => Math.max(most, Math.abs(value - samples.at(i - 1))),
      0
    );
  /** 100 Hz or so at 0.5, starting at its peak: it never steps by more than 0.007. */
  const drone = (frames) =>
    Float32Array.from(
      { length: frames },
      (_, i) => 0.5 * Math.cos((400 * Math.PI * i) / frames)
    );

  it.each([96_004, 95_990, 96_140])(
    'fits %i frames to four beats, with a smooth seam',
    async (frames) => {
      const { info, samples } = await importSound(wav(drone(frames)), 'loop');
      expect(info).toEqual({ frames: 96_000, channels: 1, beats: 4 });
      expect(samples).toHaveLength(96_000);
      expect(samples[48_000]).toBeCloseTo(drone(frames)[48_000], 4);
      expect(largestStep(samples)).toBeLessThan(0.01);
    }
  );

  it.each([48_000, 44_100])(
    'leaves no silent padding at the seam, from %i Hz',
    async (rateHz) => {
      const padded = new Float32Array(2 * rateHz + 60);
      padded.set(drone(2 * rateHz), 20);
      const { samples } = await importSound(wav(padded, rateHz), 'loop');
      expect(samples).toHaveLength(96_000);
      expect(largestStep(samples)).toBeLessThan(0.01);
    }
  );

  it("refuses a loop with an MP3 encoder's padding", async () => {
    const decoded = decodeWithFfmpeg(
      ffmpeg(wav(drone(96_000)), '-f', 'mp3', '-')
    );
    const [problem] = await problemsOf(importSound(wav(decoded), 'loop'));
    expect(problem).toMatch(/^sound.wav is a loop of 4.\d+ beats.*padding/);
  });

  it('names the tempo at which a far-off loop would fit', async () => {
    const [problem] = await problemsOf(importSound(wav(drone(90_000)), 'loop'));
    expect(problem).toContain(
      '3.75 beats at 120 BPM. It would be 4 beats at 128 BPM'
    );
  });
});
