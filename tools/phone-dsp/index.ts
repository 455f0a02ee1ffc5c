/**
 * The audio engine that phones run, react-native-audio-api's own TypeScript and
 * C++, inside Node. No device drives it: `pull` renders the newest context by
 * hand. It installs globals and threads, so load it in a process of its own.
 */
import path from 'node:path';

import type * as Library from 'react-native-audio-api';

import { buildPhoneEngine } from './build';

export interface PhoneEngine extends Pick<
  typeof Library,
  'AudioContext' | 'OfflineAudioContext' | 'decodeAudioData'
> {
  /** Renders the next frames, a whole number of 128-frame blocks. */
  pull(frames: number): [left: Float32Array, right: Float32Array];
}

export function loadPhoneEngine(): PhoneEngine {
  const folder = buildPhoneEngine();
  const addon = require(path.join(folder, 'addon.node'));
  // The library checks that these exist, and the app never calls them.
  for (const name of ['createAudioRecorder', 'createAudioFileUtils']) {
    globalThis[name] = () => {
      throw new Error(`${name} is not part of the engine's Node build`);
    };
  }
  setInterval(addon.runJobs, 1);
  // The library's threads are never joined, so Node's own teardown would hang.
  process.on('exit', (code) => process['reallyExit'](code));

  return {
    ...require(path.join(folder, 'classes.js')),
    pull(frames) {
      const [left, right] = [
        new Float32Array(frames),
        new Float32Array(frames)
      ];
      addon.pull(left.buffer, right.buffer);
      return [left, right];
    }
  };
}
