/** Small pack folders, made and read back by ffmpeg wherever a second opinion counts. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { unzipSync } from 'fflate';
import { manifestSchema } from 'shared';

import { encodeWav } from '../../synth/wav';
import { importPack } from '../importPack';

const root = mkdtempSync(join(tmpdir(), 'pack-folders-'));
afterAll(() => rmSync(root, { recursive: true }));

export const sine = (hz, frames, rateHz = 48_000, level = 0.5) =>
  Float32Array.from(
    { length: frames },
    (_, i) => level * Math.sin((2 * Math.PI * hz * i) / rateHz)
  );

export const wav = (samples, rateHz = 48_000) => encodeWav([samples], rateHz);

/** The level of one frequency in 48 kHz samples. */
export function levelAt(hz, samples) {
  let [re, im] = [0, 0];
  samples.forEach((value, i) => {
    const phase = (2 * Math.PI * hz * i) / 48_000;
    re += value * Math.cos(phase);
    im += value * Math.sin(phase);
  });
  return (2 * Math.hypot(re, im)) / samples.length;
}

export function makeFolder(files) {
  const folder = mkdtempSync(join(root, 'pack '));
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), content);
  }
  return folder;
}

export const ffmpeg = (input, ...args) =>
  execFileSync('ffmpeg', ['-v', 'error', '-i', '-', ...args], {
    input,
    maxBuffer: Infinity
  });

/** The first channel. */
export const decodeWithFfmpeg = (bytes) =>
  new Float32Array(
    new Uint8Array(ffmpeg(bytes, '-af', 'pan=mono|c0=c0', '-f', 'f32le', '-'))
      .buffer
  );

/** At 120 BPM, with a click on every pad but those changed in `scenes`. */
export function packJson(...scenes) {
  const pad = (index) => ({
    index,
    name: `Pad ${index}`,
    sampleFile: 'click.wav',
    mode: 'oneShot',
    color: '#FD8863',
    volume: 100,
    muteGroup: 0,
    inCrossfade: false
  });
  const scene = (index) => ({
    index,
    pads: Array.from({ length: 12 }, (_, n) => ({
      ...pad(n),
      ...scenes[index]?.[n]
    }))
  });
  const about = { name: 'Night Shift', bpm: 120 };
  return {
    id: 'night-shift',
    ...about,
    genre: 'techno',
    priceCoins: 0,
    presets: [{ id: 'night-shift-1', ...about, scenes: [scene(0), scene(1)] }]
  };
}

export const CLICK = wav(sine(1000, 480));

export const packFolder = (json = packJson(), files = {}) =>
  makeFolder({
    'pack.json': JSON.stringify(json, null, 2),
    'click.wav': CLICK,
    ...files
  });

export function openArchive({ archiveZip }) {
  const files = unzipSync(archiveZip);
  const json = Buffer.from(files['manifest.json']).toString();
  return { files, manifest: manifestSchema.parse(JSON.parse(json)) };
}

/** With a preview of its own, which saves mixing one. */
export const importQuickly = (json, files = {}, options = {}) =>
  importPack(packFolder(json, { 'preview.wav': CLICK, ...files }), options);

/** Imports `bytes` on the first pad, and gives what a phone would get. */
export async function importSound(bytes, mode = 'oneShot', options = {}) {
  const json = packJson([{ sampleFile: 'sound.wav', mode }]);
  const { files, manifest } = openArchive(
    await importQuickly(json, { 'sound.wav': bytes }, options)
  );
  return {
    info: manifest.samples['sound.flac'],
    samples: decodeWithFfmpeg(files['sound.flac'])
  };
}

export const problemsOf = (importing) =>
  importing.then(
    () => [],
    (error) => error.problems ?? Promise.reject(error)
  );
