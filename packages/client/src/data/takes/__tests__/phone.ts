/** The takes' code on a fake phone with a scripted engine, which can be started again on the same disk. */
import { disk, DOCUMENTS } from '../../../testing/disk';

export const SECOND = 48_000;
const EDITION = { packId: 'night', archiveSha256: 'a'.repeat(64) };

export const settle = () => new Promise((done) => setImmediate(done));
export const onDisk = (path) => disk.files.get(`${DOCUMENTS}/${path}`);
/** What the engine renders at a frame, as a 16-bit sample. */
export const sampleAt = (frame) => frame % 30_011;

export const phone = { storage: null, holds: new Set() };

export function newPhone() {
  disk.reset();
  phone.storage = jest.requireActual('react-native-mmkv').createMMKV();
  phone.holds.clear();
}

/** Stands for an open preset: `play` lets seconds go by. */
export function fakeInstrument() {
  let listener;
  let frames = 0;
  const end = (reason) => {
    listener?.onCommands([], frames);
    listener?.onEnd(reason, frames);
    listener = null;
  };
  return {
    preset: { id: 'night-1', name: 'Night' },
    startTake(next) {
      [listener, frames] = [next, 0];
      listener.onCommands([], 0);
      return { elapsedMs: () => frames / 48, stop: () => end('stopped') };
    },
    end,
    isCapturing: () => listener !== null,
    async play(seconds) {
      for (let second = 0; second < seconds && listener; second++) {
        const cut = { type: 'cut', frame: frames, voice: second };
        listener.onCommands([cut], (frames += SECOND));
        if (frames === listener.maxFrames) end('limit');
        await settle();
      }
    }
  };
}

/** Everything in memory is lost; files and stored values stay. */
export function launch() {
  jest.resetModules();
  const spies = {
    showToast: jest.fn(),
    navigate: jest.fn(),
    /** Awaited before each chunk, which is a second long. */
    beforeChunk: jest.fn()
  };
  async function renderChunk(fromFrame) {
    await spies.beforeChunk(fromFrame);
    const left = new Float32Array(SECOND).map(
      (_, at) => sampleAt(fromFrame + at) / 32_767
    );
    return { fromFrame, left, right: left };
  }
  jest.doMock('react-native-mmkv', () => ({ createMMKV: () => phone.storage }));
  jest.doMock('../../../audio', () => ({
    DamagedSampleError: class extends Error {},
    sound: { loadTake: async () => ({ channels: () => [], renderChunk }) }
  }));
  jest.doMock('../../packs', () => ({
    ...jest.requireActual('../../packs/size'),
    PackMissingError: class extends Error {},
    loadPreset: async () => ({}),
    openedEdition: () => EDITION,
    holdEdition: (id) => phone.holds.add(id),
    releaseEdition: async (id) => phone.holds.delete(id)
  }));
  jest.doMock('../../../components', () => spies);
  jest.doMock('../../../navigation/navigationRef', () => ({
    navigationRef: spies
  }));
  jest.doMock('../../../lib/crashReports', () => ({ reportError: jest.fn() }));
  const takes = require('..');

  async function record(seconds, camera?) {
    const instrument = fakeInstrument();
    const take = takes.beginTake(instrument, EDITION);
    await instrument.play(1);
    if (camera) take.film(camera);
    await instrument.play(seconds - 1);
    take.stop();
    return take.keep();
  }
  return { ...takes, ...require('../../../state/recorder'), ...spies, record };
}
