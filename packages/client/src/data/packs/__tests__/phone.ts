/** The packs' code on a fake phone, which can be started again on the same disk. */
import { toneFrames } from '../../../../../../tools/fixturePacks';
import { disk, DOCUMENTS } from '../../../testing/disk';

const API_URL = 'http://127.0.0.1:8080';

let storage;

export function newPhone(platform) {
  disk.reset();
  disk.platform = platform;
  storage = undefined;
}

/** Everything in memory is lost; files and stored values stay. */
export async function launch() {
  jest.resetModules();
  const showToast = jest.fn();
  const reportError = jest.fn();
  const measureSample = async (bytes) => ({
    frames: toneFrames(new Uint8Array(bytes)),
    channels: 1
  });
  storage ??= jest.requireActual('react-native-mmkv').createMMKV();
  jest.doMock('react-native-mmkv', () => ({ createMMKV: () => storage }));
  jest.doMock('../../../audio', () => ({ sound: { measureSample } }));
  jest.doMock('../../../components', () => ({ showToast }));
  jest.doMock('../../../lib/crashReports', () => ({ reportError }));
  // Hooks become plain reads of their stores.
  jest.doMock('zustand/react', () => ({
    create(initial) {
      const store = require('zustand/vanilla').createStore(initial);
      const read = (select = (state) => state) => select(store.getState());
      return Object.assign(read, store);
    }
  }));
  const packs = require('..');
  await packs.scanPacks();
  return { ...packs, showToast, reportError, storage };
}

export function serve({ pack, bundle }, archive = {}) {
  disk.served.set(API_URL + pack.coverUrl, { body: bundle.coverJpeg });
  disk.served.set(API_URL + pack.archiveUrl, {
    body: bundle.archiveZip,
    ...archive
  });
}

export function filesOnDisk() {
  return [...disk.files.keys()]
    .map((path) => path.replace(DOCUMENTS, ''))
    .sort();
}
