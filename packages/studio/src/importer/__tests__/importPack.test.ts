import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';

import { encodeWav } from '../../synth/wav';
import {
  CLICK,
  decodeWithFfmpeg,
  ffmpeg,
  importQuickly,
  levelAt,
  makeFolder,
  openArchive,
  packFolder,
  packJson,
  problemsOf,
  sine,
  wav
} from '../__fixtures__/packFolder';
import { importPack, readTutorialFolder, startPackFolder } from '..';

const loop = (sampleFile, muteGroup = 0) => ({
  sampleFile,
  mode: 'loop',
  muteGroup
});
const saved = (bytes) => importQuickly(undefined, { 'pack.json': bytes });

describe('pack.json', () => {
  const text = JSON.stringify({ ...packJson(), name: 'Café’s End' }, null, 2);
  const utf16 = () => Buffer.from(`\ufeff${text}`, 'utf16le');

  it.each([
    ['a byte order mark and CRLF', `\ufeff${text.replaceAll('\n', '\r\n')}`],
    ['UTF-16', utf16()],
    ['big-endian UTF-16', utf16().swap16()],
    ['Windows-1252', Buffer.from(text.replace('’', '\x92'), 'latin1')],
    ['comments and trailing commas', `// mine\n${text.replace(/\n}$/, ',}')}`],
    ['numbers in quotes', text.replaceAll(': 120', ': "120"')],
    [
      'other spellings',
      text.replace('priceCoins', 'price_coins').replace('oneShot', 'One-shot')
    ]
  ])('may be saved with %s', async (_, bytes) => {
    expect((await saved(bytes)).listing).toMatchObject({
      name: 'Café’s End',
      bpm: 120,
      priceCoins: 0
    });
  });

  it.each([
    ['genre', 'Drum & Bass', 'drum-and-bass'],
    ['genre', 'Downtempo/Minimal', 'downtempo-minimal'],
    ['releasedAt', '2030-01-31', '2030-01-31T00:00:00.000Z'],
    ['releasedAt', '2030-01-31 18:00+01:00', '2030-01-31T17:00:00.000Z']
  ])('reads the %s %s', async (field, typed, meant) => {
    const { listing } = await importQuickly({ ...packJson(), [field]: typed });
    expect(listing[field]).toBe(meant);
  });

  it.each([
    [{ releasedAt: '01/02/2030' }, 'releasedAt: Use a day like'],
    [{ releasedAt: '2030-01-31T18:00' }, 'a time with its zone'],
    [{ releaseDate: '2030-01-31' }, 'Write "releasedAt" instead'],
    [{ priceCoins: '1.200' }, 'priceCoins: Must be a number'],
    [{ BPM: 90 }, 'bpm: Appears twice']
  ])('does not guess at %j', async (fields, reason) => {
    const problems = await problemsOf(
      importQuickly({ ...packJson(), ...fields })
    );
    expect(problems).toEqual([expect.stringContaining(reason)]);
  });

  it('is refused at the line where it stops being JSON', async () => {
    const [problem] = await problemsOf(saved('{\n "id": “night”\n}'));
    expect(problem).toMatch(/at line 2.*straight double quotes/);
  });
});

describe('a pack folder', () => {
  it('gets every problem at once, each with its file or field', async () => {
    const json = packJson(
      [
        { sampleFile: 'gone.wav' },
        { sampleFile: 'notes.wav', color: 'red' },
        loop('click.wav'),
        { index: 2 }
      ],
      [{ sampleFile: '../click.wav', volume: 101 }]
    );
    const files = { 'notes.wav': 'not a sound', 'cover.png': 'not a picture' };
    const broken = { ...json, genre: 'polka', priceCoins: undefined };
    expect(await problemsOf(importQuickly(broken, files))).toEqual(
      [
        /^pack.json line 5, genre: Must be one of trap, .* not "polka"/,
        /priceCoins: Is missing/,
        /scenes\[0\].pads\[1\].color: Use a colour/,
        /scenes\[1\].pads\[0\].volume: Must be at most 100, not 101/,
        /pads\[3\].index: 2 is used twice/,
        /scenes\[0\].pads: Needs every index from 0 to 11, and lacks 3/,
        /^gone.wav is not in the folder/,
        /^notes.wav is not WAV/,
        /^click.wav is a loop of 0.02 beats/,
        /^..\/click.wav is outside the folder/,
        /^cover.png is not a whole/
      ].map((pattern) => expect.stringMatching(pattern))
    );
  });

  it('is refused when a preset would fill a phone', async () => {
    const silence = new Float32Array(32 * 8000);
    const long = encodeWav([silence, silence], 8000);
    const names = [...'abcdefgh'].map((name) => `${name}.wav`);
    const json = packJson(names.map((sampleFile) => ({ sampleFile })));
    const files = Object.fromEntries(names.map((name) => [name, long]));
    expect(await problemsOf(importQuickly(json, files))).toEqual([
      expect.stringMatching(/presets\[0\]: Its sounds take 99 MB.*96 MB/)
    ]);
  });

  it('may name files with spaces, accents and backslashes, and list pads in any order', async () => {
    const json = packJson([
      { sampleFile: 'drums\\Café Kick.WAV' },
      { sampleFile: 'cafe kick.wav' },
      { sampleFile: 'キック.wav' }
    ]);
    json.presets[0].scenes.reverse()[1].pads.reverse();
    const { manifest } = openArchive(
      await importQuickly(json, {
        'Drums/Cafe\u0301 Kick.wav': wav(sine(100, 11)),
        'cafe kick.wav': wav(sine(100, 22)),
        'キック.wav': wav(sine(100, 33))
      })
    );
    const pads = manifest.presets[0].scenes[0].pads.slice(0, 3);
    expect(
      pads.map(({ sampleFile }) => [
        sampleFile,
        manifest.samples[sampleFile].frames
      ])
    ).toEqual([
      ['cafe-kick.flac', 11],
      ['cafe-kick-2.flac', 22],
      ['sample.flac', 33]
    ]);
  });

  it('gives the same archive twice, and draws a cover when it has none', async () => {
    const [first, second] = [await importQuickly(), await importQuickly()];
    expect(Buffer.compare(first.archiveZip, second.archiveZip)).toBe(0);
    expect(await sharp(first.coverJpeg).metadata()).toMatchObject({
      format: 'jpeg',
      width: 640,
      height: 640
    });
  });

  it('keeps its own MP3 preview', async () => {
    const mp3 = ffmpeg(wav(sine(440, 48_000)), '-f', 'mp3', '-');
    const { previewMp3 } = await importPack(
      packFolder(undefined, { 'Preview.mp3': mp3 })
    );
    expect(mp3.equals(previewMp3)).toBe(true);
  });

  it('gets a preview that moves from A into B, with one loop of a mute group, and never clips', async () => {
    const tones = [400, 600, 800, 1000];
    const files = Object.fromEntries(
      tones.map((hz) => [`${hz}.wav`, wav(sine(hz, 24_000, 48_000, 0.9))])
    );
    const json = packJson(
      [loop('400.wav', 1), loop('600.wav', 1), loop('800.wav')],
      [loop('1000.wav')]
    );
    const samples = decodeWithFfmpeg(
      (await importPack(packFolder(json, files))).previewMp3
    );
    const heardAt = (second) =>
      tones.filter(
        (hz) =>
          levelAt(
            hz,
            samples.subarray(second * 48_000, (second + 1) * 48_000)
          ) > 0.05
      );
    expect(samples.length / 48_000).toBeCloseTo(15, 0);
    expect([heardAt(2), heardAt(11)]).toEqual([[400, 800], [1000]]);
    expect(samples.every((value) => Math.abs(value) < 0.9)).toBe(true);
  });

  it('starts from a template that lacks only its sounds, and never replaces one', async () => {
    const folder = join(makeFolder({}), 'Été Nights');
    const { presets } = JSON.parse(
      readFileSync(await startPackFolder(folder), 'utf8')
    );
    for (const { sampleFile, mode } of presets[0].scenes.flatMap(
      ({ pads }) => pads
    )) {
      writeFileSync(
        join(folder, sampleFile),
        mode === 'loop' ? wav(sine(128, 22_500)) : CLICK
      );
    }
    expect((await importPack(folder)).listing).toMatchObject({
      id: 'ete-nights',
      name: 'Été Nights'
    });
    await expect(startPackFolder(folder)).rejects.toThrow('already exists');
  });
});

it('still opens an archive of format 1', () => {
  const archiveZip = readFileSync(
    join(__dirname, '../__fixtures__/archive-v1.zip')
  );
  const { manifest, files } = openArchive({ archiveZip });
  expect(manifest.samples['loop.flac']).toEqual({
    frames: 24_000,
    channels: 2,
    beats: 1
  });
  expect(decodeWithFfmpeg(files['loop.flac'])).toHaveLength(24_000);
});

describe('a tutorial folder', () => {
  const about = {
    id: 'kicks',
    level: 'Beginner',
    title: 'Kicks',
    summary: '',
    presetId: 'first-light-1'
  };
  const read = (fields, files = {}) =>
    readTutorialFolder(
      makeFolder({
        'tutorial.json': JSON.stringify({ ...about, ...fields }),
        ...files
      })
    );

  it('has its chart put in order', async () => {
    const chart = [500, 0].map((timeMs) => ({ timeMs, pad: 0, scene: 0 }));
    const { listing } = await read({ kind: 'interactive', chart });
    expect(listing).toMatchObject({
      level: 'beginner',
      chart: chart.toReversed(),
      backing: []
    });
  });

  it('takes an H.264 video', async () => {
    const args =
      '-lavfi showwaves=s=64x64 -c:v libx264 -movflags frag_keyframe -f mp4 -';
    const video = ffmpeg(wav(sine(440, 24_000)), ...args.split(' '));
    expect(
      (await read({ kind: 'video' }, { 'video.mp4': video })).videoMp4
    ).toEqual(video);
  });

  it.each([
    ['interactive', {}, 'chart: Is missing'],
    ['video', {}, 'video.mp4 is not in the folder'],
    ['video', { 'video.mp4': CLICK }, 'video.mp4 is not an MP4']
  ])('of the kind %s needs its content', async (kind, files, reason) => {
    expect(await problemsOf(read({ kind }, files))).toEqual([
      expect.stringContaining(reason)
    ]);
  });
});
