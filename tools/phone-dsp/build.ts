/**
 * Builds the phone's audio engine for Node, once: the result is kept under a
 * hash of all that goes into it. Needs cmake and a C++20 compiler.
 */
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { buildSync } from 'esbuild';

const CACHE = path.resolve(__dirname, '../../.cache/phone-dsp');
const NATIVE = path.join(__dirname, 'native');
const REACT_NATIVE_STUB = path.join(__dirname, 'reactNative.js');
/** The library uses worklets wherever it can load them, and this build has none. */
const ABSENT_MODULE = '#not-in-this-build';
const CLASSES = `
  export { default as AudioContext } from './src/core/AudioContext';
  export { default as OfflineAudioContext } from './src/core/OfflineAudioContext';
  export { decodeAudioData } from './src/core/AudioDecoder';`;

const manifestOf = (name: string) => require.resolve(`${name}/package.json`);
const folderOf = (name: string) => path.dirname(manifestOf(name));

function inputsHash(): string {
  const sources = fs
    .readdirSync(NATIVE, { recursive: true, encoding: 'utf8' })
    .sort()
    .map((name) => path.join(NATIVE, name))
    .filter((file) => fs.statSync(file).isFile());
  const manifests = ['react-native-audio-api', 'react-native'].map(manifestOf);
  const hash = createHash('sha256').update(os.platform() + os.arch());
  for (const file of [
    ...sources,
    ...manifests,
    REACT_NATIVE_STUB,
    __filename
  ]) {
    hash.update(fs.readFileSync(file));
  }
  return hash.digest('hex').slice(0, 16);
}

function cmake(...args: string[]): void {
  const { error, status, stderr } = spawnSync('cmake', args, {
    encoding: 'utf8'
  });
  if (status === 0) return;
  throw new Error(
    `The phone's audio engine needs cmake and a C++20 compiler to build.\n${error?.message ?? stderr}`
  );
}

function buildInto(folder: string): void {
  const objects = path.join(folder, 'objects');
  cmake(
    ...['-S', NATIVE, '-B', objects],
    `-DAUDIO_API=${folderOf('react-native-audio-api')}`,
    `-DREACT_NATIVE=${folderOf('react-native')}`,
    `-DNODE_HEADERS=${path.resolve(process.execPath, '../../include/node')}`
  );
  cmake('--build', objects, '-j', String(os.availableParallelism()));
  fs.renameSync(
    path.join(objects, 'addon.node'),
    path.join(folder, 'addon.node')
  );
  fs.rmSync(objects, { recursive: true });

  buildSync({
    stdin: {
      contents: CLASSES,
      resolveDir: folderOf('react-native-audio-api')
    },
    outfile: path.join(folder, 'classes.js'),
    bundle: true,
    platform: 'node',
    alias: {
      'react-native': REACT_NATIVE_STUB,
      'react-native-worklets': ABSENT_MODULE
    },
    external: [ABSENT_MODULE],
    define: { __DEV__: 'false' },
    logLevel: 'error'
  });
}

/** Returns the folder that holds `addon.node` and `classes.js`. */
export function buildPhoneEngine(): string {
  const built = path.join(CACHE, inputsHash());
  if (fs.existsSync(built)) return built;

  console.log("Building the phone's audio engine for Node, once...");
  fs.mkdirSync(CACHE, { recursive: true });
  const scratch = fs.mkdtempSync(`${built}-`);
  try {
    buildInto(scratch);
    // Another process may have finished the same build meanwhile.
    if (!fs.existsSync(built)) fs.renameSync(scratch, built);
  } finally {
    fs.rmSync(scratch, { recursive: true, force: true });
  }
  return built;
}
